import { DAY } from '@debris/core/time';
import { expectAccessible } from './support/accessible';
import { blankTag, expect, test } from './support/fixtures';
import { getCell, getExactButton } from './support/locators';

const capacity = (page) => page.getByRole('status', { name: 'Capacity' });

async function fill(within, values) {
  for (const [name, value] of Object.entries(values)) {
    await within.getByRole('textbox', { name }).first().fill(value);
  }
}

async function addShape(page, name) {
  await getExactButton(page, 'Add or subtract a shape').click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
}

test('the worked examples of capacity, typed in and saved', async ({ openPhone, crew }) => {
  const phone = await openPhone('certifier');
  const { page } = phone;
  await expect(page.getByText('No trucks yet')).toBeVisible();
  await getExactButton(page, 'Certify truck').click();

  await test.step('an untouched form says what it needs', async () => {
    await getExactButton(page, 'Save').click();
    await expect(page.getByText('Required')).toHaveCount(4);
    await expect(page.getByText('1–60 ft')).toHaveCount(3);
    await expect(page.getByText('Take at least one photo')).toBeVisible();
    await expect(getExactButton(page, 'Save')).toBeDisabled();
  });

  await test.step('decimal feet', async () => {
    await fill(page, { Length: '18,0', Width: ' 8 ', Height: '5.0', Deduction: '2' });
    await expect(capacity(page)).toContainText('25 CY');
    await fill(page, { Deduction: '27' });
    await expect(page.getByText('Capacity must be more than 0 CY')).toBeVisible();
    await fill(page, { Length: '22.5', Width: '7.5', Height: '9.2', Deduction: '' });
    await expect(capacity(page)).toContainText('58 CY');
    await fill(page, { Height: '9.25' });
    await expect(page.getByText('1–60 ft, to 0.1')).toBeVisible();
    await fill(page, { Height: '5', Width: '17.5' });
    await expect(page.getByText('17.5 ft is wider than roads allow.')).toBeVisible();
  });

  await test.step('reductions', async () => {
    await fill(page, { Length: '10', Width: '9', Height: '3' });
    await page.getByRole('checkbox', { name: 'Hand-loaded' }).click();
    await expect(capacity(page)).toContainText('A full load counts 5.0 CY');
    await fill(page, { Height: '6' });
    await page.getByRole('checkbox', { name: 'No solid tailgate' }).press('Space');
    await expect(capacity(page)).toContainText('A full load counts 8.5 CY');
    await page.getByRole('checkbox', { name: 'Hand-loaded' }).click();
    await expect(capacity(page)).toContainText('A full load counts 17.0 CY');
  });

  await test.step('inches, with shapes', async () => {
    await page.getByRole('radio', { name: 'Feet and inches' }).click();
    await fill(page, { 'Length, feet': '', 'Length, inches': '360', 'Width, feet': '8' });
    await addShape(page, 'Dog box');
    await fill(getCell(page, 'Shape 1'), {
      'Length, feet': '3',
      'Width, feet': '3',
      'Height, feet': '6',
    });
    await addShape(page, 'Sideboards');
    await fill(getCell(page, 'Shape 2'), { 'Height, inches': '16' });
    await expect(capacity(page)).toContainText('63 CY');
    await getExactButton(getCell(page, 'Shape 1'), 'Remove this shape').click();
    await addShape(page, 'Other');
    await getExactButton(getCell(page, 'Shape 2'), 'Remove this shape').click();
    await expect(capacity(page)).toContainText('65 CY');
    await expect(getCell(page, 'Arithmetic')).toContainText('30 ft 0 in × 8 ft 0 in × 1 ft 4 in');
  });

  await test.step('neither Back nor a kill loses the form', async () => {
    await fill(page, {
      Contractor: 'Gulf Hauling',
      'Truck number': 't-7',
      Plate: 'abc 123',
      'Driver name': 'Peña',
    });
    await getExactButton(page, 'Take photo').click();
    await expect(getExactButton(page, 'Save')).toBeEnabled();
    await getExactButton(page, 'Back').click();
    await getExactButton(page, 'Keep editing').click();
    await expectAccessible(page);
    await page.reload();
    await expect(capacity(page)).toContainText('65 CY');
    await expect(getExactButton(page, 'Enlarge Photo 1')).toBeVisible();
  });

  await getExactButton(page, 'Save').click();
  await expect(getCell(page, 'Capacity')).toContainText('65 CY');
  await expect(getCell(page, 'Status')).toHaveText('StatusCertified');
  await expectAccessible(page);

  const tag = blankTag();
  await getExactButton(page, 'Write NFC tag').click();
  await phone.hold(tag);
  await expect(page.getByRole('status').getByText('Tag written')).toBeVisible();
  await getExactButton(page, 'Print placard').click();
  expect(await phone.nextLabel()).toContain('T-7');

  const { certifications } = await crew.truck(JSON.parse(tag.text).id);
  expect(certifications).toMatchObject([
    { truckNumber: 'T-7', plate: 'ABC 123', driverName: 'Peña', capacityCy: 65, noTailgate: true },
  ]);

  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Trucks');
});

test('an admin finds, revokes, recertifies and corrects a truck', async ({
  openPhone,
  crew,
  server,
}) => {
  const daysAgo = (days, truckNumber, plate) =>
    crew.certifier.facts.certified({ truckNumber, plate, at: server.now() - days * DAY });
  const truck = daysAgo(1, '101', 'ABC123');
  await crew.certifier.push(truck, daysAgo(86, '102', 'DEF456'), daysAgo(91, '103', 'GHI789'));
  const load = crew.loader.facts.opened(truck, { at: server.now() - DAY / 24 });
  await crew.loader.push(load);
  await crew.tower.push(crew.tower.facts.closed(load, 85));
  const quantity = async () => (await crew.ticket(load.ticketId)).quantity;

  const phone = await openPhone('admin', { viewport: 'desktop' });
  const { page } = phone;
  const dialog = page.getByRole('dialog');
  const rows = page.getByRole('button', { name: /^10\d / });
  const filterBy = async (name) => {
    await page.getByRole('button', { name: 'Status:' }).click();
    await dialog.getByRole('radio', { name, exact: true }).click();
  };

  await test.step('find', async () => {
    await page.getByRole('tab', { name: 'Trucks' }).click();
    await filterBy('About to expire');
    await expect(rows).toHaveText([/^102.*4 days left/]);
    await filterBy('Expired');
    await expect(rows).toHaveText([/^103/]);
    await filterBy('All statuses');
    await page.getByRole('searchbox', { name: 'Search trucks' }).fill('abc-1');
    await expect(rows).toHaveText([/^101/]);
    await rows.click();
  });

  await test.step('revoke, with a reason', async () => {
    await getExactButton(page, 'Revoke').click();
    await getExactButton(dialog, 'Revoke').click();
    await expect(dialog.getByText('Required')).toBeVisible();
    await fill(dialog, { Reason: 'Sideboards removed' });
    await getExactButton(dialog, 'Revoke').click();
    await expect(page.getByText('Truck certification revoked')).toBeVisible();
    await expect(rows).toContainText('Revoked');
    await expectAccessible(page);
  });

  await test.step('a recertification leaves old tickets alone', async () => {
    await getExactButton(page, 'Recertify').click();
    await fill(page, { Plate: 'def 456', Height: '6' });
    await getExactButton(page, 'Take photo').click();
    await expect(getExactButton(page, 'Enlarge Photo 1')).toBeVisible();
    await getExactButton(page, 'Save').click();
    await expect(dialog).toContainText('Plate DEF456 is already on truck 102.');
    await getExactButton(dialog, 'Save anyway').click();
    await expect(getCell(page, 'Capacity')).toContainText('30 CY');
    await expect(page.getByRole('alert')).toContainText('Capacity grew on recertification');
    await getExactButton(page, 'Accept this certification').click();
    await expect(getCell(page, 'Status')).toHaveText('StatusCertified');
    expect(await quantity()).toBe(2130);
  });

  await test.step('a correction recomputes them', async () => {
    await page.getByRole('button', { name: /^25 CY/ }).click();
    await getExactButton(page, 'Correct measurements').click();
    await fill(page, { Deduction: '', Reason: 'It has no dog box' });
    await getExactButton(page, 'Save').click();
    await expect(dialog).toContainText('from 25 CY to 27 CY');
    await getExactButton(dialog, 'Recompute').click();
    await expect(getCell(page, 'Capacity')).toContainText('27 CY');
    await expect.poll(quantity).toBe(2300);
  });

  await test.step('an open list notices an expiry', async () => {
    await page.getByRole('tab', { name: 'Trucks' }).click();
    await page.getByRole('searchbox', { name: 'Search trucks' }).fill('102');
    await phone.set({ signal: false });
    await phone.advanceClock(5 * DAY);
    await expect(rows).toHaveText([/^102.*Expired/]);
  });
});
