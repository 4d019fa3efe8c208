// The steps of the field jobs, as a person does them.
import { expect, type Locator, type Page } from '@playwright/test';
import type { SimulatedTag } from '../../../dev/stand-ins/nfc/simulated-tag';
import { readLabel } from '../../../dev/stand-ins/printer/printed-label';
import { getCell, getExactButton } from './locators';
import type { Phone } from './phone';

export const getPhoneButton = ({ page }: Phone, name: string | RegExp) =>
  getExactButton(page, name);
export const press = (phone: Phone, name: string | RegExp) => getPhoneButton(phone, name).click();
export const choose = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();
export const openTab = ({ page }: Phone, name: string) => page.getByRole('tab', { name }).click();
export const getPhoneCell = ({ page }: Phone, name: string) => getCell(page, name);
export const alert = ({ page }: Phone, hasText: string) =>
  page.getByRole('alert').filter({ hasText });
export const row = ({ page }: Phone, name: string) => page.getByRole('button', { name });
export const expectScreen = ({ page }: Phone, name: string) =>
  expect(page.getByRole('heading', { name, level: 1, exact: true })).toBeVisible();
export const wordsOn = (zpl: string) => readLabel(zpl).text.join(' ');

export async function fill(within: Page | Locator, values: Record<string, string | number>) {
  for (const [name, value] of Object.entries(values)) {
    await within.getByRole('textbox', { name, exact: true }).fill(String(value));
  }
}

export async function takePhoto(phone: Phone, label: string) {
  await getPhoneCell(phone, label).getByRole('button', { name: 'Take photo' }).click();
  await expect(getPhoneCell(phone, label).getByRole('button', { name: 'Remove' })).toBeVisible();
}

export const BED_OF_25_CY = { Length: 18, Width: 8, Height: 5, 'Deduction (optional)': 2 };

/** From any tab to a filled Certify Truck form, not yet saved. */
export async function measureTruck(phone: Phone, number: string, bed: Record<string, number>) {
  await openTab(phone, 'Trucks');
  await press(phone, 'Certify truck');
  await fill(phone.page, {
    Contractor: 'Gulf Hauling',
    'Truck number': number,
    Plate: `FL ${number}`,
    'Driver name': `Driver ${number}`,
    ...bed,
  });
  await takePhoto(phone, 'Photos');
}

export async function bindTag(phone: Phone, tag: SimulatedTag) {
  await press(phone, 'Write NFC tag');
  await phone.hold(tag);
  await expect(phone.page.getByText('Tag written', { exact: true })).toBeVisible();
}

export async function typeIn(phone: Phone, text: string) {
  await fill(phone.page, { 'Truck, plate or ticket number': text });
  await press(phone, 'Find');
}

export async function scanPaper(phone: Phone, zpl: string, opener = 'Scan paper') {
  await press(phone, opener);
  await phone.showCodes(readLabel(zpl).codes);
}

/** Waits for Ticket detail, and gives the number on it. */
export async function savedTicketNo({ page }: Phone): Promise<string> {
  const headline = await page.getByRole('group', { name: / ticket$/ }).innerText();
  return /\w+-\w{4}-\d{6}/.exec(headline)![0];
}

/** The two taps of a load, given a debris type, or of a close, given a percentage. */
export async function twoTaps(phone: Phone, choice: string | number = 'Vegetative') {
  await choose(phone, String(choice));
  await press(phone, 'Save');
  return savedTicketNo(phone);
}

/** From a saved ticket back to Scan. Gives the driver's copy. */
export async function handOver(phone: Phone, tag?: SimulatedTag): Promise<string> {
  await press(phone, tag ? 'Print and write tag' : 'Print');
  if (tag) await phone.hold(tag);
  const copy = await phone.nextLabel();
  await expect(getPhoneButton(phone, 'Reprint')).toBeVisible();
  await press(phone, /^(Next truck|Done)$/);
  return copy;
}
