import { formatQuantity } from '@debris/core/tickets/units';
import { ALL_KINDS, KINDS, type Kind } from '@debris/core/tickets/work';
import type { Day } from '@debris/core/time';

export const PAYABLE_RULE_NOTE =
  'A ticket counts once it is closed, unless it is held or void, and belongs to the day it was closed. Totals add the rounded tickets. Kinds of work are never added together.';

export const formatLongDay = (day: Day): string =>
  new Date(day).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });

export const formatKindQuantity = (kind: Kind, quantity: number): string =>
  formatQuantity(quantity, KINDS[kind].unit);

export const compareKinds = (a: { kind: Kind }, b: { kind: Kind }): number =>
  ALL_KINDS.indexOf(a.kind) - ALL_KINDS.indexOf(b.kind);
