import { formatDecimal, parseDecimal } from '@debris/core/input/decimal';
import { useState } from 'react';
import { Input, type InputProps } from './input';

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Null while it is empty, and NaN while what is typed is no number. */
  value: number | null;
  onChange(value: number | null): void;
  /** The value counts 10^-decimals, as quantities do: `18.5` at one decimal is 185. */
  decimals?: 0 | 1 | 2;
  /** For other notations. Null means that the text cannot be read. */
  parse?(typed: string): number | null;
  format?(value: number): string;
}

/** Keeps the text as it was typed for as long as it means `value`. */
export function NumberInput({
  value,
  onChange,
  decimals = 0,
  parse = (typed) => parseDecimal(typed, decimals),
  format = (number) => formatDecimal(number, decimals),
  ...input
}: NumberInputProps) {
  const [typed, setTyped] = useState('');
  const read = (text: string) => (text.trim() === '' ? null : (parse(text) ?? NaN));
  const written = value === null || Number.isNaN(value) ? '' : format(value);
  return (
    <Input
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      {...input}
      value={Object.is(read(typed), value) ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
