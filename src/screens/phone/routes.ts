import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PhoneRoutes = {
  Games: undefined;
  GameDetail: {gameId: string};
  Settings: undefined;
  About: undefined;
};

export type PhoneScreenProps<Name extends keyof PhoneRoutes> =
  NativeStackScreenProps<PhoneRoutes, Name>;

export function usePhoneNavigation() {
  return useNavigation<NativeStackNavigationProp<PhoneRoutes>>();
}
