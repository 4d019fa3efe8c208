import { correctionFormSchema } from '@debris/core/office/correction';
import { kindOf, measureSchema, quantityOf } from '@debris/core/tickets/measure';
import { quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { HAULED_RULES, isUnitWork, KINDS } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Columns } from '../../kit/layout';
import { Text } from '../../kit/text';
import { useNav, type ScreenProps } from '../../navigation/route';
import { TicketHeadline } from '../../tickets/ticket-fields';
import { TicketLoader } from '../../tickets/ticket-loader';
import { debrisOptions, siteOptions } from '../options';
import { MeasureFields, measureValues } from './measure-fields';

function CorrectionForm({ current }: { current: Ticket }) {
  const { recorder } = useClient();
  const setup = useSetup();
  const nav = useNav();
  const factId = useFactId();
  // As it was when the form opened, so that saving does not undo another admin's correction.
  const [ticket] = useState(current);
  const { debrisTypeId, loadSiteId, disposalSiteId, address, distance } = ticket;
  const { work } = KINDS[ticket.kind];
  const route = isUnitWork(work) ? null : HAULED_RULES[work];

  const form = useSchemaForm({
    schema: correctionFormSchema(ticket),
    defaultValues: {
      ...{ debrisTypeId, loadSiteId, disposalSiteId, address, distance },
      measure: measureValues(ticket.measure),
      reason: '',
    },
    async onSubmit(correction) {
      if (Object.keys(correction.changes).length === 0)
        throw new Error('Nothing has been changed.');
      await recorder.record(factId, correction);
      nav.goBack();
    },
  });
  const measure = measureSchema.safeParse(useSelector(form.store, (s) => s.values.measure)).data;
  const before = quantityText(ticket);
  const after =
    measure &&
    quantityText({
      kind: kindOf(work, measure),
      quantity: quantityOf(work, measure, ticket.truck),
    });
  const sites = (end: 'startsAt' | 'endsAt', named: string | null) =>
    siteOptions(setup, (site) => site.id === named || (route?.[end](site) ?? true));

  return (
    <FormScreen
      form={form}
      submit="Save correction"
      summary={
        after && after !== before ? (
          <Text kind="strong" role="status">
            Quantity changes from {before} to {after}
          </Text>
        ) : null
      }
    >
      <TicketHeadline ticket={current} />
      {ticket.measure && <MeasureFields form={form} fields="measure" work={work} />}
      <form.AppField name="debrisTypeId">
        {(f) => <f.Select label="Debris type" options={debrisOptions(setup)} />}
      </form.AppField>
      <Columns min={260}>
        <form.AppField name="loadSiteId">
          {(f) => <f.Select label="Loading site" options={sites('startsAt', loadSiteId)} />}
        </form.AppField>
        <form.AppField name="address">{(f) => <f.Text label="Address" />}</form.AppField>
      </Columns>
      {disposalSiteId !== null && (
        <Columns min={260}>
          <form.AppField name="disposalSiteId">
            {(f) => <f.Select label="Disposal site" options={sites('endsAt', disposalSiteId)} />}
          </form.AppField>
          <form.AppField name="distance">
            {(f) => (
              <f.Number
                label="Distance"
                hint={
                  ticket.distanceCorrected
                    ? 'As corrected before.'
                    : 'A straight line between the two phones.'
                }
                decimals={1}
                unit="mi"
              />
            )}
          </form.AppField>
        </Columns>
      )}
      <form.AppField name="reason">
        {(f) => (
          <f.Text
            multiline
            label="Reason"
            hint="The timeline keeps it beside the original values."
          />
        )}
      </form.AppField>
    </FormScreen>
  );
}

export function CorrectTicketScreen({ params }: ScreenProps<'CorrectTicket'>) {
  return (
    <TicketLoader ticketId={params.ticketId}>
      {(ticket) => <CorrectionForm key={ticket.id} current={ticket} />}
    </TicketLoader>
  );
}
