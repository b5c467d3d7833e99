import type {LucideIcon} from 'lucide-react-native';
import {colors, useDisplay, type ColorName} from 'theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({glyph: Svg, size, color = 'text', isFilled}: Props) {
  const {scale} = useDisplay();
  return (
    <Svg
      size={scale(size)}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={2.4}
    />
  );
}
