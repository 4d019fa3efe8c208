import { getNameKey } from '@debris/core/trucks/summary';
import { sql } from 'kysely';
import type { Db } from '../database/database';

export interface ContractorNames {
  /** Every spelling that occurs on a payable ticket. */
  spellings: string[];
  /** Returns the spelling of this contractor that has the most payable tickets. */
  getDisplayName(spelling: string): string;
}

/** Offline phones can spell one contractor differently. Spellings with one `getNameKey` are merged. */
export async function readContractorNames(db: Db, projectId: string): Promise<ContractorNames> {
  const { rows } = await sql<{ contractor: string }>`
    select contractor from totals
    where project_id = ${projectId} and day = 'infinity' and contractor is not null and tickets > 0
    group by contractor order by sum(tickets), contractor collate "C"`.execute(db);
  const spellings = rows.map(({ contractor }) => contractor);
  // The last entry for a key wins, which is the most frequent spelling.
  const namesByKey = new Map(spellings.map((spelling) => [getNameKey(spelling), spelling]));
  return {
    spellings,
    getDisplayName: (spelling) => namesByKey.get(getNameKey(spelling)) ?? spelling,
  };
}
