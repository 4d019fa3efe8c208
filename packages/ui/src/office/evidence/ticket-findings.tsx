import type { Fact } from '@debris/core/facts/fact';
import { codeOf, subjectOf, type Finding } from '@debris/core/findings/finding';
import { FINDINGS } from '@debris/core/findings/table';
import { under } from '@debris/core/office/causes';
import { findingsAt, type Ticket } from '@debris/core/tickets/ticket';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { dayOf } from '@debris/core/time';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { Findings } from '../../app/findings';
import { useProject } from '../../app/use-data';
import { useNow } from '../../app/use-now';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { Stack } from '../../kit/layout';
import { useNav } from '../../navigation/route';
import { useAccept } from '../review/use-accept';
import { FindingEvidence } from './finding-evidence';
import { TowerCalls } from './tower-calls';

/** Leads to the other record that a finding is about. */
function OtherRecord({ ticket, finding }: { ticket: Ticket; finding: Finding }) {
  const nav = useNav();
  const { shortCode } = useProject();
  const subject = subjectOf(finding) ?? '';
  const link = (label: string, onPress: () => void) => (
    <Button label={label} icon={ArrowRight} onPress={onPress} />
  );
  switch (codeOf(finding)) {
    case 'overlap':
    case 'backEmpty':
    case 'repeatedReceipt':
      return link(`Open ${ticketNoOf(shortCode, subject)}`, () =>
        nav.push('OfficeTicket', { ticketId: subject }),
      );
    case 'sharedId':
    case 'reusedId':
      return link('Find the other', () => nav.push('Search', { number: ticket.ticketNo }));
    default:
      return null;
  }
}

interface Props {
  ticket: Ticket;
  facts: readonly Fact[];
  /** The cause whose Accept button is docked by the parent screen, and so omitted here. */
  docked?: Finding;
}

export function TicketFindings({ ticket, facts, docked }: Props) {
  const can = useCan();
  const accept = useAccept();
  const { timeZone } = useProject();
  const findings = findingsAt(ticket, useNow());
  const dockedFindings = docked ? under(docked, findings) : [];
  return findings.map((finding) => (
    <Stack key={finding} gap="s">
      <Findings findings={[finding]} />
      <FindingEvidence finding={finding} ticket={ticket} facts={facts} />
      {codeOf(finding) === 'highCalls' && (
        <TowerCalls monitorId={subjectOf(finding)} day={dayOf(ticket.at, timeZone)} />
      )}
      <OtherRecord ticket={ticket} finding={finding} />
      {can('review') && !dockedFindings.includes(finding) && (
        <Button
          label={`Accept: ${FINDINGS[codeOf(finding)].title}`}
          icon={Check}
          onPress={() => accept.some(finding, [ticket])}
        />
      )}
    </Stack>
  ));
}
