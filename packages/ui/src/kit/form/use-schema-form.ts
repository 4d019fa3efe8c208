import { createFormHook } from '@tanstack/react-form';
import { z } from 'zod';
import { messageOf } from '../failure';
import { fieldContext, formContext } from './context';
import {
  CheckboxField,
  ChecklistField,
  ChoiceField,
  DayField,
  NumberField,
  SelectField,
  TextField,
} from './fields';

const { useAppForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    Text: TextField,
    Number: NumberField,
    Choice: ChoiceField,
    Select: SelectField,
    Day: DayField,
    Checkbox: CheckboxField,
    Checklist: ChecklistField,
  },
  formComponents: {},
});

/** For fields that several forms share. */
export { withFieldGroup };

/** Stands in wherever a schema has no message of its own. */
const plainWords: z.core.$ZodErrorMap = ({ input }) => {
  if (input === null || input === undefined) return 'Required';
  return Number.isNaN(input) ? 'Not a number' : undefined;
};

/** Each field's first error, under the name that the form knows it by. */
function errorsOf(schema: z.ZodType, values: unknown) {
  const { error } = schema.safeParse(values, { error: plainWords });
  if (!error) return undefined;
  const messages: Record<string, string> = {};
  for (const { path, message } of error.issues) messages[z.core.toDotPath(path)] ??= message;
  const { '': form, ...fields } = messages;
  return { form, fields };
}

interface Options<Values, Checked> {
  schema: z.ZodType<Checked>;
  /** Null stands for a number or a choice that is still to be given. */
  defaultValues: Values;
  /**
   * Gets the schema's output. What it throws is shown above the submit button. It returns false if
   * the user backed out, so that what was typed still counts as unsaved.
   */
  onSubmit(checked: Checked): unknown;
}

export function useSchemaForm<Values, Checked>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Checked>) {
  return useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validators: {
      // This one also runs on submit, so an untouched form is checked too.
      onChange: ({ value }): unknown => errorsOf(schema, value),
      // Clears the previous attempt's failure.
      onSubmit: (): unknown => undefined,
    },
    async onSubmit({ value, formApi }) {
      try {
        if ((await onSubmit(schema.parse(value))) === false) return;
        for (const name of Object.keys(formApi.state.fieldMeta)) {
          formApi.setFieldMeta(name, (meta) => ({ ...meta, isDirty: false }));
        }
      } catch (error) {
        formApi.setErrorMap({ onSubmit: { form: messageOf(error), fields: {} } });
      }
    },
  });
}

/** For a component that draws part of a form. */
export type SchemaForm<Values> = ReturnType<typeof useSchemaForm<Values, unknown>>;
