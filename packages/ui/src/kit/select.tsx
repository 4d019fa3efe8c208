import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choosing } from './choice';
import { Icon } from './icon';
import { SearchField } from './input';
import { Labelled, type Labels } from './labelled';
import { Ruled } from './layout';
import { Sheet } from './sheet';
import { Tap } from './tap';
import { Text } from './text';
import { colors, control, space } from './theme';

const SEARCH_ABOVE = 8;
const MOST_SHOWN = 60;

interface PickerProps<Value> extends Choosing<Value> {
  title: string;
  onClose(): void;
}

export function PickerSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickerProps<Value>) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const found = options.filter(({ label, hint = '' }) =>
    `${label} ${hint}`.toLowerCase().includes(wanted),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      top={
        options.length > SEARCH_ABOVE && (
          <SearchField label="Search" value={search} onChange={setSearch} />
        )
      }
    >
      {found.length === 0 ? (
        <Text color="softInk">{wanted ? 'Nothing matches that.' : 'Nothing to choose yet.'}</Text>
      ) : (
        <View role="radiogroup" aria-label={title}>
          <Ruled>
            {found.slice(0, MOST_SHOWN).map((option) => (
              <Tap
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                style={[styles.line, option.value === value && styles.active]}
                onPress={() => {
                  onClose();
                  onChange(option.value);
                }}
              >
                <View style={styles.text}>
                  <Text kind="strong">{option.label}</Text>
                  {option.hint ? <Text kind="hint">{option.hint}</Text> : null}
                </View>
                {option.value === value && <Icon of={Check} />}
              </Tap>
            ))}
          </Ruled>
        </View>
      )}
      {found.length > MOST_SHOWN && (
        <Text kind="hint">Search to reach the other {found.length - MOST_SHOWN}.</Text>
      )}
    </Sheet>
  );
}

interface OpenerProps extends Labels {
  text: string;
  /** `text` is a prompt, not a value. */
  isPlaceholder?: boolean;
  detail?: string;
  icon?: LucideIcon;
  /** A filter above a list: one line, with no label over it. */
  compact?: boolean;
  /** The filter is narrowing the list. */
  active?: boolean;
  onPress(): void;
}

/** Shows what is chosen, and opens the sheet that changes it. */
export function Opener(props: OpenerProps) {
  const { text, isPlaceholder, detail, icon, compact, active, onPress, ...labels } = props;
  const isMuted = isPlaceholder && !compact;
  const visibleDetail = compact ? undefined : detail;
  const opener = (
    <Tap
      aria-label={[`${labels.label}: ${text}`, visibleDetail].filter(Boolean).join(', ')}
      aria-haspopup="dialog"
      onPress={onPress}
      style={[
        styles.control,
        styles.line,
        compact && styles.compact,
        compact && active && styles.active,
        Boolean(labels.error) && styles.invalid,
      ]}
    >
      <View style={styles.text}>
        <Text
          kind={isMuted ? 'body' : 'strong'}
          color={isMuted ? 'softInk' : 'ink'}
          numberOfLines={compact ? 1 : undefined}
        >
          {text}
        </Text>
        {visibleDetail ? <Text kind="hint">{visibleDetail}</Text> : null}
      </View>
      <Icon of={icon ?? ChevronDown} size={20} />
    </Tap>
  );
  return compact ? opener : <Labelled {...labels}>{opener}</Labelled>;
}

export interface SelectProps<Value> extends Labels, Choosing<Value> {
  placeholder?: string;
  compact?: boolean;
}

/** One of many. An option whose value is null, such as "All sites", stands for no choice. */
export function Select<Value>(props: SelectProps<Value>) {
  const { options, value, onChange, placeholder = 'Choose…', ...rest } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Opener
        {...rest}
        text={chosen?.label ?? placeholder}
        isPlaceholder={!chosen}
        detail={chosen?.hint}
        active={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={rest.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control,
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  compact: { flexGrow: 1, flexShrink: 1, paddingRight: space.s },
  // No `flexGrow`: on a phone it would stretch a compact opener to its row's full width.
  text: { flexShrink: 1 },
  active: { backgroundColor: colors.blueTint, borderColor: colors.blue },
  invalid: { borderColor: colors.red },
});
