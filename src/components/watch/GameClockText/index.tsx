import {Text as NativeText} from 'react-native';
import {Text} from 'components/Text';
import {useDisplayedClockMs} from 'components/watch/hooks/useGameClock';
import type {Period} from 'domain/game';
import {formatGameClock} from 'i18n';
import {useDisplay, type ColorName} from 'theme';

/** Together these keep `00:42.7` about as wide as `07:41`. */
const SIZE_RATIO_WITH_TENTHS = 0.88;
const TENTHS_SIZE_RATIO = 0.5;
const MIN_TEXT_SIZE = 12;

interface Props {
  period: Period;
  size: number;
  color: ColorName;
  testID?: string;
}

/** The only view that renders as the game clock counts down. */
export function GameClockText({period, size, color, testID}: Props) {
  const {time, tenths} = formatGameClock(useDisplayedClockMs(period));
  const {scale} = useDisplay();
  const tenthsSize = Math.max(MIN_TEXT_SIZE, size * TENTHS_SIZE_RATIO);
  return (
    <Text
      testID={testID}
      size={tenths ? size * SIZE_RATIO_WITH_TENTHS : size}
      weight="black"
      color={color}
      isFixedSize>
      {time}
      {tenths !== '' && (
        <NativeText style={{fontSize: scale(tenthsSize)}}>{tenths}</NativeText>
      )}
    </Text>
  );
}
