import {IconLabel} from 'components/IconLabel';
import {Text} from 'components/Text';
import {ListHeading} from 'components/watch/ListHeading';
import {getSyncLabelProps} from 'components/watch/syncStatus';
import {TimedButton} from 'components/watch/TimedButton';
import type {Game} from 'domain/game';
import {useWatchSelector} from 'store/watch/hooks';
import {selectProgress} from 'store/watch/syncSlice';
import {radii} from 'theme';
import {useStyles} from './styles';

function GameRow({game, onOpen}: {game: Game; onOpen(gameId: string): void}) {
  const styles = useStyles();
  const isTransferring = useWatchSelector(
    state => selectProgress(state, game.id) !== null,
  );
  const syncLabel = getSyncLabelProps(game.syncState, isTransferring);
  return (
    <TimedButton
      label={`${game.title}, ${syncLabel.text}`}
      borderRadius={radii.lg}
      contentStyle={styles.gameRow}
      onTap={() => onOpen(game.id)}>
      <Text size={12} isCentered>
        {game.title}
      </Text>
      <IconLabel {...syncLabel} />
    </TimedButton>
  );
}

interface Props {
  heading: string;
  games: Game[];
  onOpen(gameId: string): void;
}

export function GameSection({heading, games, onOpen}: Props) {
  return games.length === 0 ? null : (
    <>
      <ListHeading>{heading}</ListHeading>
      {games.map(game => (
        <GameRow key={game.id} game={game} onOpen={onOpen} />
      ))}
    </>
  );
}
