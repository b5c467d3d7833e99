import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Gradient} from 'components/Gradient';
import {colors, MIN_TOUCH_SIZE, radii} from 'theme';

const BACKGROUND_COLORS = {
  primary: colors.gradientEnd,
  secondary: colors.surfaceElevated,
  highlight: colors.highlight,
  muted: colors.surface,
  plain: 'transparent',
};

export type ButtonVariant = keyof typeof BACKGROUND_COLORS;

export interface ButtonProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  label: string;
  variant?: ButtonVariant;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
  /** Lays out the children, which are centered in a column by default. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a touch size and a pressed state. */
export function Button({
  label,
  variant = 'secondary',
  borderRadius = radii.pill,
  style,
  contentStyle,
  children,
  ...pressableProps
}: ButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_disableSound
      style={({pressed}) => [
        styles.button,
        {borderRadius, backgroundColor: BACKGROUND_COLORS[variant]},
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}>
      {variant === 'primary' && <Gradient borderRadius={borderRadius} />}
      <View style={[styles.content, contentStyle]}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  content: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
