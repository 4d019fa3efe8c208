import { createUnitPaperSchema } from '@debris/core/office/unit-from-paper';
import { HAULED_RULES, UNIT_RULES, UNIT_WORK, type UnitWork } from '@debris/core/tickets/work';
import { useSelector } from '@tanstack/react-form';
import { useClient } from '../../app/client-context';
import { useCameraDraft } from '../../app/photos/camera-draft';
import { PhotoField } from '../../app/photos/photo-field';
import { useBoundary, useSetup } from '../../app/use-data';
import { useFactId } from '../../app/use-fact-id';
import { useNow } from '../../app/use-now';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Columns, Section } from '../../kit/layout';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';
import { ContractorField } from '../../trucks/contractor-field';
import { debrisOptions, kindOptions } from '../options';
import { MeasureFields, measureValues } from './measure-fields';
import { BLANK_END, PaperEndFields } from './paper-end-fields';
import { REASON_FIELD, TICKET_NUMBER_FIELD } from './paper-field-props';
import { assertUnusedNumber } from './unused-number';

const createBlankMeasure = (work: UnitWork): ReturnType<typeof measureValues> => ({
  ...measureValues(null),
  by: 'unit',
  count: UNIT_RULES[work].count ? null : 1,
});

export function UnitFromPaperScreen() {
  const { api, recorder } = useClient();
  const setup = useSetup();
  const nav = useNav();
  const { project } = setup;
  const enabledWork = UNIT_WORK.filter((work) => project.work.includes(work));
  const defaultWork = enabledWork[0] ?? UNIT_WORK[0];

  const form = useSchemaForm({
    schema: createUnitPaperSchema({ project, boundary: useBoundary(), now: useNow() }),
    defaultValues: {
      id: useFactId(),
      number: '',
      work: defaultWork,
      measure: createBlankMeasure(defaultWork),
      contractor: '',
      crew: '',
      debrisTypeId: null as string | null,
      end: BLANK_END,
      address: '',
      beforePhotoId: undefined as string | undefined,
      afterPhotoId: undefined as string | undefined,
      reason: '',
    },
    async onSubmit({ id, body }) {
      await assertUnusedNumber(api, project, body.ticketId);
      await recorder.record(id, body);
      nav.replace('OfficeTicket', { ticketId: body.ticketId });
    },
  });
  useCameraDraft(form);
  const work = useSelector(form.store, (state) => state.values.work);

  return (
    <FormScreen form={form} submit="Save from paper">
      <form.AppField name="number">{(f) => <f.Text {...TICKET_NUMBER_FIELD} />}</form.AppField>
      <form.AppField
        name="work"
        listeners={{
          onChange: ({ value }) => form.setFieldValue('measure', createBlankMeasure(value)),
        }}
      >
        {(f) => <f.Choice label="Kind of work" options={kindOptions(enabledWork)} />}
      </form.AppField>
      <MeasureFields key={work} form={form} fields="measure" work={work} />
      <Columns min={260}>
        <form.AppField name="contractor">{() => <ContractorField />}</form.AppField>
        <form.AppField name="crew">{(f) => <f.Text label="Crew" />}</form.AppField>
      </Columns>
      <form.AppField name="debrisTypeId">
        {(f) => <f.Select label="Debris type" options={debrisOptions(setup)} />}
      </form.AppField>
      <Section title="Where and when" gap="l">
        <PaperEndFields form={form} fields="end" fits={HAULED_RULES.load.startsAt} />
        <form.AppField name="address">{(f) => <f.Text label="Address" />}</form.AppField>
      </Section>
      <Section title="Photos" gap="l">
        <Text kind="hint">
          Add the crew’s own, if it has any. Without both, the ticket is held.
        </Text>
        <Columns min={140}>
          <form.AppField name="beforePhotoId">{() => <PhotoField label="Before" />}</form.AppField>
          <form.AppField name="afterPhotoId">{() => <PhotoField label="After" />}</form.AppField>
        </Columns>
      </Section>
      <form.AppField name="reason">{(f) => <f.Text {...REASON_FIELD} />}</form.AppField>
    </FormScreen>
  );
}
