import type { Db } from '@debris/server/database/database';

/** Finds one record of each kind in the demo project, as route parameters. */
export async function findDemoRecords(db: Db) {
  const findId = async (table, filter = {}): Promise<string> => {
    const query = db.selectFrom(table).select('id');
    return (await query.where((where) => where.and(filter)).executeTakeFirstOrThrow()).id;
  };
  const findTicket = async (truckNumber: string, status: string) => {
    const truckId = await findId('trucks', { truckNumber });
    return { truckId, ticketId: await findId('tickets', { truckId, status }) };
  };

  const { truckId, ticketId } = await findTicket('104', 'closed');
  const facts = await db
    .selectFrom('facts')
    .select('body')
    .where('recordId', 'in', [truckId, ticketId])
    .execute();
  const findFactId = (type: string) => facts.find(({ body }) => body.type === type)!.body.id;

  return {
    truck: { truckId },
    idleTruck: { truckId: await findId('trucks', { truckNumber: '101' }) },
    certification: { truckId, certificationId: findFactId('certified') },
    closedTicket: { ticketId },
    close: { ticketId, closeId: findFactId('closed') },
    openTicket: { ...(await findTicket('103', 'open')), via: 'list' },
    cause: { cause: 'outOfBoundaryLoad' },
    site: { siteId: await findId('sites') },
    debrisType: { typeId: await findId('debrisTypes') },
    member: { memberId: await findId('members', { role: 'loadMonitor' }) },
    invoice: { invoiceId: await findId('invoices', { number: 'PH-1042' }) },
    rate: { rateId: await findId('rates') },
  };
}

export type DemoRecords = Awaited<ReturnType<typeof findDemoRecords>>;
