import type { SessionFault } from '../ports/tags';

const SESSION_ADVICE: Record<SessionFault, string> = {
  cancelled: 'It was cancelled before a tag was found.',
  timeout: 'No tag was found. Hold the top of the phone flat against the tag.',
  busy: 'The phone’s NFC reader is busy. Wait a few seconds.',
  tagLost: 'Hold the phone still against the tag until it vibrates.',
  unsupported: 'This phone cannot use that tag. Use an NDEF-formatted NTAG213, 215 or 216.',
  off: 'NFC is off. Turn it on in the phone’s settings.',
};

const ADVICE = {
  ...SESSION_ADVICE,
  absent: 'This device has no NFC. The printed copy or the truck number does the same job.',
  otherTruck: 'That tag belongs to another truck. Find this truck’s own tag.',
  unknownTruck: 'That tag names a truck that this phone does not know, perhaps of another project.',
  notItsTag: 'That is not this truck’s tag. A certifier can give the truck a new one.',
  laterTicket: 'The tag already names a later ticket, so it was left as it is.',
  readOnly: 'That tag is locked. A certifier can give the truck a new one.',
  tooSmall: 'That tag is too small. Use an NTAG213, 215 or 216.',
  mismatch: 'The tag did not keep what was written. If it happens again, replace the tag.',
  justFormatted: 'The new tag is now formatted. Move the phone away, then write it once more.',
  notAllowed: 'Your role cannot write this tag.',
  unknownRecord: 'This record is not on this phone. Sync, then open it again.',
  notSaved: 'The phone could not record the write. Free some space on it.',
  unexpected: 'Move the phone away, then hold it to the tag again.',
};

type TagFault = keyof typeof ADVICE;

/** The client's own reason to stop, as opposed to the port's `TagError`. */
export class TagRefusal extends Error {
  constructor(
    readonly fault: TagFault,
    readonly uid: string | null = null,
  ) {
    super(fault);
  }
}

export interface TagFailure {
  ok: false;
  fault: TagFault;
  message: string;
  advice: string;
  /** With `unknownTruck`, the tag that `reuse` can take over. */
  uid: string | null;
}

export type TagPurpose = 'read' | 'write';

const MESSAGES: Record<TagPurpose, string> = {
  read: 'Tag not read – try again',
  write: 'Tag not written – try again',
};

export function tagFailure(purpose: TagPurpose, fault: TagFault, uid: string | null): TagFailure {
  return { ok: false, fault, message: MESSAGES[purpose], advice: ADVICE[fault], uid };
}
