import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, type ColorName} from 'theme';
import {createSegmentPaths, RING_VIEW_BOX} from './segmentPaths';

interface Props {
  segmentCount: number;
  litCount: number;
  color: ColorName;
  /** In 192ths of the ring's diameter. */
  thickness?: number;
}

/** Fills its square parent. */
export function SegmentRing({
  segmentCount,
  litCount,
  color,
  thickness = 4.5,
}: Props) {
  const segments = useMemo(
    () => createSegmentPaths(segmentCount, 94.5 - thickness / 2, 3.2),
    [segmentCount, thickness],
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <Svg width="100%" height="100%" viewBox={RING_VIEW_BOX}>
        <Path
          d={segments.slice(litCount).join('')}
          fill="none"
          stroke={colors.track}
          strokeWidth={thickness}
        />
        <Path
          d={segments.slice(0, litCount).join('')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={thickness}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ring: {pointerEvents: 'none'}});
