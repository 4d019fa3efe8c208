import { decodeJwt } from 'jose';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fakeTokens } from '../../dev/stand-ins/fake-tokens';
import { apiAt } from '../support/api';
import { ME } from '../support/people';
import { ALL_CALLERS, createCallers } from './callers';
import { dumpProject } from './dump-project';
import { createFixture } from './fixture';
import { DOCUMENTS } from './requester';
import { startServers } from './servers';
import { ACCESS_TABLE } from './table';

const { fixtureServer, productionServer, stopServers } = await startServers();
afterAll(stopServers);
const { url, cert } = productionServer;

async function createScenario() {
  const fixture = await createFixture(fixtureServer);
  return { fixture, callers: await createCallers(fixtureServer, fixture.crew) };
}

const sharedScenario = await createScenario();
const foreignFixture = await createFixture(fixtureServer);

test('the table has a row for every query, mutation, subscription and route', () => {
  const expectedTargets = [...Object.keys(DOCUMENTS), ...productionServer.routeNames];
  expect(new Set(ACCESS_TABLE.map((row) => row.target))).toEqual(new Set(expectedTargets));
});

test('a dev token for a live session gets a 401', async () => {
  const { sub, email, sid } = decodeJwt(foreignFixture.crew.admin.token);
  const devToken = await fakeTokens.sign({ sub, email, sessionId: sid, issuedAt: Date.now() });
  expect((await apiAt(url, devToken).attempt(ME)).status).toBe(401);
});

describe.each(ACCESS_TABLE)('$name', (row) => {
  const { send, allowed, allowedCode = 'OK', foreignIds = [] } = row;
  const denied = ALL_CALLERS.filter((callerName) => !allowed.includes(callerName));
  let fixture, callers;

  beforeAll(async () => {
    ({ fixture, callers } = row.isDestructive ? await createScenario() : sharedScenario);
  });

  function sendAs(callerName, ids = fixture.ids) {
    return send(ids, { url, cert, fixture, caller: callers[callerName] });
  }

  test.each(denied)('denies %s and changes nothing', async (callerName) => {
    const rowsBefore = await dumpProject(fixtureServer, fixture.ids.projectId);
    const { code, body } = await sendAs(callerName);
    expect(code).toBe(callerName === 'anonymous' ? 'UNAUTHENTICATED' : 'FORBIDDEN');
    expect(body).not.toContain(fixture.marker);
    expect(await dumpProject(fixtureServer, fixture.ids.projectId)).toEqual(rowsBefore);
  });

  test.each(foreignIds)('treats another project’s %s as unknown', async (idName) => {
    const rowsBefore = await dumpProject(fixtureServer, foreignFixture.ids.projectId);
    const { code, body } = await sendAs('admin', {
      ...fixture.ids,
      [idName]: foreignFixture.ids[idName],
    });
    const ownRows = await dumpProject(fixtureServer, fixture.ids.projectId);
    expect(code).not.toBe('INTERNAL');
    expect(body).not.toMatch(/^%PDF/);
    expect([body, ...ownRows].join()).not.toContain(foreignFixture.marker);
    expect(await dumpProject(fixtureServer, foreignFixture.ids.projectId)).toEqual(rowsBefore);
  });

  // These run last because they may modify the fixture.
  test.each(allowed)(`answers %s with ${allowedCode}`, async (callerName) => {
    const { code, body } = await sendAs(callerName);
    expect(code, body).toBe(allowedCode);
  });
});
