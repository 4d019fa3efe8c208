import { debrisName } from '@debris/core/facts/timeline';
import { formatDecimal } from '@debris/core/input/decimal';
import { formatQuantity } from '@debris/core/tickets/units';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import { addDays, type Day } from '@debris/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetup } from '../../app/use-data';
import { nameOfDay } from '../../kit/day-picker';
import { Panel, Row } from '../../kit/layout';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, mapColors, size, space } from '../../kit/theme';
import { useNav } from '../../navigation/route';
import { Swatch } from '../swatch';
import type { Overview } from './read-overview';

/** Dark and light take turns, so that neighbours differ without colour vision. */
const FILLS = [
  colors.blue,
  colors.amber,
  mapColors.closed,
  colors.rule,
  mapColors.position,
  mapColors.open,
  colors.red,
  colors.blueTint,
];
const PLOT_HEIGHT = 180;
const AXIS_HEIGHT = 28;
const NARROWEST_DAY = 34;
const FEWEST_DAYS = 14;
const MOST_DAYS = 30;

/** Round quantities, in hundredths, from zero to the first at or above `highest`. */
function gridFor(highest: number): number[] {
  const power = 10 ** Math.max(2, Math.floor(Math.log10(highest / 4)));
  const step = power * ([1, 2, 5].find((times) => 4 * times * power >= highest) ?? 10);
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, n) => n * step);
}

/** A bar a day, split by debris type. Pressing one lists that day's tickets. */
export function DayChart({ overview, kind }: { overview: Overview; kind: Kind }) {
  const setup = useSetup();
  const nav = useNav();
  const { today } = overview;
  const [width, setWidth] = useState(0);
  const [pointedAt, pointAt] = useState<Day | null>(null);

  const totals = overview.days.filter((total) => total.kind === kind);
  const series = overview.debrisTypes
    .filter((share) => share.kind === kind)
    .sort((a, b) => b.quantity - a.quantity)
    .map(({ key }, index) => ({ key, fill: FILLS[index % FILLS.length] ?? colors.blue }));
  const days = Array.from({ length: MOST_DAYS }, (_, back) => addDays(today, -back))
    .filter((day, back) => back < FEWEST_DAYS || totals.some((total) => total.day <= day))
    .slice(0, Math.floor(width / NARROWEST_DAY))
    .reverse();
  const quantityOn = (day: Day, type?: string | null) =>
    totals
      .filter((total) => total.day === day && (type === undefined || total.debrisTypeId === type))
      .reduce((sum, { quantity }) => sum + quantity, 0);
  const amount = (day: Day, type?: string | null) =>
    formatQuantity(quantityOn(day, type), KINDS[kind].unit);
  const grid = gridFor(Math.max(0, ...days.map((day) => quantityOn(day))));
  const heightOf = (quantity: number) => (PLOT_HEIGHT * quantity) / (grid.at(-1) ?? 1);
  const read = pointedAt ?? today;

  return (
    <Panel>
      <View style={styles.chart}>
        <View aria-hidden style={styles.scale}>
          {grid.map((level) => (
            <View key={level} style={styles.level}>
              <Text kind="hint" maxFontSizeMultiplier={1.2} style={styles.fixed}>
                {formatDecimal(level / 100, 0)}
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
          {grid.map((level) => (
            <View key={level} style={[styles.line, { bottom: AXIS_HEIGHT + heightOf(level) }]} />
          ))}
          {days.map((day) => (
            <Tap
              key={day}
              aria-label={`${nameOfDay(day, today)}: ${amount(day)}`}
              style={styles.day}
              onFocus={() => pointAt(day)}
              onPointerEnter={() => pointAt(day)}
              onPointerLeave={() => pointAt(null)}
              onPress={() => nav.navigate('Search', { from: day, to: day, kind })}
            >
              <View style={styles.date}>
                <Text kind={day === read ? 'strong' : 'hint'} maxFontSizeMultiplier={1.2}>
                  {Number(day.slice(-2))}
                </Text>
              </View>
              {series.map(({ key, fill }) => (
                <View
                  key={key}
                  style={[
                    styles.part,
                    { height: heightOf(quantityOn(day, key)), backgroundColor: fill },
                  ]}
                />
              ))}
            </Tap>
          ))}
        </View>
      </View>
      <Row gap="m">
        <Text kind="strong">
          {nameOfDay(read, today)}: {amount(read)}
        </Text>
        {series.map(({ key, fill }) => (
          <Swatch
            key={key}
            fill={fill}
            label={`${debrisName(setup, key ?? '')} ${amount(read, key)}`}
          />
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.s, paddingTop: space.s },
  scale: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-between' },
  level: { height: 0, alignItems: 'flex-end', justifyContent: 'center' },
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
  part: { width: '64%' },
});
