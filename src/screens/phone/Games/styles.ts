import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  logo: {padding: spacing.sm},
  // No `gap`, which FlatList leaves out of the offsets that it virtualizes by.
  list: {flexGrow: 1, padding: spacing.md},
  item: {gap: spacing.md, paddingBottom: spacing.md},
  card: {padding: spacing.md},
  cardContent: {flexDirection: 'row', gap: spacing.md},
  date: {
    minWidth: 52,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
  },
  month: {textTransform: 'uppercase'},
  description: {flex: 1, gap: spacing.xs},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
