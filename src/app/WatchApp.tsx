import {StyleSheet, View} from 'react-native';
import {Provider} from 'react-redux';
import {Visibility} from 'components/watch/Visibility';
import {Ambient} from 'screens/watch/Ambient';
import {NoticeDialog} from 'screens/watch/NoticeDialog';
import {WatchServicesContext} from 'services/ServicesContext';
import type {WatchServices} from 'services/watchServices';
import type {WatchStore} from 'store/watch/createWatchStore';
import {colors, DisplayProvider} from 'theme';
import {useAmbientUpdate} from './watch/useAmbientUpdate';
import {useGameSession} from './watch/useGameSession';
import {WatchNavigator} from './watch/WatchNavigator';

function GameSessionController() {
  useGameSession();
  return null;
}

function WatchDisplay() {
  const {isAmbient} = useAmbientUpdate();
  return (
    <View style={styles.display}>
      <View aria-hidden={isAmbient} style={styles.display}>
        <Visibility isVisible={!isAmbient}>
          <WatchNavigator />
          <NoticeDialog />
        </Visibility>
      </View>
      {isAmbient && <Ambient />}
    </View>
  );
}

interface Props {
  services: WatchServices;
  store: WatchStore;
}

export function WatchApp({services, store}: Props) {
  return (
    <WatchServicesContext value={services}>
      <Provider store={store}>
        <DisplayProvider device="watch">
          <GameSessionController />
          <WatchDisplay />
        </DisplayProvider>
      </Provider>
    </WatchServicesContext>
  );
}

const styles = StyleSheet.create({
  display: {flex: 1, backgroundColor: colors.background},
});
