import {Text} from 'components/Text';
import {createStyleHook, type ColorName} from 'theme';

interface Props {
  color?: ColorName;
  children: string;
}

export function ListMessage({color = 'textSecondary', children}: Props) {
  const styles = useStyles();
  return (
    <Text
      size={12}
      weight="semiBold"
      color={color}
      isCentered
      style={styles.message}>
      {children}
    </Text>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  message: {paddingHorizontal: scale(8), paddingVertical: scale(2)},
}));
