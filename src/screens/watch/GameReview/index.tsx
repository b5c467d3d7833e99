import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {ListHeading} from 'components/watch/ListHeading';
import {ListMessage} from 'components/watch/ListMessage';
import {PillButton} from 'components/watch/PillButton';
import {QuestionDialog} from 'components/watch/QuestionDialog';
import {TapGuard} from 'components/watch/TapGuard';
import {WatchWarning} from 'components/watch/WatchWarning';
import type {Game} from 'domain/game';
import {t} from 'i18n';
import type {WatchScreenProps} from 'screens/watch/routes';
import {SaveWarning} from 'screens/watch/SaveWarning';
import {useWatchSelector} from 'store/watch/hooks';
import {selectGame} from 'store/watch/recordsSlice';
import {FoulList} from './FoulList';
import {useStyles} from './styles';
import {SyncFooter} from './SyncFooter';
import {useGameReviewViewModel} from './useGameReviewViewModel';

function Review({game}: {game: Game}) {
  const styles = useStyles();
  const viewModel = useGameReviewViewModel(game);
  const {fouls, foulsLoad, undoActionName} = viewModel;

  if (foulsLoad.hasFailed) {
    return (
      <WatchWarning
        message={t('common.foulsLoadFailed')}
        actionLabel={t('common.retry')}
        onAction={foulsLoad.retry}
      />
    );
  }

  const header = (
    <>
      {' '}
      <ListHeading>{game.title}</ListHeading>
      {undoActionName !== undefined && (
        <PillButton
          testID="undo-button"
          label={t('watch.undo.label', {action: undoActionName})}
          size={13}
          variant="highlight"
          color="background"
          onTap={viewModel.reopenGame}
        />
      )}
      <SaveWarning />
      {game.foulCount === 0 && (
        <ListMessage>{t('watch.review.noFouls')}</ListMessage>
      )}
      {game.foulCount > 0 && !viewModel.hasAudioOutput && (
        <ListMessage color="warning">
          {t('watch.review.noAudioOutput')}
        </ListMessage>
      )}
    </>
  );
  const actions = (
    <>
      {' '}
      {viewModel.canReopen && (
        <PillButton
          label={t('watch.review.reopen')}
          glyph={Undo}
          size={13}
          color="highlight"
          onTap={viewModel.reopenGame}
        />
      )}
      {viewModel.canDelete && (
        <PillButton
          label={t('common.deleteGame')}
          glyph={Trash}
          size={13}
          color="accentText"
          onTap={() => viewModel.setIsAskingToDelete(true)}
        />
      )}
    </>
  );

  return (
    <>
      <FoulList
        fouls={fouls}
        canPlay={viewModel.checkAudioOutput}
        header={header}
        actions={actions}
        footer={<SyncFooter game={game} onSync={viewModel.sync} />}
      />
      {viewModel.isGuarded && <TapGuard style={styles.listGuard} />}
      {viewModel.isAskingToDelete && (
        <QuestionDialog
          question={t('common.deleteGameQuestion')}
          detail={t(
            game.syncState === 'synced'
              ? 'watch.review.deleteSynced'
              : 'watch.review.deleteUnsynced',
          )}
          answers={[
            {label: t('common.delete'), onTap: viewModel.confirmDelete},
          ]}
          onClose={() => viewModel.setIsAskingToDelete(false)}
        />
      )}
    </>
  );
}

export function GameReview({route}: WatchScreenProps<'GameReview'>) {
  const game = useWatchSelector(state =>
    selectGame(state, route.params.gameId),
  );
  return game === undefined ? null : <Review game={game} />;
}
