import { afterAll, expect, test, vi } from 'vitest';
import { apiAt, PUSH } from '../support/api';
import { createCrew } from '../support/crew';
import { executeAdminQuery } from '../support/database';
import { createDeployment } from '../support/production';
import { ON_TICKET_CHANGED, subscribe } from '../support/subscribe';

const deployment = await createDeployment();
afterAll(deployment.remove);

test('with one server killed and every connection cut, each acknowledged ticket exists once', async () => {
  // Both migrate the empty database at once.
  const [doomed, survivor] = await Promise.all([deployment.start(), deployment.start()]);
  const crew = await createCrew(survivor);
  const { projectId, loader } = crew;
  const listener = { url: survivor.url, token: crew.tower.token, cert: deployment.cert };
  const { messages } = subscribe(listener, ON_TICKET_CHANGED, { projectId });
  const acknowledged = [];
  const unanswered = [];

  async function send(server, fact = loader.facts.unit('whiteGoods', {})) {
    const push = apiAt(server.url, loader.token).ask(PUSH, { projectId, items: [fact] });
    const stored = await push.then(
      ({ push }) => push.results[0].outcome === 'stored',
      () => false,
    );
    (stored ? acknowledged : unanswered).push(fact);
    return fact.ticketId;
  }
  async function expectHeardFrom(server) {
    const written = [];
    await vi.waitFor(
      async () => {
        written.push(await send(server));
        expect(written.some((id) => JSON.stringify(messages).includes(id))).toBe(true);
      },
      { timeout: 60_000, interval: 200 },
    );
  }
  const versions = async () =>
    new Map((await crew.tickets()).map(({ id, version }) => [id, version]));
  const once = (facts) => facts.map(({ ticketId }) => [ticketId, 1]);

  await expectHeardFrom(doomed);
  let sent = 0;
  const writers = Array.from({ length: 16 }, async () => {
    while (sent < 600) {
      const turn = sent++;
      if (turn === 150) await doomed.kill('SIGKILL');
      if (turn === 300) {
        const ours = `datname = '${deployment.database.name}'`;
        await executeAdminQuery(
          `select pg_terminate_backend(pid) from pg_stat_activity where ${ours}`,
        );
      }
      await send(turn % 2 && turn < 200 ? doomed : survivor);
    }
  });
  await Promise.all(writers);
  const replacement = await deployment.start();

  expect(unanswered.length).toBeGreaterThan(0);
  expect([...(await versions())]).toEqual(expect.arrayContaining(once(acknowledged)));
  await Promise.all(unanswered.splice(0).map((fact) => send(survivor, fact)));
  await expectHeardFrom(replacement);
  expect(unanswered).toEqual([]);
  expect(await versions()).toEqual(new Map(once(acknowledged)));
});
