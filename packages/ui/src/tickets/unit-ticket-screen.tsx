import { addressSchema, notesSchema, unitJobSchema } from '@debris/core/facts/ticket-facts';
import { siteAround } from '@debris/core/scan/sites';
import { measureFits, quantityOf, unitCountSchema } from '@debris/core/tickets/measure';
import { minimumSizeIn } from '@debris/core/tickets/setup-checks';
import { HAULED_RULES, KINDS, UNIT_RULES, UNIT_WORK } from '@debris/core/tickets/work';
import type { UnitWork } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { z } from 'zod';
import { useClient } from '../app/client-context';
import { useCameraDraft } from '../app/photos/camera-draft';
import { PhotoField } from '../app/photos/photo-field';
import { useSetup, useTickets } from '../app/use-data';
import { useFactId } from '../app/use-fact-id';
import { useGps } from '../app/use-gps';
import { ChoiceGrid } from '../kit/choice';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Columns } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Select } from '../kit/select';
import { LocationNotice } from '../scan/gps-status';
import { usePositionCheck } from '../scan/use-position-check';
import { ContractorField } from '../trucks/contractor-field';
import { activeDebrisTypes, Extras, FormSummary } from './form-parts';
import { useShowSaved } from './use-show-saved';

const schema = unitJobSchema
  .extend({ id: z.string(), address: addressSchema, notes: notesSchema })
  .refine(({ work, measure }) => measureFits(work, measure), {
    path: ['measure', 'sizeIn'],
    error: 'Required',
    when: () => true,
  });

const unmeasured = (work: UnitWork) => ({
  by: 'unit',
  sizeIn: null as number | null,
  count: UNIT_RULES[work].count ? null : 1,
});

/** A tree contractor may have no trucks, so the names on earlier unit tickets are offered too. */
function CrewContractorField() {
  const names = useTickets().flatMap(({ crew, contractor }) =>
    crew && contractor ? contractor : [],
  );
  return <ContractorField otherNames={names} />;
}

export function UnitTicketScreen() {
  const { scan, settings } = useClient();
  const setup = useSetup();
  const gps = useGps();
  const showSaved = useShowSaved();
  // A monitor follows one crew all day.
  const [last] = useState(settings.store.getState().lastUsed);
  const offered = UNIT_WORK.filter((work) => setup.project.work.includes(work));
  const firstWork = offered.find((work) => work === last.work) ?? offered[0] ?? UNIT_WORK[0];

  const form = useSchemaForm({
    schema,
    defaultValues: {
      id: useFactId(),
      work: firstWork,
      measure: unmeasured(firstWork),
      beforePhotoId: undefined as string | undefined,
      afterPhotoId: undefined as string | undefined,
      contractor: last.contractor ?? '',
      crew: last.crew ?? '',
      debrisTypeId: null as string | null,
      address: '',
      notes: '',
    },
    async onSubmit({ id, address, notes, ...job }): Promise<false | void> {
      if (!debrisTypeId) throw new Error('Choose a debris type.');
      const checkedPosition = await checkPosition();
      if (!checkedPosition) return false;
      const siteId =
        siteAround(setup, HAULED_RULES.load.startsAt, checkedPosition.position)?.id ?? null;
      for (const key of ['work', 'contractor', 'crew'] as const) settings.remember(key, job[key]);
      const entry = { ...checkedPosition, job, debrisTypeId, siteId, address, notes };
      showSaved(await scan.openUnit(id, entry));
    },
  });
  useCameraDraft(form);
  const values = useSelector(form.store, (state) => state.values);
  const checkPosition = usePositionCheck(values);
  const { work } = values;
  const { size, count, debrisCode } = UNIT_RULES[work];
  const types = activeDebrisTypes(setup);
  const debrisTypeId: string | null =
    values.debrisTypeId ?? types.find(({ code }) => code === debrisCode)?.id ?? null;
  const measure = unitCountSchema.safeParse(values.measure).data;
  const quantity = measure && measureFits(work, measure) ? quantityOf(work, measure, null) : null;
  const needs = size && !values.measure.sizeIn ? 'the size' : 'the count';
  const live = { kind: work, quantity, needs };
  const minimum = minimumSizeIn(setup.project, work);
  const site = siteAround(setup, HAULED_RULES.load.startsAt, gps.position);

  function changeWork(next: UnitWork) {
    if (next === work) return;
    form.setFieldValue('work', next);
    form.setFieldValue('measure', unmeasured(next));
    if (UNIT_RULES[next].debrisCode !== debrisCode) form.setFieldValue('debrisTypeId', null);
    void form.validate('change');
  }

  return (
    <FormScreen form={form} summary={<FormSummary gps={gps} siteName={site?.name} live={live} />}>
      <LocationNotice gps={gps} />
      <ChoiceGrid
        label="Kind of work"
        options={offered.map((value) => ({ value, label: KINDS[value].label }))}
        value={work}
        onChange={changeWork}
      />
      <Columns key={work} min={220}>
        {size && (
          <form.AppField name="measure.sizeIn">
            {(f) => <f.Number label={size.label} unit="in" />}
          </form.AppField>
        )}
        {count && (
          <form.AppField name="measure.count">
            {(f) => <f.Number label={count.label} />}
          </form.AppField>
        )}
      </Columns>
      {(measure?.sizeIn ?? minimum) < minimum && (
        <Notice
          tone="amber"
          message={`Under this project’s ${minimum} in, so it will be flagged.`}
        />
      )}
      <Columns min={140}>
        <form.AppField name="beforePhotoId">{() => <PhotoField label="Before" />}</form.AppField>
        <form.AppField name="afterPhotoId">{() => <PhotoField label="After" />}</form.AppField>
      </Columns>
      <Columns min={220}>
        <form.AppField name="contractor">{() => <CrewContractorField />}</form.AppField>
        <form.AppField name="crew">{(f) => <f.Text label="Crew" />}</form.AppField>
      </Columns>
      <Select
        label="Debris type"
        options={types.map(({ id, label }) => ({ value: id, label }))}
        value={debrisTypeId}
        onChange={(id) => form.setFieldValue('debrisTypeId', id)}
      />
      <Extras label="Address or notes" filled={Boolean(values.address || values.notes)}>
        <form.AppField name="address">
          {(f) => <f.Text label="Street address" autoCapitalize="words" />}
        </form.AppField>
        <form.AppField name="notes">{(f) => <f.Text label="Notes" multiline />}</form.AppField>
      </Extras>
    </FormScreen>
  );
}
