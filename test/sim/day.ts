import type { Kind } from '@debris/core/tickets/work';
import type { Crew } from '../support/crew';
import type { World } from '../support/phone-world';

export const FAULTS = [
  'partitions',
  'badRequests',
  'kills',
  'lostStores',
  'tornTags',
  'failedPrints',
  'skewedClocks',
  'changedClocks',
  'endedSignIns',
  'serverRestart',
  'restore',
] as const;
export type Fault = (typeof FAULTS)[number];

/** A job that really happened, as an onlooker would write it down. */
export interface Job {
  /** The monitor types it into the ticket. It is the oracle's only way to find that ticket. */
  address: string;
  kind: Kind;
  truckNumber: string | null;
  loadBy: string;
  loadAt: number;
  closeBy: string;
  quantity: number;
  photoIds: string[];
  voided?: boolean;
  /** The truck was measured again, and a loader without signal cannot know that from its tag. */
  remeasured?: boolean;
}

/** What the actors of one run share. */
export interface Day {
  world: World;
  crew: Crew;
  faults: ReadonlySet<Fault>;
  jobs: Job[];
  /** Valid loads for which the loader's scan did not route to a new ticket. */
  refusals: string[];
  /** Tag reads at the tower that did not route to the ticket on the driver's load copy. */
  tagMisses: string[];
  /** The faults stop, and the phones are left to catch up. */
  isOver: boolean;
  sleep(ms: number): Promise<void>;
  log(event: string): void;
}
