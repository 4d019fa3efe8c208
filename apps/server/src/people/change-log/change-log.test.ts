import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { COUNTY, PROJECT_VALUES, SITE_VALUES } from '../../../../../test/support/county';
import { createProject } from '../../../../../test/support/crew';
import { staffing } from '../../../../../test/support/people';
import { startServer } from '../../../../../test/support/server';

const server = await startServer();
afterAll(server.stop);
const project = await createProject(server);
const { projectId, admin, siteIds } = project;
const auditor = await project.add('auditor');

const LOG = `query ($cursor: String) {
  changeLog(projectId: "${projectId}", cursor: $cursor) {
    older entries { id author summary notApplied values { label before after } }
  }
}`;
const read = async (cursor?: string) => (await auditor.ask(LOG, { cursor })).changeLog;

async function latest(count: number): Promise<string[]> {
  const entries = (await read()).entries.slice(0, count).reverse();
  return entries.map(({ summary, values }) =>
    [summary, ...values.map((v) => `${v.label}: ${v.before} > ${v.after}`)].join(' | '),
  );
}

test('a member’s story reads in plain words', async () => {
  const { hire, change, issue } = staffing(server, project);
  const { memberId } = await hire({ email: 'loader@example.org' });
  await change(memberId, { role: 'certifier' });
  await issue(memberId, 'reset');
  await change(memberId, { active: false });
  expect(await latest(5)).toEqual([
    'Added member Loader 1 | E-mail: null > loader@example.org | Role: null > Loading monitor',
    'Loader 1 joined the project',
    'Changed member Loader 1 | Role: Loading monitor > Truck certifier',
    'Issued a password reset code for Loader 1',
    'Deactivated member Loader 1',
  ]);
});

test('an edit lists only what it changed, and one that lost says why', async () => {
  await admin.push(
    admin.edit(
      'project',
      projectId,
      { ...PROJECT_VALUES, work: ['load', 'haulOut'], status: 'closed' },
      1,
    ),
    admin.edit('site', siteIds.dump, { ...SITE_VALUES.dump, radiusM: 1200 }, 1),
  );
  expect(await latest(2)).toEqual([
    'Changed the project | Status: Active > Closed | Kinds of work: Load > Load, Haul-out',
    'Changed site Fairground | Radius: 400 m > 1,200 m',
  ]);
  await admin.push(admin.edit('site', siteIds.dump, SITE_VALUES.dump, 1));
  expect((await read()).entries[0]).toMatchObject({
    summary: 'Tried to change site Fairground',
    notApplied: expect.stringContaining('Someone else changed this first'),
  });
});

test('a boundary is logged by its number of corners, never its points', async () => {
  const triangle = (x: number) => [0, 1, 2, 0].map((n) => [x + n / 10, 26.5 + (n % 2) / 10]);
  const coordinates = [[...COUNTY.coordinates[0], triangle(-82)], [triangle(-83)]];
  await admin.push(admin.edit('boundary', projectId, { geometry: { ...COUNTY, coordinates } }, 1));
  expect(await latest(1)).toEqual(['Changed the boundary | Corners: 4 > 10']);
});

test('pages miss and repeat nothing while the log grows', async () => {
  const addSite = () => admin.edit('site', randomUUID(), SITE_VALUES.curb);
  await admin.push(...Array.from({ length: 60 }, addSite));
  const logged = await server.db
    .selectFrom('changes')
    .select('id')
    .orderBy('number', 'desc')
    .execute();
  const first = await read();
  await admin.push(addSite());
  const second = await read(first.older);
  expect([first.entries.length, second.older]).toEqual([50, null]);
  expect([...first.entries, ...second.entries].map(({ id }) => ({ id }))).toEqual(logged);
  expect(second.entries.at(-1).summary).toBe('Created the project');
  expect((await auditor.attempt(LOG, { cursor: 'yesterday' })).code).toBe('BAD_INPUT');
});

test('a monitor cannot read the log', async () => {
  expect((await (await project.add('loadMonitor')).attempt(LOG)).code).toBe('FORBIDDEN');
});
