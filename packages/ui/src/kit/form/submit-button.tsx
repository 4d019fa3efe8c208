import { useSelector, type AnyFieldMeta, type AnyFormApi } from '@tanstack/react-form';
import { Button, type ButtonProps } from '../button';
import { Stack } from '../layout';
import { Notice } from '../notice';
import { Text } from '../text';

type Props = Partial<Omit<ButtonProps, 'onPress'>> & { form: AnyFormApi };
type FormState = AnyFormApi['state'];

const fieldsOf = (state: FormState) => Object.entries(state.fieldMeta) as [string, AnyFieldMeta][];

const showsError = (state: FormState) =>
  fieldsOf(state).some(
    ([, meta]) => !meta.isValid && (meta.isBlurred || state.submissionAttempts > 0),
  );

/** A failed save, or an error that no field on the screen stands for. */
function failureOf(form: AnyFormApi, state: FormState): string | undefined {
  if (state.submissionAttempts === 0) return undefined;
  const homeless = fieldsOf(state).filter(([name]) => !form.getFieldInfo(name).instance);
  const errors: unknown[] = [...state.errors, ...homeless.flatMap(([, meta]) => meta.errors)];
  return errors.find((error) => typeof error === 'string');
}

/** Disabled while an error shows. Until then, pressing it points out what is missing. */
export function SubmitButton({ form, label = 'Save', disabled, busy, ...button }: Props) {
  const submitting = useSelector(form.store, (state) => state.isSubmitting);
  const blocked = useSelector(form.store, showsError);
  const failure = useSelector(form.store, (state) => failureOf(form, state));
  return (
    <Stack gap="s">
      {failure ? <Notice tone="red" message={failure} /> : null}
      {blocked && !failure && (
        <Text kind="hint" color="red">
          Some fields still need fixing.
        </Text>
      )}
      <Button
        kind="main"
        {...button}
        label={label}
        busy={busy || submitting}
        disabled={disabled || blocked}
        onPress={() => form.handleSubmit()}
      />
    </Stack>
  );
}
