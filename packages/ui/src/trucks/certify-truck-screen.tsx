import { certificationFormSchema } from '@debris/core/facts/truck-facts';
import { id } from '@debris/core/input/fields';
import { resolveContractorName } from '@debris/core/trucks/contractor';
import { BODY_TYPES } from '@debris/core/trucks/summary';
import type { Truck } from '@debris/core/trucks/truck';
import { repeatWarnings, sizeWarnings } from '@debris/core/trucks/warnings';
import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useClient } from '../app/client-context';
import { useCameraDraft } from '../app/photos/camera-draft';
import { PhotosField } from '../app/photos/photo-field';
import { useProject, useTruck } from '../app/use-data';
import { useFactId } from '../app/use-fact-id';
import { optionsOf } from '../kit/choice';
import { useDialogs } from '../kit/dialogs';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Columns, Section } from '../kit/layout';
import { Notice } from '../kit/notice';
import { useNav, type ScreenProps } from '../navigation/route';
import { ContractorField } from './contractor-field';
import { LiveCapacity } from './measuring/live-capacity';
import { MeasurementFields } from './measuring/measurement-fields';
import { MEASUREMENTS, measurementsOf, typedBedSchema } from './measuring/measurements';
import { StatusNotice } from './status-notice';
import { TruckNotHere } from './truck-not-here';

const schema = certificationFormSchema.extend({ id, bed: typedBedSchema });

export function CertifyTruckScreen({ params }: ScreenProps<'CertifyTruck'>) {
  const truck = useTruck(params?.truckId);
  return params?.truckId && !truck ? <TruckNotHere /> : <CertifyForm truck={truck} />;
}

/** A recertification starts from the last one, but needs photos of its own. */
const startingValues = (last?: Truck['current']) => ({
  contractor: last?.contractor ?? '',
  truckNumber: last?.truckNumber ?? '',
  plate: last?.plate ?? '',
  driverName: last?.driverName ?? '',
  bodyType: last?.bodyType ?? 'dump',
  ...measurementsOf(last),
  photoIds: [] as string[],
});

function CertifyForm({ truck }: { truck: Truck | null }) {
  const { data, recorder, newId } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const { certValidityDays } = useProject();
  const factId = useFactId();
  const [truckId] = useState(() => truck?.id ?? newId());
  const [defaultValues] = useState(() => ({ id: factId, ...startingValues(truck?.current) }));

  const repeatsOf = ({ truckNumber, plate }: Record<'truckNumber' | 'plate', string>) =>
    repeatWarnings(
      { truckId, truckNumber, plate },
      [truckNumber, plate].flatMap((name) => data.trucksNamed(name)),
    );

  const form = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit({ id, ...certified }) {
      const warnings = [
        ...repeatsOf(certified),
        ...sizeWarnings(certified.bed, certified.bodyType),
      ];
      const question = {
        title: 'Check before saving',
        message: warnings.join('\n'),
        confirm: 'Save anyway',
      };
      if (warnings.length > 0 && !(await dialogs.warn(question))) return false;
      const otherTrucks = data.trucks().filter((other) => other.id !== truckId);
      const contractorNames = otherTrucks.map(({ current }) => current.contractor);
      await recorder.record(id, {
        type: 'certified',
        truckId,
        ...certified,
        contractor: resolveContractorName(certified.contractor, contractorNames),
        validityDays: certValidityDays,
        lifts: truck?.revocations.map(({ id }) => id) ?? [],
      });
      nav.popTo('TruckDetail', { truckId });
    },
  });
  useCameraDraft(form);
  const values = useSelector(form.store, (state) => state.values);
  const repeats = repeatsOf(values);

  return (
    <FormScreen form={form} summary={<LiveCapacity measurements={values} />}>
      {truck && <StatusNotice truck={truck} />}
      {truck && (
        <Notice
          title={`Recertifying truck ${truck.current.truckNumber}`}
          message="Measure it again and take new photos. Earlier tickets keep their capacity."
        />
      )}
      <Section title="Truck">
        <form.AppField name="contractor">{() => <ContractorField />}</form.AppField>
        <Columns min={150} gap="s">
          <form.AppField name="truckNumber">
            {(field) => <field.Text label="Truck number" autoCapitalize="characters" />}
          </form.AppField>
          <form.AppField name="plate">
            {(field) => <field.Text label="Plate" autoCapitalize="characters" />}
          </form.AppField>
        </Columns>
        {repeats.length > 0 && (
          <Notice
            tone="amber"
            message={`${repeats.join(' ')} If this is the same truck, recertify it instead.`}
          />
        )}
        <form.AppField name="driverName">
          {(field) => <field.Text label="Driver name" autoCapitalize="words" />}
        </form.AppField>
        <form.AppField name="bodyType">
          {(field) => (
            <field.Choice
              label="Body type"
              hint="A truck and its trailer are certified separately."
              options={optionsOf(BODY_TYPES)}
              columns="fit"
            />
          )}
        </form.AppField>
      </Section>
      <MeasurementFields form={form} fields={MEASUREMENTS} bodyType={values.bodyType} />
      <Section title="Evidence">
        <form.AppField name="photoIds">
          {() => (
            <PhotosField
              label="Photos"
              hint="One to three. Take the first from the side: the tower compares it with the truck."
              max={3}
            />
          )}
        </form.AppField>
      </Section>
    </FormScreen>
  );
}
