// One project's rules with no store or server behind them: phones that each know some facts.
import { isTicketFact, recordIdOf, sealFact, type Fact } from '@debris/core/facts/fact';
import type { Role } from '@debris/core/permissions';
import { deriveRecord } from '@debris/core/tickets/derive-ticket';
import { makeTicketId, serialOf } from '@debris/core/tickets/ticket-id';
import { checkTrips } from '@debris/core/tickets/trips';
import { MINUTE } from '@debris/core/time';
import { getNameKey, summaryOf } from '@debris/core/trucks/summary';
import { deriveTruck } from '@debris/core/trucks/truck';
import { createScan } from '@debris/client/scan/create-scan';
import { randomUUID } from 'node:crypto';

const rows = (...list) => new Map(list.map((row) => [row.id, row]));
const position = { lat: 26.64, lng: -81.87, accuracyM: 5, at: 0 };
export const TAG_UID = '04A1B2C3D4E5F6';

function createYard() {
  const project = {
    id: randomUUID(),
    shortCode: 'LEE',
    status: 'active',
    timeZone: 'America/New_York',
  };
  const curb = { id: randomUUID(), name: 'Zone 4' };
  const dump = { id: randomUUID(), name: 'North site' };
  const brush = { id: randomUUID(), label: 'Vegetative' };
  const setup = { project, sites: rows(curb, dump), debrisTypes: rows(brush), members: rows() };
  let time = Date.UTC(2027, 0, 7, 15);

  function phone(role: Role) {
    const deviceId = `A00${setup.members.size}`;
    const member = { id: randomUUID(), displayName: `${role} ${deviceId}` };
    setup.members.set(member.id, member);
    const facts: Fact[] = [];
    const kept = new Map<string, string>();
    let sequence = 0;

    const factsOf = (id) => facts.filter((fact) => recordIdOf(fact) === id);
    const truck = (id) => deriveTruck(factsOf(id));
    const trucks = () => [...new Set(facts.map(recordIdOf))].flatMap((id) => truck(id) ?? []);
    const tickets = () =>
      [...new Set(facts.filter(isTicketFact).map(recordIdOf))].flatMap((id) =>
        deriveRecord(factsOf(id), { setup, truck }),
      );
    const data = {
      setup: () => setup,
      truck,
      facts: factsOf,
      ticket: (id) => checkTrips(tickets()).find((ticket) => ticket.id === id),
      trips: (id) => checkTrips(tickets().filter(({ truckId }) => truckId === id)),
      truckByTag: (uid) => trucks().find(({ tagUid }) => tagUid === uid),
      trucksNamed: (name) =>
        trucks().filter(({ current }) =>
          [current.truckNumber, current.plate].map(getNameKey).includes(getNameKey(name)),
        ),
      ticketsNumbered: (serial) =>
        tickets().filter(({ id }) => JSON.stringify(serialOf(id)) === JSON.stringify(serial)),
    };

    function record(body, id = randomUUID()) {
      const envelope = { id, v: 1, projectId: project.id, authorId: member.id, deviceId };
      const fact = sealFact({ ...envelope, at: time, offset: 0, syncedAt: 0 }, body);
      facts.push(fact);
      return fact;
    }
    async function openTicket(id, body) {
      const serial = { deviceCode: deviceId, sequence: ++sequence };
      const ticketId = makeTicketId(body.job.truck?.truckId ?? id, serial);
      return record({ ...body, type: 'opened', ticketId }, id).ticketId;
    }
    const store = {
      get: (key) => kept.get(key),
      set: (key, value) => kept.set(key, value),
      delete: (key) => kept.delete(key),
    };
    const start = () =>
      createScan({
        ports: { reporter: { report() {} } },
        now: () => time,
        session: { store: { getState: () => ({ current: { role } }) } },
        data,
        recorder: { openTicket, record: async (id, body) => record(body, id) },
        kept: () => store,
      });

    const self = {
      data,
      facts,
      store,
      record,
      scan: start(),
      restart: () => void (self.scan = start()),
      hears: (...others) => void facts.push(...others.flatMap((other) => other.facts)),
      tap: ({ truckId }, ticketId: string | null = null) =>
        self.scan.resolve({ is: 'tag', uid: TAG_UID, truckId, ticketId }),
      type: (text, after?) => self.scan.resolve({ is: 'text', text }, after),

      certify({ truckId = randomUUID(), heightFt = 5, ...details } = {}) {
        const bed = { style: 'feet', length: 2160, width: 960, shapes: [], deduction: 200 };
        record({
          type: 'certified',
          truckId,
          contractor: 'Hauler A',
          truckNumber: 'T-12',
          plate: 'FL 123',
          driverName: 'Driver 12',
          bodyType: 'dump',
          bed: { ...bed, height: heightFt * 120 },
          handLoaded: false,
          noTailgate: false,
          photoIds: [randomUUID()],
          validityDays: 90,
          lifts: [],
          ...details,
        });
        return summaryOf(truck(truckId).current);
      },
      open: ({ truckId }, more = {}, id = randomUUID()) =>
        self.scan.openLoad(id, {
          truckId,
          work: 'load',
          debrisTypeId: brush.id,
          siteId: curb.id,
          position,
          outOfBoundary: false,
          ...more,
        }),
      /** Opens a ticket and gives its id and the code on its load copy. */
      async load(truck, { tagged = true } = {}) {
        const { ticketId } = await self.open(truck);
        if (tagged) record({ type: 'tagWritten', ticketId, names: true });
        const from = { debrisTypeId: brush.id, siteId: curb.id, point: null, address: '' };
        const load = {
          ...from,
          work: 'load',
          at: time,
          monitorId: member.id,
          outOfBoundary: false,
        };
        return { ticketId, copy: { is: 'loadCopy', truck, ticketId, load } };
      },
      close: ({ ticketId, truckId, via }, id = randomUUID()) =>
        self.scan.close(id, {
          ticketId,
          truckId,
          via,
          siteId: dump.id,
          measure: { by: 'volume', percentFull: 80 },
          position,
          outOfBoundary: false,
        }),
    };
    return self;
  }

  return {
    setup,
    phone,
    now: () => time,
    wait: (minutes: number) => void (time += minutes * MINUTE),
    finalCopy: ({ ticketId, copy }) => ({
      is: 'finalCopy',
      truckId: copy.truck.truckId,
      ticketId,
      loadAt: copy.load.at,
      closeAt: time,
    }),
  };
}

/** A certified 25 CY truck that two loaders, a tower and an admin all know. */
export function createCrewedYard() {
  const yard = createYard();
  const roles = ['certifier', 'loadMonitor', 'loadMonitor', 'disposalMonitor', 'admin'] as const;
  const [certifier, loader, second, tower, admin] = roles.map(yard.phone);
  const truck = certifier.certify();
  for (const phone of [loader, second, tower, admin]) phone.hears(certifier);
  yard.wait(1);
  return { yard, certifier, loader, second, tower, admin, truck };
}
