import { codeOf, type Finding } from '../findings/finding';
import { FINDINGS } from '../findings/table';
import { STATUS_LABELS } from '../office/ticket-filter';
import type { Ticket } from '../tickets/ticket';

/** The status label in reports. `held` takes precedence, so a held ticket never reads "Closed". */
export const formatTicketStatus = ({ status, held }: Pick<Ticket, 'status' | 'held'>): string =>
  held ? 'Held' : STATUS_LABELS[status];

export const formatFindings = (findings: readonly Finding[]): string =>
  findings.map((finding) => FINDINGS[codeOf(finding)].title).join('; ');
