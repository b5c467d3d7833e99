import type {TextStyle} from 'react-native';
import {
  colors,
  fonts,
  useDisplay,
  type ColorName,
  type FontWeight,
} from 'theme';

export interface Typography {
  size: number;
  weight?: FontWeight;
  color?: ColorName;
  /** For clock digits, which ignore the system font size. */
  isFixedSize?: boolean;
  isCentered?: boolean;
}

/** Applies the display's font scale itself: use with `allowFontScaling={false}`. */
export function useTextStyle({
  size,
  weight = 'extraBold',
  color = 'text',
  isFixedSize = false,
  isCentered = false,
}: Typography): TextStyle {
  const {scale, fontScale} = useDisplay();
  const fontSize = scale(size) * (isFixedSize ? 1 : fontScale);
  return {
    color: colors[color],
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: fontSize * (isFixedSize ? 1.05 : 1.25),
    includeFontPadding: false,
    textAlign: isCentered ? 'center' : 'auto',
  };
}
