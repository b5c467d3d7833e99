import {useCallback} from 'react';
import {useAsyncLoad} from 'components/hooks/useAsyncLoad';
import type {Settings} from 'domain/settings';
import {usePhoneNavigation} from 'screens/phone/routes';
import {usePhoneServices} from 'services/ServicesContext';
import {usePhoneDispatch, usePhoneSelector} from 'store/phone/hooks';
import {selectGames} from 'store/phone/recordsSlice';
import {settingsPushRequested} from 'store/phone/settingsDeliverySlice';
import {selectDeliveryStatus} from 'store/phone/settingsThunks';
import {selectSettings, settingsChanged} from 'store/shared/settingsSlice';

export function useSettingsViewModel() {
  const dispatch = usePhoneDispatch();
  const navigation = usePhoneNavigation();
  const {audioFiles} = usePhoneServices();
  const games = usePhoneSelector(selectGames);

  const measureStorage = useCallback(
    async () => ({
      ...(await audioFiles.getUsage()),
      freeByteCount: await audioFiles.getFreeByteCount(),
    }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The files change with `games`.
    [audioFiles, games],
  );

  return {
    settings: usePhoneSelector(selectSettings),
    deliveryStatus: usePhoneSelector(selectDeliveryStatus),
    storage: useAsyncLoad(measureStorage),
    changeSettings: (change: Partial<Settings>) =>
      dispatch(settingsChanged(change)),
    retryDelivery: () => dispatch(settingsPushRequested()),
    openAbout: () => navigation.navigate('About'),
  };
}

export type SettingsViewModel = ReturnType<typeof useSettingsViewModel>;
