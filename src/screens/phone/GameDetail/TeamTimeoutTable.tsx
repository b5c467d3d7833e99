import {View} from 'react-native';
import {Text} from 'components/Text';
import {
  OVERTIME_QUARTER,
  TEAMS,
  type GameContent,
  type Team,
} from 'domain/game';
import {getTeamTimeoutLimit, getTeamTimeoutsUsed} from 'domain/teamTimeouts';
import {formatQuarter, t} from 'i18n';
import {colors, createStyleHook, radii, spacing} from 'theme';

/** The names of the game's halves and overtimes, by half index. */
function getHalfNames({overtimeCount}: GameContent): string[] {
  const overtimeNames = Array.from({length: overtimeCount}, (_, index) =>
    formatQuarter({quarter: OVERTIME_QUARTER, overtimeCount: index + 1}),
  );
  return [
    t('phone.detail.firstHalf'),
    t('phone.detail.secondHalf'),
    ...overtimeNames,
  ];
}

interface CellProps {
  game: GameContent;
  team: Team;
  halfIndex: number;
  halfName: string;
}

function TeamTimeoutCell({game, team, halfIndex, halfName}: CellProps) {
  const styles = useStyles();
  const usedCount = getTeamTimeoutsUsed(game, team, halfIndex);
  const limit = getTeamTimeoutLimit(game, halfIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={t('phone.detail.timeoutsLabel', {
        team: t(`common.team.${team}`),
        half: halfName,
        usedCount,
        limit,
      })}
      style={[styles.teamColumn, styles.timeoutCell]}>
      <Text size={14} style={styles.usedCount}>
        {usedCount}
      </Text>
      {Array.from({length: limit}, (_, index) => (
        <View
          key={index}
          style={[styles.timeoutMark, index < usedCount && styles.usedMark]}
        />
      ))}
    </View>
  );
}

/** A row per half, so that any number of overtimes fits. */
export function TeamTimeoutTable({game}: {game: GameContent}) {
  const styles = useStyles();
  const headings = [
    t('phone.detail.timeoutsUsed'),
    ...TEAMS.map(team => t(`common.team.${team}`)),
  ];
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        {headings.map((heading, index) => (
          <Text
            key={heading}
            size={12}
            weight="semiBold"
            color="textSecondary"
            style={index === 0 ? styles.halfColumn : styles.teamColumn}>
            {heading}
          </Text>
        ))}
      </View>
      {getHalfNames(game).map((halfName, halfIndex) => (
        <View key={halfName} style={styles.row}>
          <Text size={14} style={styles.halfColumn}>
            {halfName}
          </Text>
          {TEAMS.map(team => (
            <TeamTimeoutCell
              key={team}
              game={game}
              team={team}
              halfIndex={halfIndex}
              halfName={halfName}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({fontScale}) => ({
  table: {
    gap: 6,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
  halfColumn: {flex: Math.min(fontScale, 1.4)},
  teamColumn: {flex: 1},
  timeoutCell: {flexDirection: 'row', alignItems: 'center', gap: 2},
  usedCount: {paddingRight: spacing.xs},
  timeoutMark: {
    flex: 1,
    maxWidth: 16 / fontScale,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.sliderTrack,
  },
  usedMark: {backgroundColor: colors.highlight},
}));
