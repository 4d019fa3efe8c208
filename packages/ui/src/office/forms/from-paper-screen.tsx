import {
  missingHalves,
  createPaperFormSchema,
  type PaperContext,
} from '@debris/core/office/from-paper';
import { formatPoint } from '@debris/core/places/coordinates';
import { hauledWorkOf } from '@debris/core/scan/sites';
import type { Ticket } from '@debris/core/tickets/ticket';
import { HAULED_RULES, HAULED_WORK, KINDS } from '@debris/core/tickets/work';
import { dayOf, formatTime } from '@debris/core/time';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useBoundary, useSetup, useTrucks } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { useNow } from '../../app/use-now';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Section } from '../../kit/layout';
import { useNav, type ScreenProps } from '../../navigation/route';
import { TicketHeadline } from '../../tickets/ticket-fields';
import { TicketLoader } from '../../tickets/ticket-loader';
import { debrisOptions, kindOptions, truckOptions } from '../options';
import { MeasureFields, measureValues } from './measure-fields';
import { BLANK_END, PaperEndFields } from './paper-end-fields';
import { REASON_FIELD, TICKET_NUMBER_FIELD } from './paper-field-props';
import { assertUnusedNumber } from './unused-number';

/** A tower that scanned the load copy has already told most of the load. */
function startingValues(ticket: Ticket | null, timeZone: string) {
  const day = ticket && dayOf(ticket.loadAt ?? ticket.at, timeZone);
  const { loadAt = null, loadLat: lat = null, loadLng: lng = null } = ticket ?? {};
  return {
    number: ticket?.ticketNo ?? '',
    truckId: ticket?.truckId ?? null,
    work: HAULED_WORK.find((work) => ticket && work === KINDS[ticket.kind].work) ?? HAULED_WORK[0],
    load: {
      siteId: ticket?.loadSiteId ?? null,
      monitorId: ticket?.loadBy ?? null,
      day,
      time: loadAt === null ? '' : formatTime(loadAt, timeZone),
      point: lat === null || lng === null ? '' : formatPoint({ lat, lng }),
      debrisTypeId: ticket?.debrisTypeId ?? null,
      address: ticket?.address ?? '',
    },
    close: { ...BLANK_END, day, measure: measureValues(null) },
    reason: '',
  };
}

function PaperForm(record: Pick<PaperContext, 'ticket' | 'facts'>) {
  const { api, recorder } = useClient();
  const setup = useSetup();
  const trucks = useTrucks();
  const nav = useNav();
  const { project } = setup;
  const ids = { opened: useFactId(), closed: useFactId() };
  const [opening] = useState(record);
  const [defaultValues] = useState(() => startingValues(opening.ticket, project.timeZone));
  const missing = missingHalves(opening);

  const form = useSchemaForm({
    schema: createPaperFormSchema({
      ...opening,
      project,
      trucks,
      boundary: useBoundary(),
      now: useNow(),
    }),
    defaultValues,
    async onSubmit({ ticketId, facts }) {
      if (!opening.ticket) await assertUnusedNumber(api, project, ticketId);
      await recorder.recordMany(facts.map((body) => ({ id: ids[body.type], body })));
      if (opening.ticket) nav.goBack();
      else nav.replace('OfficeTicket', { ticketId });
    },
  });
  const work = useSelector(form.store, (state) => state.values.work);

  return (
    <FormScreen form={form} submit="Save from paper">
      {record.ticket ? (
        <TicketHeadline ticket={record.ticket} />
      ) : (
        <Columns min={260}>
          <form.AppField name="number">{(f) => <f.Text {...TICKET_NUMBER_FIELD} />}</form.AppField>
          <form.AppField name="truckId">
            {(f) => (
              <f.Select
                label="Truck"
                hint="Its capacity comes from the records."
                options={truckOptions(trucks)}
              />
            )}
          </form.AppField>
        </Columns>
      )}
      {missing.load && (
        <Section title="Loading" gap="l">
          {hauledWorkOf(setup).some((hauledWork) => hauledWork !== 'load') && (
            <form.AppField name="work">
              {(f) => <f.Choice label="Kind of work" options={kindOptions(HAULED_WORK)} />}
            </form.AppField>
          )}
          <PaperEndFields
            form={form}
            fields="load"
            end="Loading"
            fits={HAULED_RULES[work].startsAt}
          />
          <Columns min={260}>
            <form.AppField name="load.debrisTypeId">
              {(f) => <f.Select label="Debris type" options={debrisOptions(setup)} />}
            </form.AppField>
            <form.AppField name="load.address">
              {(f) => <f.Text label="Address (optional)" />}
            </form.AppField>
          </Columns>
        </Section>
      )}
      {missing.close && (
        <Section title="Disposal" gap="l">
          <PaperEndFields
            form={form}
            fields="close"
            end="Disposal"
            fits={HAULED_RULES[work].endsAt}
            onSite={(site) =>
              form.setFieldValue('close.measure.by', site?.weighs ? 'weight' : 'volume')
            }
          />
          <MeasureFields form={form} fields="close.measure" work={work} />
        </Section>
      )}
      <form.AppField name="reason">{(f) => <f.Text {...REASON_FIELD} />}</form.AppField>
    </FormScreen>
  );
}

/** Enters the half that a ticket lacks or, without a ticket, both halves. */
export function FromPaperScreen({ params }: ScreenProps<'FromPaper'>) {
  if (!params?.ticketId) return <PaperForm ticket={null} facts={[]} />;
  return (
    <TicketLoader ticketId={params.ticketId}>
      {(ticket, facts) => <PaperForm key={ticket.id} ticket={ticket} facts={facts} />}
    </TicketLoader>
  );
}
