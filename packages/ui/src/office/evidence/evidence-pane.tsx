import type { Finding } from '@debris/core/findings/finding';
import type { Ticket } from '@debris/core/tickets/ticket';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../kit/button';
import { Row } from '../../kit/layout';
import type { ViewRef } from '../../kit/reveal';
import { Screen } from '../../kit/screen';
import { useWide } from '../../kit/use-wide';
import { useNav } from '../../navigation/route';
import { ChangeTicketButton, useEditableTicket } from './change-ticket-button';
import { TicketEvidence } from './ticket-evidence';

/** Opens a ticket beside its list in a wide window, and on a screen of its own otherwise. */
export function useOpenTicket() {
  const nav = useNav();
  const wide = useWide();
  const [openings, setOpenings] = useState(0);
  function open({ id: ticketId }: Ticket): void {
    if (!wide) return nav.push('OfficeTicket', { ticketId });
    nav.setParams({ ticketId });
    setOpenings((count) => count + 1);
  }
  return { open, openings };
}

interface Props {
  ticketId: string;
  /** The list beside it. */
  tickets: readonly Ticket[];
  /** Each increment moves keyboard focus to the pane. */
  openings: number;
  docked?: Finding;
  action: ReactNode;
}

export function EvidencePane({ ticketId, tickets, openings, docked, action }: Props) {
  const nav = useNav();
  const editableTicket = useEditableTicket(ticketId);
  const pane = useRef<ViewRef>(null);
  useEffect(() => {
    if (openings > 0) pane.current?.focus();
  }, [openings]);

  const index = tickets.findIndex(({ id }) => id === ticketId);
  const getStepProps = (ticket: Ticket | undefined) => ({
    disabled: !ticket,
    onPress: () => ticket && nav.setParams({ ticketId: ticket.id }),
  });
  return (
    <View ref={pane} role="region" aria-label="Ticket" tabIndex={-1} style={styles.pane}>
      <Screen
        action={
          <Row>
            <IconButton
              label="Previous ticket"
              icon={ChevronUp}
              {...getStepProps(tickets[index - 1])}
            />
            <IconButton
              label="Next ticket"
              icon={ChevronDown}
              {...getStepProps(tickets[index + 1])}
            />
            {editableTicket && <ChangeTicketButton ticket={editableTicket} />}
            {action}
          </Row>
        }
      >
        <TicketEvidence ticketId={ticketId} docked={docked} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, outlineOffset: -2 } });
