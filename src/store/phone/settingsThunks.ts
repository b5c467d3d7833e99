import type {Settings} from 'domain/settings';
import {getSyncFailure} from 'services/syncTransport/SyncError';
import {selectIsLoaded} from 'store/shared/launchSlice';
import {selectIsPeerReachable} from 'store/shared/linkSlice';
import {noticeRaised} from 'store/shared/noticesSlice';
import {selectSettings, settingsChanged} from 'store/shared/settingsSlice';
import type {PhoneState, PhoneThunk} from './rootReducer';
import {
  selectSettingsDelivery,
  settingsDelivered,
  settingsPushFailed,
} from './settingsDeliverySlice';

export type DeliveryStatus = 'sent' | 'sending' | 'waiting' | 'failed';

export function selectDeliveryStatus(state: PhoneState): DeliveryStatus {
  const {deliveredRevision, push} = selectSettingsDelivery(state);
  if (deliveredRevision === selectSettings(state).revision) {
    return 'sent';
  }
  if (push === 'failed') {
    return 'failed';
  }
  return selectIsPeerReachable(state) ? 'sending' : 'waiting';
}

export function selectSettingsToPush(state: PhoneState): Settings | undefined {
  return selectIsLoaded(state) &&
    selectIsPeerReachable(state) &&
    selectSettingsDelivery(state).push === 'queued'
    ? selectSettings(state)
    : undefined;
}

export function pushSettings(settings: Settings): PhoneThunk<Promise<void>> {
  return async (dispatch, getState, {syncTransport}) => {
    try {
      const {revision} = await syncTransport.pushSettings(settings);
      if (selectSettings(getState()) !== settings) {
        return;
      }
      // The watch holds a higher revision after the phone app is reinstalled.
      dispatch(
        revision > settings.revision
          ? settingsChanged({revision: revision + 1})
          : settingsDelivered(revision),
      );
    } catch (error) {
      const failure = getSyncFailure(error);
      if (failure !== 'unreachable') {
        dispatch(settingsPushFailed());
      }
      if (failure === 'newerFormat') {
        dispatch(noticeRaised('updateRequired'));
      }
    }
  };
}
