import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md},
  name: {paddingTop: spacing.sm},
  statement: {gap: spacing.sm},
  policies: {gap: spacing.lg},
});
