import { addDays, type Day } from '@debris/core/time';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from './button';
import type { Labels } from './labelled';
import { Row } from './layout';
import { Opener } from './select';
import { Sheet } from './sheet';
import { Tap } from './tap';
import { Text } from './text';
import { colors, size, space, type } from './theme';

const DAY_FORMATS = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DayFormat = keyof typeof DAY_FORMATS;

// Cached because constructing a formatter is slow, and a month formats about 40 dates.
const formatters: Partial<Record<DayFormat, Intl.DateTimeFormat>> = {};

export function formatDay(day: Day, format: DayFormat): string {
  formatters[format] ??= new Intl.DateTimeFormat('en-US', {
    ...DAY_FORMATS[format],
    timeZone: 'UTC',
  });
  return formatters[format].format(new Date(day));
}

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function nameOfDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

export interface DayPickerProps extends Labels {
  value: Day | null;
  /** In the project's time zone. Later days cannot be chosen. */
  today: Day;
  onChange(day: Day): void;
  /** Offers `placeholder` as a choice. */
  onClear?(): void;
  placeholder?: string;
  compact?: boolean;
}

export function DayPicker(props: DayPickerProps) {
  const { value, today, onChange, onClear, placeholder = 'Any day', ...rest } = props;
  const [open, setOpen] = useState(false);
  const choose = (day: Day | null) => {
    setOpen(false);
    if (day) onChange(day);
    else onClear?.();
  };
  return (
    <>
      <Opener
        {...rest}
        icon={Calendar}
        text={value ? nameOfDay(value, today) : placeholder}
        isPlaceholder={!value}
        active={value !== (onClear ? null : today)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={rest.label}
          onClose={() => setOpen(false)}
          action={
            <Row>
              {onClear && <Button grow label={placeholder} onPress={() => choose(null)} />}
              <Button grow label="Today" onPress={() => choose(today)} />
            </Row>
          }
        >
          <Month value={value} today={today} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function Month({ value, today, onChange }: Pick<DayPickerProps, 'value' | 'today' | 'onChange'>) {
  const [first, setFirst] = useState(firstOfMonth(value ?? today));
  const next = firstOfMonth(addDays(first, 31));
  const sunday = addDays(first, -new Date(first).getUTCDay());
  const days = Array.from({ length: 42 }, (_, n) => addDays(sunday, n)).filter((day) => day < next);
  return (
    <View style={styles.month}>
      <Row spread wrap={false}>
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          onPress={() => setFirst(firstOfMonth(addDays(first, -1)))}
        />
        <Text kind="strong" aria-live="polite">
          {formatDay(first, 'month')}
        </Text>
        <IconButton
          label="Next month"
          icon={ChevronRight}
          disabled={next > today}
          onPress={() => setFirst(next)}
        />
      </Row>
      <View style={styles.days}>
        {days.slice(0, 7).map((day) => (
          <Text key={`weekday ${day}`} aria-hidden kind="label" align="center" style={styles.place}>
            {formatDay(day, 'weekday')}
          </Text>
        ))}
        {days.map((day) =>
          day < first ? (
            <View key={day} style={styles.place} />
          ) : (
            <Tap
              key={day}
              aria-label={formatDay(day, 'long')}
              aria-current={day === value}
              disabled={day > today}
              onPress={() => onChange(day)}
              pressedFill={day === value ? 'deepBlue' : 'blueTint'}
              style={[styles.place, day === today && styles.today, day === value && styles.chosen]}
            >
              <Text
                kind="strong"
                align="center"
                color={day === value ? 'sheet' : day > today ? 'rule' : 'ink'}
              >
                {Number(day.slice(8))}
              </Text>
            </Tap>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { margin: -space.m },
  // Room for six weeks, so that the arrows stay under the thumb from month to month.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    minHeight: 6 * size.target + type.label.lineHeight,
  },
  place: { width: '14.28%', justifyContent: 'center', borderRadius: size.corner },
  today: { borderWidth: size.edge, borderColor: colors.blue },
  chosen: { backgroundColor: colors.blue },
});
