import { CompiledQuery } from 'kysely';

/** Declares a parameter whose value `getValue` takes from the input. Returns its placeholder. */
export type Bind<Input> = (getValue: (input: Input) => unknown) => string;

/**
 * Builds the text of a prepared statement once, for statements that run on every request.
 * The returned function supplies the parameter values, for `db.executeQuery`.
 */
export function defineStatement<Input, Row = unknown>(
  name: string,
  buildSql: (bind: Bind<Input>) => string,
): (input: Input) => CompiledQuery<Row> {
  const getters: ((input: Input) => unknown)[] = [];
  function bind(getValue: (input: Input) => unknown): string {
    getters.push(getValue);
    return `$${getters.length}`;
  }
  const text = `-- prepare: ${name}\n${buildSql(bind)}`;
  return (input) =>
    CompiledQuery.raw(
      text,
      getters.map((getValue) => getValue(input)),
    );
}

/**
 * Returns SQL that yields one row per element of an array parameter. The subquery hides the array's
 * length from the planner, which would otherwise replan the statement for every short array.
 */
export function unnestArray(placeholder: string, elementType: string): string {
  return `unnest((select ${placeholder}::${elementType}[]))`;
}

/** Like `unnestArray`, from epoch milliseconds, which are cheaper to send than formatted dates. */
export function unnestTimestamps(placeholder: string): string {
  return `timestamptz 'epoch' + ${unnestArray(placeholder, 'bigint')} * interval '1 millisecond'`;
}
