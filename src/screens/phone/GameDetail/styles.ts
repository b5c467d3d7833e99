import {StyleSheet} from 'react-native';
import {colors, MIN_TOUCH_SIZE, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {padding: spacing.md},
  listHeader: {
    gap: spacing.md,
    paddingVertical: spacing.xs,
    marginBottom: spacing.sm,
  },
  listItem: {paddingBottom: spacing.md},

  summary: {gap: spacing.sm},
  statistics: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  statistic: {flexGrow: 1, minWidth: '33%', paddingRight: spacing.sm},

  foul: {gap: spacing.sm, padding: spacing.md},
  absentAudio: {gap: spacing.xs, padding: spacing.xs},
  playerRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  track: {flex: 1, paddingLeft: spacing.sm},
  trackLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  // Extends under the labels, for a full touch height in a compact row.
  slider: {
    // Stretches the native view inside the library's wrapper to that height.
    flexDirection: 'row',
    height: MIN_TOUCH_SIZE,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },

  field: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  note: {
    paddingVertical: 15,
    backgroundColor: colors.surfaceElevated,
  },
  titleField: {
    borderWidth: 1,
    borderColor: colors.sliderTrack,
    backgroundColor: colors.surface,
  },
  invalidField: {borderColor: colors.accentText},
  counter: {alignSelf: 'flex-end'},
});
