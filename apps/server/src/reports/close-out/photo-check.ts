import { photoKey } from '@debris/core/facts/photos';
import type { Ticket } from '@debris/core/tickets/ticket';
import type { Truck } from '@debris/core/trucks/truck';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { ServerParts } from '../../services';

interface PhotoReference {
  photoId: string;
  owner: string;
}

declare module '../../database/tables' {
  interface Tables {
    awaitedPhotos: PhotoReference & { projectId: string };
  }
}

const BATCH_SIZE = 2000;
const STORE_CONCURRENCY = 16;

function getPhotoReferences(record: Ticket | Truck): PhotoReference[] {
  if ('ticketNo' in record) {
    return record.photos.map(({ id }) => ({ photoId: id, owner: record.ticketNo }));
  }
  const owner = `Truck ${record.current.truckNumber}`;
  return record.certifications.flatMap((certification) =>
    certification.photoIds.map((photoId) => ({ photoId, owner })),
  );
}

/**
 * Updates `awaited_photos` from the next batch of changed records, and returns true when none
 * remain. Store lookups are slow, so each record is checked once per change.
 */
export async function checkPhotos({ db, photos }: ServerParts, projectId: string) {
  const checkStored = (references: PhotoReference[]) =>
    pLimit(STORE_CONCURRENCY).map(references, ({ photoId }) =>
      photos.has(photoKey(projectId, photoId)),
    );

  const selectUnchecked = (table: string) => sql`(
    select seq, data from ${sql.table(table)} where project_id = ${projectId}
      and seq > coalesce((select seq from photo_checks where project_id = ${projectId}), 0)
    order by seq limit ${BATCH_SIZE})`;
  const { rows } = await sql<{ seq: number; data: Ticket | Truck }>`
    ${selectUnchecked('tickets')} union all ${selectUnchecked('trucks')}
    order by seq limit ${BATCH_SIZE}`.execute(db);
  const references = rows.flatMap(({ data }) => getPhotoReferences(data));
  const stored = await checkStored(references);
  const missing = references.filter((_photo, index) => !stored[index]);
  await sql`
    with noted as (
      insert into awaited_photos
      select ${projectId}, * from unnest(
        ${missing.map((photo) => photo.photoId)}::uuid[], ${missing.map((photo) => photo.owner)}::text[])
      order by 2 on conflict do nothing)
    insert into photo_checks values (${projectId}, ${rows.at(-1)?.seq ?? 0})
    on conflict (project_id) do update set seq = greatest(photo_checks.seq, excluded.seq)
  `.execute(db);
  if (rows.length === BATCH_SIZE) return false;

  const awaited = await db
    .selectFrom('awaitedPhotos')
    .selectAll()
    .where('projectId', '=', projectId)
    .execute();
  const arrived = await checkStored(awaited);
  const ids = awaited.flatMap(({ photoId }, index) => (arrived[index] ? photoId : []));
  await sql`
    delete from awaited_photos where project_id = ${projectId} and photo_id = any(${ids}::uuid[])
  `.execute(db);
  return true;
}
