import { ClientError } from '@debris/client/client-error';
import type { Fact } from '@debris/core/facts/fact';
import type { Ticket } from '@debris/core/tickets/ticket';
import { isTicketId } from '@debris/core/tickets/ticket-id';
import { splitRecord } from '@debris/core/tickets/twins';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '../app/client-context';
import { useFacts, useTicket } from '../app/use-data';
import { messageOf } from '../kit/failure';
import { Empty, Failed, Loading } from '../kit/states';

type Outcome = 'waiting' | 'absent' | { error: unknown };

function FromServer({ ticketId }: { ticketId: string }) {
  const { data } = useClient();
  const [outcome, setOutcome] = useState<Outcome>(isTicketId(ticketId) ? 'waiting' : 'absent');
  useEffect(() => {
    if (outcome !== 'waiting') return;
    data.fetchTicket(ticketId).then(
      (ticket) => ticket ?? setOutcome('absent'),
      (error: unknown) => setOutcome({ error }),
    );
  }, [data, ticketId, outcome]);

  if (outcome === 'waiting') return <Loading label="Fetching the ticket…" />;
  if (outcome === 'absent') {
    const message = 'Check that the right project is open. Its monitor may not have sent it yet.';
    return <Empty drawing="ticket" title="No such ticket here" message={message} />;
  }
  const offline = outcome.error instanceof ClientError && outcome.error.code === 'OFFLINE';
  return (
    <Failed
      drawing="signal"
      title="This ticket is not on this device"
      message={offline ? 'Try again when you have signal.' : messageOf(outcome.error)}
      onRetry={() => setOutcome('waiting')}
    />
  );
}

interface Props {
  ticketId: string;
  children(ticket: Ticket, facts: readonly Fact[]): ReactNode;
}

/** Gives a ticket and its own facts, from the phone or else from the server. */
export function TicketLoader({ ticketId, children }: Props) {
  const ticket = useTicket(ticketId);
  const record = useFacts(ticketId);
  if (!ticket) return <FromServer key={ticketId} ticketId={ticketId} />;
  return children(ticket, splitRecord(record).get(ticketId) ?? []);
}
