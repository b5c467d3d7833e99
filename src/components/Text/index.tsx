import {Text as NativeText, type TextProps} from 'react-native';
import {useTextStyle, type Typography} from './useTextStyle';

export function Text({
  size,
  weight,
  color,
  isFixedSize,
  isCentered,
  style,
  ...textProps
}: Typography & TextProps) {
  const textStyle = useTextStyle({
    size,
    weight,
    color,
    isFixedSize,
    isCentered,
  });
  return (
    <NativeText
      allowFontScaling={false}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
