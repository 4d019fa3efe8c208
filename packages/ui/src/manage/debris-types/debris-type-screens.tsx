import { FIELD_LABELS as LABELS } from '@debris/core/setup/field-words';
import { SETUP_VALUES, type DebrisType } from '@debris/core/setup/rows';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Empty } from '../../kit/states';
import type { ScreenProps } from '../../navigation/route';
import { useGoBack } from '../use-go-back';

function DebrisTypeForm({ type }: { type?: DebrisType }) {
  const client = useClient();
  const goBack = useGoBack('DebrisTypes');
  const [{ id, version, code, label, active }] = useState(
    () => type ?? { id: client.newId(), version: 0, code: '', label: '', active: true },
  );
  const others = [...useSetup().debrisTypes.values()].filter((other) => other.id !== id);
  const form = useSchemaForm({
    schema: SETUP_VALUES.debrisType.refine(
      (values) => others.every((other) => other.code !== values.code),
      {
        path: ['code'],
        message: 'Another debris type already has this code',
      },
    ),
    defaultValues: { code, label, active },
    async onSubmit(values) {
      await client.edits.save('debrisType', id, values, version);
      goBack();
    },
  });
  return (
    <FormScreen form={form}>
      <form.AppField name="code">
        {(f) => (
          <f.Text
            label={LABELS.code}
            hint="Up to 8 characters, such as VEG"
            autoCapitalize="characters"
          />
        )}
      </form.AppField>
      <form.AppField name="label">{(f) => <f.Text label={LABELS.label} submits />}</form.AppField>
      {type && (
        <form.AppField name="active">
          {(f) => (
            <f.Checkbox
              label={LABELS.active}
              hint="Offered on new tickets. Old tickets keep it either way."
            />
          )}
        </form.AppField>
      )}
    </FormScreen>
  );
}

export function NewDebrisTypeScreen() {
  return <DebrisTypeForm />;
}

export function DebrisTypeScreen({ params }: ScreenProps<'DebrisType'>) {
  const type = useSetup().debrisTypes.get(params.typeId);
  if (!type)
    return (
      <Empty title="Debris type not found" message="Choose one from the list of debris types." />
    );
  return <DebrisTypeForm key={type.id} type={type} />;
}
