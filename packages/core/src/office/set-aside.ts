import { z } from 'zod';
import { factSchema } from '../facts/fact';
import { memberName, timelineOf } from '../facts/timeline';
import type { Setup } from '../setup/rows';
import { isTicketId, ticketNoOf } from '../tickets/ticket-id';
import { formatDateTime } from '../time';

const cluesSchema = z.object({
  ticketId: z.string().refine(isTicketId).nullable().catch(null),
  authorId: z.string().nullable().catch(null),
});

/** An item that the server did not count, in plain words as far as it can be read. */
export function describeSetAside(
  sent: unknown,
  setup: Setup,
): { title: string; details: string[] } {
  const { shortCode, timeZone } = setup.project;
  const { ticketId, authorId } = cluesSchema.safeParse(sent).data ?? {};
  const about = ticketId ? `${ticketNoOf(shortCode, ticketId)}: ` : '';
  const fact = factSchema.safeParse(sent).data;
  const [entry] = fact ? timelineOf([fact], setup) : [];
  if (!entry) {
    const details = authorId ? [`In the name of ${memberName(setup, authorId)}`] : [];
    return { title: `${about}Unreadable item`, details };
  }
  const signed = `In the name of ${entry.by}, ${formatDateTime(entry.at, timeZone)}`;
  return { title: about + entry.title, details: [...entry.details, signed] };
}
