import type { LoadSummary } from '../facts/ticket-facts';
import type { TruckSummary } from '../trucks/summary';

/** What a printed QR code carries from one phone to another. */
export type PaperCode =
  | { is: 'placard'; truck: TruckSummary }
  | { is: 'loadCopy'; truck: TruckSummary; ticketId: string; load: LoadSummary }
  | { is: 'finalCopy'; truckId: string; ticketId: string; loadAt: number | null; closeAt: number };

export type TagCode =
  | { is: 'tag'; uid: string; truckId: string; ticketId: string | null }
  | { is: 'blankTag' | 'foreignTag' | 'damagedTag'; uid: string };

/** Anything that can be tapped, scanned or typed on the Scan screen. */
export type Code =
  | TagCode
  | PaperCode
  /** A ticket number, truck number or plate, or some stranger's QR code. */
  | { is: 'text'; text: string }
  | { is: 'unreadable'; because: 'damaged' | 'newerFormat' | 'otherProject' };
