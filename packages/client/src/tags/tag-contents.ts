import type { TagCode } from '@debris/core/codes/code';
import { decodeTag, encodeTag } from '@debris/core/codes/tag-code';
import type { HeldTag } from '../ports/tags';
import { TagRefusal } from './tag-faults';

/** The NDEF message of a tag that names a truck and a ticket. */
const FULL_MESSAGE_BYTES = 108;

export async function readCode(tag: HeldTag): Promise<TagCode> {
  const content = await tag.read();
  if (content.is === 'text') return decodeTag(tag.uid, content.text);
  return { is: content.is === 'blank' ? 'blankTag' : 'foreignTag', uid: tag.uid };
}

/** Refuses a tag that could not serve a whole trip. An unformatted one cannot say yet. */
export async function checkUsable(tag: HeldTag) {
  if (!tag.formatted) return;
  const { writable, capacity } = await tag.status();
  if (!writable) throw new TagRefusal('readOnly');
  // Room for a ticket id too, or the tag would pass at certification and fail at the first load.
  if (capacity < FULL_MESSAGE_BYTES) throw new TagRefusal('tooSmall');
}

/** Resolves only once the tag has been read back holding this truck and ticket. */
export async function writeCode(tag: HeldTag, truckId: string, ticketId: string | null) {
  const text = encodeTag(truckId, ticketId);
  if (!tag.formatted) {
    await tag.write(text);
    throw new TagRefusal('justFormatted');
  }
  // A write can complete and still report an error, so what is read back decides.
  const failure = await tag.write(text).then(
    () => new TagRefusal('mismatch'),
    (error: unknown) => error,
  );
  const content = await tag.read();
  if (content.is !== 'text' || content.text !== text) throw failure;
}
