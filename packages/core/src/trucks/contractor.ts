import { getNameKey } from './summary';

/**
 * Returns the entry of `knownNames` that differs from `typedName` only in case, spacing or
 * punctuation, or else `typedName`. Totals group by exact name, so a second spelling splits them.
 */
export function resolveContractorName(typedName: string, knownNames: readonly string[]): string {
  return knownNames.find((name) => getNameKey(name) === getNameKey(typedName)) ?? typedName;
}
