import { createClient, type Client } from '@debris/client/client';
import type { ClientPorts } from '@debris/client/ports';
import type { Clock } from '@debris/client/ports/clock';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createLocation, type Whereabouts } from '../../dev/stand-ins/location';
import { createNfcStandIn } from '../../dev/stand-ins/nfc/nfc-stand-in';
import { createPrinterStandIn } from '../../dev/stand-ins/printer/printer-stand-in';
import { copyContents, createMemoryStorage, type Contents } from '../../dev/stand-ins/storage';
import { CURB } from './county';
import { createLink, type Deliver } from './phone-link';
import { pictureOf } from './picture';

export interface PhoneOptions {
  contents?: Contents;
  newId?(): string;
  photoBytes?: number;
}

/** The real client on stand-in hardware. Its storage, photos and link outlive the app. */
export function createPhone(time: Clock, deliver: Deliver, options: PhoneOptions = {}) {
  const { contents = copyContents(), newId = randomUUID, photoBytes } = options;
  const foreground = new Set<() => void>();
  let run = { alive: false };
  let writesLeft = Infinity;

  const phone = {
    client: undefined as unknown as Client,
    contents,
    link: createLink(deliver),
    printer: createPrinterStandIn(),
    nfc: createNfcStandIn(),
    photoFiles: new Map<string, Uint8Array<ArrayBuffer>>(),
    whereabouts: createStore<Whereabouts>(() => ({
      locationAccess: 'precise',
      position: CURB,
      accuracyM: 5,
      mocked: false,
    })),
    reports: [] as string[],
    crashes: [] as unknown[],
    /** How far its clock is ahead. */
    skew: 0,
    diskIsFull: false,
    /** Runs while the camera is in front. */
    whileInCamera: () => {},

    isAlive: () => run.alive,
    kill() {
      run.alive = false;
      writesLeft = Infinity;
      phone.client?.stop();
    },
    /** The app dies in place of the write after these. */
    killAfterWrites: (count: number) => void (writesLeft = count),
    restart() {
      phone.kill();
      run = { alive: true };
      phone.client = createClient(portsFor(run));
    },
    comeToFront: () => foreground.forEach((listener) => listener()),
  };

  /** Code of a killed app may still be running here, so its ports go dead with it. */
  function portsFor(app: typeof run): ClientPorts {
    const { photoFiles, link, printer, nfc } = phone;
    const ifAlive =
      <A extends unknown[], R>(act: (...args: A) => R) =>
      async (...args: A): Promise<Awaited<R>> => {
        if (!app.alive) throw new Error('Killed');
        return await act(...args);
      };
    const clock: Clock = {
      now: () => time.now() + phone.skew,
      elapsed: time.elapsed,
      after: time.after,
    };
    const develop = (id: string) => Boolean(photoFiles.set(id, pictureOf(id, photoBytes)));
    const unused = () => Promise.reject(new Error('A phone without a screen handles no files'));

    return {
      clock,
      storage: createMemoryStorage(contents, (place) => {
        if (app.alive && writesLeft-- <= 0) phone.kill();
        if (!app.alive) throw new Error('Killed');
        if (phone.diskIsFull && place !== 'flush') throw new Error('No space left');
      }),
      network: { ...link.port, fetch: ifAlive(link.port.fetch) },
      printer: { ...printer.port, connect: ifAlive(printer.port.connect) },
      tags: { ...nfc.port, state: ifAlive(nfc.port.state) },
      location: createLocation(phone.whereabouts, clock, () => {}),
      files: { pick: unused, share: unused, download: unused },
      photos: {
        take(id) {
          phone.whileInCamera();
          return ifAlive(develop)(id);
        },
        recover: ifAlive(develop),
        uri: async (id) => (photoFiles.has(id) ? `file:///photos/${id}.jpg` : null),
        read: async (id) => photoFiles.get(id) ?? null,
        save: ifAlive((id, bytes) => void photoFiles.set(id, bytes)),
        delete: ifAlive((id) => void photoFiles.delete(id)),
      },
      system: {
        deviceName: 'Test phone',
        newId,
        vibrate() {},
        onForeground(listener) {
          foreground.add(listener);
          return () => void foreground.delete(listener);
        },
        onBackgroundTurn: () => () => {},
      },
      reporter: {
        identify() {},
        report: (area, code) => void phone.reports.push(`${area}:${code}`),
        crash: (error) => void (app.alive && phone.crashes.push(error)),
      },
    };
  }

  phone.printer.pairIn(createMemoryStorage(contents));
  phone.restart();
  return phone;
}
export type Phone = ReturnType<typeof createPhone>;
