import { factSchema } from '@debris/core/facts/fact';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { SITE_VALUES } from '../support/county';
import { startServer } from '../support/server';
import { ADMIN, createCallers, FIELD_ROLES, MEMBERS } from './callers';
import { dumpProject } from './dump-project';
import { createFixture } from './fixture';

const server = await startServer();
afterAll(server.stop);
const fixture = await createFixture(server);
const foreignFixture = await createFixture(server);
const callers = await createCallers(server, fixture.crew);

const CERTIFIERS = ['admin', 'certifier', 'deactivatedAdmin'];

/** Who may push each type of item. A deactivated member's field facts are stored, and held. */
const ALLOWED_CALLERS = {
  certified: CERTIFIERS,
  tagBound: CERTIFIERS,
  placardPrinted: CERTIFIERS,
  opened: ['admin', 'loadMonitor', 'deactivatedAdmin'],
  closed: ['admin', 'disposalMonitor', 'deactivatedAdmin'],
  printed: ['admin', 'loadMonitor', 'disposalMonitor', 'deactivatedAdmin'],
  tagWritten: ['admin', ...FIELD_ROLES, 'deactivatedAdmin'],
  openedFromPaper: ADMIN,
  closedFromPaper: ADMIN,
  certificationCorrected: ADMIN,
  certificationReviewed: ADMIN,
  revoked: ADMIN,
  voided: ADMIN,
  corrected: ADMIN,
  reviewed: ADMIN,
  closeChosen: ADMIN,
  closeMoved: ADMIN,
  edit: ADMIN,
  noted: [],
  certificationNoted: [],
};

/** Builds one item of each type, by `author`, about the records of `target`. */
function buildItems(author, target) {
  const { certification, load, close } = target.facts;
  const { truckId, ticketId } = target.ids;
  const { bed, id: certificationId } = certification;
  const reason = 'Test reason';
  const accepted = ['projectClosed'];
  const entered = { at: server.now(), monitorId: author.memberId, reason };
  // Without the marker, so that a marker in the database can only come from the other project.
  const placard = { ...certification, contractor: 'Gulf Hauling' };
  const buildFact = (type, body) => author.facts.any({ type, ...body });
  return {
    certified: author.facts.certified({ truckId }),
    tagBound: buildFact('tagBound', { truckId, tagUid: '04AABBCCDDEEFF' }),
    placardPrinted: buildFact('placardPrinted', { truckId, certificationId }),
    opened: author.facts.opened(placard),
    closed: author.facts.closed(load, 50),
    printed: buildFact('printed', { ticketId, copy: 'load', reprint: false }),
    tagWritten: buildFact('tagWritten', { ticketId, names: true }),
    openedFromPaper: author.facts.opened(placard, { entered }),
    closedFromPaper: author.facts.closed(load, 50, { entered }),
    certificationCorrected: buildFact('certificationCorrected', {
      truckId,
      certificationId,
      bed,
      handLoaded: true,
      noTailgate: false,
      reason,
    }),
    certificationReviewed: buildFact('certificationReviewed', {
      truckId,
      certificationId,
      accepted,
    }),
    revoked: buildFact('revoked', { truckId, reason }),
    voided: buildFact('voided', { ticketId, reason }),
    corrected: buildFact('corrected', { ticketId, changes: { distance: 10 }, reason }),
    reviewed: buildFact('reviewed', { ticketId, accepted, note: '' }),
    closeChosen: buildFact('closeChosen', { ticketId, closeId: close.id }),
    closeMoved: buildFact('closeMoved', {
      ticketId,
      closeId: close.id,
      toTicketId: ticketId,
      reason,
    }),
    edit: author.edit('site', randomUUID(), SITE_VALUES.curb),
    noted: buildFact('noted', { ticketId, finding: 'projectClosed' }),
    certificationNoted: buildFact('certificationNoted', {
      truckId,
      certificationId,
      finding: 'projectClosed',
    }),
  };
}

async function pushItem(sender, item) {
  const { results } = await sender.push(item);
  return results[0].outcome;
}

test('the table has a row for every fact type', () => {
  const factTypes = factSchema.options.map((option) => option.shape.type.value);
  expect(Object.keys(ALLOWED_CALLERS)).toEqual(expect.arrayContaining(factTypes));
});

describe.each(Object.entries(ALLOWED_CALLERS))('%s', (itemType, allowedCallers) => {
  test.each([...MEMBERS, 'deactivatedAdmin'])('from %s follows the table', async (callerName) => {
    const caller = callers[callerName];
    const outcome = await pushItem(caller, buildItems(caller, fixture)[itemType]);
    expect(outcome === 'stored').toBe(allowedCallers.includes(callerName));
  });

  test('is not stored under another member’s authorId', async () => {
    const item = buildItems(callers.admin, fixture)[itemType];
    const authorId = fixture.crew.admin.memberId;
    expect(await pushItem(callers.admin, { ...item, authorId })).not.toBe('stored');
  });

  test('is not stored under another projectId', async () => {
    const item = buildItems(callers.admin, fixture)[itemType];
    const { projectId } = foreignFixture.ids;
    expect(await pushItem(callers.admin, { ...item, projectId })).not.toBe('stored');
  });

  test('with another project’s ids neither reads nor changes that project', async () => {
    const rowsBefore = await dumpProject(server, foreignFixture.ids.projectId);
    await pushItem(callers.admin, buildItems(callers.admin, foreignFixture)[itemType]);
    const ownRows = await dumpProject(server, fixture.ids.projectId);
    expect(ownRows.join()).not.toContain(foreignFixture.marker);
    expect(await dumpProject(server, foreignFixture.ids.projectId)).toEqual(rowsBefore);
  });
});

test('a fact is not stored under a deviceId that its author never signed in on', async () => {
  const { opened } = buildItems(callers.loadMonitor, fixture);
  const { deviceId } = callers.disposalMonitor;
  expect(await pushItem(callers.loadMonitor, { ...opened, deviceId })).toBe('setAside');
});
