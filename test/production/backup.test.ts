import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createVirtualClock } from '../../dev/stand-ins/clock';
import { createCrew, PASSWORD, signInAs } from '../support/crew';
import { createScratchDatabase } from '../support/database';
import { examplesIn } from '../support/manual';
import { createPhone } from '../support/phone';
import { workFor } from '../support/phone-work';
import { createDeployment } from '../support/production';

const deployment = await createDeployment();
const empty = await createScratchDatabase();
afterAll(() => Promise.all([deployment.remove(), empty.drop()]));

function run(script, changes) {
  const env = { ...deployment.env, BACKUP: deployment.directory, ...changes };
  return promisify(execFile)('sh', ['-ec', script], { env });
}

test('the manual’s backup and restore work, and a phone puts back what the backup missed', async () => {
  const [backUp, restore] = await examplesIn('backup.md', 'sh');
  let server = await deployment.start();
  const crew = await createCrew(server);
  const work = workFor(crew);
  const phone = createPhone(createVirtualClock(Date.now()), ({ url, init }) =>
    fetch(server.url + url.pathname, init),
  );
  const { session, sync, data } = phone.client;
  async function signIn() {
    await session.signIn(crew.admin.email, PASSWORD);
    session.selectProject(crew.projectId);
    await sync.syncNow();
  }
  async function haul(percentFull) {
    const truckId = await work.certify(phone);
    await work.close(phone, await work.load(phone, truckId), percentFull);
    await sync.syncNow();
    return data.truck(truckId).current.photoIds[0];
  }

  await signIn();
  const photoIds = [await haul(80)];
  await run(backUp);
  photoIds.push(await haul(40));
  await server.kill('SIGKILL');

  const newMachine = { DATABASE_URL: empty.url, PHOTO_DIR: join(deployment.directory, 'restored') };
  const [unpack, afterRestore] = restore.split(/(?=npm run admin)/);
  await run(unpack, newMachine);
  await expect(deployment.start(newMachine)).rejects.toThrow('after-restore');
  await run(afterRestore, newMachine);
  server = await deployment.start(newMachine);

  const office = await signInAs(server, crew.admin.email);
  const list = `{ listTickets(projectId: "${crew.projectId}") { items { quantityCy payable } } }`;
  expect((await office.ask(list)).listTickets.items).toHaveLength(1);
  await sync.syncNow();
  expect(session.store.getState().signInEnded).toBe(true);
  await signIn();
  phone.kill();

  expect((await office.ask(list)).listTickets.items).toEqual([
    { quantityCy: 20, payable: true },
    { quantityCy: 10, payable: true },
  ]);
  for (const id of photoIds) {
    const photo = await fetch(`${server.url}/projects/${crew.projectId}/photos/${id}`, office);
    expect(photo.status).toBe(200);
  }
});

test('the manual’s backup skips uploads in progress', async () => {
  const [backupScript] = await examplesIn('backup.md', 'sh');
  const photoDirectory = join(deployment.directory, 'uploading');
  await mkdir(photoDirectory);
  await writeFile(join(photoDirectory, 'a.jpg'), 'stored');
  await writeFile(join(photoDirectory, 'b.jpg.1.part'), 'partial');

  await run(backupScript, { PHOTO_DIR: photoDirectory });

  expect((await run('tar -tf "$BACKUP/photos.tar"')).stdout).toBe('./a.jpg\n');
});
