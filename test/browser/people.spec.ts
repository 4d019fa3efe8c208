import { linkTo } from '@debris/core/people/access-code';
import jsQR from 'jsqr';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { extractText } from 'unpdf';
import { createProject, PASSWORD } from '../support/crew';
import { staffing } from '../support/people';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import {
  alert,
  getPhoneButton,
  getPhoneCell,
  choose,
  expectScreen,
  fill,
  openTab,
  press,
  row,
} from './support/hauling';
import type { Phone } from './support/phone';

const type = ({ page }: Phone, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
const confirm = ({ page }: Phone, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

async function open(phone: Phone, ...entries: string[]) {
  await openTab(phone, 'Settings');
  for (const entry of entries) await press(phone, new RegExp(`^${entry}`));
}

async function qrOn({ page }: Phone): Promise<string> {
  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot(),
  );
  return jsQR(new Uint8ClampedArray(data), width, height)!.data;
}

test('a monitor is invited, joins, changes and resets a password, and is deactivated', async ({
  openPhone,
  crew,
}) => {
  const admin = await openPhone('admin');
  await open(admin, 'Manage', 'Members');
  await press(admin, 'Add member');
  await fill(admin.page, { 'E-mail': crew.loader.email.toUpperCase(), Name: 'Peña' });
  await expect(admin.page.getByText('already on the list of members')).toBeVisible();
  await fill(admin.page, { 'E-mail': 'Loader9@Example.org ' });
  await choose(admin, /^Loading monitor/);
  await expectAccessible(admin.page);
  await press(admin, 'Add member');
  const link = await qrOn(admin);
  await expect(getPhoneCell(admin, 'Code')).toContainText(link.split('#')[1]);
  await expectAccessible(admin.page);
  await press(admin, 'Done');
  await expect(row(admin, 'Peña')).toContainText('Invited');

  const monitor = await openPhone(null);
  await row(monitor, 'Redeem a code').click();
  await press(monitor, 'Scan QR code');
  await monitor.showCodes(['DEMO-7F2A-000123']);
  await expect(alert(monitor, 'not an invitation')).toBeVisible();
  await monitor.showCodes([link]);
  await expect(getPhoneCell(monitor, 'You sign in as')).toContainText('loader9@example.org');
  await expectAccessible(monitor.page);
  await type(monitor, 'New password', PASSWORD);
  await press(monitor, 'Join project');
  await expectScreen(monitor, 'Scan');

  await open(monitor, 'Change password');
  await type(monitor, 'Current password', 'not my password');
  await type(monitor, 'New password', 'soon to be forgotten');
  await press(monitor, 'Change password');
  await expect(alert(monitor, 'not your current password')).toBeVisible();
  await type(monitor, 'Current password', PASSWORD);
  await press(monitor, 'Change password');
  await confirm(monitor, 'OK');
  await expectScreen(monitor, 'Settings');

  await admin.page.getByRole('searchbox').fill('pena');
  await expect(row(admin, 'Monitor 1')).toBeHidden();
  await row(admin, 'Peña').click();
  await press(admin, 'Reset password');
  await confirm(admin, 'Make code');
  const [, code] = (await qrOn(admin)).split('#');
  await press(admin, 'Done');
  const spare = await openPhone(null);
  await row(spare, 'Redeem a code').click();
  await type(spare, 'Code', 'aaaa bbbb cccc dddd');
  await press(spare, 'Continue');
  await expect(alert(spare, 'mistyped, used or expired')).toBeVisible();
  await type(spare, 'Code', code.toLowerCase().replaceAll('-', ' '));
  await press(spare, 'Continue');
  await type(spare, 'New password', PASSWORD);
  await press(spare, 'Set password');
  await expectScreen(spare, 'Scan');
  await expect(monitor.page.getByText('Your sign-in has ended')).toBeVisible();

  await admin.set({ signal: false });
  await press(admin, 'Change name or role');
  await choose(admin, /^Disposal monitor/);
  await press(admin, 'Save');
  await expect(getPhoneCell(admin, 'Status')).toContainText('Pending');
  await admin.set({ signal: true });
  await open(spare);
  await expect(getPhoneCell(spare, 'Role')).toContainText('Disposal monitor');

  await press(admin, 'Deactivate');
  await confirm(admin, 'Deactivate');
  await expect(getPhoneButton(admin, 'Reactivate')).toBeVisible();
  await expect(spare.page.getByText('Awaiting project assignment')).toBeVisible();
});

test('a code is redeemed while signed in, and another server needs consent', async ({
  openPhone,
  crew,
  server,
}) => {
  const second = staffing(server, await createProject(server, { name: 'Second County' }));
  const monitor = await staffing(server, crew).hire();
  const { code } = await second.invite({ email: monitor.email, role: 'certifier' });
  const phone = await openPhone(monitor);
  await open(phone, 'Redeem a code');
  await type(phone, 'Code', code);
  await press(phone, 'Continue');
  await expect(getPhoneCell(phone, 'Invitation to')).toContainText('Second County');
  await press(phone, 'Join project');
  await expectScreen(phone, 'Trucks');

  const next = await second.invite();
  await open(phone, 'Redeem a code');
  await type(phone, 'Code', next.code);
  await press(phone, 'Continue');
  await expect(alert(phone, `This signs ${monitor.email} out`)).toBeVisible();
  await type(phone, 'New password', PASSWORD);
  await press(phone, 'Join project');
  await expectScreen(phone, 'Scan');

  await open(phone, 'Sign out');
  await confirm(phone, 'Sign out');
  await row(phone, 'Redeem a code').click();
  await press(phone, 'Scan QR code');
  // With no signal, nothing is sent to the address in the code.
  await phone.set({ signal: false });
  const serverUrl = server.url.replace('http', 'https');
  const address = phone.page.getByRole('textbox', { name: 'Server address' });
  await phone.showCodes([linkTo({ serverUrl, code })]);
  await confirm(phone, 'Cancel');
  await expect(address).not.toHaveValue(serverUrl);
  await press(phone, 'Scan QR code');
  await phone.showCodes([linkTo({ serverUrl, code })]);
  await confirm(phone, 'Connect');
  await expect(address).toHaveValue(serverUrl);
});

test('an admin imports a crew and signs out a lost phone, and an auditor reads all about it', async ({
  openPhone,
}) => {
  const admin = await openPhone('admin', { viewport: 'desktop' });
  const { page } = admin;
  const side = (name: string) =>
    page.getByRole('navigation').getByText(name, { exact: true }).click();
  async function chooseFile(lines: string[]) {
    const chooser = page.waitForEvent('filechooser');
    await press(admin, 'Choose file');
    const buffer = Buffer.from(['Name;Email;Position', ...lines].join('\r\n'));
    await (await chooser).setFiles({ name: 'crew.csv', mimeType: 'text/csv', buffer });
  }
  const loaders = Array.from(
    { length: 60 },
    (_, n) => `Loader ${n + 1};crew${n + 1}@example.org;loader`,
  );

  await side('Members');
  await press(admin, 'Import');
  await chooseFile(['Nguyễn;tower@example.org;boss', ...loaders]);
  await expect(alert(admin, '1 row has an error')).toBeVisible();
  await chooseFile(['Nguyễn;tower@example.org;tower', ...loaders]);
  await expect(page.getByText('Nguyễn')).toBeVisible();
  await press(admin, 'Import 61 members');
  const download = page.waitForEvent('download');
  await press(admin, 'Print 61 invitations');
  const sheet = await extractText(new Uint8Array(await readFile(await (await download).path())));
  expect(sheet.totalPages).toBe(8);
  expect(sheet.text.at(-1)).toContain('Nguyễn');
  await press(admin, 'Done');
  await expect(getPhoneButton(admin, 'Print 61 open invitations')).toBeVisible();
  await press(admin, /^Loader 2 /);
  await expect(getPhoneCell(admin, 'E-mail')).toContainText('crew2@example.org');
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('admin');
  await row(admin, 'Project admin').click();
  await expect(page.getByText('last admin cannot be removed')).toBeVisible();
  await expect(getPhoneButton(admin, 'Deactivate')).toBeHidden();

  const lost = await openPhone('certifier');
  await side('Devices');
  const device = page.getByRole('row', { name: 'Monitor 1' }).first();
  await device.click();
  await press(admin, 'Sign out this device');
  await expect(device).toContainText('Signed out');
  await expect(lost.page.getByText('Your sign-in has ended')).toBeVisible();
  await expectAccessible(page);

  await side('Change log');
  await expect(page.getByText('Signed Monitor 1 out of device')).toBeVisible();
  await press(admin, 'Show older changes');
  await expect(page.getByText('Created the project')).toBeVisible();

  const auditor = await openPhone('auditor');
  await open(auditor, 'Office', 'Members');
  await expect(row(auditor, 'Loader 2 ').first()).toBeVisible();
  await expect(getPhoneButton(auditor, /Add member|Import|Print/)).toHaveCount(0);
  await press(auditor, /^Loader 2 /);
  await expect(getPhoneCell(auditor, 'E-mail')).toContainText('crew2@example.org');
  await expect(auditor.page.getByRole('main').getByRole('button')).toHaveCount(0);
  await press(auditor, 'Back');
  await press(auditor, 'Back');
  await row(auditor, 'Devices').click();
  await row(auditor, 'Signed in').nth(1).click();
  await expect(getPhoneCell(auditor, 'Device ID')).toBeVisible();
  await expect(getPhoneButton(auditor, 'Sign out this device')).toBeHidden();
  await press(auditor, 'Close');
  await press(auditor, 'Back');
  await row(auditor, 'Change log').click();
  await expect(auditor.page.getByText('Added member Loader 60')).toBeVisible();
});
