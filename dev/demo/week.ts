import { certifyFleet } from './fleet';
import { recordTrip } from './haul';
import { createJournal, type Journal, type Stage } from './journal';
import { planTrips } from './trips';
import { doUnitWork } from './unit-work';

/** A week of field work that ends at the stage's `now`. */
export function workWeek(stage: Stage): Pick<Journal, 'facts' | 'photos'> {
  const journal = createJournal(stage);
  for (const trip of planTrips(journal, certifyFleet(journal))) recordTrip(journal, trip);
  doUnitWork(journal);
  return journal;
}
