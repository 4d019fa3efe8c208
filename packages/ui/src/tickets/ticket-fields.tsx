import { formatDecimal } from '@debris/core/input/decimal';
import { debrisName, memberName, siteName } from '@debris/core/setup/row-names';
import type { Ticket } from '@debris/core/tickets/ticket';
import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import { getTripEnd, type TripEndName } from '@debris/core/tickets/trip-end';
import { measureText, positionText, ratingText } from '@debris/core/tickets/value-text';
import { KINDS } from '@debris/core/tickets/work';
import { formatDate, formatTime } from '@debris/core/time';
import { memo } from 'react';
import { SyncBadge } from '../app/sync-status';
import { useSetup } from '../app/use-data';
import { Columns, Row, Section } from '../kit/layout';
import { Text } from '../kit/text';
import { Cell, Figure, TitleBlock } from '../kit/title-block';
import { Quantity } from './quantity';
import { TicketBadges } from './ticket-badges';

interface Props {
  ticket: Ticket;
}

/** What a driver or an auditor asks first: which ticket, which truck, how much. */
export const TicketHeadline = memo(function TicketHeadline({ ticket }: Props) {
  const setup = useSetup();
  const { label, work } = KINDS[ticket.kind];
  const { truck, measure, debrisTypeId, quantity } = ticket;
  return (
    <TitleBlock>
      <Cell full kind="id" label={`${label} ticket`} value={ticket.ticketNo}>
        <Row gap="xs">
          <TicketBadges ticket={ticket} />
          <SyncBadge id={ticket.id} always />
        </Row>
      </Cell>
      {ticket.voidReason !== null && (
        <Cell full tone="red" label="Void because" value={ticket.voidReason} />
      )}
      {ticket.truckId ? (
        <Cell half kind="id" label="Truck" value={truck?.truckNumber} />
      ) : (
        <Cell half kind="id" label="Crew" value={ticket.crew} />
      )}
      {measure || !truck ? (
        <Cell half label="Quantity" value={quantity === null ? 'Not known yet' : null}>
          {quantity !== null && <Quantity size="id" kind={ticket.kind} quantity={quantity} />}
        </Cell>
      ) : (
        <Cell half label="Truck holds">
          <Figure kind="id" value={truck.capacityCy} unit="CY" />
        </Cell>
      )}
      <Cell half label="Debris type" value={debrisTypeId && debrisName(setup, debrisTypeId)} />
      {measure && (
        <Cell
          full={measure.by === 'weight'}
          label={measure.by === 'volume' ? 'Load call' : 'Measured'}
          value={measureText(measure, work)}
        >
          {measure.by === 'volume' && truck && <Text kind="hint">of {ratingText(truck)}</Text>}
        </Cell>
      )}
    </TitleBlock>
  );
});

interface EndProps {
  end: TripEndName;
  siteLabel: string;
  timeLabel: string;
}

function EndCells({ ticket, end, siteLabel, timeLabel }: Props & EndProps) {
  const setup = useSetup();
  const { timeZone } = setup.project;
  const { at, monitorId, siteId, point, accuracyM, isOutside } = getTripEnd(ticket, end);
  return (
    <>
      <Cell full label={siteLabel} value={siteId && siteName(setup, siteId)} />
      <Cell label={timeLabel} value={at && formatTime(at, timeZone)}>
        {at !== null && <Text kind="hint">{formatDate(at, timeZone)}</Text>}
      </Cell>
      <Cell label="Monitor" value={monitorId && memberName(setup, monitorId)} />
      <Cell
        full
        label={isOutside ? 'Position, outside the boundary' : 'Position'}
        tone={isOutside ? 'amber' : undefined}
        value={point && positionText(point, accuracyM)}
      />
    </>
  );
}

/** Every field that the headline leaves out. */
export const TicketFields = memo(function TicketFields({ ticket }: Props) {
  const { project } = useSetup();
  const { truck, distance } = ticket;
  const hauled = ticket.truckId !== null;
  return (
    <>
      <Columns>
        <Section title={hauled ? 'Loading' : 'Work'}>
          <TitleBlock>
            <EndCells
              ticket={ticket}
              end="load"
              siteLabel={hauled ? 'Loading site' : 'Site'}
              timeLabel={hauled ? 'Loaded' : 'Recorded'}
            />
            {ticket.address !== '' && <Cell full label="Address" value={ticket.address} />}
            {ticket.notes !== '' && <Cell full kind="body" label="Notes" value={ticket.notes} />}
          </TitleBlock>
        </Section>
        {hauled && ticket.closeAt !== null && (
          <Section title="Disposal">
            <TitleBlock>
              <EndCells ticket={ticket} end="close" siteLabel="Disposal site" timeLabel="Dumped" />
              <Cell
                full
                label={ticket.distanceCorrected ? 'Distance, corrected' : 'Straight-line distance'}
                value={distance === null ? null : `${formatDecimal(distance, 1)} mi`}
              />
            </TitleBlock>
          </Section>
        )}
      </Columns>
      <Section title="Paperwork">
        <TitleBlock>
          <Cell label="Contractor" value={ticket.contractor} />
          {hauled && (
            <>
              <Cell label="Driver" value={truck?.driverName} />
              <Cell label="Plate" value={truck?.plate} />
              <Cell label="Capacity" value={truck && ratingText(truck)} />
            </>
          )}
          {project.applicant !== '' && <Cell label="Applicant" value={project.applicant} />}
          {project.disasterNo !== '' && <Cell label="Disaster" value={project.disasterNo} />}
          {project.contractNo !== '' && <Cell label="Contract" value={project.contractNo} />}
          <Cell label="Device" value={deviceCodeOf(ticket.deviceId)} />
          <Cell label="Print count" value={ticket.printCount} />
        </TitleBlock>
      </Section>
    </>
  );
});
