import { countVertices, isOutside } from '@debris/core/places/boundary';
import { readSetup } from '@debris/server/setup/read-setup';
import { CURB } from '../support/county';
import { createAccount } from '../support/crew';
import { shoreOf } from '../support/import-files';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import { getPhoneButton, openTab, press } from './support/hauling';

const shown = ({ page }, text) => page.getByText(text).filter({ visible: true });
const field = ({ page }, name) => page.getByRole('textbox', { name, exact: true });
const tick = ({ page }, name) => page.getByRole('checkbox', { name }).click();
/** Opens a row of a list or menu by its first words. */
const open = ({ page }, title) =>
  page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .last()
    .click();

async function manage(phone, title?) {
  await openTab(phone, 'Settings');
  await open(phone, 'Manage');
  if (title) await open(phone, title);
}

async function pickFile(phone, label, name, content) {
  const chooser = phone.page.waitForEvent('filechooser');
  await press(phone, label);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

const area = (NAME, west, south, side) => {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ];
  const ring = corners.map(([x, y]) => [west + x * side, south + y * side]);
  return {
    type: 'Feature',
    properties: { NAME },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
};
const AREAS = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    area('Gulf County', -82, 26.4, 0.4),
    area('Inland County', -81.6, 26.4, 0.4),
    area('Harbor City', -81.95, 26.45, 0.1),
  ],
});

async function boundaryOf(server, projectId) {
  const row = server.db
    .selectFrom('boundaries')
    .select('geometry')
    .where('projectId', '=', projectId);
  return (await row.executeTakeFirst())?.geometry;
}

test('an admin sets up a county from nothing on a phone', async ({ openPhone, server }) => {
  test.slow();
  const admin = await openPhone(await createAccount(server, true));
  const { page } = admin;
  await press(admin, 'Create project');
  await field(admin, 'Project name').fill('Gulf County');
  await field(admin, 'Event name').fill('September hurricane');
  await field(admin, 'Short code').fill('gulf');
  await expectAccessible(page);
  await open(admin, 'Time zone');
  await page.getByRole('radio', { name: /^Central/ }).click();
  await tick(admin, 'Stump');
  await field(admin, 'Stump: smallest size').fill('30');

  await pickFile(admin, 'Import file', 'areas.geojson', AREAS);
  await tick(admin, 'Gulf County');
  await press(admin, 'Use as boundary');
  await press(admin, 'Edit');
  await press(admin, 'Back');
  await press(admin, 'Back');
  await press(admin, 'Keep editing');
  await press(admin, 'Edit');
  await pickFile(admin, 'Import', 'areas.geojson', AREAS);
  await tick(admin, 'Harbor City');
  await expectAccessible(page);
  await press(admin, 'Cut out');
  await expect(shown(admin, /sq mi · 1 hole/)).toBeVisible();
  await expectAccessible(page);
  await press(admin, 'Keep this boundary');
  await expect(field(admin, 'Project name')).toHaveValue('Gulf County');
  await press(admin, 'Create project');

  await expect(shown(admin, '2 of 5 done')).toBeVisible();
  await expectAccessible(page);
  await open(admin, 'Add a loading site');
  await field(admin, 'Site name').fill('Zone 1');
  await field(admin, 'Coordinates').fill('-81.87, 26.64');
  await press(admin, 'Save');
  await expect(shown(admin, 'Latitude and longitude look swapped')).toBeVisible();
  await press(admin, 'Use my position');
  await expect(field(admin, 'Coordinates')).toHaveValue('26.6400, -81.8700');
  await expectAccessible(page);
  await press(admin, 'Save');

  await open(admin, 'Sites');
  await press(admin, 'Import');
  await expectAccessible(page);
  const list = (kind) =>
    `County sites\nWhere;Type;Lat;Long\nZone 1;loading;26,64;-81,87\n\nYard;${kind};26,7;81,7 W`;
  await pickFile(admin, 'Choose file', 'sites.csv', list('quarry').replace('Where', 'Site'));
  await expect(shown(admin, 'Row 5')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import \d/ })).toBeHidden();
  await expectAccessible(page);
  await pickFile(admin, 'Choose file', 'sites.csv', list('DMS'));
  await expect(shown(admin, 'No column is headed “Name”.')).toBeVisible();
  await expectAccessible(page);
  await open(admin, 'Name:');
  await page.getByRole('radio', { name: 'Where' }).click();
  await press(admin, 'Hide columns');
  await expect(shown(admin, 'Unchanged')).toBeVisible();
  await expectAccessible(page);
  await press(admin, 'Import 2 sites');
  await expect(page.getByRole('button', { name: /^Yard/ })).toContainText('Temporary disposal');
  await expectAccessible(page);
  await press(admin, 'Back');

  await open(admin, 'Debris types');
  await press(admin, 'Add debris type');
  await field(admin, 'Code').fill('veg');
  await field(admin, 'Name').fill('Electronics');
  await expect(shown(admin, 'Another debris type already has this code')).toBeVisible();
  await field(admin, 'Code').fill('ewaste');
  await press(admin, 'Save');

  const projects = server.db.selectFrom('projects').select('id').where('shortCode', '=', 'GULF');
  const { id } = await projects.executeTakeFirstOrThrow();
  await expect.poll(async () => (await readSetup(server.db, id)).debrisTypes.size).toBe(7);
  const { project, sites } = await readSetup(server.db, id);
  expect(project).toMatchObject({
    timeZone: 'America/Chicago',
    work: ['load', 'stump'],
    minimumSizesIn: { stump: 30 },
  });
  expect([...sites.values()]).toMatchObject([
    { name: 'Zone 1', ...CURB, version: 1 },
    { name: 'Yard', lat: 26.7, lng: -81.7, temporary: true },
  ]);
  const boundary = await boundaryOf(server, id);
  const places = [CURB, { lat: 26.5, lng: -81.9 }, { lat: 26.6, lng: -81.4 }];
  expect(places.map((place) => isOutside(boundary, place))).toEqual([false, true, true]);
});

test('a boundary is redrawn with no signal, and the project closed and reopened', async ({
  openPhone,
  crew,
  server,
}) => {
  const admin = await openPhone('admin', { viewport: 'desktop' });
  const { page } = admin;
  await manage(admin, 'Boundary');
  await admin.set({ signal: false });
  await press(admin, 'Draw');
  for (const [lat, lng] of [
    [26.5, -82],
    [26.5, -81.9],
    [26.6, -81.95],
    [26.75, -81.65],
  ]) {
    await admin.pressMap({ lat, lng });
  }
  await press(admin, 'Undo');
  await expect(shown(admin, '3 corners')).toBeVisible();
  await expectAccessible(page);
  await press(admin, 'Cut out');
  await press(admin, 'Corners');
  await admin.pressMap({ lat: 26.78, lng: -81.62 });
  await expectAccessible(page);
  await admin.pressMap({ lat: 26.7, lng: -81.7 });
  await press(admin, 'Done');
  await press(admin, 'Save boundary');
  await expect(shown(admin, /sq mi · 1 hole/)).toBeVisible();
  await admin.set({ signal: true });

  const places = [CURB, { lat: 26.53, lng: -81.95 }, { lat: 26.78, lng: -81.62 }];
  const outside = (boundary) => places.map((place) => isOutside(boundary, place));
  await expect
    .poll(() => boundaryOf(server, crew.projectId).then(outside))
    .toEqual([false, true, true]);

  const status = async () => (await readSetup(server.db, crew.projectId)).project.status;
  await open(admin, 'Project');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await press(admin, 'Save');
  await press(admin, 'Close project');
  await expect.poll(status).toBe('closed');
  await open(admin, 'Project');
  await page.getByRole('radio', { name: 'Active' }).click();
  await press(admin, 'Save');
  await expect.poll(status).toBe('active');
});

test('of two admins who edit one site, the offline one loses and is told', async ({
  openPhone,
  crew,
  server,
}) => {
  const away = await openPhone('admin');
  const office = await openPhone(await crew.add('admin'), { viewport: 'desktop' });
  await away.set({ signal: false });
  for (const [admin, radius] of [
    [away, '450'],
    [office, '600'],
  ]) {
    await manage(admin, 'Sites');
    await open(admin, 'Fairground');
    await field(admin, 'Radius').fill(radius);
    await press(admin, 'Save');
    await expect(shown(admin, `Temporary disposal · ${radius} m`)).toBeVisible();
  }
  const site = async () =>
    (await readSetup(server.db, crew.projectId)).sites.get(crew.siteIds.dump);
  await expect.poll(site).toMatchObject({ radiusM: 600 });

  await away.set({ signal: true });
  await expect(shown(away, 'Radius: you set 450 m; it is 600 m.')).toBeVisible();
  await expect(shown(away, 'Temporary disposal · 600 m')).toBeVisible();
  await expectAccessible(away.page);
  expect(await site()).toMatchObject({ radiusM: 600, version: 2 });
  await press(away, 'Dismiss');
  await expect(getPhoneButton(away, 'Dismiss')).toBeHidden();
});

test('a boundary of 100,000 corners imports, syncs once and draws offline', async ({
  openPhone,
  crew,
}) => {
  test.slow();
  const admin = await openPhone('admin');
  const loader = await openPhone('loadMonitor');
  const pulls = [];
  loader.page.on('response', async (response) => {
    if (response.url().endsWith('/graphql')) pulls.push(await response.text().catch(() => ''));
  });
  const timesSent = () => pulls.filter((text) => text.includes('MultiPolygon')).length;

  await manage(admin, 'Boundary');
  await pickFile(admin, 'Import', 'shore.geojson', shoreOf(100_000));
  await press(admin, 'Replace');
  await press(admin, 'Save boundary');
  await expect.poll(timesSent, { timeout: 60_000 }).toBe(1);

  const type = { code: 'BRUSH', label: 'Brush', active: true };
  await crew.admin.push(crew.admin.edit('debrisType', crew.debrisTypeIds.VEG, type, 1));
  await expect.poll(() => pulls.some((text) => text.includes('BRUSH'))).toBe(true);
  expect(timesSent()).toBe(1);

  await loader.set({ signal: false });
  await loader.page.reload();
  await openTab(loader, 'Map');
  expect(countVertices((await loader.map()).boundary.coordinates)).toBeGreaterThan(99_000);
});
