import { DEFAULT_PAPER, paperSchema } from '@debris/core/labels/paper';
import { z } from 'zod';
import type { StoragePort } from '../ports/storage';
import { parseStored } from '../storage/section';

const KEY = 'print.settings';
const FORMAT = 1;

const settingsSchema = z.object({
  printer: z.object({ address: z.string(), name: z.string() }).nullable(),
  /** Whether its label counter has been seen to advance. */
  countsLabels: z.boolean(),
  paper: paperSchema,
});
export type PrinterSettings = z.infer<typeof settingsSchema>;
export type PairedPrinter = NonNullable<PrinterSettings['printer']>;

export const UNPAIRED: PrinterSettings = {
  printer: null,
  countsLabels: false,
  paper: DEFAULT_PAPER,
};

/** Returns null if the stored settings are missing or invalid. */
export function loadPrinterSettings({ stores }: StoragePort): PrinterSettings | null {
  return settingsSchema.safeParse(parseStored(stores.identity.get(KEY))).data ?? null;
}

export function savePrinterSettings({ stores }: StoragePort, settings: PrinterSettings): void {
  stores.identity.set(KEY, JSON.stringify({ v: FORMAT, ...settingsSchema.parse(settings) }));
}
