import type { Fact } from '@debris/core/facts/fact';
import { findingsAt, type Ticket } from '@debris/core/tickets/ticket';
import { useDeferredValue } from 'react';
import { Findings } from '../app/findings';
import { useNow } from '../app/use-now';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Row } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import type { ScreenProps } from '../navigation/route';
import { TagWriteStatus } from '../scan/tag-write-status';
import { useTicketActions } from './ticket-actions';
import { TicketFields, TicketHeadline } from './ticket-fields';
import { TicketLoader } from './ticket-loader';
import { TicketPhotos } from './ticket-photos';
import { Timeline } from './timeline';
import { useHandOver } from './use-hand-over';

interface Props {
  ticket: Ticket;
  facts: readonly Fact[];
  justSaved: boolean;
}

function Detail({ ticket, facts, justSaved }: Props) {
  const handOver = useHandOver(ticket, facts);
  const { printed, tagAgrees, printFailure, tag } = handOver;
  const { main, others } = useTicketActions(ticket, handOver, justSaved);
  const now = useNow();
  // After a save, the headline and main action render first; the details are deferred.
  const showsDetails = useDeferredValue(true, !justSaved);

  const dock = main && (
    <>
      {justSaved && (printed || tagAgrees) && (
        <Row gap="xs">
          {printed && <Badge label="Printed" tone="green" />}
          {tagAgrees && <Badge label="Tag written" tone="green" />}
        </Row>
      )}
      {printFailure && (
        <Notice tone="red" title={printFailure.message} message={printFailure.advice} />
      )}
      <TagWriteStatus write={tag} />
      {!tag.waiting && <Button key={main.label} {...main} kind="main" />}
    </>
  );
  return (
    <Screen action={dock}>
      <TicketHeadline ticket={ticket} />
      {showsDetails && others.length > 0 && (
        <Row>
          {others.map((action) => (
            <Button key={action.label} grow {...action} />
          ))}
        </Row>
      )}
      {showsDetails && <Findings findings={findingsAt(ticket, now)} />}
      {showsDetails && <TicketFields ticket={ticket} />}
      {showsDetails && <TicketPhotos ticket={ticket} />}
      {showsDetails && <Timeline id={ticket.id} facts={facts} />}
    </Screen>
  );
}

export function TicketDetailScreen({ params: { ticketId, after } }: ScreenProps<'TicketDetail'>) {
  return (
    <TicketLoader ticketId={ticketId}>
      {(ticket, facts) => (
        <Detail key={ticketId} ticket={ticket} facts={facts} justSaved={after === 'save'} />
      )}
    </TicketLoader>
  );
}
