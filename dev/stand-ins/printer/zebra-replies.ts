export interface ZebraStatus {
  paperOut: boolean;
  coverOpen: boolean;
  paused: boolean;
  tooHot: boolean;
  waiting: number;
  partial: boolean;
}

const digits = (value: number | boolean, length = 1) => String(Number(value)).padStart(length, '0');

function errorFields({ paperOut, coverOpen, tooHot }: ZebraStatus): string[] {
  const bits = (paperOut ? 0x1 : 0) | (coverOpen ? 0x4 : 0) | (tooHot ? 0x10 : 0);
  return [digits(bits !== 0), '00000000', bits.toString(16).padStart(8, '0')];
}
const NO_WARNINGS = ['0', '00000000', '00000000'];

/** The answer to `~HS`. */
export function hostStatus(s: ZebraStatus): string {
  return [
    `030,${digits(s.paperOut)},${digits(s.paused)},0812,${digits(s.waiting, 3)},0,0,${digits(s.partial)},000,0,0,${digits(s.tooHot)}`,
    `000,0,${digits(s.coverOpen)},0,0,2,6,0,00000000,1,000`,
    '1234,0',
  ]
    .map((line) => `\x02${line}\x03\r\n`)
    .join('');
}

/** The answer to `~HQES`, without the line ending that some models add. */
export function errorReport(status: ZebraStatus): string {
  return [
    '\x02\r\n',
    `  PRINTER STATUS${' '.repeat(28)}`,
    `   ERRORS:         ${errorFields(status).join(' ')}   `,
    `   WARNINGS:       ${NO_WARNINGS.join(' ')}   `,
    '\x03',
  ].join('\r\n');
}

/** The fields of `zpl.system_status`. */
export const systemStatus = (status: ZebraStatus): string[] => [
  digits(status.paused),
  ...errorFields(status),
  ...NO_WARNINGS,
];
