import { base32nopad } from '@scure/base';
import crc32 from 'crc-32';
import { z } from 'zod';
import { loadSummarySchema } from '../facts/ticket-facts';
import { id, instant } from '../input/fields';
import { isTicketId, ownerPrefix } from '../tickets/ticket-id';
import { truckSummarySchema as truck } from '../trucks/summary';
import type { Code, PaperCode, TagCode } from './code';
import { checkedLayout, paperLayout } from './paper-code-layout';

const FORMAT = 1;
const OPENING = /^\s*DOF(\d{1,3}):/i;
/** The most that any QR code holds. */
const MAX_LENGTH = 4296;

const ticketId = z.string().refine(isTicketId);
const belongsTo = (truckId: string, ticket: string) => ownerPrefix(truckId) === ownerPrefix(ticket);

/** Anyone can compute a checksum, so what passes it is still held to the rules of a fact. */
const paperSchema = z.discriminatedUnion('is', [
  z.object({ is: z.literal('placard'), truck }),
  z
    .object({ is: z.literal('loadCopy'), truck, ticketId, load: loadSummarySchema })
    .refine((code) => belongsTo(code.truck.truckId, code.ticketId)),
  z
    .object({
      is: z.literal('finalCopy'),
      truckId: id,
      ticketId,
      loadAt: instant.nullable(),
      closeAt: instant,
    })
    .refine((code) => belongsTo(code.truckId, code.ticketId)),
]);

/** Capitals, digits and a colon: QR's alphanumeric mode holds them, and ZPL needs no escape. */
export function encodePaper({ is, ...data }: PaperCode, projectId: string): string {
  const body = paperLayout.encode({
    project: crc32.str(projectId),
    code: { TAG: is, data } as Parameters<typeof paperLayout.encode>[0]['code'],
  });
  const bytes = checkedLayout.encode({ checksum: crc32.buf(body), body });
  return `DOF${FORMAT}:${base32nopad.encode(bytes)}`;
}

function unpack(letters: string): { project: number; code: PaperCode } | null {
  try {
    const { checksum, body } = checkedLayout.decode(base32nopad.decode(letters));
    if (checksum !== crc32.buf(body)) return null;
    const { project, code } = paperLayout.decode(body);
    return { project, code: paperSchema.parse({ is: code.TAG, ...code.data }) };
  } catch {
    return null;
  }
}

/** Reads anything scanned or typed. It never throws. */
export function decodePaper(text: string, projectId: string): Exclude<Code, TagCode> {
  const opening = OPENING.exec(text);
  if (!opening) return { is: 'text', text };
  const format = Number(opening[1]);
  if (format > FORMAT) return { is: 'unreadable', because: 'newerFormat' };
  const paper =
    format === FORMAT && text.length <= MAX_LENGTH
      ? unpack(text.slice(opening[0].length).replace(/\s/g, '').toUpperCase())
      : null;
  if (!paper) return { is: 'unreadable', because: 'damaged' };
  if (paper.project !== crc32.str(projectId)) return { is: 'unreadable', because: 'otherProject' };
  return paper.code;
}
