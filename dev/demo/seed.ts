import { photoKey } from '@debris/core/facts/photos';
import { groupBy } from '@debris/core/group-by';
import { DAY, HOUR } from '@debris/core/time';
import type { Db } from '@debris/server/database/database';
import { createLedger } from '@debris/server/ledger/ledger';
import type { ServerParts } from '@debris/server/services';
import { createCanvas } from '@napi-rs/canvas';
import { drawPicture, PICTURE, type Scene } from '../stand-ins/camera/picture';
import { seedBilling } from './invoices';
import { DEMO_CODE, setStage } from './set-stage';
import { workWeek } from './week';

/** Long enough ago for a certification to have run out. */
const PROJECT_AGE = 95 * DAY;

function develop(scene: Scene): Promise<Buffer> {
  const canvas = createCanvas(PICTURE.width, PICTURE.height);
  drawPicture(canvas.getContext('2d'), scene);
  return canvas.encode('jpeg', 80);
}

/** Submits the demo's facts on a simulated server clock, in one batch per device and hour. */
async function replayWeek(base: ServerParts): Promise<string> {
  const now = base.now();
  let serverTime = now - PROJECT_AGE;
  const parts = { ...base, now: () => serverTime };
  const stage = { ...(await setStage(parts)), now };
  const { projectId } = stage;
  const { facts, photos } = workWeek(stage);
  await Promise.all(
    [...photos].map(async ([id, scene]) =>
      parts.photos.put(photoKey(projectId, id), await develop(scene)),
    ),
  );

  const ledger = createLedger(parts);
  facts.sort((a, b) => a.at - b.at);
  for (const [hour, recorded] of groupBy(facts, ({ at }) => Math.ceil(at / HOUR))) {
    serverTime = Math.min(hour * HOUR, now);
    for (const [deviceId, queue] of groupBy(recorded, (fact) => fact.deviceId)) {
      const sender = { deviceId, memberId: queue[0]!.authorId };
      const { results } = await ledger.submit(projectId, sender, queue);
      const rejected = results.find(({ outcome }) => outcome !== 'stored');
      if (rejected)
        throw new Error(
          `The ledger rejected a demo fact from device ${deviceId}: ${rejected.message}`,
        );
    }
  }
  await seedBilling(parts, stage);
  return projectId;
}

/** The server's own transactions run as part of `trx`. */
function joining(trx: Db): Db {
  const transaction = () => ({ execute: <T>(work: (inner: Db) => Promise<T>) => work(trx) });
  return Object.assign(trx, { transaction });
}

/** Makes the demo project unless it exists, whole or not at all, and gives its id. */
export async function seedDemo(parts: ServerParts): Promise<string> {
  const { db } = parts;
  const existing = await db
    .selectFrom('projects')
    .select('id')
    .where('shortCode', '=', DEMO_CODE)
    .executeTakeFirst();
  return (
    existing?.id ?? db.transaction().execute((trx) => replayWeek({ ...parts, db: joining(trx) }))
  );
}
