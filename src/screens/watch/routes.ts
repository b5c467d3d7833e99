import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type WatchRoutes = {
  Home: undefined;
  NewGame: undefined;
  Game: undefined;
  ClockEditor: undefined;
  GameReview: {gameId: string};
};

export type WatchScreenProps<Name extends keyof WatchRoutes> =
  NativeStackScreenProps<WatchRoutes, Name>;

export function useWatchNavigation() {
  return useNavigation<NativeStackNavigationProp<WatchRoutes>>();
}
