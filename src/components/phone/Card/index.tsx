import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from 'theme';

export function Card({style, ...viewProps}: ViewProps) {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
