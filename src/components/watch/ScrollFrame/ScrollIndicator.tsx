import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {RING_VIEW_BOX} from 'components/SegmentRing/segmentPaths';
import {clamp} from 'domain/numbers';
import {colors} from 'theme';

/** An arc of 30 degrees along the right edge, and its length. */
const TRACK_PATH = 'M88.87 -23.81A92 92 0 0 1 88.87 23.81';
const TRACK_LENGTH = 48.2;
const MIN_THUMB_LENGTH = 8;

interface Props {
  visibleFraction: number;
  scrolledFraction: number;
}

/** Follows the bezel, since a round display hides most of a straight scroll bar. */
export function ScrollIndicator({visibleFraction, scrolledFraction}: Props) {
  const thumbLength = Math.max(
    MIN_THUMB_LENGTH,
    TRACK_LENGTH * visibleFraction,
  );
  const thumbStart =
    (TRACK_LENGTH - thumbLength) * clamp(scrolledFraction, 0, 1);
  return (
    <View style={[StyleSheet.absoluteFill, styles.indicator]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={RING_VIEW_BOX}
        fill="none"
        strokeWidth={3}
        strokeLinecap="round">
        <Path d={TRACK_PATH} stroke={colors.track} />
        <Path
          d={TRACK_PATH}
          stroke={colors.textSecondary}
          strokeDasharray={[thumbLength, 2 * TRACK_LENGTH]}
          strokeDashoffset={-thumbStart}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
