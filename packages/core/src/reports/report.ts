import { z } from 'zod';
import { id } from '../input/fields';
import { daySchema, ticketFilterSchema } from '../office/ticket-filter';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'geojson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const defineReport = <Type extends string, Shape extends z.ZodRawShape>(
  is: Type,
  parameters: Shape,
) => z.strictObject({ is: z.literal(is), ...parameters });

/** A download request: the report type in `is`, plus its parameters. */
export const reportSchema = z.discriminatedUnion('is', [
  defineReport('daily', { day: daySchema }),
  defineReport('towerLog', { siteId: id, day: daySchema }),
  defineReport('certificate', { truckId: id }),
  defineReport('ticket', { ticketId: id }),
  defineReport('tickets', { format: z.enum(EXPORT_FORMATS), filter: ticketFilterSchema }),
  defineReport('closeOut', {}),
]);
export type Report = z.infer<typeof reportSchema>;

export const DOWNLOAD_STATES = ['waiting', 'running', 'sent', 'failed', 'cancelled'] as const;

export interface DownloadProgress {
  state: (typeof DOWNLOAD_STATES)[number];
  /** Completed work units. `total` is 0 until it is counted, and always 0 for a PDF. */
  done: number;
  total: number;
  /** The user-facing error message when `state` is `failed`. */
  message: string | null;
}
