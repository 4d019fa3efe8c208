import { encodeTag } from '@debris/core/codes/tag-code';
import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { AppState, Platform } from 'react-native';
import { createChip } from '../../dev/stand-ins/nfc/ndef-chip';
import { CURB } from '../support/county';
import { fillField, launchApp, pressText, waitForText } from './launch-app';
import { fakeNativeModules } from './native-modules';
import { forkServer } from './servers/fork-server';

/** Occurs in every name and text field of a ticket, and in the message of every forced error. */
const MARKER = 'ZQXJ';
const NOTES = `Behind the ${MARKER} house`;
const OFFLINE_ERROR = `Connection lost while sending ${MARKER}`;
/** The first attempt and eight retries. */
const SYNC_ATTEMPTS = 9;

const phone = fakeNativeModules();
const { Ndef } = phone.nfc.library;
let server, app, truck, chip;

const runBackgroundTask = () => phone.tasks.defineTask.mock.lastCall[1]();
const tapTag = () => act(() => phone.nfc.tap(chip));
const getLocalTicket = () => app.getClient().data.trips(truck.truckId)[0];

/** The SDK wraps `message` in an object on Android. */
const getSentryMessages = () =>
  phone.sentry.events.map(({ message }) => message?.message ?? message);
const waitForSentryMessage = (expected) =>
  waitFor(() => expect(getSentryMessages()).toContain(expected));

async function pressSave() {
  await act(() => phone.gps.read({ ...CURB, timestamp: Date.now() }));
  await pressText('Save');
}

async function syncNewTruck() {
  truck = await server.runCommand('certifyTruck');
  const record = Ndef.textRecord(encodeTag(truck.truckId, null));
  chip = createChip({ message: Ndef.encodeMessage([record]) });
  Object.assign(phone.network, { failure: null, serverFault: null });
  await app.getClient().sync.syncNow();
}

async function readTagAndFillForm() {
  await waitForText('Hold phone to tag');
  if (Platform.OS === 'ios') await pressText('Hold phone to tag');
  await tapTag();
  await pressText(/^Vegetative/);
  await pressText('Address, notes or photo');
  await fillField('Street address', `12 ${MARKER} Street`);
  await fillField('Notes', NOTES);
}

beforeAll(async () => {
  app = await launchApp();
  server = await forkServer('marked-project.ts', [MARKER]);
  phone.network.loopbackUrl = server.url;
  await fillField('E-mail', server.email);
  await fillField('Password', server.password);
  await pressText('Sign in');
  await pressText(`${MARKER} County`);
  await app.getClient().printing.pair(phone.ble.device);
});

afterAll(async () => {
  await app.stop();
  await server.stop();
  phone.disk.remove();
});

// No test may leak ticket data to Sentry's transport.
afterEach(() => expect(phone.sentry.received.filter((call) => call.includes(MARKER))).toEqual([]));

describe('a ticket opened from a tag read while offline', () => {
  beforeEach(async () => {
    phone.disk.full = false;
    phone.zebra.setFault(null);
    phone.zebra.printed = [];
    await syncNewTruck();
    phone.network.failure = OFFLINE_ERROR;
    await app.remountRoot();
    await readTagAndFillForm();
  });

  it('is printed and written to the tag', async () => {
    await pressSave();
    await pressText('Print and write tag');
    await tapTag();
    await waitForText('Printed');
    await waitForText('Tag written');

    const { id, ticketNo } = getLocalTicket();
    expect(phone.zebra.printed.map(({ codes }) => codes[0])).toEqual([ticketNo]);
    expect(phone.zebra.printed[0].zpl).toContain(truck.truckNumber);
    const [record] = Ndef.decodeMessage(chip.message);
    expect(Ndef.text.decodePayload(record.payload)).toBe(encodeTag(truck.truckId, id));
  });

  it('stays in its form, unprinted, when the disk is full', async () => {
    phone.disk.full = true;
    await pressSave();

    await waitForText(/Free some storage/);
    expect(screen.getByLabelText('Notes').props.value).toBe(NOTES);
    expect(screen.queryByText(/^Print/)).toBeNull();
    expect(phone.zebra.printed).toEqual([]);
    await waitForSentryMessage('storage: saveFailed');
  });

  if (Platform.OS === 'android') {
    it('is restored after the activity is destroyed in the background', async () => {
      AppState.currentState = 'background';
      await app.remountRoot();
      AppState.currentState = 'active';

      expect(await screen.findAllByDisplayValue(NOTES)).toHaveLength(1);
    });
  }

  it('shows and reports a failed print and tag write', async () => {
    phone.zebra.setFault('paperOut');
    chip.nextWrite = 'isIgnored';
    await pressSave();
    await pressText('Print and write tag');
    await tapTag();

    await waitForText(/out of paper/i);
    await waitForText('Tag not written – try again');
    await waitForSentryMessage('print: paperOut');
    await waitForSentryMessage('nfc: mismatch');
  });

  it('reports a sync that fails on every attempt', async () => {
    await pressSave();
    await waitForText('Print and write tag');
    Object.assign(phone.network, { failure: null, serverFault: `Could not store ${MARKER}` });
    for (let attempt = 0; attempt < SYNC_ATTEMPTS; attempt++) await runBackgroundTask();

    await waitForSentryMessage('sync: INTERNAL');
  });

  it('is uploaded with its photo by the background task', async () => {
    await pressText('Take photo');
    await waitForText('Remove');
    await pressSave();
    await waitForText('Print and write tag');
    phone.network.failure = null;
    await runBackgroundTask();

    expect(await server.runCommand('listTickets')).toContainEqual(
      expect.objectContaining({ id: getLocalTicket().id, notes: NOTES, loadLat: CURB.lat }),
    );
    expect(phone.network.answered).toContainEqual(expect.stringMatching(/^PUT .*photos.* 20\d$/));
  });
});

it('disables Sentry sessions, which would fill the offline cache', () => {
  expect(phone.sentry.received).toContainEqual(
    expect.stringContaining('"enableAutoSessionTracking":false'),
  );
});

describe('an uncaught exception', () => {
  async function captureCrash(thrown, isFatal) {
    phone.sentry.events.length = 0;
    await ErrorUtils.getGlobalHandler()(thrown, isFatal);
    await waitFor(() => expect(phone.sentry.events).toHaveLength(1));
    return phone.sentry.events[0];
  }

  it('is reported with its type, stack, device and project', async () => {
    const message = `Bad ${MARKER}\n    at ${MARKER} (http://${MARKER}/a.js:1:2)`;
    const error = new TypeError(message, { cause: new Error(MARKER) });
    const { tags, exception } = await captureCrash(Object.assign(error, { notes: MARKER }), true);

    expect(tags).toEqual({ deviceId: expect.any(String), projectId: server.projectId });
    expect(exception.values[0].type).toBe('TypeError');
    expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  });

  it('is reported without its content when it is not an Error', async () => {
    const { exception } = await captureCrash({ [MARKER]: MARKER }, false);

    expect(exception.values[0].value).toBe('Message withheld');
  });
});
