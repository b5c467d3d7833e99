import {StyleSheet, View} from 'react-native';
import type {Glyph} from 'components/Icon';
import {IconLabel} from 'components/IconLabel';
import {colors, radii, spacing} from 'theme';

const TONES = {
  success: {color: 'running', backgroundColor: colors.runningTint},
  warning: {color: 'warning', backgroundColor: colors.warningTint},
  neutral: {color: 'textSecondary', backgroundColor: colors.surfaceElevated},
} as const;

export type BadgeTone = keyof typeof TONES;

interface Props {
  text: string;
  glyph: Glyph;
  tone: BadgeTone;
}

export function Badge({text, glyph, tone}: Props) {
  const {color, backgroundColor} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <IconLabel text={text} glyph={glyph} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.md,
  },
});
