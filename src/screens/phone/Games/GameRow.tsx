import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import {memo} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Badge} from 'components/phone/Badge';
import {cardStyles} from 'components/phone/Card';
import {SectionHeading} from 'components/phone/SectionHeading';
import {Text} from 'components/Text';
import {getDisplayedSyncState, type ReceivedGame} from 'domain/receivedGame';
import {formatDate, t} from 'i18n';
import {styles} from './styles';

const BADGES = {
  synced: {glyph: Check, tone: 'success'},
  pending: {glyph: RefreshCw, tone: 'warning'},
  inProgress: {glyph: Timer, tone: 'neutral'},
} as const;

function describeFouls({
  foulCount,
  outstandingFoulCount,
}: ReceivedGame): string {
  return outstandingFoulCount > 0
    ? t('common.foulProgress', {
        doneCount: foulCount - outstandingFoulCount,
        count: foulCount,
      })
    : t('common.foulCount', {count: foulCount});
}

interface Props {
  game: ReceivedGame;
  /** Of the row above. A row that starts a month shows its heading. */
  previousCreatedAt: string | undefined;
  onOpen(gameId: string): void;
}

export const GameRow = memo(({game, previousCreatedAt, onOpen}: Props) => {
  const month = formatDate(game.createdAt, 'monthAndYear');
  const startsMonth =
    previousCreatedAt === undefined ||
    formatDate(previousCreatedAt, 'monthAndYear') !== month;
  const syncState = getDisplayedSyncState(game);
  const syncText = t(`phone.games.syncState.${syncState}`);
  const foulsText = describeFouls(game);
  const dateText = formatDate(game.createdAt, 'full');

  return (
    <View style={styles.item}>
      {startsMonth && <SectionHeading>{month}</SectionHeading>}
      <Button
        label={[game.title, dateText, foulsText, syncText].join(', ')}
        style={[cardStyles.card, styles.card]}
        contentStyle={styles.cardContent}
        onPress={() => onOpen(game.id)}>
        <View style={styles.date}>
          <Text size={12} color="accentText" style={styles.month}>
            {formatDate(game.createdAt, 'month')}
          </Text>
          <Text size={22} weight="black">
            {formatDate(game.createdAt, 'day')}
          </Text>
        </View>
        <View style={styles.description}>
          <Text size={16}>{game.title}</Text>
          <View style={styles.details}>
            <Text size={13} weight="semiBold" color="textSecondary">
              {foulsText}
            </Text>
            <Badge text={syncText} {...BADGES[syncState]} />
          </View>
        </View>
      </Button>
    </View>
  );
});
