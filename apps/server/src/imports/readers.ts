import type { ImportChoices, ImportKind, ImportPreviews } from '@debris/core/imports/preview';

type Reader<K extends ImportKind> = (
  bytes: Uint8Array,
  choices: ImportChoices,
) => ImportPreviews[K] | Promise<ImportPreviews[K]>;

/** Loaded on demand, so that the server's own process never holds the parsers. */
const READERS: { [K in ImportKind]: () => Promise<Reader<K>> } = {
  boundary: async () => (await import('./boundary/read-boundary')).readBoundary,
  sites: async () => (await import('./sites')).readSites,
  members: async () => (await import('./members')).readMembers,
  invoice: async () => (await import('../billing/file/read-invoice')).readInvoiceFile,
};

export const IMPORT_KINDS = Object.keys(READERS) as ImportKind[];

export interface ImportJob<K extends ImportKind = ImportKind> {
  kind: K;
  bytes: Uint8Array;
  choices: ImportChoices;
}

export async function readImport<K extends ImportKind>({ kind, bytes, choices }: ImportJob<K>) {
  const read = await READERS[kind]();
  return read(bytes, choices);
}
