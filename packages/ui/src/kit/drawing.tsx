import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from './theme';

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const tick = (x: number, y: number) => `M${x - 3} ${y + 3}l6 -6`;
/** Dimension lines, with a surveyor's slash at each end. */
export const across = (from: number, to: number, y: number) =>
  `M${from - 4} ${y}H${to + 4}M${from} ${y - 5}v10M${to} ${y - 5}v10${tick(from, y)}${tick(to, y)}`;
export const down = (x: number, from: number, to: number) =>
  `M${x} ${from - 4}V${to + 4}M${x - 5} ${from}h10M${x - 5} ${to}h10${tick(x, from)}${tick(x, to)}`;

/** Each is drawn in three layers: tinted shapes, white shapes, then thin marks. */
const DRAWINGS = {
  truck: {
    tinted: 'M30 34H134V80H30ZM134 34h16v-5h-16Z',
    outlined:
      'M140 46h26l14 22 8 3v23H34v-8h106ZM147 53h15l9 15h-24Z' +
      [56, 84, 164].map((x) => circle(x, 96, 12)).join(''),
    marks:
      'M51 34v46M72 34v46M93 34v46M114 34v46M8 108H196' +
      [56, 84, 164].map((x) => circle(x, 96, 4)).join('') +
      across(30, 134, 17) +
      down(15, 34, 80),
  },
  ticket: {
    tinted: 'M68 24h64v20H68Z',
    outlined: 'M68 44h64v68l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6Z',
    marks:
      'M77 34h30M77 55h46M77 64h46M77 76h18M77 85h18M77 94h12M104 75h19v19h-19ZM109 80h9v9h-9Z' +
      across(68, 132, 11) +
      down(52, 24, 112),
  },
  tag: {
    tinted: circle(152, 62, 22),
    outlined: 'M46 14h44a4 4 0 0 1 4 4v88a4 4 0 0 1-4 4H46a4 4 0 0 1-4-4V18a4 4 0 0 1 4-4Z',
    marks:
      'M48 26h40v72H48ZM62 20h12M102 53a14 14 0 0 1 0 18M109 47a24 24 0 0 1 0 30M116 41a34 34 0 0 1 0 42M152 52v20M142 62h20' +
      circle(152, 62, 15) +
      across(130, 174, 26) +
      down(26, 14, 110),
  },
  map: {
    tinted: 'M52 40l40-14 30 12 32-6 6 44-26 28-46-6-30 8-12-34Z',
    outlined: 'M104 80c-9-11-14-17-14-24a14 14 0 0 1 28 0c0 7-5 13-14 24Z',
    marks: `${circle(104, 56, 5)}M180 50V22l-4 9h8l-4-9${across(46, 160, 13)}${down(28, 26, 106)}`,
  },
  printer: {
    tinted: 'M56 58h88v48H56Z',
    outlined: 'M74 16h52v56H74Z',
    marks: `M66 72h68M82 28h36M82 37h36M82 46h20${circle(68, 94, 3)}${across(56, 144, 114)}${down(40, 58, 106)}`,
  },
  signal: {
    tinted: 'M100 48l22 60H78Z',
    outlined: circle(100, 40, 8),
    marks: `M92 70l23 19H85l23-19ZM40 108H160M83 26a22 22 0 0 0 0 28M117 26a22 22 0 0 1 0 28M136 32l16 16m0-16l-16 16${down(56, 32, 108)}`,
  },
  sheet: {
    tinted: 'M104 84h52v24h-52Z',
    outlined: 'M48 26H156V84H104v24H48Z',
    marks: `M104 96h52M128 84v24M60 42h60M60 53h84M60 64h44${across(48, 156, 13)}${down(32, 26, 108)}`,
  },
};
export type DrawingName = keyof typeof DRAWINGS;

interface Props {
  of: DrawingName;
  width?: number;
  /** White lines, for a blue ground. */
  reversed?: boolean;
}

export const Drawing = memo(function Drawing({ of, width = 200, reversed }: Props) {
  const { tinted, outlined, marks } = DRAWINGS[of];
  const paper = reversed ? colors.blue : colors.sheet;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.6} viewBox="0 0 200 120">
        <G
          stroke={reversed ? colors.sheet : colors.blue}
          strokeWidth={width < 100 ? 4 : 1.8}
          strokeLinejoin="round"
        >
          <Path d={tinted} fill={reversed ? colors.deepBlue : colors.blueTint} />
          {outlined.split(/(?=M)/).map((shape) => (
            <Path key={shape} d={shape} fill={paper} />
          ))}
          <Path d={marks} fill="none" strokeWidth={0.9} />
        </G>
      </Svg>
    </View>
  );
});
