import type { Gps } from '@debris/core/places/gps';
import { USUAL_DEBRIS_TYPES, type DebrisType, type Setup } from '@debris/core/setup/rows';
import type { Kind } from '@debris/core/tickets/work';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../kit/button';
import { Row } from '../kit/layout';
import { Text } from '../kit/text';
import { type } from '../kit/theme';
import { GpsBadge } from '../scan/gps-status';
import { Quantity } from './quantity';

function rank({ code }: DebrisType): number {
  const index = USUAL_DEBRIS_TYPES.findIndex((usual) => usual.code === code);
  return index < 0 ? USUAL_DEBRIS_TYPES.length : index;
}

/** The commonest first, and always in the same places, so that a thumb learns them. */
export const activeDebrisTypes = ({ debrisTypes }: Setup): DebrisType[] =>
  [...debrisTypes.values()]
    .filter(({ active }) => active)
    .sort((a, b) => rank(a) - rank(b) || a.code.localeCompare(b.code));

interface ExtrasProps {
  label: string;
  /** Something in it has a value, as in a draft that came back. */
  filled: boolean;
  children: ReactNode;
}

/** Fields that a usual ticket leaves empty. */
export function Extras({ label, filled, children }: ExtrasProps) {
  const [open, setOpen] = useState(false);
  if (filled && !open) setOpen(true);
  return open ? children : <Button label={label} icon={Plus} onPress={() => setOpen(true)} />;
}

interface SummaryProps {
  gps: Gps;
  siteName: string | undefined;
  /** `needs` is what the quantity waits for while it is null. */
  live?: { kind: Kind; quantity: number | null; needs: string };
}

/** Docked above Save: what the form worked out by itself. */
export function FormSummary({ gps, siteName, live }: SummaryProps) {
  const site = siteName ? (
    <Text kind="hint" numberOfLines={1} style={styles.site}>
      {siteName}
    </Text>
  ) : null;
  if (!live) {
    return (
      <Row spread wrap={false}>
        {site}
        <GpsBadge gps={gps} />
      </Row>
    );
  }
  return (
    <Row>
      <View role="status" aria-label="Quantity" aria-live="polite" style={styles.figure}>
        {live.quantity === null ? (
          <>
            <Text kind="label">Quantity</Text>
            <Text kind="hint">Needs {live.needs}</Text>
          </>
        ) : (
          <Quantity kind={live.kind} quantity={live.quantity} />
        )}
      </View>
      <View style={styles.place}>
        {site}
        <GpsBadge gps={gps} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: type.figure.lineHeight, justifyContent: 'center' },
  place: { flexGrow: 1, flexBasis: 120, minWidth: 0, alignItems: 'flex-end', gap: 2 },
  site: { maxWidth: '100%' },
});
