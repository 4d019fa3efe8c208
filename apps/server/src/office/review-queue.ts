import type { Cause } from '@debris/core/office/causes';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { buildTicketCondition, type SearchedProject } from './ticket-condition';

/** No table keeps a count of the tickets left open, so counting them stops here. */
const MOST_COUNTED = 200;

/** What waits for review, the largest group first. */
export async function readCauses(db: Db, project: SearchedProject, now: number): Promise<Cause[]> {
  const { rows } = await sql<Cause>`
    select cause, tickets, false as more from causes where project_id = ${project.id} and tickets > 0
    union all
    select 'leftOpen', least(count(*), ${MOST_COUNTED}), count(*) > ${MOST_COUNTED} from (
      select from tickets where ${buildTicketCondition(project, { flag: 'leftOpen' }, now)}
      order by at desc limit ${MOST_COUNTED + 1}) left_open
    having count(*) > 0
    order by tickets desc, cause`.execute(db);
  return rows;
}
