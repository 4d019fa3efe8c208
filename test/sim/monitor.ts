import type { Client } from '@debris/client/client';
import { DAY } from '@debris/core/time';
import type { SimulatedTag } from '../../dev/stand-ins/nfc/simulated-tag';
import { PASSWORD } from '../support/crew';
import type { Chance } from './chance';
import type { Day } from './day';

/** A person with a phone, who starts the app again when it dies and signs in again when asked. */
export async function createMonitor(
  day: Day,
  chance: Chance,
  name: string,
  person: { email: string; memberId: string; userId: string },
) {
  const { world, faults, log } = day;
  const phone = world.newPhone({ newId: chance.fork('ids').uuid });
  if (faults.has('skewedClocks')) {
    phone.skew = chance.between(-400 * DAY, 400 * DAY);
    log(`${name}'s clock is skewed by ${Math.round(phone.skew / DAY)} days`);
  }
  await world.signIn(phone, person);

  async function wake(): Promise<void> {
    if (!phone.isAlive()) {
      log(`${name} starts the app again`);
      phone.restart();
    }
    const { session, printing } = phone.client;
    if (!printing.store.getState().printer) await printing.pair(phone.printer.device);
    if (session.store.getState().current) return;
    log(`${name} finds signal and signs in`);
    phone.link.setOnline(true);
    await session.signIn(person.email, PASSWORD);
    session.selectProject(day.crew.projectId);
  }

  /** Does a step, and does it again if the app died meanwhile. */
  async function use<T>(step: (client: Client) => Promise<T>): Promise<T> {
    for (;;) {
      if (faults.has('kills') && chance.odds(0.2)) phone.killAfterWrites(chance.between(0, 12));
      try {
        await wake();
        const result = await step(phone.client);
        if (phone.isAlive()) return result;
      } catch (error) {
        if (phone.isAlive()) throw error;
      }
    }
  }

  type Device = (client: Client) => Promise<{ ok: true } | { ok: false; fault: string }>;

  /** False if an injected fault stopped it. Any other failure ends the run. */
  const attempt = (what: string, fails: boolean, prepare: () => void, act: Device) =>
    use(async (client) => {
      prepare();
      const result = await act(client);
      if (!result.ok && !fails) throw new Error(`${name}: the ${what} failed: ${result.fault}`);
      if (!result.ok) log(`${name}: the ${what} fails`);
      return result.ok;
    });

  return {
    ...person,
    name,
    phone,
    wake,
    use,

    /** Gives the code on the label, or null if none came out whole. */
    async print(act: Device): Promise<string | null> {
      const { printer } = phone;
      const fails = faults.has('failedPrints') && chance.odds(0.25);
      const prepare = () => {
        if (fails && chance.odds(0.5)) printer.setCondition('paperOut');
        else if (fails) printer.dropLinkAfter(chance.between(1, 3000));
      };
      // A link fault that a kill kept from striking lies in wait for the next label.
      const printed = await attempt('print', faults.has('failedPrints'), prepare, act);
      printer.setCondition('ready');
      return printed ? printer.printed().at(-1)!.codes.at(-1)! : null;
    },

    writeTag(tag: SimulatedTag, act: Device): Promise<boolean> {
      const prepare = () => {
        if (faults.has('tornTags') && chance.odds(0.2)) phone.nfc.tearNextWrite();
        void phone.nfc.tap(tag);
      };
      return attempt('tag write', faults.has('tornTags'), prepare, act);
    },
  };
}
export type Monitor = Awaited<ReturnType<typeof createMonitor>>;

export interface Staff {
  admin: Monitor;
  certifier: Monitor;
  loaders: Monitor[];
  towers: Monitor[];
}
