import { z } from 'zod';
import type { InvoiceRow } from '../billing/invoice';
import type { Role } from '../permissions';
import type { Boundary } from '../places/boundary';
import type { SiteImport } from './site-import';

/** The most named areas that one boundary file may offer. */
export const MAX_AREAS = 5000;

/** What an admin decides about a file after seeing a first preview of it. */
export const importChoicesSchema = z.object({
  /** For a table: the place of each column chosen by hand, or null to leave it out. */
  columns: z.record(z.string().max(40), z.int().min(0).nullable()).optional(),
  /** For a boundary: `all`, or a digit for each of the file's areas, 1 where it is wanted. */
  areas: z
    .string()
    .max(MAX_AREAS)
    .regex(/^(all|[01]+)$/)
    .optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;
export type ColumnChoice = NonNullable<ImportChoices['columns']>;

export interface RowError {
  /** As a spreadsheet numbers it. Null for a fault of the whole table. */
  row: number | null;
  message: string;
}

/** What a table holds. It may be applied only when `errors` is empty. */
export interface TablePreview<Row> {
  headings: string[];
  columns: { key: string; label: string; required: boolean; index: number | null }[];
  rows: { row: number; values: Row }[];
  errors: RowError[];
}

export interface BoundaryPreview {
  areas: { name: string; squareMiles: number }[];
  /** How many points and lines the file has besides. */
  leftOut: number;
  /** The chosen areas as one shape. Null while there are several and none is chosen. */
  boundary: Boundary | null;
}

export interface MemberImport {
  email: string;
  displayName: string;
  role: Role;
}

/** What one row becomes, for each kind of table. */
export interface ImportRows {
  sites: SiteImport;
  members: MemberImport;
  invoice: InvoiceRow;
}

export type ImportPreviews = { [K in keyof ImportRows]: TablePreview<ImportRows[K]> } & {
  boundary: BoundaryPreview;
};
export type ImportKind = keyof ImportPreviews;

export const describeRowError = ({ row, message }: RowError): string =>
  row === null ? message : `Row ${row}: ${message}`;
