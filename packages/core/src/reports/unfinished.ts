const defineItem = (title: string, consequence: string) => ({ title, consequence });

/** User-facing text for each category of unfinished work that is listed before close-out. */
export const UNFINISHED = {
  open: defineItem('Open tickets', 'Not counted until a tower or an admin closes them.'),
  held: defineItem(
    'Held tickets',
    'Not counted until the missing record arrives or an admin accepts.',
  ),
  flagged: defineItem('Flagged tickets', 'Nobody has reviewed what was flagged.'),
  photos: defineItem('Missing photos', 'Taken on a phone, and not on the server yet.'),
  unsentPhones: defineItem(
    'Phones with unsent work',
    'They had work left to send at their last sync.',
  ),
  quietPhones: defineItem('Phones gone quiet', 'Still signed in, so they may hold more tickets.'),
  setAside: defineItem(
    'Items set aside',
    'The server could not count them, and nobody has looked.',
  ),
  invoices: defineItem('Invoices waiting', 'Neither approved nor discarded.'),
  changedInvoices: defineItem(
    'Invoices changed since approval',
    'Their tickets now come to another amount.',
  ),
};

export type UnfinishedKind = keyof typeof UNFINISHED;
export const UNFINISHED_KINDS = Object.keys(UNFINISHED) as UnfinishedKind[];
