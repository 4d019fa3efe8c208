import { z } from 'zod';
import { factSchema } from '../facts/fact';
import { buildTimeline } from '../facts/timeline';
import { memberName } from '../setup/row-names';
import type { Setup } from '../setup/rows';
import { isTicketId, ticketNoOf } from '../tickets/ticket-id';
import { formatDateTime } from '../time';

const referencesSchema = z.object({
  ticketId: z.string().refine(isTicketId).nullable().catch(null),
  authorId: z.string().nullable().catch(null),
});

/** Describes a rejected push item for display. `isReadable` is true if `sent` parses as a fact. */
export function describeSetAside(
  sent: unknown,
  setup: Setup,
): { title: string; details: string[]; isReadable: boolean } {
  const { shortCode, timeZone } = setup.project;
  const { ticketId, authorId } = referencesSchema.safeParse(sent).data ?? {};
  const titlePrefix = ticketId ? `${ticketNoOf(shortCode, ticketId)}: ` : '';
  const fact = factSchema.safeParse(sent).data;
  const [entry] = fact ? buildTimeline([fact], setup) : [];
  if (!entry) {
    const details = authorId ? [`In the name of ${memberName(setup, authorId)}`] : [];
    return { title: `${titlePrefix}Unreadable item`, details, isReadable: false };
  }
  const attribution = `In the name of ${entry.by}, ${formatDateTime(entry.at, timeZone)}`;
  return {
    title: titlePrefix + entry.title,
    details: [...entry.details, attribution],
    isReadable: true,
  };
}
