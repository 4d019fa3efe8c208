import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@debris/core/permissions';
import type { SetupValues } from '@debris/core/setup/rows';
import type { Bundler } from '../../../dev/host/page-server';
import type { PhoneProfile } from '../../../dev/page/profile';
import { createTag } from '../../../dev/stand-ins/nfc/simulated-tag';
import { CURB, DUMP } from '../../support/county';
import { createCrew, PASSWORD, type Crew } from '../../support/crew';
import { createScratchDatabase } from '../../support/database';
import type { TestServer } from '../../support/server';
import { switchOn, type Phone } from './phone';
import { PROJECT_TIME_ZONE } from './time-zone';
import { test as base, type Viewport } from './windows';

export { expect } from '@playwright/test';

export const blankTag = () =>
  createTag({ uid: `04${randomBytes(6).toString('hex').toUpperCase()}` });

/** A member of the crew's project opens in it; any other account stops at the project picker. */
type Person = { email: string; password?: string; memberId?: string };

type PhoneOptions = Partial<Pick<PhoneProfile, 'paired' | 'conditions'>> & { viewport?: Viewport };

interface PerTest {
  /** Set with `test.use`, to change the crew's project. */
  projectValues: Partial<SetupValues<'project'>>;
  crew: Crew;
  /** A new phone: signed in, synced and with a printer, or for `null` a fresh install. */
  openPhone(who: Role | Person | null, options?: PhoneOptions): Promise<Phone>;
  /** A phone in the demo project, which the tests of one worker share. */
  openDemoPhone(role: Role, options?: { viewport?: Viewport }): Promise<Phone>;
}

interface PerWorker {
  bundler: Bundler;
  server: TestServer;
  devPage: { url: string; phones: Map<string, PhoneProfile> };
  demo: { pageUrl: string; serverUrl: string; databaseUrl: string };
}

async function memberOf(crew: Crew, role: Role): Promise<Person> {
  const { admin, certifier, loader: loadMonitor, tower: disposalMonitor } = crew;
  return role === 'auditor'
    ? crew.add(role)
    : { admin, certifier, loadMonitor, disposalMonitor }[role];
}

// Servers are imported where they start, so that the process that lists the tests loads none.
export const test = base.extend<PerTest, PerWorker>({
  bundler: [
    { metroUrl: process.env.METRO_URL!, bundle: () => readFile(process.env.PAGE_BUNDLE!) },
    { scope: 'worker' },
  ],

  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const { startServer } = await import('../../support/server');
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  devPage: [
    async ({ bundler, server }, provide) => {
      const { createPageServer } = await import('../../../dev/host/page-server');
      const phones = new Map<string, PhoneProfile>();
      const app = createPageServer({ ...bundler, serverUrl: server.url, phones });
      await provide({ url: await app.listen({ host: '127.0.0.1', port: 0 }), phones });
      await app.close();
    },
    { scope: 'worker' },
  ],

  demo: [
    async ({ bundler }, provide) => {
      const { startDemo } = await import('../../../dev/host/start-demo');
      const database = await createScratchDatabase();
      const photoFolder = await mkdtemp(join(tmpdir(), 'debris-photos-'));
      try {
        const demo = await startDemo({ databaseUrl: database.url, photoFolder, port: 0, bundler });
        await provide({ ...demo, databaseUrl: database.url });
        await demo.stop();
      } finally {
        await database.drop();
        await rm(photoFolder, { recursive: true });
      }
    },
    { scope: 'worker' },
  ],

  projectValues: [{}, { option: true }],
  crew: async ({ server, projectValues }, provide) =>
    provide(await createCrew(server, { timeZone: PROJECT_TIME_ZONE, ...projectValues })),

  openPhone: ({ crew, devPage: { url, phones }, openWindow }, provide) =>
    provide(async (who, { viewport, paired = true, conditions } = {}) => {
      const person = typeof who === 'string' ? await memberOf(crew, who) : who;
      const profile: PhoneProfile = {
        serial: randomUUID(),
        deviceName: 'Test phone',
        account: person && {
          email: person.email,
          password: person.password ?? PASSWORD,
          projectId: person.memberId && crew.projectId,
        },
        paired,
        conditions: { position: person === crew.tower ? DUMP : CURB, ...conditions },
      };
      phones.set(profile.serial, profile);
      const phone = await switchOn(await openWindow(viewport), `${url}/?phone=${profile.serial}`);
      // From here on a reload signs nobody in.
      profile.account = null;
      return phone;
    }),

  openDemoPhone: ({ demo, openWindow }, provide) =>
    provide(async (role, { viewport } = {}) =>
      switchOn(await openWindow(viewport), `${demo.pageUrl}/?phone=${role}`),
    ),
});
