import type { Fact } from '../../facts/fact';
import type { Finding } from '../../findings/finding';
import type { Setup } from '../../setup/rows';
import type { Ticket } from '../../tickets/ticket';
import { formatDateTime } from '../../time';
import type { Truck } from '../../trucks/truck';

export interface EvidenceContext {
  finding: Finding;
  ticket: Ticket;
  /** The facts of `ticket`. */
  facts: readonly Fact[];
  setup: Setup;
  trucks: readonly Truck[];
  /** The ticket that `finding` names as its subject, if it has been loaded. */
  subjectTicket: Ticket | null;
}

/** Display values by label, in display order. Null and undefined values are omitted. */
export type Evidence = Record<string, string | null | undefined>;

export const formatInstant = ({ project }: Setup, at: number | null | undefined) =>
  typeof at === 'number' ? formatDateTime(at, project.timeZone) : null;
