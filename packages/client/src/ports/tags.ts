export type NfcState = 'ready' | 'off' | 'absent';

export type SessionFault = 'cancelled' | 'timeout' | 'busy' | 'tagLost' | 'unsupported' | 'off';

/** The only error a tag port throws, besides passing on whatever `use` threw. */
export class TagError extends Error {
  constructor(readonly fault: SessionFault) {
    super(fault);
  }
}

export type TagContent = { is: 'text'; text: string } | { is: 'blank' } | { is: 'foreign' };

/** A tag while it is held to the phone. */
export interface HeldTag {
  /** Upper-case hex. */
  uid: string;
  /** Writing formats an unformatted tag, which can then be read back only on another tap. */
  formatted: boolean;
  /** Reads the tag itself, never a copy from when it was found. */
  read(): Promise<TagContent>;
  /** `capacity` is the largest NDEF message in bytes. */
  status(): Promise<{ writable: boolean; capacity: number }>;
  write(text: string): Promise<void>;
}

/** Moves text. Ownership checks, capacity and read-back are the client's. */
export interface TagPort {
  state(): Promise<NfcState>;
  /** A session covers the screen with a system sheet (iOS), so only a tap may start one. */
  showsSheet: boolean;
  /** Waits for a tag, runs `use` on it, and settles only after the session has fully closed. */
  withTag<T>(prompt: string, signal: AbortSignal, use: (tag: HeldTag) => Promise<T>): Promise<T>;
  /** Null where the app cannot open the NFC settings. */
  openSettings: (() => void) | null;
}
