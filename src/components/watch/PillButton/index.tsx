import {Icon, type Glyph} from 'components/Icon';
import {Text} from 'components/Text';
import {TimedButton, type TimedButtonProps} from 'components/watch/TimedButton';
import {createStyleHook, MIN_TOUCH_SIZE, type ColorName} from 'theme';

interface Props extends Omit<TimedButtonProps, 'children'> {
  glyph?: Glyph;
  color?: ColorName;
  size?: number;
}

export function PillButton({
  glyph,
  color = 'text',
  size = 15,
  style,
  ...buttonProps
}: Props) {
  const styles = useStyles();
  return (
    <TimedButton
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...buttonProps}>
      {glyph && <Icon glyph={glyph} size={16} color={color} />}
      <Text size={size} color={color} isCentered style={styles.label}>
        {buttonProps.label}
      </Text>
    </TimedButton>
  );
}

const useStyles = createStyleHook(({scale}) => ({
  button: {minHeight: scale(MIN_TOUCH_SIZE)},
  content: {flexDirection: 'row', gap: scale(5), padding: scale(5)},
  label: {flexShrink: 1},
}));
