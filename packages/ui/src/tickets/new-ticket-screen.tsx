import { reasonSchema } from '@debris/core/facts/envelope';
import { addressSchema, notesSchema } from '@debris/core/facts/ticket-facts';
import { hauledWorkOf, likelyWork } from '@debris/core/scan/sites';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { HAULED_RULES, HAULED_WORK, KINDS, type HauledWork } from '@debris/core/tickets/work';
import type { TruckSummary } from '@debris/core/trucks/summary';
import { useSelector } from '@tanstack/react-form';
import { useMemo } from 'react';
import { z } from 'zod';
import { useClient } from '../app/client-context';
import { useCameraDraft } from '../app/photos/camera-draft';
import { PhotoField } from '../app/photos/photo-field';
import { useSetup } from '../app/use-data';
import { useFactId } from '../app/use-fact-id';
import { useGps } from '../app/use-gps';
import { Button } from '../kit/button';
import { ChoiceGrid } from '../kit/choice';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { Select } from '../kit/select';
import { useNav, type ScreenProps } from '../navigation/route';
import { LocationNotice } from '../scan/gps-status';
import { usePositionCheck } from '../scan/use-position-check';
import { activeDebrisTypes, Extras, FormSummary } from './form-parts';
import { TruckCard } from './truck-card';
import { useShowSaved } from './use-show-saved';
import { useSiteChoice } from './use-site-choice';

const schema = z.object({
  id: z.string(),
  work: z.enum(HAULED_WORK).nullable(),
  debrisTypeId: z.string('Choose a debris type'),
  address: addressSchema,
  notes: notesSchema,
  photoId: z.string().optional(),
  reason: reasonSchema.optional(),
});

function NewTicketForm({ params, truck }: ScreenProps<'NewTicket'> & { truck: TruckSummary }) {
  const { truckId, passing } = params;
  const { scan } = useClient();
  const setup = useSetup();
  const gps = useGps();
  const showSaved = useShowSaved();

  const form = useSchemaForm({
    schema,
    defaultValues: {
      id: useFactId(),
      work: null as HauledWork | null,
      debrisTypeId: null as string | null,
      siteId: null as string | null,
      address: '',
      notes: '',
      photoId: undefined as string | undefined,
      reason: passing ? '' : undefined,
    },
    async onSubmit({ id, reason, work: chosenWork, ...entry }): Promise<false | void> {
      const checkedPosition = await checkPosition();
      if (!checkedPosition) return false;
      if ((chosenWork ?? likelyWork(setup, checkedPosition.position)) !== work) {
        throw new Error('Your position changed the kind of ticket. Check it, then save.');
      }
      const siteId = sites.settle(checkedPosition.position).id;
      const backEmpty = passing && reason ? { ticketId: passing, reason } : undefined;
      const load = { ...entry, ...checkedPosition, truckId, work, siteId, backEmpty };
      showSaved(await scan.openLoad(id, load));
    },
  });
  useCameraDraft(form);
  const values = useSelector(form.store, (state) => state.values);
  const checkPosition = usePositionCheck(values);
  const work: HauledWork = values.work ?? likelyWork(setup, gps.position);
  const sites = useSiteChoice({
    label: 'Loading site',
    fits: HAULED_RULES[work].startsAt,
    chosenId: values.siteId,
    position: gps.position,
  });
  const kinds = hauledWorkOf(setup).map((value) => ({ value, label: KINDS[value].label }));
  const types = activeDebrisTypes(setup).map((t) => ({ value: t.id, label: t.label }));
  const extras = Boolean(values.address || values.notes || values.photoId);

  return (
    <FormScreen
      form={form}
      guard={extras || Boolean(values.reason)}
      summary={<FormSummary gps={gps} siteName={sites.site?.name} />}
    >
      <TruckCard truck={truck} lines={[`${truck.contractor} · ${truck.plate}`]} />
      <LocationNotice gps={gps} />
      {params.placard === 'old' && (
        <Notice
          tone="amber"
          title="That placard is out of date"
          message="The ticket uses the certification shown above. The truck needs a new placard."
        />
      )}
      {passing ? (
        <form.AppField name="reason">
          {(f) => (
            <f.Text
              label="Reason it is back empty"
              hint={`This ticket is held until ${ticketNoOf(setup.project.shortCode, passing)} is void, or shows a close from before now.`}
            />
          )}
        </form.AppField>
      ) : null}
      {kinds.length > 1 && (
        <ChoiceGrid
          label="Kind of ticket"
          options={kinds}
          value={work}
          onChange={(chosen) => form.setFieldValue('work', chosen)}
        />
      )}
      <form.AppField name="debrisTypeId">
        {(f) => (
          <f.Choice
            label="Debris type"
            hint={types.length === 0 ? 'None yet. An admin adds them under Manage.' : undefined}
            options={types}
          />
        )}
      </form.AppField>
      <Select {...sites.field} onChange={(id) => form.setFieldValue('siteId', id)} />
      <Extras label="Address, notes or photo" filled={extras}>
        <form.AppField name="address">
          {(f) => <f.Text label="Street address" autoCapitalize="words" />}
        </form.AppField>
        <form.AppField name="notes">{(f) => <f.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="photoId">{() => <PhotoField label="Load photo" />}</form.AppField>
      </Extras>
    </FormScreen>
  );
}

/** A link or a restored draft leads here too, so the truck is checked as a scan would check it. */
export function NewTicketScreen({ params }: ScreenProps<'NewTicket'>) {
  const { truckId, passing } = params;
  const { scan } = useClient();
  const nav = useNav();
  const route = useMemo(() => scan.atLoading(truckId, passing), [scan, truckId, passing]);
  if (route.to === 'newTicket') {
    return <NewTicketForm key={truckId} params={params} truck={route.truck} />;
  }
  const toScan = () => nav.popTo('Home', { screen: 'Scan' });
  return (
    <Screen action={<Button kind="main" label="Go to Scan" onPress={toScan} />}>
      <Notice tone="red" title={route.message} message={route.advice} />
    </Screen>
  );
}
