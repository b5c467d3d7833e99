import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/phone/Card';
import {Text} from 'components/Text';
import {isInProgress} from 'domain/game';
import {getGameDurationMs, type ReceivedGame} from 'domain/receivedGame';
import {formatDate, formatGameDuration, formatPeriod, t} from 'i18n';
import {useDisplay} from 'theme';
import {styles} from './styles';
import {TeamTimeoutTable} from './TeamTimeoutTable';

/** Longer titles do not fit the header. */
const MAX_HEADER_TITLE_LENGTH = 20;

function describePeriods(game: ReceivedGame): string {
  if (isInProgress(game)) {
    return formatPeriod(game);
  }
  return game.overtimeCount > 0
    ? t('phone.detail.withOvertime', {count: game.overtimeCount})
    : String(game.quarter);
}

function Statistic({value, caption}: {value: string; caption: string}) {
  return (
    <View accessible style={styles.statistic}>
      <Text size={22} weight="black">
        {value}
      </Text>
      <Text size={12} weight="semiBold" color="textSecondary">
        {caption}
      </Text>
    </View>
  );
}

export const GameSummary = memo(({game}: {game: ReceivedGame}) => {
  const {fontScale} = useDisplay();
  return (
    <Card style={styles.summary}>
      {game.title.length * fontScale > MAX_HEADER_TITLE_LENGTH && (
        <Text size={16}>{game.title}</Text>
      )}
      <Text size={13} weight="semiBold" color="textSecondary">
        {formatDate(game.createdAt, 'full')}
      </Text>
      <View style={styles.statistics}>
        <Statistic
          value={describePeriods(game)}
          caption={t('phone.detail.quarterLength', {
            minutes: game.quarterLengthSec / 60,
          })}
        />
        <Statistic
          value={formatGameDuration(getGameDurationMs(game))}
          caption={t('phone.detail.duration')}
        />
        <Statistic
          value={String(game.foulCount)}
          caption={t('phone.detail.fouls')}
        />
      </View>
      <TeamTimeoutTable game={game} />
    </Card>
  );
});
