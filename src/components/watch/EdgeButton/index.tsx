import {Text} from 'components/Text';
import {TimedButton} from 'components/watch/TimedButton';
import {createStyleHook, MIN_TOUCH_SIZE} from 'theme';

interface Props {
  label: string;
  onTap(): void;
}

/** A screen's main action, which fills the bottom of the round display. */
export function EdgeButton({label, onTap}: Props) {
  const styles = useStyles();
  return (
    <TimedButton
      label={label}
      onTap={onTap}
      variant="primary"
      borderRadius={0}
      style={styles.button}
      contentStyle={styles.content}>
      <Text size={14} weight="black">
        {label}
      </Text>
    </TimedButton>
  );
}

const useStyles = createStyleHook(({scale, fontScale}) => ({
  button: {height: scale(MIN_TOUCH_SIZE)},
  // Larger text starts higher, where the display is wider.
  content: {
    justifyContent: 'flex-start',
    paddingTop: scale(fontScale > 1 ? 2 : 9),
  },
}));
