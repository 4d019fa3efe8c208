import type { FactBody } from '@debris/core/facts/fact';
import { ofType } from '@debris/core/facts/history';
import { placardLabel } from '@debris/core/labels/placard-label';
import { copyOf, ticketLabel } from '@debris/core/labels/ticket-label';
import { truckStatus } from '@debris/core/trucks/truck';
import type { ProjectData } from '../data/project-data';
import type { ClientPorts } from '../ports';
import type { Recorder } from '../recording/recorder';
import type { Session } from '../session/session';
import { PrintError } from './print-faults';
import { createPrinterQueue } from './printer-queue';

interface Parts {
  ports: ClientPorts;
  now(): number;
  session: Pick<Session, 'can'>;
  data: Pick<ProjectData, 'setup' | 'ticket' | 'truck' | 'facts'>;
  recorder: Pick<Recorder, 'record'>;
}

/** Prints tickets and placards, and records each one that came out. Nothing here rejects. */
export function createPrinting({ ports, now, session, data, recorder }: Parts) {
  const { setup: printerSetup, enqueue, keep } = createPrinterQueue(ports);
  const doubts = ports.storage.stores.identity;

  /** False if the user has left the project meanwhile: the fact would land in another. */
  async function record(projectId: string, body: FactBody): Promise<boolean> {
    if (data.setup()?.project.id !== projectId) return false;
    await keep(() => recorder.record(ports.system.newId(), body));
    return true;
  }

  return {
    ...printerSetup,

    printTicket: (ticketId: string) =>
      enqueue(`${ticketId}:${data.ticket(ticketId)?.status}`, async (print) => {
        const [ticket, setup] = [data.ticket(ticketId), data.setup()];
        if (!ticket || !setup) throw new PrintError('unknownRecord');
        if (!session.can('printTicket')) throw new PrintError('notAllowed');
        const copy = copyOf(ticket);
        // Stands from just before a label can come out until it is counted, through a crash too.
        const doubt = `print.doubt.${ticketId}.${copy}`;
        const reprint =
          doubts.get(doubt) !== undefined ||
          ofType(data.facts(ticketId), 'printed').some(
            (fact) => fact.ticketId === ticketId && fact.copy === copy,
          );
        await print(
          (paper) => ticketLabel(ticket, setup, paper, { reprint }),
          () => keep(() => doubts.set(doubt, '1')),
        );
        if (await record(ticket.projectId, { type: 'printed', ticketId, copy, reprint })) {
          doubts.delete(doubt);
        }
        return { copy, reprint };
      }),

    printPlacard: (truckId: string) =>
      enqueue(truckId, async (print) => {
        const [truck, setup] = [data.truck(truckId), data.setup()];
        if (!truck || !setup) throw new PrintError('unknownRecord');
        if (!session.can('certify')) throw new PrintError('notAllowed');
        // A placard does not show a revocation, so a fresh one would get a revoked truck loaded.
        if (truckStatus(truck, now()) !== 'certified') throw new PrintError('notCertified');
        const { certificationId } = truck.current;
        await print((paper) => placardLabel(truck.current, setup, paper));
        await record(truck.projectId, { type: 'placardPrinted', truckId, certificationId });
      }),
  };
}
