import type { z } from 'zod';
import { asWord, type Fail } from './format';

const SHOWN_CHARACTERS = 40;

/** Begins a message about a cell: `Role “boss”`, or `Role is empty`. */
export function aboutCell(label: string, cell: string): string {
  if (cell === '') return `${label} is empty`;
  const shown = [...cell.slice(0, 2 * SHOWN_CHARACTERS)].slice(0, SHOWN_CHARACTERS).join('');
  return `${label} “${shown}${shown === cell ? '' : '…'}”`;
}

/** Holds a cell, or the value read from it, to the rule that forms use. */
export function checked<T>(
  schema: z.ZodType<T>,
  { label, cell, value = cell }: { label: string; cell: string; value?: unknown },
  fail: Fail,
): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const about = aboutCell(label, cell);
  return fail(cell === '' ? `${about}.` : `${about}: ${result.error.issues[0]?.message}.`);
}

/** Makes a reader for a cell that holds one of a few things, each with its spellings. */
export function vocabulary<T extends string>(spellings: Record<T, readonly string[]>) {
  const meanings = new Map<string, T>();
  for (const meaning in spellings) {
    for (const word of [meaning, ...spellings[meaning]]) meanings.set(asWord(word), meaning);
  }
  return (cell: string) => meanings.get(asWord(cell));
}

const yesOrNo = vocabulary({ yes: ['y', 'true', 't', '1', 'x'], no: ['n', 'false', 'f', '0'] });

/** A dash or `n/a` says as little as an empty cell. */
export const saysNothing = (cell: string): boolean => /^([-–—]*|#?n\/?a|null|none)$/i.test(cell);

export function readYesOrNo(label: string, cell: string, fail: Fail): boolean | undefined {
  if (saysNothing(cell)) return undefined;
  return (yesOrNo(cell) ?? fail(`${aboutCell(label, cell)}: write yes or no.`)) === 'yes';
}
