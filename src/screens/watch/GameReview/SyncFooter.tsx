import {View} from 'react-native';
import {IconLabel} from 'components/IconLabel';
import {Text} from 'components/Text';
import {EdgeButton} from 'components/watch/EdgeButton';
import {getSyncLabelProps} from 'components/watch/syncStatus';
import type {Game} from 'domain/game';
import {t} from 'i18n';
import type {SyncFailure} from 'services/syncTransport/SyncError';
import {selectIsPeerReachable} from 'store/shared/linkSlice';
import {useWatchSelector} from 'store/watch/hooks';
import {selectProgress, selectSyncFailure} from 'store/watch/syncSlice';
import {useStyles} from './styles';

function describeFailure(failure: SyncFailure | undefined): string {
  switch (failure) {
    case 'storageFailed':
      return t('watch.sync.phoneStorage');
    case 'newerFormat':
      return t('watch.sync.update');
    default:
      return t('watch.sync.transferFailed');
  }
}

export function SyncFooter({game, onSync}: {game: Game; onSync(): void}) {
  const styles = useStyles();
  const progress = useWatchSelector(state => selectProgress(state, game.id));
  const failure = useWatchSelector(state => selectSyncFailure(state, game.id));
  const isPhoneReachable = useWatchSelector(selectIsPeerReachable);
  const hasFailed = game.syncState === 'failed';

  function getDetail(): string | null {
    if (hasFailed) {
      return describeFailure(failure);
    }
    if (progress !== null && progress.foulCount > 0) {
      return t('common.foulProgress', {
        doneCount: progress.sentFoulCount,
        count: progress.foulCount,
      });
    }
    return game.syncState === 'pending' && !isPhoneReachable
      ? t('watch.sync.phoneAway')
      : null;
  }

  const detail = getDetail();
  return (
    <>
      <View aria-live="polite" style={styles.syncStatus}>
        <IconLabel {...getSyncLabelProps(game.syncState, progress !== null)} />
        {detail !== null && (
          <Text size={12} weight="semiBold" color="textSecondary" isCentered>
            {detail}
          </Text>
        )}
      </View>
      <EdgeButton
        label={t(hasFailed ? 'common.retry' : 'watch.review.sync')}
        onTap={onSync}
      />
    </>
  );
}
