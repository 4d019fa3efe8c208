import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { PROJECT_VALUES, SITE_VALUES } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { startServer } from '../../../../test/support/server';
import { readSetup } from './read-setup';

const server = await startServer();
afterAll(server.stop);
const crew = await createCrew(server);
const { admin, loader, projectId } = crew;

const answerTo = async (person, edit) => (await person.push(edit)).results[0];

test('the server’s version wins over a whole chain of offline edits, and a repeat is told the same', async () => {
  const { admin, add, siteIds, projectId } = await createCrew(server);
  const offline = await add('admin');
  const rename = (person, name, base) =>
    person.edit('site', siteIds.dump, { ...SITE_VALUES.dump, name }, base);
  const first = rename(offline, 'First', 1);
  const chain = [first, { ...rename(offline, 'Second', 2), afterEditId: first.id }];
  const winner = rename(admin, 'Online', 1);

  for (let round = 0; round < 2; round++) {
    expect((await answerTo(admin, winner)).outcome).toBe('stored');
    expect((await offline.push(...chain)).results).toMatchObject([
      { outcome: 'notApplied' },
      { outcome: 'notApplied' },
    ]);
  }
  expect((await readSetup(server.db, projectId)).sites.get(siteIds.dump)).toMatchObject({
    name: 'Online',
    version: 2,
  });
  const logged = await server.db
    .selectFrom('changes')
    .selectAll()
    .where('id', '=', winner.id)
    .execute();
  expect(logged).toMatchObject([{ before: { name: 'Fairground' }, after: { name: 'Online' } }]);
});

test.each([
  [
    'last admin',
    admin,
    'member',
    admin.memberId,
    { displayName: 'A', role: 'auditor', active: true },
    1,
  ],
  [
    'already has the code VEG',
    admin,
    'debrisType',
    randomUUID(),
    { code: 'veg', label: 'V', active: true },
    0,
  ],
  ['another project', admin, 'project', randomUUID(), PROJECT_VALUES, 1],
  [
    'Only a project admin',
    loader,
    'member',
    loader.memberId,
    { displayName: 'L', role: 'admin', active: true },
    1,
  ],
])('an edit is refused with “%s”', async (message, person, ...edit) => {
  expect(await answerTo(person, person.edit(...edit))).toEqual({
    outcome: 'notApplied',
    message: expect.stringContaining(message),
  });
});

test('creating a project is safe to repeat, and its short code is its own', async () => {
  const create = (id) =>
    admin.attempt(
      'mutation ($id: UUID!, $values: JSON!) { createProject(id: $id, shortCode: " lee", values: $values) { shortCode } }',
      { id, values: PROJECT_VALUES },
    );
  const id = randomUUID();
  expect((await create(id)).data.createProject.shortCode).toBe('LEE');
  expect((await create(id)).data.createProject.shortCode).toBe('LEE');
  expect((await create(randomUUID())).code).toBe('CONFLICT');
  expect((await readSetup(server.db, projectId)).debrisTypes.size).toBe(6);
});
