import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import type {Glyph} from 'components/Icon';
import {IconLabel} from 'components/IconLabel';
import {radii, spacing, type ColorName} from 'theme';

interface Props extends Omit<ButtonProps, 'children'> {
  color?: ColorName;
  glyph?: Glyph;
}

export function TextButton({color = 'text', glyph, ...buttonProps}: Props) {
  return (
    <Button
      borderRadius={radii.sm}
      contentStyle={styles.content}
      {...buttonProps}>
      <IconLabel
        text={buttonProps.label}
        size={14}
        color={color}
        glyph={glyph}
      />
    </Button>
  );
}

const styles = StyleSheet.create({content: {padding: spacing.xs}});
