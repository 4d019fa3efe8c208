import { labelOf, wordsFor } from '@debris/core/setup/field-words';
import type { Setup } from '@debris/core/setup/rows';

export type Values = Record<string, unknown>;

interface Change {
  entity: string;
  rowId: string;
  before: Values | null;
  /** An act that is not an edit of set-up says what it was in `summary`. */
  after: Values;
  notApplied: string | null;
}

export interface ChangedValue {
  label: string;
  before: string | null;
  after: string;
}

export interface Description {
  summary: string;
  values: ChangedValue[];
}

/** The summary says what these mean. */
const UNLISTED = ['summary', 'userSub', 'active'];

function nameOf({ entity, rowId, after }: Change, setup: Setup): unknown {
  if (entity === 'member') return after.displayName ?? setup.members.get(rowId)?.displayName;
  if (entity === 'debrisType') return after.code ?? setup.debrisTypes.get(rowId)?.code;
  return after.name ?? setup.sites.get(rowId)?.name;
}

function summaryOf(change: Change, setup: Setup): string {
  const { entity, before, after, notApplied } = change;
  if (typeof after.summary === 'string') return after.summary;
  const name = nameOf(change, setup);
  const noun = labelOf(entity).toLowerCase();
  const subject = name && entity !== 'project' ? `${noun} ${name}` : `the ${noun}`;
  if (notApplied) return `Tried to ${after.active === false ? 'deactivate' : 'change'} ${subject}`;
  if (!before) return `${entity === 'project' ? 'Created' : 'Added'} ${subject}`;
  if (after.userSub && !before.userSub) return `${name} joined the project`;
  if (after.active !== before.active)
    return `${after.active ? 'Reactivated' : 'Deactivated'} ${subject}`;
  return `Changed ${subject}`;
}

/** A logged change in plain words, with each value that it changed. */
export function describeChange(change: Change, setup: Setup): Description {
  const { entity, before, after } = change;
  // A new row's blanks say nothing, and its name is in the summary.
  const needless = before ? [] : ['', entity === 'project' ? '' : nameOf(change, setup)];
  const values = Object.keys(after)
    .filter((field) => !UNLISTED.includes(field) && !needless.includes(after[field]))
    .map((field) => ({
      label: labelOf(field),
      before: before && wordsFor(field, before[field]),
      after: wordsFor(field, after[field]),
    }))
    // A boundary can change and keep its number of corners.
    .filter((value) => value.before !== value.after || entity === 'boundary');
  return { summary: summaryOf(change, setup), values };
}
