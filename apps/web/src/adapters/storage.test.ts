import { forceCloseDatabase } from 'fake-indexeddb';
import 'fake-indexeddb/auto';
import { openDB } from 'idb';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openBrowserStorage } from './storage';

let name;
beforeEach(() => void (name = crypto.randomUUID()));
afterEach(() => void vi.restoreAllMocks());
const open = () => openBrowserStorage(name);

/** As in a browser that is out of space, the transaction aborts after its earlier writes. */
function refuseWritesTo(table) {
  const { put } = IDBObjectStore.prototype;
  return vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (...given) {
    const request = put.apply(this, given);
    if (this.name === table) request.addEventListener('success', () => this.transaction.abort());
    return request;
  });
}

it('keeps the last write to each key, also one made while an earlier is being stored', async () => {
  const { stores, secrets, flush } = await open();
  stores.own.set('ticket', 'first');
  stores.own.set('gone', 'soon');
  await new Promise(setImmediate);
  stores.own.set('ticket', 'second');
  stores.own.delete('gone');
  secrets.set('token', 'the-token');
  await flush();
  const later = await open();
  expect([later.stores.own.keys(), later.stores.mirror.keys()]).toEqual([['ticket'], []]);
  expect([later.stores.own.get('ticket'), later.secrets.get('token')]).toEqual([
    'second',
    'the-token',
  ]);
});

it('rejects a failed write, and stores no later write without it', async () => {
  const { stores, flush } = await open();
  refuseWritesTo('identity');
  stores.identity.set('counter', '7');
  await expect(flush()).rejects.toThrow();
  stores.own.set('ticket', '7');
  await expect(flush()).rejects.toThrow();
  expect((await open()).stores.own.keys()).toEqual([]);
});

it('stores a failed write once there is room', async () => {
  const { stores, flush } = await open();
  const full = refuseWritesTo('own');
  stores.own.set('ticket', '7');
  await expect(flush()).rejects.toThrow();
  full.mockRestore();
  await flush();
  expect((await open()).stores.own.get('ticket')).toBe('7');
});

it('stores what was written before closing, and refuses what comes after', async () => {
  const { stores, close } = await open();
  stores.own.set('ticket', '7');
  const closing = close();
  expect(() => stores.own.set('ticket', '8')).toThrow('another tab');
  await closing;
  expect((await open()).stores.own.get('ticket')).toBe('7');
});

it('lets a tab that slept through a hand-over save nothing', async () => {
  const asleep = await open();
  const awake = await open();
  awake.stores.own.set('ticket 1', 'awake');
  asleep.stores.own.set('ticket 1', 'asleep');
  await awake.flush();
  await expect(asleep.flush()).rejects.toThrow('another tab');
  expect((await open()).stores.own.get('ticket 1')).toBe('awake');
});

it('reconnects after the browser terminates the connection', async () => {
  const openSpy = vi.spyOn(indexedDB, 'open');
  const { stores, flush } = await open();
  const connection = openSpy.mock.results[0].value.result;
  await new Promise((resolve) => {
    connection.addEventListener('close', resolve);
    forceCloseDatabase(connection);
  });

  stores.own.set('ticket', '7');
  await flush();

  expect((await open()).stores.own.get('ticket')).toBe('7');
});

it('opens the database of the first release', async () => {
  const tables = ['identity', 'own', 'mirror', 'cache', 'secrets', 'opening'];
  const first = await openDB(name, 1, {
    upgrade: (created) => tables.forEach((table) => created.createObjectStore(table)),
  });
  await first.put('own', 'unsent', 'ticket');
  first.close();
  expect((await open()).stores.own.get('ticket')).toBe('unsent');
});
