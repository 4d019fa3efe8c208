import { MINUTE, SECOND } from '@debris/core/time';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTag } from '../../dev/stand-ins/nfc/simulated-tag';
import type { Phone } from '../support/phone';
import { goOffline, openField, sessionOf, sync } from './field';

const { world, newCrew } = await openField();

const takeCalls = ({ link }: Phone) => link.calls.splice(0).map(({ name }) => name);

/** Gives the phone live updates. */
async function listen(phone: Phone) {
  class LoopbackSocket extends WebSocket {
    constructor(_url: string, protocol: string) {
      super(`${world.server.url.replace('http', 'ws')}/graphql`, protocol);
    }
  }
  Object.assign(phone.link.port, { WebSocket: LoopbackSocket });
  const follow = vi.spyOn(world.server.notifications.events, 'on');
  phone.restart();
  await sync(phone);
  await vi.waitFor(() => expect(follow).toHaveBeenCalled(), 30_000);
  follow.mockRestore();
  await world.pass(5 * SECOND);
  takeCalls(phone);
}

test('a sync with nothing new is one request, with under 1 KB of body both ways', async () => {
  const { loader, truckId, load } = await newCrew();
  await load(loader, truckId);
  await sync(loader);
  loader.restart();
  takeCalls(loader);
  let bytes = 0;
  loader.link.interference = async ({ size }, deliver) => {
    const reply = await deliver();
    bytes += size + (await reply.clone().text()).length;
    return reply;
  };
  await sync(loader);

  expect(takeCalls(loader)).toEqual(['Pull']);
  expect(bytes).toBeLessThan(1000);
});

test('it syncs every minute, on reconnecting and on returning to the app', async () => {
  const { loader } = await newCrew();
  takeCalls(loader);
  await world.pass(3 * MINUTE);
  expect(takeCalls(loader)).toEqual(['Pull', 'Pull', 'Pull']);
  goOffline(loader);
  await world.pass(3 * MINUTE);
  for (const event of [() => loader.link.setOnline(true), loader.comeToFront]) {
    expect(takeCalls(loader)).toEqual([]);
    event();
    await world.settle();
    expect(takeCalls(loader)).toEqual(['Pull']);
  }
});

test('a save syncs at once, and its print and tag write share one push', async () => {
  const { certifier, loader, truckId, equip, load } = await newCrew();
  const tag = createTag({ uid: '04A1B2C3D4E5F6' });
  await equip(certifier, truckId, tag);
  takeCalls(loader);
  const id = await load(loader, truckId);
  await world.pass(SECOND);
  expect(takeCalls(loader)).toEqual(['Push', 'Pull']);

  await loader.client.printing.printTicket(id);
  await world.pass(5 * SECOND);
  void loader.nfc.tap(tag);
  await loader.client.tags.update(id);
  await world.pass(30 * SECOND);
  expect(takeCalls(loader)).toEqual(['Push']);
  expect(loader.client.data.ticket(id)).toMatchObject({ printCount: 1, tagged: true });
});

test('on a quiet project, another phone’s work arrives without waiting', async () => {
  const { loader, tower, truckId, load } = await newCrew();
  await listen(tower);
  const id = await load(loader, truckId);
  await sync(loader);
  await vi.waitFor(() => expect(tower.client.data.ticket(id)).not.toBeNull(), 30_000);
});

test('on a quiet project, the end of access arrives without waiting', async () => {
  const { crew, tower } = await newCrew();
  await listen(tower);
  const values = { displayName: 'Tower 1', role: 'disposalMonitor', active: false } as const;
  await crew.admin.push(crew.admin.edit('member', crew.tower.memberId, values, 1));
  await vi.waitFor(() => expect(sessionOf(tower).current).toBeNull(), 30_000);
});

/** A WebSocket to a server that announces a change every five seconds. */
class BusyProjectSocket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSING = 2;
  static CLOSED = 3;
  readyState = BusyProjectSocket.OPEN;
  onopen = () => {};
  onclose: (event: object) => void = () => {};
  onmessage: (event: { data: string }) => void = () => {};
  constructor() {
    queueMicrotask(() => this.onopen());
  }
  send(text: string) {
    const { type, id } = JSON.parse(text);
    const emitMessage = (message: object) => this.onmessage({ data: JSON.stringify(message) });
    const announceChange = () => {
      if (this.readyState === BusyProjectSocket.CLOSED) return;
      world.clock.after(5 * SECOND, announceChange);
      emitMessage({ type: 'next', id, payload: { data: { onTicketChanged: {} } } });
    };
    if (type === 'connection_init') queueMicrotask(() => emitMessage({ type: 'connection_ack' }));
    if (type === 'subscribe') world.clock.after(5 * SECOND, announceChange);
  }
  close(code: number) {
    this.readyState = BusyProjectSocket.CLOSED;
    this.onclose({ code, reason: '' });
  }
}

async function subscribeUntilThrottled(phone: Phone) {
  Object.assign(phone.link.port, { WebSocket: BusyProjectSocket });
  phone.restart();
  await world.pass(10 * MINUTE);
  expect(takeCalls(phone).length).toBeGreaterThan(60);
}

test('on a busy project, pulls fall back to about one a minute', async () => {
  const { tower } = await newCrew();
  await subscribeUntilThrottled(tower);
  await world.pass(60 * MINUTE);

  const pullCount = takeCalls(tower).length;
  expect(pullCount).toBeGreaterThanOrEqual(60);
  expect(pullCount).toBeLessThan(70);
});

test('on a busy project, a save pushes at once without a pull', async () => {
  const { loader, truckId, load } = await newCrew();
  await subscribeUntilThrottled(loader);
  await load(loader, truckId);
  await world.pass(SECOND);

  expect(takeCalls(loader)).toEqual(['Push']);
});
