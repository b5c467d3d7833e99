import {PhoneDialog} from 'components/phone/PhoneDialog';
import {t} from 'i18n';
import {usePhoneDispatch, usePhoneSelector} from 'store/phone/hooks';
import {noticeDismissed, selectNotice} from 'store/shared/noticesSlice';

export function NoticeDialog() {
  const dispatch = usePhoneDispatch();
  const notice = usePhoneSelector(selectNotice);
  return notice === undefined ? null : (
    <PhoneDialog
      title={t('phone.noticeTitle')}
      message={t(`common.notice.${notice}`)}
      confirmLabel={t('common.ok')}
      onConfirm={() => dispatch(noticeDismissed())}
    />
  );
}
