import type { TablePreview } from '@debris/core/imports/preview';
import { Columns } from '../../kit/layout';
import { Select } from '../../kit/select';

interface Props extends Pick<TablePreview<unknown>, 'headings' | 'columns'> {
  onChoose(key: string, index: number | null): void;
}

/** Which of the file's columns holds each value. */
export function ColumnChoices({ headings, columns, onChoose }: Props) {
  const inFile = headings.flatMap((label, index) =>
    label
      ? [
          {
            value: index,
            label,
            hint:
              headings.indexOf(label) === headings.lastIndexOf(label)
                ? undefined
                : `Column ${index + 1}`,
          },
        ]
      : [],
  );
  return (
    <Columns min={200} gap="m">
      {columns.map(({ key, label, required, index }) => (
        <Select<number | null>
          key={key}
          label={label}
          options={required ? inFile : [{ value: null, label: 'Not in this file' }, ...inFile]}
          value={index}
          error={required && index === null ? 'Required' : undefined}
          onChange={(chosen) => onChoose(key, chosen)}
        />
      ))}
    </Columns>
  );
}
