import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../screen';
import { SubmitButton } from './submit-button';
import { useLeaveGuard } from './use-leave-guard';

interface Props extends Omit<ScreenProps, 'action'> {
  form: AnyFormApi;
  /** The words on the docked button. */
  submit?: string;
  disabled?: boolean;
  /** Docked above the button: a live figure, or the state of the GPS. */
  summary?: ReactNode;
  /** False where nothing of worth is lost by leaving. */
  guard?: boolean;
}

export function FormScreen({ form, submit, disabled, summary, guard = true, ...screen }: Props) {
  const changed = useSelector(form.store, (state) => state.isDirty && !state.isDefaultValue);
  useLeaveGuard(guard && changed, () => form.state.isSubmitting);
  return (
    <Screen
      {...screen}
      action={
        <>
          {summary}
          <SubmitButton form={form} label={submit} disabled={disabled} />
        </>
      }
    />
  );
}
