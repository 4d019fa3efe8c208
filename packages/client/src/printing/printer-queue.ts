import type { Paper } from '@debris/core/labels/paper';
import { testLabel } from '@debris/core/labels/test-label';
import { SECOND } from '@debris/core/time';
import { createStore } from 'zustand/vanilla';
import type { ClientPorts } from '../ports';
import { LinkError, type FoundPrinter } from '../ports/printer';
import { withPrinter } from './connection';
import { PrintError, printFailure, type PrintFailure, type PrintFault } from './print-faults';
import {
  loadPrinterSettings,
  savePrinterSettings,
  UNPAIRED,
  type PairedPrinter,
  type PrinterSettings,
} from './printer-settings';
import { sendLabel } from './send-label';
import { speaksZpl, SWITCH_TO_ZPL } from './zebra-queries';

const PRINT_PATIENCE = 10 * SECOND;
/** Leaves time to answer the system's pairing prompt. */
const PAIRING_PATIENCE = 30 * SECOND;

export type PrintResult<T = unknown> = ({ ok: true } & T) | PrintFailure;

/** Prints one label. `beforeEnd` runs at the last moment when it is sure not to come out. */
type Print = (label: (paper: Paper) => string, beforeEnd?: () => Promise<void>) => Promise<void>;

function faultOf(error: unknown): PrintFault {
  if (error instanceof PrintError) return error.fault;
  if (!(error instanceof LinkError)) return 'unexpected';
  return error.fault === 'unreachable' ? 'notResponding' : error.fault;
}

/** The paired printer and its settings. It does one job at a time, and knows nothing of tickets. */
export function createPrinterQueue(ports: ClientPorts) {
  const { storage, reporter } = ports;
  const store = createStore(() => ({ ...(loadPrinterSettings(storage) ?? UNPAIRED), busy: false }));
  const jobs = new Map<string, Promise<PrintResult>>();
  let last: Promise<PrintResult> = Promise.resolve({ ok: true });

  function failure(error: unknown, mayPrint = false): PrintFailure {
    const fault = faultOf(error);
    if (fault !== 'noPrinter') reporter.report('print', fault);
    return printFailure(fault, mayPrint);
  }

  async function keep(write: () => unknown): Promise<void> {
    try {
      await write();
      await storage.flush();
    } catch {
      throw new PrintError('notSaved');
    }
  }

  const change = (changes: Partial<PrinterSettings>) =>
    keep(() => {
      savePrinterSettings(storage, { ...store.getState(), ...changes });
      store.setState(changes);
    });

  const settle = (work: Promise<void>): Promise<PrintResult> =>
    work.then(() => ({ ok: true }), failure);

  function pairedAddress(): string {
    const { printer } = store.getState();
    if (!printer) throw new PrintError('noPrinter');
    return printer.address;
  }

  async function print(label: (paper: Paper) => string, beforeEnd: () => Promise<void>) {
    const address = pairedAddress();
    const { paper, countsLabels } = store.getState();
    const job = { zpl: label(paper), mustBeCounted: countsLabels, beforeEnd };
    const { counted } = await withPrinter(ports, address, PRINT_PATIENCE, (c) => sendLabel(c, job));
    // The label is out whether or not this is kept, and the next one teaches it again.
    if (counted && !countsLabels) await change({ countsLabels: true }).catch(() => {});
  }

  /** A job with the key of one that is under way joins it, so a double tap prints once. */
  function enqueue<T extends object | void>(key: string, run: (print: Print) => Promise<T>) {
    async function start(): Promise<PrintResult> {
      let mayPrint = false;
      try {
        const outcome = await run((label, beforeEnd) =>
          print(label, async () => {
            await beforeEnd?.();
            mayPrint = true;
          }),
        );
        return { ...outcome, ok: true };
      } catch (error) {
        return failure(error, mayPrint);
      } finally {
        jobs.delete(key);
        store.setState({ busy: jobs.size > 0 });
      }
    }
    const job = jobs.get(key) ?? (last = last.then(start));
    jobs.set(key, job);
    store.setState({ busy: true });
    return job as Promise<PrintResult<T extends object ? T : unknown>>;
  }

  const setup = {
    store,
    setPaper: (changes: Partial<Paper>) =>
      settle(change({ paper: { ...store.getState().paper, ...changes } })),
    forget: () => settle(change({ printer: null, countsLabels: false })),

    /** Lists what is nearby until `signal` aborts: likely Zebras first, then in the order found. */
    discover(onList: (printers: FoundPrinter[]) => void, signal: AbortSignal) {
      const found = new Map<string, FoundPrinter>();
      function onFound(printer: FoundPrinter) {
        const known = found.get(printer.address);
        if (known && (known.likely || !printer.likely)) return;
        found.set(printer.address, printer);
        onList([...found.values()].sort((a, b) => Number(b.likely) - Number(a.likely)));
      }
      return settle(ports.printer.discover(onFound, signal));
    },

    /** A Zebra in another language is kept as the printer, so that it can be switched. */
    pair: ({ address, name }: PairedPrinter) =>
      enqueue(`pair:${address}`, async () => {
        const ready = await withPrinter(ports, address, PAIRING_PATIENCE, async (c) => c.speaksZpl);
        await change({ printer: { address, name }, countsLabels: false });
        if (!ready) throw new PrintError('wrongLanguage');
      }),

    switchToZpl: () =>
      enqueue('language', () =>
        withPrinter(ports, pairedAddress(), PRINT_PATIENCE, async ({ channel }) => {
          await channel.send(SWITCH_TO_ZPL);
          let switched = null;
          while (switched === null) switched = await speaksZpl(channel);
          if (!switched) throw new PrintError('noZpl');
        }),
      ),

    /** Also learns afresh whether the counter works, which can change with the paper. */
    printTest: () =>
      enqueue('test', async (print) => {
        await change({ countsLabels: false });
        await print(testLabel);
      }),
  };

  return { setup, enqueue, keep };
}
