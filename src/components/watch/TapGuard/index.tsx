import {View, type StyleProp, type ViewStyle} from 'react-native';

/** An invisible view that absorbs the taps on its area. */
export function TapGuard({style}: {style: StyleProp<ViewStyle>}) {
  return <View collapsable={false} style={style} />;
}
