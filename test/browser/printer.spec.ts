import { readLabel } from '../../dev/stand-ins/printer/printed-label';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';

test('a monitor pairs a new printer, sets it up and is told what is wrong with it', async ({
  openPhone,
}) => {
  const phone = await openPhone('loadMonitor', {
    paired: false,
    conditions: { printer: 'bluetoothOff' },
  });
  const { page } = phone;
  const press = (name: string) => page.getByRole('button', { name }).click();
  async function openSetup() {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await press('Printer setup');
  }
  async function dismiss(message: string) {
    await expect(page.getByText(message)).toBeVisible();
    await page.getByRole('button', { name: 'OK', exact: true }).click();
  }

  await openSetup();
  await expect(page.getByText('No printer paired')).toBeVisible();
  await expectAccessible(page);
  await press('Find printers');
  await dismiss('Bluetooth is off');

  await phone.set({ printer: 'off' });
  await press('Find printers');
  await expect(page.getByText('Searching…')).toBeVisible();
  await phone.advanceClock(8000);
  await expect(page.getByText('Printer not listed?')).toBeVisible();

  const controls = await phone.controls();
  await controls.evaluate(({ printer }) => (printer.zebra.model.language = 'line_print'));
  await phone.set({ printer: 'ready' });
  await press('Zebra printer');
  await press('Switch to ZPL');
  await expect(page.getByText('Printer paired', { exact: true })).toBeVisible();

  await page.getByRole('radio', { name: '3 in' }).click();
  await press('Print test label');
  expect(readLabel(await phone.nextLabel())).toMatchObject({
    widthDots: 576,
    codes: ['TEST-LABEL'],
  });
  await expect(page.getByText('Test label printed')).toBeVisible();
  await expectAccessible(page);

  await phone.set({ printer: 'paperOut' });
  await press('Print test label');
  await dismiss('Printer is out of paper');
  await expect(page.getByText('Test label printed')).toBeHidden();

  await page.reload();
  await openSetup();
  await expect(page.getByRole('group', { name: 'Paired printer' })).toContainText('Zebra');
  await expect(page.getByRole('radio', { name: '3 in' })).toBeChecked();
  await press('Forget');
  await expect(page.getByText('No printer paired')).toBeVisible();
});
