import { reasonSchema } from '@debris/core/facts/envelope';
import type { Fact } from '@debris/core/facts/fact';
import { happenedAt } from '@debris/core/facts/history';
import { typedSerialSchema } from '@debris/core/office/from-paper';
import { getMoveError, getMoveWarnings, moveClose } from '@debris/core/office/move-close';
import { memberName, siteName } from '@debris/core/setup/row-names';
import { halvesOf, monitorOf, type Closed, type Halves } from '@debris/core/tickets/halves';
import type { Ticket } from '@debris/core/tickets/ticket';
import { formatTicketNo } from '@debris/core/tickets/ticket-id';
import { measureText } from '@debris/core/tickets/value-text';
import { formatDateTime } from '@debris/core/time';
import { useState } from 'react';
import { z } from 'zod';
import { useClient } from '../../app/client-context';
import { useSetup, useTruck } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Ruled, Section } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Empty } from '../../kit/states';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useNav, type ScreenProps } from '../../navigation/route';
import { TicketLoader } from '../../tickets/ticket-loader';
import { TicketRow } from '../../tickets/ticket-row';
import { SearchTickets, useTicketPages } from '../ticket-pages';

function describeSourceAfterMove({ opened, otherCloses }: Halves): string {
  if (otherCloses.length > 0) return 'keeps its other close';
  return opened ? 'will be open again' : 'will be void, unless its own load record arrives';
}

function MoveForm({ ticket, close, halves }: { ticket: Ticket; close: Closed; halves: Halves }) {
  const { api, recorder } = useClient();
  const setup = useSetup();
  const { id: projectId, shortCode, timeZone } = setup.project;
  const nav = useNav();
  const dialogs = useDialogs();
  const ids = { onto: useFactId(), off: useFactId() };
  const truck = useTruck(close.truckId)?.current;
  const openTickets = useTicketPages({ truckId: close.truckId, status: 'open' }).tickets;

  const form = useSchemaForm({
    schema: z.object({ number: typedSerialSchema(shortCode), reason: reasonSchema }),
    defaultValues: { number: '', reason: '' },
    async onSubmit({ number, reason }) {
      const filter = { number: formatTicketNo(shortCode, number) };
      const { tickets } = (await api.query(SearchTickets, { projectId, filter })).searchTickets;
      // A copied phone can have used the number twice.
      const target =
        tickets.find(({ id }) => openTickets.some((open) => open.id === id)) ?? tickets[0];
      if (!target) throw new Error(`No ticket ${filter.number} has reached the server.`);
      const moveError = getMoveError(ticket, target);
      if (moveError) throw new Error(moveError);
      const warnings = getMoveWarnings(close, target);
      if (warnings.length > 0) {
        const title = `Move to ${target.ticketNo}?`;
        const isConfirmed = await dialogs.warn({ title, message: warnings.join(' ') });
        if (!isConfirmed) return false;
      }
      const { onto, off } = moveClose(close, ticket, target.id, reason);
      await recorder.recordMany([
        { id: ids.onto, body: onto },
        { id: ids.off, body: off },
      ]);
      nav.replace('OfficeTicket', { ticketId: target.id });
    },
  });

  return (
    <FormScreen form={form} submit="Move close">
      <TitleBlock>
        <Cell
          full
          kind="title"
          label="The close"
          value={`${measureText(close.measure, 'load')} at ${siteName(setup, close.siteId)}`}
        />
        <Cell label="Truck at the tower" value={truck?.truckNumber} />
        <Cell label="Monitor" value={memberName(setup, monitorOf(close))} />
        <Cell label="Dumped" value={formatDateTime(happenedAt(close), timeZone)} />
      </TitleBlock>
      <Notice message={`Without it, ${ticket.ticketNo} ${describeSourceAfterMove(halves)}.`} />
      {openTickets.length > 0 && (
        <Section title="Open tickets of that truck">
          <Ruled>
            {openTickets.map((open) => (
              <TicketRow
                key={open.id}
                ticket={open}
                onPress={() => form.setFieldValue('number', open.ticketNo)}
              />
            ))}
          </Ruled>
        </Section>
      )}
      <form.AppField name="number">
        {(f) => <f.Text label="Move to ticket number" autoCapitalize="characters" />}
      </form.AppField>
      <form.AppField name="reason">{(f) => <f.Text multiline label="Reason" />}</form.AppField>
    </FormScreen>
  );
}

function Move({
  ticket,
  facts,
  closeId,
}: {
  ticket: Ticket;
  facts: readonly Fact[];
  closeId: string;
}) {
  // As they were when the form opened, since saving takes the close away.
  const [halves] = useState(() => halvesOf(facts));
  const close = [halves.closed, ...halves.otherCloses].find((each) => each?.id === closeId);
  if (close) return <MoveForm {...{ ticket, close, halves }} />;
  return (
    <Empty
      drawing="ticket"
      title="That close is no longer on this ticket"
      message="The ticket’s timeline says where it went."
    />
  );
}

export function MoveCloseScreen({ params: { ticketId, closeId } }: ScreenProps<'MoveClose'>) {
  return (
    <TicketLoader ticketId={ticketId}>
      {(ticket, facts) => <Move key={closeId} {...{ ticket, facts, closeId }} />}
    </TicketLoader>
  );
}
