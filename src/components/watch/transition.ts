import {Animated} from 'react-native';
import {TRANSITION_MS} from 'theme';

/** Not on the native driver, which leaves touch areas at their old position. */
export function createTransition(value: Animated.Value, toValue: number) {
  return Animated.timing(value, {
    toValue,
    duration: TRANSITION_MS,
    useNativeDriver: false,
  });
}
