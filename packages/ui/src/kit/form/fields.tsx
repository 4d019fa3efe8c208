import type { Day } from '@debris/core/time';
import { Checkbox, type CheckboxProps } from '../checkbox';
import { ChoiceGrid, type ChoiceGridProps, type Option } from '../choice';
import { DayPicker, type DayPickerProps } from '../day-picker';
import { Input, type InputProps } from '../input';
import { FieldError, Labelled, type Labels } from '../labelled';
import { NumberInput, type NumberInputProps } from '../number-input';
import { Select, type SelectProps } from '../select';
import { Bound } from './bound';
import { useFieldContext } from './context';

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** Half an address is no mistake yet, so its error waits until the user moves on. */
export function TextField({ submits, ...props }: Unbound<InputProps> & { submits?: boolean }) {
  const field = useFieldContext<string>();
  return (
    <Bound<string>>
      {({ value, error, onChange }) => (
        <Input
          {...(submits && {
            enterKeyHint: 'go',
            onSubmitEditing: () =>
              void (field.form.state.isSubmitting || field.form.handleSubmit()),
          })}
          {...props}
          value={value}
          error={error}
          onChangeText={props.multiline ? onChange : field.handleChange}
          onBlur={() => field.state.meta.isDirty && field.handleBlur()}
        />
      )}
    </Bound>
  );
}

export function NumberField(props: Unbound<NumberInputProps>) {
  return <Bound<number | null>>{(bound) => <NumberInput {...props} {...bound} />}</Bound>;
}

export function ChoiceField<Value>(props: Unbound<ChoiceGridProps<Value>>) {
  return <Bound<Value>>{(bound) => <ChoiceGrid {...props} {...bound} />}</Bound>;
}

export function SelectField<Value>(props: Unbound<SelectProps<Value>>) {
  return <Bound<Value>>{(bound) => <Select {...props} {...bound} />}</Bound>;
}

export function DayField(props: Unbound<DayPickerProps>) {
  return <Bound<Day>>{(bound) => <DayPicker {...props} {...bound} />}</Bound>;
}

export function CheckboxField(props: Unbound<CheckboxProps>) {
  return (
    <Bound<boolean>>
      {({ error, ...bound }) => (
        <>
          <Checkbox {...props} {...bound} />
          {error ? <FieldError message={error} /> : null}
        </>
      )}
    </Bound>
  );
}

/** Any of a few. The value lists those chosen, in the options' order. */
export function ChecklistField<Value>({
  options,
  ...labels
}: Unbound<Labels> & { options: readonly Option<Value>[] }) {
  const all = options.map(({ value }) => value);
  return (
    <Bound<Value[]>>
      {({ value: chosen, error, onChange }) => (
        <Labelled {...labels} error={error}>
          {options.map(({ value, label, hint }) => (
            <Checkbox
              key={label}
              label={label}
              hint={hint}
              value={chosen.includes(value)}
              onChange={(on) =>
                onChange(all.filter((each) => (each === value ? on : chosen.includes(each))))
              }
            />
          ))}
        </Labelled>
      )}
    </Bound>
  );
}
