import { reasonSchema } from '@debris/core/facts/envelope';
import { certificationFormSchema } from '@debris/core/facts/truck-facts';
import { ratingText } from '@debris/core/tickets/value-text';
import { capacityOf } from '@debris/core/trucks/capacity';
import type { Certification } from '@debris/core/trucks/truck';
import { useSelector } from '@tanstack/react-form';
import { useClient } from '../app/client-context';
import { useFactId } from '../app/use-fact-id';
import { useDialogs } from '../kit/dialogs';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Notice } from '../kit/notice';
import { useNav, type ScreenProps } from '../navigation/route';
import { LiveCapacity } from './measuring/live-capacity';
import { MeasurementFields } from './measuring/measurement-fields';
import { MEASUREMENTS, measurementsOf, typedBedSchema } from './measuring/measurements';
import { TruckNotHere } from './truck-not-here';
import { useCertification } from './use-certification';

const schema = certificationFormSchema
  .pick({ handLoaded: true, noTailgate: true })
  .extend({ bed: typedBedSchema, reason: reasonSchema });

export function CorrectCertificationScreen({ params }: ScreenProps<'CorrectCertification'>) {
  const certification = useCertification(params);
  return certification ? <CorrectionForm certification={certification} /> : <TruckNotHere />;
}

function CorrectionForm({ certification }: { certification: Certification }) {
  const { truckId, certificationId, truckNumber, bodyType } = certification;
  const { recorder } = useClient();
  const nav = useNav();
  const dialogs = useDialogs();
  const factId = useFactId();

  const form = useSchemaForm({
    schema,
    defaultValues: { ...measurementsOf(certification), reason: '' },
    async onSubmit(corrected) {
      const rating = ratingText({ ...corrected, capacityCy: capacityOf(corrected.bed) });
      const agreed = await dialogs.warn({
        title: 'Recompute its tickets?',
        message: `Every ticket under this certification goes from ${ratingText(certification)} to ${rating}.`,
        confirm: 'Recompute',
      });
      if (!agreed) return false;
      await recorder.record(factId, {
        type: 'certificationCorrected',
        truckId,
        certificationId,
        ...corrected,
      });
      nav.goBack();
    },
  });
  const values = useSelector(form.store, (state) => state.values);

  return (
    <FormScreen form={form} summary={<LiveCapacity measurements={values} />}>
      <Notice
        title={`Truck ${truckNumber} was certified at ${ratingText(certification)}`}
        message="Correct it only if it was measured or typed wrongly. If the truck itself has changed, recertify it."
      />
      <MeasurementFields form={form} fields={MEASUREMENTS} bodyType={bodyType} />
      <form.AppField name="reason">
        {(field) => <field.Text label="Reason" hint="It stays in the truck’s history." multiline />}
      </form.AppField>
    </FormScreen>
  );
}
