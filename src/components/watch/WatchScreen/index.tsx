import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {SwipeBack} from 'components/watch/SwipeBack';
import {Visibility} from 'components/watch/Visibility';
import {useWatchServices} from 'services/ServicesContext';

/** The frame of each route. A back swipe on the first route exits the app. */
export function WatchScreen({children}: {children: ReactNode}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {exitApp} = useWatchServices();

  function goBack() {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      exitApp();
    }
  }

  return (
    <SwipeBack onBack={goBack}>
      <Visibility isVisible={isFocused}>{children}</Visibility>
    </SwipeBack>
  );
}
