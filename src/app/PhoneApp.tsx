import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StatusBar} from 'react-native';
import {Provider} from 'react-redux';
import {About} from 'screens/phone/About';
import {GameDetail} from 'screens/phone/GameDetail';
import {Games} from 'screens/phone/Games';
import {NoticeDialog} from 'screens/phone/NoticeDialog';
import type {PhoneRoutes} from 'screens/phone/routes';
import {Settings} from 'screens/phone/Settings';
import type {PhoneServices} from 'services/phoneServices';
import {PhoneServicesContext} from 'services/ServicesContext';
import type {PhoneStore} from 'store/phone/createPhoneStore';
import {DisplayProvider, navigationTheme} from 'theme';

const Stack = createNativeStackNavigator<PhoneRoutes>();

interface Props {
  services: PhoneServices;
  store: PhoneStore;
}

export function PhoneApp({services, store}: Props) {
  return (
    <PhoneServicesContext value={services}>
      <Provider store={store}>
        <DisplayProvider device="phone">
          <StatusBar barStyle="light-content" />
          <NavigationContainer theme={navigationTheme}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name="Games" component={Games} />
              <Stack.Screen name="GameDetail" component={GameDetail} />
              <Stack.Screen name="Settings" component={Settings} />
              <Stack.Screen name="About" component={About} />
            </Stack.Navigator>
          </NavigationContainer>
          <NoticeDialog />
        </DisplayProvider>
      </Provider>
    </PhoneServicesContext>
  );
}
