import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from './theme';

const HEIGHT = 7;

/** The graduated edge of a scale rule, along the bottom of its parent. */
export const Ruler = memo(function Ruler() {
  const { width } = useWindowDimensions();
  const ticks = Array.from(
    { length: Math.ceil(width / space.s) },
    (_, n) => `M${n * space.s + 0.5} ${HEIGHT}v-${n % 5 === 2 ? HEIGHT : 3}`,
  );
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={ticks.join('')} stroke={colors.rule} strokeWidth={1} opacity={0.7} />
      </Svg>
    </View>
  );
});
