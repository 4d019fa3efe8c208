import type { Fact } from '@debris/core/facts/fact';
import { ofType } from '@debris/core/facts/history';
import { copyOf } from '@debris/core/labels/ticket-label';
import type { Wording } from '@debris/core/scan/route';
import type { Ticket } from '@debris/core/tickets/ticket';
import { useState } from 'react';
import { useClient } from '../app/client-context';
import { useTrips } from '../app/use-data';
import { useCan, useSession } from '../app/use-session';
import { useNav } from '../navigation/route';
import { useMissedPrintFailure } from '../printer/use-missed-print-failure';
import { useNfcState } from '../scan/use-nfc';
import { useTagWrite } from '../scan/use-tag-write';

/** What the driver leaves with: a printed copy, and a tag that agrees with it. */
export function useHandOver(ticket: Ticket, facts: readonly Fact[]) {
  const { printing, tags } = useClient();
  const can = useCan();
  const { deviceId } = useSession();
  const nav = useNav();
  const reportMissedFailure = useMissedPrintFailure();
  const nfc = useNfcState();
  const tag = useTagWrite();
  const latest = useTrips(ticket.truckId ?? '').at(-1)?.id === ticket.id;
  const [printer, setPrinter] = useState<'idle' | 'busy' | Wording>('idle');

  const open = ticket.status === 'open';
  const closes = ofType(facts, 'closed');
  const isClosedElsewhere = closes.length > 0 && closes.every((fact) => fact.deviceId !== deviceId);
  const hasPrinter = () => printing.store.getState().printer !== null;
  const writeTag = () => tag.start((signal) => tags.update(ticket.id, signal));

  async function printTicket() {
    if (!hasPrinter()) return nav.navigate('PrinterSetup');
    setPrinter('busy');
    const result = await printing.printTicket(ticket.id);
    setPrinter(result.ok ? 'idle' : result);
    if (!result.ok) reportMissedFailure(result, `Ticket ${ticket.ticketNo}`);
  }

  return {
    /** False once the ticket is void or another device closed it, which prints the final copy. */
    isRequired: ticket.status !== 'void' && !isClosedElsewhere,
    printed: ofType(facts, 'printed').some(({ copy }) => copy === copyOf(ticket)),
    printing: printer === 'busy',
    printFailure: typeof printer === 'string' ? null : printer,
    // Until the system answers, NFC is taken to work, so the main action keeps its name.
    hasTag: ticket.truckId !== null && can('printTicket') && (nfc ?? 'ready') === 'ready',
    tagAgrees: ofType(facts, 'tagWritten').some(({ names }) => names === open),
    /** A later trip has the tag now. */
    superseded: !latest,
    tag,
    print: printTicket,
    writeTag,
    printAndWriteTag: () => Promise.all([printTicket(), hasPrinter() && writeTag()]),
  };
}

export type HandOver = ReturnType<typeof useHandOver>;
