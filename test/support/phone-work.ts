import type { FactBody } from '@debris/core/facts/fact';
import { decodePaper } from '@debris/core/codes/paper-code';
import type { Route } from '@debris/core/scan/route';
import { summaryOf } from '@debris/core/trucks/summary';
import assert from 'node:assert/strict';
import type { SimulatedTag } from '../../dev/stand-ins/nfc/simulated-tag';
import { CURB, DUMP } from './county';
import type { Crew } from './crew';
import { bedOf, positionAt } from './facts';
import type { Phone } from './phone';

/** What monitors do with a phone, with usual values. */
export function workFor({
  siteIds,
  debrisTypeIds,
  projectId,
}: Pick<Crew, 'siteIds' | 'debrisTypeIds' | 'projectId'>) {
  const atCurb = {
    debrisTypeId: debrisTypeIds.VEG!,
    siteId: siteIds.curb,
    position: positionAt(CURB),
    outOfBoundary: false,
    address: '',
    notes: '',
  };
  const atTower = (percentFull: number) =>
    ({
      siteId: siteIds.dump,
      measure: { by: 'volume', percentFull },
      position: positionAt(DUMP),
      outOfBoundary: false,
    }) as const;
  let trucks = 0;

  return {
    atCurb,
    atTower,

    /** A 25 CY truck. */
    async certify({ client }: Phone, changes: Partial<FactBody<'certified'>> = {}) {
      const { truckId = client.newId() } = changes;
      await client.recorder.record(client.newId(), {
        type: 'certified',
        truckId,
        contractor: 'Gulf Hauling',
        truckNumber: String(100 + ++trucks),
        plate: `FL ${trucks}-ABC`,
        driverName: `Driver ${trucks}`,
        bodyType: 'dump',
        bed: bedOf(18, 8, 5, 2),
        handLoaded: false,
        noTailgate: false,
        photoIds: changes.photoIds ?? [(await client.photos.take())!],
        validityDays: 90,
        lifts: [],
        ...changes,
      });
      return truckId;
    },

    /** Opens a ticket without a scan, for a truck that the phone knows. */
    load(
      { client }: Phone,
      truckId: string,
      changes: Partial<FactBody<'opened'>> = {},
      id = client.newId(),
    ) {
      const truck = summaryOf(client.data.truck(truckId)!.current);
      return client.recorder.openTicket(id, {
        ...atCurb,
        job: { work: 'load', truck },
        ...changes,
      });
    },

    close({ client }: Phone, ticketId: string, percentFull: number) {
      const truckId = client.data.ticket(ticketId)!.truckId!;
      const body = {
        type: 'closed',
        ticketId,
        truckId,
        via: 'list',
        ...atTower(percentFull),
      } as const;
      return client.recorder.record(client.newId(), body);
    },

    async tap({ client, nfc }: Phone, tag: SimulatedTag): Promise<Route> {
      void nfc.tap(tag);
      const read = await client.tags.read();
      assert(read.ok);
      return client.scan.resolve(read.code);
    },

    scan: ({ client }: Phone, code: string, after?: Route): Route =>
      client.scan.resolve(decodePaper(code, projectId), after),

    /** Prints the ticket and updates the tag. Gives the code on the driver's copy. */
    async handOver({ client, nfc, printer }: Phone, ticketId: string, tag: SimulatedTag) {
      assert((await client.printing.printTicket(ticketId)).ok);
      void nfc.tap(tag);
      assert((await client.tags.update(ticketId)).ok);
      return printer.printed().at(-1)!.codes.at(-1)!;
    },

    /** Binds the tag and prints the placard. Gives the placard's code. */
    async equip({ client, nfc, printer }: Phone, truckId: string, tag: SimulatedTag) {
      void nfc.tap(tag);
      assert((await client.tags.bind(truckId)).ok);
      assert((await client.printing.printPlacard(truckId)).ok);
      return printer.printed().at(-1)!.codes.at(-1)!;
    },
  };
}
