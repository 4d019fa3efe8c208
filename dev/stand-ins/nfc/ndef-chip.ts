const PAGE_BYTES = 4;

const NTAG213 = {
  uid: '04A1B2C3D4E580',
  /** The bytes of its NDEF message. */
  message: [] as number[],
  capacity: 137,
  /** `never` is a chip of another kind, such as a bank card. */
  formatted: true as boolean | 'never',
  writable: true,
  /** It leaves the field after this many more page writes. */
  pagesUntilRemoved: Infinity,
  /** What goes wrong with the next write, though the chip stays in the field. */
  nextWrite: 'works' as 'works' | 'worksButReportsError' | 'isIgnored',
  inField: false,
};
export type Chip = typeof NTAG213;

/** A Type 2 tag as the NFC library sees it. */
export const createChip = (differences: Partial<Chip> = {}): Chip => ({
  ...NTAG213,
  ...differences,
});

/** Zeroes the length, writes the pages, then sets the length. False if the phone sees an error. */
export function writeChip(chip: Chip, message: number[]): boolean {
  const { pagesUntilRemoved, nextWrite } = chip;
  Object.assign(chip, { pagesUntilRemoved: Infinity, nextWrite: 'works' });
  if (!chip.writable || message.length > chip.capacity) return false;
  if (nextWrite === 'isIgnored') return true;
  const pages = 2 + Math.ceil(message.length / PAGE_BYTES);
  if (pagesUntilRemoved > 0) chip.message = pagesUntilRemoved >= pages ? message : [];
  chip.inField = pagesUntilRemoved > pages;
  return chip.inField && nextWrite === 'works';
}
