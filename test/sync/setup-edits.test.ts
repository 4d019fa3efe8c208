import { MINUTE } from '@debris/core/time';
import { expect, test } from 'vitest';
import { COUNTY, PROJECT_VALUES, SITE_VALUES } from '../support/county';
import type { Phone } from '../support/phone';
import { dropped } from '../support/phone-link';
import { goOffline, openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

async function twoAdmins() {
  const { crew, loader } = await newCrew();
  const siteId = crew.siteIds.dump;
  return {
    loader,
    first: await world.phoneOf(crew.admin),
    second: await world.phoneOf(await crew.add('admin')),
    site: ({ client }: Phone) => client.data.setup()?.sites.get(siteId),
    rename: ({ client }: Phone, name: string) =>
      client.edits.save('site', siteId, { ...SITE_VALUES.dump, name }),
  };
}

const noticesOf = ({ client }: Phone) => client.edits.store.getState().notices;

test('when two admins edit one site, the server’s version wins and the other is told', async () => {
  const { first, second, site, rename } = await twoAdmins();
  goOffline(second);
  await rename(second, 'North gate');
  await rename(second, 'North gate 2');
  expect(site(second)?.name).toBe('North gate 2');
  await rename(first, 'South gate');
  await sync(first, second);
  second.restart();

  expect([site(first), site(second)]).toMatchObject([
    { name: 'South gate', version: 2 },
    site(first),
  ]);
  expect(noticesOf(first)).toEqual([]);
  expect(noticesOf(second)).toMatchObject([{ name: 'North gate' }, { name: 'North gate 2' }]);
  second.client.edits.dismiss(noticesOf(second)[0]!.id);
  second.restart();
  expect(noticesOf(second)).toHaveLength(1);
});

test('one admin’s edits of a row arrive in order, however the requests fail', async () => {
  const { first, loader, site, rename } = await twoAdmins();
  let pushes = 0;
  first.link.interference = async ({ name }, deliver) =>
    name === 'Push' && ++pushes % 3 > 0 ? dropped() : deliver();
  for (const name of ['A', 'B', 'B', 'C', 'D', 'E']) await rename(first, name);
  await world.pass(5 * MINUTE);

  expect(site(loader)).toMatchObject({ name: 'E', version: 6 });
  expect([noticesOf(first), statusOf(first).pending]).toEqual([[], 0]);
});

test('only an admin edits, and only valid values', async () => {
  const { first, loader, rename } = await twoAdmins();
  await expect(rename(loader, 'Mine')).rejects.toThrow('Your role cannot do this');
  await expect(rename(first, ' ')).rejects.toThrow('Not saved: Required');
});

test('a new project takes a boundary before its first pull', async () => {
  const { client } = (await twoAdmins()).first;
  const id = client.newId();
  await client.session.createProject(id, 'FRESH', PROJECT_VALUES);
  await client.edits.save('boundary', id, { geometry: COUNTY }, 0);
  await client.sync.syncNow();

  expect(client.data.setup()?.project.id).toBe(id);
  expect([client.data.boundary(), client.data.boundaryVersion()]).toEqual([COUNTY, 1]);
  expect(client.data.syncState(id)).toBe('synced');
});
