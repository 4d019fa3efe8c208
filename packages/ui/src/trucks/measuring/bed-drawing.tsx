import type { Bed } from '@debris/core/trucks/capacity';
import { formatLength } from '@debris/core/trucks/length';
import { Platform, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { across, down } from '../../kit/drawing';
import { colors, type } from '../../kit/theme';

const WIDTH = 320;
/** Room for the dimensions around the box. */
const MARGIN = { side: 80, top: 22, bottom: 36 };
/** The width recedes at this share of its true length, in each direction. */
const RECEDES = 0.38;

/** The bed to scale, so that a wrong side looks wrong. */
export function BedDrawing({ bed }: { bed: Bed }) {
  const depth = bed.width * RECEDES;
  const scale = Math.min(
    (WIDTH - 2 * MARGIN.side) / (bed.length + depth),
    80 / (bed.height + depth),
  );
  const [l, h, d] = [bed.length * scale, bed.height * scale, depth * scale];
  const x = (WIDTH - l - d) / 2 + 12;
  const y = MARGIN.top + d;
  const height = y + h + MARGIN.bottom;
  const shown = (length: number) => formatLength(length, bed.style);
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`}>
        <G stroke={colors.blue} strokeWidth={1.6} strokeLinejoin="round" fill="none">
          <Path d={`M${x} ${y}h${l}v${h}h${-l}Z`} fill={colors.blueTint} />
          <Path d={`M${x} ${y}l${d} ${-d}h${l}v${h}l${-d} ${d}M${x + l} ${y}l${d} ${-d}`} />
          <Path
            d={`M${x + d} ${y - d}v${d}${across(x, x + l, y + h + 11)}${down(x - 11, y, y + h)}`}
            strokeWidth={0.9}
          />
        </G>
        <G
          fill={colors.blue}
          fontSize={type.label.fontSize}
          fontWeight="700"
          fontFamily={Platform.select({ web: '-apple-system, "Segoe UI", Roboto, sans-serif' })}
        >
          <Text x={x + l / 2} y={y + h + 31} textAnchor="middle">
            {shown(bed.length)}
          </Text>
          <Text x={x - 19} y={y + h / 2 + 5} textAnchor="end">
            {shown(bed.height)}
          </Text>
          <Text x={x + d / 2 - 6} y={y - d / 2 - 6} textAnchor="end">
            {shown(bed.width)}
          </Text>
        </G>
      </Svg>
    </View>
  );
}
