import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {colors, useDisplay, type ColorName} from 'theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(
  ({glyph: Svg, size, color = 'text', isFilled}: Props) => {
    const {scale} = useDisplay();
    return (
      <Svg
        size={scale(size)}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={2.4}
      />
    );
  },
);
