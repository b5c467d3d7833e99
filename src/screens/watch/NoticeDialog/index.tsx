import {WatchDialog} from 'components/watch/WatchDialog';
import {WatchWarning} from 'components/watch/WatchWarning';
import {t} from 'i18n';
import {noticeDismissed, selectNotice} from 'store/shared/noticesSlice';
import {useWatchDispatch, useWatchSelector} from 'store/watch/hooks';

export function NoticeDialog() {
  const dispatch = useWatchDispatch();
  const notice = useWatchSelector(selectNotice);
  const dismissNotice = () => dispatch(noticeDismissed());

  return notice === undefined ? null : (
    <WatchDialog key={notice} onDismiss={dismissNotice}>
      <WatchWarning
        message={t(`common.notice.${notice}`)}
        actionLabel={t('common.ok')}
        onAction={dismissNotice}
      />
    </WatchDialog>
  );
}
