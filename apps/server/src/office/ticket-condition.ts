import { parseNumberSought, type TicketFilter } from '@debris/core/office/ticket-filter';
import type { Project } from '@debris/core/setup/rows';
import { LEFT_OPEN_AFTER } from '@debris/core/tickets/ticket';
import { formatTicketNo } from '@debris/core/tickets/ticket-id';
import { dayRange } from '@debris/core/time';
import { getNameKey } from '@debris/core/trucks/summary';
import { sql, type RawBuilder } from 'kysely';
import { buildNameKey } from '../database/name-key';

export type SearchedProject = Pick<Project, 'id' | 'shortCode' | 'timeZone'>;

function numbered({ shortCode }: SearchedProject, typed: string) {
  const sought = parseNumberSought(typed);
  if (!sought || (sought.shortCode ?? shortCode) !== shortCode) return sql`false`;
  const ticketNo = formatTicketNo(shortCode, { ...sought, deviceCode: sought.deviceCode ?? '%s' });
  return sought.deviceCode
    ? sql`tickets.ticket_no = ${ticketNo}`
    : sql`tickets.ticket_no = any(array(select format(${ticketNo}, code) from devices))`;
}

function flagged(flag: NonNullable<TicketFilter['flag']>, now: number) {
  // Time alone raises this finding, so no row holds it.
  const leftOpen = sql`tickets.status = 'open' and tickets.at < ${new Date(now - LEFT_OPEN_AFTER)}
    and not (tickets.data -> 'accepted')::jsonb ? 'leftOpen'`;
  switch (flag) {
    case 'leftOpen':
      return leftOpen;
    case 'waiting':
      return sql`(tickets.findings <> '{}' or ${leftOpen})`;
    case 'held':
      return sql`tickets.held`;
    case 'accepted':
      return sql`json_array_length(tickets.data -> 'accepted') > 0`;
    default:
      return sql`tickets.findings <> '{}' and exists (
        select from unnest(tickets.findings) f where ${flag} in (f, split_part(f, ':', 1)))`;
  }
}

/** The filter as a condition on the `tickets` table, within one project. */
export function buildTicketCondition(
  project: SearchedProject,
  filter: TicketFilter,
  now: number,
): RawBuilder<boolean> {
  const { number, truckId, contractor, monitorId, from, to, siteId, debrisTypeId } = filter;
  const parts = [
    sql`tickets.project_id = ${project.id}`,
    number && numbered(project, number),
    truckId && sql`tickets.truck_id = ${truckId}`,
    contractor && sql`${buildNameKey(sql`tickets.contractor`)} = ${getNameKey(contractor)}`,
    monitorId && sql`${monitorId} in (tickets.load_by, tickets.close_by)`,
    from && sql`tickets.at >= ${new Date(dayRange(from, project.timeZone).from)}`,
    to && sql`tickets.at < ${new Date(dayRange(to, project.timeZone).to)}`,
    siteId && sql`${siteId} in (tickets.load_site_id, tickets.disposal_site_id)`,
    debrisTypeId && sql`tickets.debris_type_id = ${debrisTypeId}`,
    filter.kind && sql`tickets.kind = ${filter.kind}`,
    filter.status && sql`tickets.status = ${filter.status}`,
    filter.flag && flagged(filter.flag, now),
  ].flatMap((part) => part || []);
  return sql<boolean>`(${sql.join(parts, sql` and `)})`;
}
