import {ListMessage} from 'components/watch/ListMessage';
import {t} from 'i18n';
import {selectIsSaveFailing} from 'store/shared/noticesSlice';
import {useWatchSelector} from 'store/watch/hooks';

export function SaveWarning() {
  return useWatchSelector(selectIsSaveFailing) ? (
    <ListMessage color="warning">{t('common.saveFailing')}</ListMessage>
  ) : null;
}
