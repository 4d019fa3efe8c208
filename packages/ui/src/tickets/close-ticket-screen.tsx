import type { Incoming } from '@debris/core/scan/at-tower';
import {
  loadCallSchema,
  PERCENT_STEP,
  quantityOf,
  weighingSchema,
} from '@debris/core/tickets/measure';
import { HAULED_RULES } from '@debris/core/tickets/work';
import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import { dequal } from 'dequal/lite';
import { memo, useEffect, useState } from 'react';
import { z } from 'zod';
import { useClient } from '../app/client-context';
import { useCameraDraft } from '../app/photos/camera-draft';
import { PhotoField } from '../app/photos/photo-field';
import { useSetup, useTicket } from '../app/use-data';
import { useFactId } from '../app/use-fact-id';
import { useGps } from '../app/use-gps';
import { useDialogs, type Question } from '../kit/dialogs';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Columns } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Select } from '../kit/select';
import { useNav, type ScreenProps } from '../navigation/route';
import { LocationNotice } from '../scan/gps-status';
import { usePositionCheck } from '../scan/use-position-check';
import { activeDebrisTypes, Extras, FormSummary } from './form-parts';
import { IncomingLoad } from './incoming-load';
import { SiteTotal } from './site-total';
import { useShowSaved } from './use-show-saved';
import { useSiteChoice } from './use-site-choice';

/** Fullest first, since most loads are nearly full. */
const LOAD_CALLS = Array.from({ length: 100 / PERCENT_STEP + 1 }, (_, step) => {
  const value = 100 - step * PERCENT_STEP;
  return { value, label: String(value) };
});

const EMPTY: Question = {
  title: 'Close at 0% full?',
  message: 'The hauler is paid nothing for this load.',
  confirm: 'Close at 0%',
};

const common = z.object({
  id: z.string(),
  photoId: z.string().optional(),
  debrisTypeId: z.string().nullable(),
});
const byVolume = common.extend({ call: loadCallSchema });
const byWeight = common.extend({
  weighing: weighingSchema,
  receiptPhotoId: z.string('Take a photo of the receipt'),
});
type Checked = z.infer<typeof byVolume | typeof byWeight>;

function AlreadyEndedNotice({ ticketId, form }: { ticketId: string; form: AnyFormApi }) {
  const status = useTicket(ticketId)?.status ?? 'open';
  if (status === 'open' || form.state.isSubmitting) return null;
  return <Notice tone="red" title={`This ticket is already ${status}`} />;
}

function CloseTicketForm({
  params,
  incoming,
}: ScreenProps<'CloseTicket'> & { incoming: Incoming }) {
  const { scan } = useClient();
  const setup = useSetup();
  const gps = useGps();
  const nav = useNav();
  const dialogs = useDialogs();
  const showSaved = useShowSaved();
  const [chosenId, chooseSite] = useState<string | null>(null);
  const sites = useSiteChoice({
    label: 'Disposal site',
    fits: HAULED_RULES[incoming.work].endsAt,
    chosenId,
    position: gps.position,
  });
  const weighs = sites.site?.weighs ?? false;

  const form = useSchemaForm({
    schema: (weighs ? byWeight : byVolume) as z.ZodType<Checked>,
    defaultValues: {
      id: useFactId(),
      call: { by: 'volume', percentFull: null as number | null },
      weighing: {
        by: 'weight',
        grossLb: null as number | null,
        tareLb: null as number | null,
        receiptNo: '',
      },
      receiptPhotoId: undefined as string | undefined,
      photoId: undefined as string | undefined,
      debrisTypeId: null as string | null,
    },
    async onSubmit({ id, photoId, debrisTypeId, ...taken }): Promise<false | void> {
      const measured =
        'call' in taken
          ? { measure: taken.call }
          : { measure: taken.weighing, receiptPhotoId: taken.receiptPhotoId };
      const empty = 'call' in taken && taken.call.percentFull === 0;
      if (empty && !(await dialogs.confirm(EMPTY))) return false;
      const checkedPosition = await checkPosition();
      if (!checkedPosition) return false;
      const site = sites.settle(checkedPosition.position);
      if (site.weighs !== weighs) throw new Error(`You are at ${site.name}. Check the form again.`);
      const seen = { photoId, debrisTypeId: debrisTypeId ?? undefined, siteId: site.id };
      showSaved(await scan.close(id, { ...params, ...checkedPosition, ...measured, ...seen }));
    },
  });
  useCameraDraft(form);
  const values = useSelector(form.store, (state) => state.values);
  const checkPosition = usePositionCheck({ values, chosenId, params });
  useEffect(() => void form.validate('change'), [form, weighs]);

  const measure = weighs
    ? weighingSchema.safeParse({ ...values.weighing, receiptNo: 'to come' }).data
    : loadCallSchema.safeParse(values.call).data;
  const live = {
    kind: weighs ? (`${incoming.work}ByWeight` as const) : incoming.work,
    quantity: measure ? quantityOf(incoming.work, measure, incoming.truck) : null,
    needs: weighs ? 'both weights' : incoming.truck ? 'a percent' : 'the load copy',
  };
  const otherTypes = activeDebrisTypes(setup)
    .filter(({ id }) => id !== incoming.load?.debrisTypeId || id === values.debrisTypeId)
    .map(({ id, label }) => ({ value: id, label }));
  const { grossLb, tareLb, receiptNo } = values.weighing;

  return (
    <FormScreen
      form={form}
      guard={[grossLb, tareLb, receiptNo, values.receiptPhotoId, values.photoId].some(Boolean)}
      summary={<FormSummary gps={gps} siteName={sites.site?.name} live={live} />}
    >
      <IncomingLoad
        target={params}
        incoming={incoming}
        weighed={weighs}
        onLoadCopy={(to) => nav.setParams(to)}
      />
      <AlreadyEndedNotice ticketId={params.ticketId} form={form} />
      <LocationNotice gps={gps} />
      {weighs ? (
        <>
          <Columns min={140}>
            <form.AppField name="weighing.grossLb">
              {(f) => <f.Number label="Gross weight" unit="lb" />}
            </form.AppField>
            <form.AppField name="weighing.tareLb">
              {(f) => <f.Number label="Tare weight" unit="lb" />}
            </form.AppField>
          </Columns>
          <form.AppField name="weighing.receiptNo">
            {(f) => <f.Text label="Scale receipt number" autoCapitalize="characters" />}
          </form.AppField>
          <form.AppField name="receiptPhotoId">
            {() => <PhotoField label="Receipt photo" />}
          </form.AppField>
        </>
      ) : (
        <form.AppField name="call.percentFull">
          {(f) => <f.Choice large label="Percent full" columns={5} options={LOAD_CALLS} />}
        </form.AppField>
      )}
      <Select {...sites.field} onChange={chooseSite} />
      <Extras
        label="Photo or other debris type"
        filled={Boolean(values.photoId ?? values.debrisTypeId)}
      >
        <form.AppField name="photoId">{() => <PhotoField label="Load photo" />}</form.AppField>
        <form.AppField name="debrisTypeId">
          {(f) => (
            <f.Select
              label="Debris type"
              hint="Another type than the loader’s flags the ticket."
              options={[{ value: null, label: 'As loaded' }, ...otherTypes]}
            />
          )}
        </form.AppField>
      </Extras>
      {sites.site && <SiteTotal site={sites.site} />}
    </FormScreen>
  );
}

// Saving changes the ticket but not `incoming`, so the form does not render again before it unmounts.
const MemoizedForm = memo(CloseTicketForm, dequal);

export function CloseTicketScreen({ params }: ScreenProps<'CloseTicket'>) {
  const { scan } = useClient();
  // Subscribes to the ticket, because its load may be pulled while the form is open.
  useTicket(params.ticketId);
  return <MemoizedForm params={params} incoming={scan.incoming(params)} />;
}
