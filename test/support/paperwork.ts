// One small project derived from facts, with usual or longest values, for tests of paper and tags.
import { recordIdOf, sealFact } from '../../packages/core/src/facts/fact';
import { LIMITS } from '../../packages/core/src/limits';
import { can } from '../../packages/core/src/permissions';
import { deriveRecord } from '../../packages/core/src/tickets/derive-ticket';
import { makeTicketId } from '../../packages/core/src/tickets/ticket-id';
import { isUnitWork, KINDS } from '../../packages/core/src/tickets/work';
import { summaryOf } from '../../packages/core/src/trucks/summary';
import { deriveTruck } from '../../packages/core/src/trucks/truck';

/** With `fill`, every text is that character up to its limit, and every number is its largest. */
export function createPaperwork({ fill = '', role = 'admin' } = {}) {
  let count = 0;
  let time = Date.parse('2027-01-07T14:00:00Z');
  const newId = () => `${(++count).toString(16).padStart(8, '0')}-1111-4222-8333-444455556666`;
  const text = (usual, max = LIMITS.name) => (fill ? fill.repeat(max) : usual);
  const most = (usual, largest) => (fill ? largest : usual);
  const byId = (...rows) => new Map(rows.map((row) => [row.id, row]));

  const project = {
    id: newId(),
    shortCode: most('LEE', 'WWWWWW'),
    name: text('Lee County right of way'),
    eventName: text('Hurricane Ian'),
    applicant: text('Lee County'),
    disasterNo: text('DR-4673', LIMITS.reference),
    contractNo: text('RFP 220360', LIMITS.reference),
    timeZone: 'America/New_York',
    status: 'active',
    work: Object.keys(KINDS),
    minimumSizesIn: {},
  };
  const site = (name, kind, lat) => ({ id: newId(), name: text(name), kind, lat, lng: -81.8723 });
  const zone = site('Zone 4, Fort Myers', 'loading', 26.6406);
  const dump = site('Buckingham Road site', 'disposal', 26.72);
  const debris = { id: newId(), code: text('VEG', 8), label: text('Vegetative', 40) };
  const monitor = { id: newId(), displayName: text('Monitor 1') };
  const setup = {
    project,
    sites: byId(zone, dump),
    debrisTypes: byId(debris),
    members: byId(monitor),
  };

  const all = [];
  const facts = (id) => all.filter((fact) => recordIdOf(fact) === id);
  const records = () => [...new Set(all.map(recordIdOf))];
  const truck = (id) => deriveTruck(facts(id));
  const ticket = (id) => deriveRecord(facts(id), { setup, truck })[0] ?? null;
  function record(id, body) {
    const envelope = { id, v: 1, projectId: project.id, authorId: monitor.id, deviceId: '7F2A' };
    all.push(sealFact({ ...envelope, at: (time += 1000), offset: 0, syncedAt: 0 }, body));
  }
  const at = ({ lat, lng }) => ({
    position: { lat: most(lat, -lat), lng: most(lng, -179.999999), accuracyM: 5, at: time },
    outOfBoundary: Boolean(fill),
  });

  function certify(changes = {}) {
    const truckId = newId();
    const side = most(960, 7200);
    const shape = { name: text('', LIMITS.reference), form: 'box', effect: 'add' };
    record(newId(), {
      type: 'certified',
      truckId,
      contractor: text('Gulf Coast Hauling'),
      truckNumber: text('T-104', LIMITS.truckNumber),
      plate: text('FL 83KQ2', LIMITS.plate),
      driverName: text('Driver 12'),
      handLoaded: Boolean(fill),
      noTailgate: Boolean(fill),
      bodyType: 'knuckleboom',
      bed: {
        style: most('feet', 'feetAndInches'),
        length: most(2160, 7195),
        width: most(960, 7195),
        height: most(600, 7195),
        shapes: Array(most(0, 12)).fill({ ...shape, length: side, width: side, height: side }),
        deduction: 200,
      },
      photoIds: [newId()],
      validityDays: 90,
      lifts: [],
      ...changes,
    });
    return truckId;
  }

  function open(truckId, kind = 'load') {
    const id = newId();
    const { work } = KINDS[kind];
    const job = isUnitWork(work)
      ? {
          work,
          contractor: text('Gulf Coast Tree Service'),
          crew: text('Crew 7', LIMITS.reference),
          measure: { by: 'unit', sizeIn: most(36, 200), count: most(3, 200) },
          beforePhotoId: newId(),
          afterPhotoId: newId(),
        }
      : { work, truck: summaryOf(truck(truckId).current) };
    const serial = { deviceCode: most('7F2A', 'WWWW'), sequence: most(100, 99_999_000) + count };
    const ticketId = makeTicketId(job.truck ? truckId : id, serial);
    const where = { ...at(zone), siteId: zone.id, address: text('2115 Second St', LIMITS.address) };
    record(id, { type: 'opened', ticketId, job, debrisTypeId: debris.id, notes: '', ...where });
    return ticketId;
  }

  function close(ticketId, { weighed = false, truckId = ticket(ticketId).truckId } = {}) {
    const weights = { grossLb: most(41_300, 200_000), tareLb: most(24_100, 1) };
    const measure = weighed
      ? { by: 'weight', ...weights, receiptNo: text('S-5521', LIMITS.reference) }
      : { by: 'volume', percentFull: most(80, 100) };
    time += 25 * 60_000;
    const where = { ...at(dump), siteId: dump.id };
    record(newId(), { type: 'closed', ticketId, truckId, via: 'tag', measure, ...where });
  }

  return {
    setup,
    newId,
    all,
    truck,
    ticket,
    certify,
    open,
    close,
    record: (body) => record(newId(), body),
    wait: (ms) => (time += ms),
    /** As if this phone had never heard of the record. */
    forget: (id) => facts(id).forEach((fact) => all.splice(all.indexOf(fact), 1)),
    /** What `createPrinting` and `createTags` take besides their ports. */
    parts: {
      now: () => time,
      session: { can: (action) => can(role, action) },
      recorder: { record: async (id, body) => record(id, body) },
      data: {
        setup: () => setup,
        truck,
        ticket,
        facts,
        truckByTag: (uid) =>
          records()
            .map(truck)
            .find((found) => found?.tagUid === uid) ?? null,
        trips: (truckId) =>
          records()
            .map(ticket)
            .filter((trip) => trip?.truckId === truckId),
      },
    },
  };
}
