import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {WatchScreen} from 'components/watch/WatchScreen';
import {ClockEditor} from 'screens/watch/ClockEditor';
import {Game} from 'screens/watch/Game';
import {GameReview} from 'screens/watch/GameReview';
import {Home} from 'screens/watch/Home';
import {Launch} from 'screens/watch/Launch';
import {NewGame} from 'screens/watch/NewGame';
import type {WatchRoutes} from 'screens/watch/routes';
import {selectIsLoaded} from 'store/shared/launchSlice';
import {useWatchSelector} from 'store/watch/hooks';
import {selectHasActiveGame} from 'store/watch/recordsSlice';
import {navigationTheme} from 'theme';

const Stack = createNativeStackNavigator<WatchRoutes>();

const GAME_IN_PROGRESS_STATE = {routes: [{name: 'Home'}, {name: 'Game'}]};

function renderScreenLayout({children}: {children: ReactElement}) {
  return <WatchScreen>{children}</WatchScreen>;
}

export function WatchNavigator() {
  const hasGame = useWatchSelector(selectHasActiveGame);
  const isLoaded = useWatchSelector(selectIsLoaded);

  // A game in progress opens before the other games have loaded.
  if (!hasGame && !isLoaded) {
    return <Launch />;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={hasGame ? GAME_IN_PROGRESS_STATE : undefined}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="NewGame" component={NewGame} />
        <Stack.Screen name="Game" component={Game} />
        <Stack.Screen name="ClockEditor" component={ClockEditor} />
        <Stack.Screen name="GameReview" component={GameReview} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
