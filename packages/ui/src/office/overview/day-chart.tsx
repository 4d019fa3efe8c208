import { formatDecimal } from '@debris/core/input/decimal';
import { debrisName } from '@debris/core/setup/row-names';
import { formatQuantity } from '@debris/core/tickets/units';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import { addDays, type Day } from '@debris/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetup } from '../../app/use-data';
import { formatDay, nameOfDay } from '../../kit/day-picker';
import { Panel, Row } from '../../kit/layout';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, mapColors, size, space } from '../../kit/theme';
import { useNav } from '../../navigation/route';
import { Swatch } from '../swatch';
import type { Overview } from './read-overview';

/** Adjacent colors differ in lightness, so that they are distinguishable without color vision. */
const SERIES_COLORS = [
  colors.blue,
  mapColors.open,
  colors.rule,
  mapColors.closed,
  colors.amber,
  mapColors.position,
  colors.blueTint,
  colors.red,
];
const PLOT_HEIGHT = 180;
const AXIS_HEIGHT = 28;
const MIN_DAY_WIDTH = 34;
const MIN_WIDTH_FOR_DAY_NAME = 96;
const MIN_DAY_COUNT = 7;
const MAX_DAY_COUNT = 30;

/** Returns round y-axis ticks, in hundredths, from 0 to the first at or above `maximum`. */
function getAxisTicks(maximum: number): number[] {
  const power = 10 ** Math.max(2, Math.floor(Math.log10(maximum / 4)));
  const step = power * ([1, 2, 5].find((factor) => 4 * factor * power >= maximum) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(maximum / step)) + 1 }, (_, n) => n * step);
}

/** A bar a day, split by debris type. Pressing one lists that day's tickets. */
export function DayChart({ overview, kind }: { overview: Overview; kind: Kind }) {
  const setup = useSetup();
  const nav = useNav();
  const { today } = overview;
  const [width, setWidth] = useState(0);
  const [hoveredDay, setHoveredDay] = useState<Day | null>(null);

  const totals = overview.days.filter((total) => total.kind === kind);
  const series = overview.debrisTypes
    .filter((share) => share.kind === kind)
    .sort((a, b) => b.quantity - a.quantity)
    .map(({ key }, index) => ({
      key,
      fill: SERIES_COLORS[index % SERIES_COLORS.length] ?? colors.blue,
    }));
  const days = Array.from({ length: MAX_DAY_COUNT }, (_, daysAgo) => addDays(today, -daysAgo))
    .filter((day, daysAgo) => daysAgo < MIN_DAY_COUNT || totals.some((total) => total.day <= day))
    .slice(0, Math.floor(width / MIN_DAY_WIDTH))
    .reverse();
  const showsDayNames = width / days.length >= MIN_WIDTH_FOR_DAY_NAME;
  // A bar's accessible name must contain its visible label, which may be the day of the month.
  const getBarName = (day: Day) =>
    showsDayNames ? nameOfDay(day, today) : formatDay(day, 'short');
  const sumQuantity = (day: Day, type?: string | null) =>
    totals
      .filter((total) => total.day === day && (type === undefined || total.debrisTypeId === type))
      .reduce((sum, { quantity }) => sum + quantity, 0);
  const formatDayTotal = (day: Day, type?: string | null) =>
    formatQuantity(sumQuantity(day, type), KINDS[kind].unit);
  const ticks = getAxisTicks(Math.max(0, ...days.map((day) => sumQuantity(day))));
  const scaleToHeight = (quantity: number) => (PLOT_HEIGHT * quantity) / (ticks.at(-1) ?? 1);
  const activeDay = hoveredDay ?? today;

  return (
    <Panel>
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.tick}>
              <Text kind="hint" maxFontSizeMultiplier={1.2} style={styles.fixed}>
                {formatDecimal(tick / 100, 0)}
              </Text>
            </View>
          ))}
        </View>
        <View
          role="group"
          aria-label="Quantity by day"
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          {ticks.map((tick) => (
            <View key={tick} style={[styles.line, { bottom: AXIS_HEIGHT + scaleToHeight(tick) }]} />
          ))}
          {days.map((day) => (
            <Tap
              key={day}
              aria-label={`${getBarName(day)}: ${formatDayTotal(day)}`}
              style={styles.day}
              onFocus={() => setHoveredDay(day)}
              onPointerEnter={() => setHoveredDay(day)}
              onPointerLeave={() => setHoveredDay(null)}
              onPress={() => nav.navigate('Search', { from: day, to: day, kind })}
            >
              <View style={styles.date}>
                <Text kind={day === activeDay ? 'strong' : 'hint'} maxFontSizeMultiplier={1.2}>
                  {showsDayNames ? getBarName(day) : Number(day.slice(-2))}
                </Text>
              </View>
              {series.map(({ key, fill }) => (
                <View
                  key={key}
                  style={[
                    styles.part,
                    { height: scaleToHeight(sumQuantity(day, key)), backgroundColor: fill },
                  ]}
                />
              ))}
            </Tap>
          ))}
        </View>
      </View>
      <Row gap="m">
        <Text kind="strong">
          {nameOfDay(activeDay, today)}: {formatDayTotal(activeDay)}
        </Text>
        {series.map(({ key, fill }) => (
          <Swatch
            key={key}
            fill={fill}
            label={`${debrisName(setup, key ?? '')} ${formatDayTotal(activeDay, key)}`}
          />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.s, paddingTop: space.s },
  scale: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  // Yoga clips a Text to its parent's height, so negative margins stand in for `height: 0`.
  tick: {
    height: AXIS_HEIGHT,
    marginVertical: -AXIS_HEIGHT / 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  fixed: { flexShrink: 0 },
  plot: { flex: 1, height: PLOT_HEIGHT + AXIS_HEIGHT, flexDirection: 'row' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: size.rule,
    backgroundColor: colors.rule,
  },
  day: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
  date: { height: AXIS_HEIGHT, justifyContent: 'center' },
  part: { width: '64%', maxWidth: 72 },
});
