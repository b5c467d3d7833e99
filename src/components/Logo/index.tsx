import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {SegmentRing} from 'components/SegmentRing';
import {RING_VIEW_BOX} from 'components/SegmentRing/segmentPaths';
import {colors, useDisplay} from 'theme';

const HASH_MARKS_PATH = [-48, -14, 20]
  .map(x => `M${x} 32l17 -64h13l-17 64z`)
  .join('');

export function Logo({size}: {size: number}) {
  const diameter = useDisplay().scale(size);
  return (
    <View aria-hidden style={{width: diameter, height: diameter}}>
      <SegmentRing
        segmentCount={12}
        litCount={9}
        color="critical"
        thickness={21}
      />
      <Svg width="100%" height="100%" viewBox={RING_VIEW_BOX}>
        <Path
          d={HASH_MARKS_PATH}
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
