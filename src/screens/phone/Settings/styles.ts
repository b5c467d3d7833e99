import {createStyleHook, spacing} from 'theme';

export const useStyles = createStyleHook(({fontScale}) => ({
  deliveryBadge: {alignItems: 'flex-start', paddingRight: spacing.sm},
  panel: {gap: spacing.sm},
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
  },
  optionName: {flexGrow: 1, flexBasis: 130 * fontScale},
  optionValue: {width: 64 * fontScale},
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  checkbox: {flexGrow: 1, flexBasis: '30%'},
  radio: {flex: 1},
  laterGroup: {paddingTop: spacing.sm},
}));
