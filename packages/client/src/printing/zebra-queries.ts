import type { Channel } from './channel';
import { PrintError, type PrintFault } from './print-faults';

const getvar = (name: string) => `! U1 getvar "${name}"\r\n`;
export const SWITCH_TO_ZPL = '! U1 setvar "device.languages" "zpl"\r\n';
export const DROP_PARTIAL_FORMAT = '~JX';

const [STX, ETX] = ['\x02', '\x03'];
const FRAME = `${STX}([^${ETX}]*)${ETX}\\s*`;
const HOST_STATUS = new RegExp(FRAME.repeat(3));
const ERROR_REPORT = new RegExp(`ERRORS: +\\d +\\w{8} +(\\w{8})[^${ETX}]*${ETX}`);
/** Some firmware quotes the whole reply, some each field. `?` is an unknown setting. */
const SYSTEM_STATUS = /"\?"|"(\d)[", ]+\d[", ]+\w{8}[", ]+(\w{8})[", ]+\d[", ]+\w{8}[", ]+\w{8}"/;

/** An open cover also reads as no paper, so it comes first. */
const ERROR_BITS: [mask: number, fault: PrintFault][] = [
  [0x4, 'coverOpen'],
  [0x1, 'paperOut'],
  [0x30, 'tooHot'],
  [0x10000, 'paused'],
  [~0, 'needsAttention'],
];

/** Null on silence. A printer set to `zpl` reads back as `hybrid_xml_zpl`. */
export async function speaksZpl({ ask }: Channel): Promise<boolean | null> {
  const reply = await ask(getvar('device.languages'), /"[\w?-]+"/);
  return reply && /zpl/i.test(reply[0]);
}

/** How many labels it has ever printed, or null if it does not say. */
export async function labelCount({ ask }: Channel): Promise<number | null> {
  const reply = await ask(getvar('odometer.total_label_count'), /"(?:\?|(\d+))"/);
  return reply?.[1] ? Number(reply[1]) : null;
}

async function readErrors({ ask }: Channel): Promise<{ paused: boolean; bits: number } | null> {
  const [, paused, word] = (await ask(getvar('zpl.system_status'), SYSTEM_STATUS)) ?? [];
  const bits = word ?? (await ask('~HQES', ERROR_REPORT))?.[1];
  return bits ? { paused: paused === '1', bits: parseInt(bits, 16) } : null;
}

/** What the printer is doing. Throws the fault that stops it, if any. */
export async function readActivity(channel: Channel): Promise<'idle' | 'busy' | 'partialFormat'> {
  const errors = await readErrors(channel);
  const fault = errors && ERROR_BITS.find(([mask]) => errors.bits & mask)?.[1];
  if (fault) throw new PrintError(fault);
  if (errors?.paused) throw new PrintError('paused');

  // Asked last, because a printer with a fault need not answer it.
  const reply = await channel.ask('~HS', HOST_STATUS);
  if (!reply && !errors) throw new PrintError('needsAttention');
  if (!reply) return 'busy';
  const fields = (line = '') => line.split(',').map(Number);
  const [, paperOut, paused, , waiting, , , partial, , , , tooHot] = fields(reply[1]);
  const [, , headOpen, , , , , , labelsLeft] = fields(reply[2]);
  if (headOpen) throw new PrintError('coverOpen');
  if (paperOut) throw new PrintError('paperOut');
  if (tooHot) throw new PrintError('tooHot');
  if (paused) throw new PrintError('paused');
  if (partial) return 'partialFormat';
  return waiting === 0 && labelsLeft === 0 ? 'idle' : 'busy';
}
