import { FOOT, INCH, parseLength, type LengthStyle } from '@debris/core/trucks/length';
import { useState } from 'react';
import { Bound } from '../../kit/form/bound';
import { FieldError } from '../../kit/labelled';
import { Columns, Stack } from '../../kit/layout';
import { NumberInput, type NumberInputProps } from '../../kit/number-input';

type Props = Pick<NumberInputProps, 'label' | 'value' | 'onChange' | 'error'>;

/** A length that was typed in inches may be no whole tenth of a foot. */
const inFeet = (length: number) =>
  length % (FOOT / 10) === 0
    ? String(length / FOOT)
    : `${Math.floor(length / FOOT)}' ${(length % FOOT) / INCH}"`;

function DecimalFeet({ error, ...props }: Props) {
  return (
    <NumberInput
      {...props}
      error={error && Number.isNaN(props.value) ? `${error}, to 0.1` : error}
      unit="ft"
      inputMode="decimal"
      parse={parseLength}
      format={inFeet}
    />
  );
}

type Parts = Record<'feet' | 'inches', number | null>;

const join = ({ feet, inches }: Parts) =>
  feet === null && inches === null ? null : (feet ?? 0) * FOOT + (inches ?? 0);
const split = (length: number | null): Parts =>
  length
    ? { feet: Math.floor(length / FOOT), inches: length % FOOT }
    : { feet: null, inches: null };

/** Either box may stay empty, so a tape read in inches alone is typed as it reads. */
function FeetAndInches({ label, value, onChange, error }: Props) {
  const [typed, setTyped] = useState(() => split(value));
  const parts = Object.is(join(typed), value) ? typed : split(value);
  const change = (part: Partial<Parts>) => {
    setTyped({ ...parts, ...part });
    onChange(join({ ...parts, ...part }));
  };
  return (
    <Stack gap="xs">
      <Columns min={100} gap="s">
        <NumberInput
          label={`${label}, feet`}
          unit="ft"
          value={parts.feet}
          onChange={(feet) => change({ feet })}
        />
        <NumberInput
          label={`${label}, inches`}
          unit="in"
          decimals={1}
          format={(inches) => String(inches / INCH)}
          value={parts.inches}
          onChange={(inches) => change({ inches })}
        />
      </Columns>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

export function LengthField({ label, style }: { label: string; style: LengthStyle }) {
  const Control = style === 'feet' ? DecimalFeet : FeetAndInches;
  return <Bound<number | null>>{(bound) => <Control label={label} {...bound} />}</Bound>;
}
