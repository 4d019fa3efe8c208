import { HOUR, MINUTE, SECOND } from '@debris/core/time';
import { endSessions } from '@debris/server/accounts/sessions';
import { copyContents } from '../../dev/stand-ins/storage';
import { dropped, type Interference } from '../support/phone-link';
import type { Chance } from './chance';
import type { Day } from './day';
import type { Monitor } from './monitor';

function badRequests(day: Day, chance: Chance, who: string): Interference {
  const { sleep } = day;
  const fates: Record<string, (deliver: () => Promise<Response>) => Promise<Response>> = {
    'is lost': async () => dropped(),
    hangs: () => new Promise(() => {}),
    'loses its reply': (deliver) => deliver().then(dropped),
    'is repeated': (deliver) => deliver().then(deliver),
    'meets a sign-in page': async () => new Response('<html>Welcome</html>'),
    'meets a broken gateway': async () => new Response('', { status: 502 }),
    'has its reply cut off': async (deliver) =>
      new Response((await (await deliver()).text()).slice(0, -3)),
    async 'has its reply delayed'(deliver) {
      const reply = await deliver();
      await sleep(chance.between(SECOND, 40 * SECOND));
      return reply;
    },
    async 'arrives minutes late'(deliver) {
      void Promise.allSettled([sleep(chance.between(MINUTE, 20 * MINUTE)).then(deliver)]);
      return chance.odds(0.5) ? deliver() : dropped();
    },
  };
  return ({ name }, deliver) => {
    // A monitor stands still until a sign-in works, so failing it would only pass time.
    if (day.isOver || name === 'SignIn' || chance.odds(0.7)) return deliver();
    const [fate, meet] = chance.pick(Object.entries(fates));
    day.log(`${who}: a ${name} request ${fate}`);
    return meet(deliver);
  };
}

/** Everything that befalls one phone while its owner is not looking. */
export async function troublePhone(day: Day, chance: Chance, { name, phone }: Monitor) {
  const { faults, log } = day;
  if (faults.has('badRequests'))
    phone.link.interference = badRequests(day, chance.fork('link'), name);
  // Acknowledged work has one copy on the phone and one on the server. Nothing survives losing both.
  const stores = (['identity', 'own', 'mirror', 'cache'] as const).filter(
    (store) => store !== 'own' || !faults.has('restore'),
  );
  const shareOnline = chance.pick([0, 0.15, 0.4]);
  let earlier = copyContents(phone.contents);

  while (!day.isOver) {
    if (!phone.isAlive() && chance.odds(0.5)) phone.restart();
    const online = !faults.has('partitions') || chance.odds(shareOnline);
    if (online !== phone.link.port.isOnline()) log(`${name} ${online ? 'gets' : 'loses'} signal`);
    if (faults.has('kills') && chance.odds(0.3)) phone.killAfterWrites(chance.between(0, 25));
    phone.link.setOnline(online);
    await day.sleep(chance.between(MINUTE / 4, 5 * MINUTE));
    if (day.isOver) return;

    if (faults.has('changedClocks') && chance.odds(0.1)) {
      const change = chance.between(-30 * HOUR, 30 * HOUR);
      log(`${name}'s clock moves by ${Math.round(change / MINUTE)} min`);
      phone.skew += change;
    }
    if (faults.has('lostStores') && chance.odds(0.15)) {
      const store = chance.pick(stores);
      // With an empty cache there are no sites to write a ticket for until the signal returns.
      const emptied = store !== 'cache' && chance.odds(0.5);
      log(`${name}'s ${store} store is ${emptied ? 'emptied' : 'rolled back'}`);
      phone.contents[store] = new Map(emptied ? [] : earlier[store]);
      phone.restart();
    }
    if (chance.odds(0.2)) earlier = copyContents(phone.contents);
  }
}

/** Lets most of the shift pass, with whatever befalls the server in that time. */
export async function troubleServer(
  { world, faults, log }: Day,
  chance: Chance,
  monitors: Monitor[],
) {
  const wait = () => world.pass(chance.between(3 * MINUTE, 16 * MINUTE));
  await wait();
  const backup = faults.has('restore') ? await world.backUp() : null;
  if (backup) log('the server is backed up');
  await wait();
  if (faults.has('endedSignIns')) {
    const { name, userId } = chance.pick(monitors);
    log(`${name}'s sign-in is ended`);
    await endSessions(world.server.db, { userId });
  }
  await wait();
  if (faults.has('serverRestart')) {
    log('the server restarts');
    await world.restartServer();
  }
  await wait();
  if (backup) {
    log('the server is restored');
    await world.restore(backup);
  }
}
