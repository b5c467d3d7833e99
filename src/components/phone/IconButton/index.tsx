import {Button, type ButtonProps} from 'components/Button';
import {Icon, type Glyph} from 'components/Icon';
import type {ColorName} from 'theme';

interface Props extends Omit<ButtonProps, 'children'> {
  glyph: Glyph;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({glyph, color, isFilled, ...buttonProps}: Props) {
  return (
    <Button variant="plain" {...buttonProps}>
      <Icon
        glyph={glyph}
        size={isFilled ? 20 : 22}
        color={color}
        isFilled={isFilled}
      />
    </Button>
  );
}
