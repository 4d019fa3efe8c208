import type { Fact } from '@debris/core/facts/fact';
import { subjectOf, type Finding } from '@debris/core/findings/finding';
import { getFindingEvidence } from '@debris/core/office/evidence/finding-evidence';
import type { Ticket } from '@debris/core/tickets/ticket';
import { isTicketId } from '@debris/core/tickets/ticket-id';
import { useSetup, useTicket, useTrucks } from '../../app/use-data';
import { Cell, TitleBlock } from '../../kit/title-block';

interface Props {
  finding: Finding;
  ticket: Ticket;
  facts: readonly Fact[];
}

export function FindingEvidence({ finding, ticket, facts }: Props) {
  const setup = useSetup();
  const trucks = useTrucks();
  const subjectId = subjectOf(finding);
  const subjectTicket = useTicket(subjectId && isTicketId(subjectId) ? subjectId : null);
  const items = getFindingEvidence({ finding, ticket, facts, setup, trucks, subjectTicket });
  if (items.length === 0) return null;
  return (
    <TitleBlock>
      {items.map(({ label, value }) => (
        <Cell key={label} half={items.length % 2 === 0} label={label} value={value} />
      ))}
    </TitleBlock>
  );
}
