import {Text} from 'components/Text';
import {createStyleHook} from 'theme';

/** Narrow enough for the top of the round display. */
export function ListHeading({children}: {children: string}) {
  const styles = useStyles();
  return (
    <Text
      role="heading"
      size={12}
      color="textSecondary"
      isCentered
      numberOfLines={3}
      style={styles.heading}>
      {children}
    </Text>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  heading: {alignSelf: 'center', maxWidth: scale(112), paddingTop: scale(4)},
}));
