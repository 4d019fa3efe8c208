import { unnestArray, unnestTimestamps, type Bind } from './statement';

export type ColumnType =
  'uuid' | 'text' | 'integer' | 'bigint' | 'boolean' | 'timestamptz' | 'text[]' | 'json';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Faster than the driver's encoder, but only for UUIDs, numbers and booleans: it escapes nothing. */
function encodeUnquotedArray(values: unknown[]): string {
  return `{${values.map((value) => value ?? 'null').join()}}`;
}

function bindColumn<Input>(
  bind: Bind<Input>,
  type: ColumnType,
  getValues: (input: Input) => unknown[],
): string {
  switch (type) {
    case 'json': {
      // JSON text contains no raw newline, so this needs none of an array literal's escaping.
      const lines = bind((input) =>
        getValues(input)
          .map((value) => JSON.stringify(value))
          .join('\n'),
      );
      return `string_to_table(${lines}, E'\\n')::json`;
    }
    case 'text[]': {
      // PostgreSQL has no ragged arrays. Elements must not contain a comma.
      const lists = bind((input) => getValues(input).map((value) => (value as string[]).join()));
      return `string_to_array(${unnestArray(lists, 'text')}, ',')`;
    }
    case 'timestamptz': {
      const getTimes = (input: Input) => getValues(input).map((value) => (value as Date).getTime());
      return unnestTimestamps(bind((input) => encodeUnquotedArray(getTimes(input))));
    }
    case 'text':
      return unnestArray(bind(getValues), type);
    case 'uuid':
    case 'integer':
    case 'bigint':
    case 'boolean': {
      const array = bind((input) => encodeUnquotedArray(getValues(input)));
      return unnestArray(array, type);
    }
  }
}

/**
 * Binds one parameter per column, so that one prepared statement inserts any number of rows.
 * Returns the SQL lists for `insert into … (names) select values … do update set assignments`.
 */
export function bindColumns<Input, Key extends string>(
  bind: Bind<Input>,
  columnTypes: Record<Key, ColumnType>,
  getRows: (input: Input) => Record<NoInfer<Key>, unknown>[],
) {
  const keys = Object.keys(columnTypes) as Key[];
  const names = keys.map(toSnakeCase);
  const values = keys.map((key) =>
    bindColumn(bind, columnTypes[key], (input) => getRows(input).map((row) => row[key])),
  );
  return {
    names: names.join(),
    values: values.join(),
    assignments: names.map((name) => `${name} = excluded.${name}`).join(),
  };
}
