import { formatFindings } from '@debris/core/reports/ticket-labels';
import { memberName } from '@debris/core/setup/row-names';
import type { Setup } from '@debris/core/setup/rows';
import { volumeQuantity } from '@debris/core/tickets/quantity';
import { ratingText } from '@debris/core/tickets/value-text';
import { formatDateTime } from '@debris/core/time';
import { buildArithmeticLines } from '@debris/core/trucks/capacity';
import { INCH } from '@debris/core/trucks/length';
import { REDUCTIONS } from '@debris/core/trucks/reductions';
import { BODY_TYPES } from '@debris/core/trucks/summary';
import type { Certification, Truck } from '@debris/core/trucks/truck';
import { streamCsv } from '../exports/csv';
import { createLocalTimeConverter } from '../exports/local-time';
import { defineColumn, formatBoolean } from '../exports/table';

const defineField = defineColumn<Certification & { truck: Truck }>;

/** One row per certification, including superseded ones. */
export function streamCertificationsCsv(trucks: Truck[], setup: Setup) {
  const { timeZone } = setup.project;
  const toLocalTime = createLocalTimeConverter(timeZone);
  const columns = [
    defineField('Truck', (row) => row.truckNumber),
    defineField('Plate', (row) => row.plate),
    defineField('Contractor', (row) => row.contractor),
    defineField('Driver', (row) => row.driverName),
    defineField('Body', (row) => BODY_TYPES[row.bodyType]),
    defineField('Length (in)', (row) => row.bed.length / INCH),
    defineField('Width (in)', (row) => row.bed.width / INCH),
    defineField('Height (in)', (row) => row.bed.height / INCH),
    defineField('Arithmetic', (row) =>
      buildArithmeticLines(row.bed)
        .map(({ name, working, result }) => `${name}: ${working && `${working} = `}${result}`)
        .join('; '),
    ),
    defineField('Capacity (CY)', (row) => row.capacityCy),
    defineField(REDUCTIONS.noTailgate.label, (row) => formatBoolean(row.noTailgate)),
    defineField(REDUCTIONS.handLoaded.label, (row) => formatBoolean(row.handLoaded)),
    defineField('Full load (CY)', (row) => volumeQuantity(row, 100) / 100),
    defineField('Before correction', (row) => row.ratings.slice(0, -1).map(ratingText).join('; ')),
    defineField('Measured by', (row) => memberName(setup, row.certifiedBy)),
    defineField('Measured', (row) => toLocalTime(row.certifiedAt)),
    defineField('Expires', (row) => toLocalTime(row.expiresAt)),
    defineField('Latest', (row) =>
      formatBoolean(row.certificationId === row.truck.current.certificationId),
    ),
    defineField('Truck revoked', ({ truck }) =>
      truck.revocations
        .map((revocation) => `${formatDateTime(revocation.at, timeZone)}: ${revocation.reason}`)
        .join('; '),
    ),
    defineField('Waiting for review', (row) => formatFindings(row.findings)),
    defineField('Certification id', (row) => row.certificationId),
    defineField('Truck id', (row) => row.truckId),
  ];
  const pages = trucks.map((truck) => truck.certifications.map((row) => ({ ...row, truck })));
  return streamCsv({ columns, pages });
}
