import { z } from 'zod';
import { id } from '../input/fields';
import { isTicketId, ownerPrefix } from '../tickets/ticket-id';
import type { TagCode } from './code';

const payloadSchema = z
  .object({ t: z.literal('truck'), id, tk: z.string() })
  .refine(({ id, tk }) => tk === '' || (isTicketId(tk) && ownerPrefix(tk) === ownerPrefix(id)));

/** At most 108 bytes as an NDEF message, which fits an NTAG213. Nothing else goes on a tag. */
export function encodeTag(truckId: string, ticketId: string | null): string {
  return JSON.stringify({ t: 'truck', id: truckId, tk: ticketId ?? '' });
}

export function decodeTag(uid: string, text: string): TagCode {
  if (text.trim() === '') return { is: 'blankTag', uid };
  try {
    const { id, tk } = payloadSchema.parse(JSON.parse(text));
    return { is: 'tag', uid, truckId: id, ticketId: tk || null };
  } catch {
    const opening = '{"t":"truck"';
    const ours = text.startsWith(opening) || opening.startsWith(text);
    return { is: ours ? 'damagedTag' : 'foreignTag', uid };
  }
}
