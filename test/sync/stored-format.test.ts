import { expect, test } from 'vitest';
import { createVirtualClock } from '../../dev/stand-ins/clock';
import { copyContents, type Place } from '../../dev/stand-ins/storage';
import { createPhone } from '../support/phone';
import { dropped } from '../support/phone-link';
import { workFor } from '../support/phone-work';
import stored from './stored-v1.json';

// Phones in the field hold this format. The example is never regenerated: a new format adds another.
test('a phone’s stores in format 1 open whole', async () => {
  const contents = copyContents();
  for (const [place, values] of Object.entries(stored)) {
    contents[place as Place] = new Map(Object.entries(values));
  }
  const phone = createPhone(createVirtualClock(Date.UTC(2027, 0, 12)), dropped, { contents });
  const { session, data, sync, edits, drafts, settings } = phone.client;
  const { project, sites, debrisTypes } = data.setup()!;

  expect(session.store.getState().current).toMatchObject({
    role: 'admin',
    project: { id: project.id },
  });
  expect(data.boundary()?.coordinates).toHaveLength(1);
  expect([...sites.values()].map(({ name }) => name).sort()).toEqual([
    'County Landfill',
    'Fairground',
    'Zone 2',
  ]);
  expect(data.tickets()).toMatchObject([{ status: 'open' }, { status: 'closed', quantity: 2000 }]);
  expect(sync.waiting().map(({ title }) => title.split(' · ')[0])).toEqual([
    'New ticket',
    'Site',
    'Photo',
  ]);
  expect(edits.store.getState().notices).toMatchObject([{ name: 'North gate' }]);
  expect(drafts.get('example')).toMatchObject({ notes: 'Half typed' });

  const { atCurb, load } = workFor({
    projectId: project.id,
    siteIds: { curb: settings.store.getState().lastUsed.site },
    debrisTypeIds: { VEG: [...debrisTypes.keys()][0] },
  });
  expect(sites.get(atCurb.siteId)?.name).toBe('Fairground');
  const next = await load(phone, data.trucksNamed('101')[0]!.id);
  expect(data.ticket(next)?.ticketNo).toMatch(/-000003$/);
});
