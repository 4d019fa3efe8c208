/** Plain JSON, changed in place, so that phones can share a tag and a page can store it. */
export interface SimulatedTag {
  uid: string;
  /** Its text record. Empty when the tag is blank. */
  text: string;
  /** The largest NDEF message in bytes: 137 on an NTAG213. */
  capacity: number;
  formatted: boolean;
  writable: boolean;
}

export function createTag(tag: Partial<SimulatedTag> & { uid: string }): SimulatedTag {
  return { text: '', capacity: 137, formatted: true, writable: true, ...tag };
}
