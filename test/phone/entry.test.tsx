import { encodeTag } from '@debris/core/codes/tag-code';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { AppRegistry, Platform } from 'react-native';
import { createChip } from '../../dev/stand-ins/nfc/ndef-chip';
import { CURB } from '../support/county';
import { fakeNativeModules } from './native-modules';

/** In every name and text on the ticket, and in the message of every forced error. */
const MARKER = 'ZQXJ';
const phone = fakeNativeModules();
const { Ndef } = phone.nfc.library;
let server, project, chip;

configure({ asyncUtilTimeout: 30_000 });
const see = (text) => screen.findAllByText(text);
const press = async (text) => fireEvent.press((await see(text)).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const standAtCurb = () => act(() => phone.gps.read({ ...CURB, timestamp: Date.now() }));
const reported = () => phone.sentry.events.map(({ message }) => message);
const backgroundTurn = () => act(phone.tasks.defineTask.mock.lastCall[1]);

beforeAll(async () => {
  // Real timers and a real server update the screens between the test's own steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork(join(__dirname, 'server-process.ts'), [MARKER], { execArgv: ['--import', 'tsx'] });
  [project] = await once(server, 'message');
  phone.network.loopbackUrl = project.url;
  chip = createChip({
    message: Ndef.encodeMessage([Ndef.textRecord(encodeTag(project.truckId, null))]),
  });
});

afterAll(async () => {
  server.disconnect();
  const [exitCode] = await once(server, 'exit');
  phone.disk.remove();
  expect(exitCode).toBe(0);
});

async function launchOnCopiedPhone() {
  const { Directory, Paths } = phone.disk.library;
  new Directory(Paths.document, 'data/stores/1-copied').create({ intermediates: true });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/phone/src/main');
  const Root = register.mock.lastCall[1]();
  await render(<Root />);

  await see('This phone’s records are locked');
  await press('Set up as a new phone');
  await press('Set up as new');
  expect(await screen.findByLabelText('E-mail')).toBeTruthy();
}

async function signInAndReadTag() {
  await type('E-mail', project.email);
  await type('Password', project.password);
  await press('Sign in');
  await press(`${MARKER} County`);
  await see('Hold phone to tag');
  if (Platform.OS === 'ios') await press('Hold phone to tag');
  await act(() => phone.nfc.tap(chip));
  expect(await see(`${MARKER} Hauling · ${MARKER}8`)).toHaveLength(1);
}

async function failToSave() {
  await press(/^Vegetative/);
  await press('Address, notes or photo');
  await type('Street address', `12 ${MARKER} Street`);
  await type('Notes', `Behind the ${MARKER} house`);
  await press('Take photo');
  await see('Remove');
  await standAtCurb();
  phone.disk.full = true;
  await press('Save');

  await see(/could not be saved|not saved/i);
  expect(screen.getByLabelText('Notes').props.value).toBe(`Behind the ${MARKER} house`);
  expect(screen.queryByText(/^Print/)).toBeNull();
  expect(phone.ble.seen.writes).toEqual([]);
}

async function saveThenFailToPrintAndWrite() {
  phone.disk.full = false;
  phone.network.failure = `Lost while sending ${MARKER}`;
  await standAtCurb();
  await press('Save');
  await press('Print and write tag');
  await press('Find printers');
  await press(phone.ble.device.name);
  await see('Printer paired');
  await fireEvent.press(screen.getAllByLabelText('Back').at(-1));

  phone.zebra.setFault('paperOut');
  chip.nextWrite = 'isIgnored';
  await press('Print and write tag');
  await act(() => phone.nfc.tap(chip));
  await see(/out of paper/i);
  await see('Tag not written – try again');
  expect(phone.zebra.printed).toEqual([]);
}

async function printAndWriteTag() {
  phone.zebra.setFault(null);
  await press('Print and write tag');
  await act(() => phone.nfc.tap(chip));
  await see('Printed');
  await see('Tag written');
}

async function failToSyncThenSyncInBackground() {
  phone.network.failure = null;
  phone.network.serverFault = `Could not store ${MARKER}`;
  for (let attempt = 0; attempt < 9; attempt++) await backgroundTurn();
  phone.network.serverFault = null;
  await backgroundTurn();
  server.send('tickets');
  const [[ticket, ...others]] = await once(server, 'message');
  expect(others).toEqual([]);
  expect(ticket).toMatchObject({
    notes: `Behind the ${MARKER} house`,
    loadLat: CURB.lat,
    printCount: 1,
  });
  expect(phone.network.answered).toContainEqual(expect.stringMatching(/^PUT .*photos.* 20\d$/));
  expect(phone.zebra.printed.map(({ codes }) => codes[0])).toEqual([ticket.ticketNo]);
  expect(phone.zebra.printed[0].zpl).toContain(`${MARKER}7`);
  const [record] = Ndef.decodeMessage(chip.message);
  expect(Ndef.text.decodePayload(record.payload)).toBe(encodeTag(project.truckId, ticket.id));
}

async function crashAndReadSentry() {
  const crash = new TypeError(`Bad ${MARKER}\n    at ${MARKER} (http://${MARKER}/a.js:1:2)`, {
    cause: new Error(MARKER),
  });
  await ErrorUtils.getGlobalHandler()(Object.assign(crash, { notes: MARKER }), true);
  await ErrorUtils.getGlobalHandler()({ [MARKER]: MARKER }, false);

  const crashes = () => phone.sentry.events.filter(({ exception }) => exception);
  await waitFor(() => expect(crashes()).toHaveLength(2));
  const fatal = crashes().find(({ level }) => level === 'fatal');
  expect(fatal.tags).toEqual({ deviceId: expect.any(String), projectId: project.projectId });
  const { type: name, stacktrace } = fatal.exception.values[0];
  expect([name, stacktrace.frames.length > 0]).toEqual(['TypeError', true]);
  expect(reported()).toEqual(
    expect.arrayContaining([
      'storage: keyUnavailable',
      'storage: saveFailed',
      'print: paperOut',
      'nfc: mismatch',
      'sync: INTERNAL',
    ]),
  );
  expect(phone.sentry.received.filter((text) => text.includes(MARKER))).toEqual([]);
}

it('takes a ticket from tag to paper to server through every failure, and leaks none of it', async () => {
  await launchOnCopiedPhone();
  await signInAndReadTag();
  await failToSave();
  await saveThenFailToPrintAndWrite();
  await printAndWriteTag();
  await failToSyncThenSyncInBackground();
  await crashAndReadSentry();
}, 600_000);
