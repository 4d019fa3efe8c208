import { readLabel, type PrintedLabel } from './printed-label';
import { errorReport, hostStatus, systemStatus, type ZebraStatus } from './zebra-replies';

type ZebraFault = 'paperOut' | 'coverOpen' | 'paused' | 'tooHot';

/** The ways in which models and firmware differ. */
const USUAL_MODEL = {
  language: 'hybrid_xml_zpl',
  hasZpl: true,
  systemStatus: 'quotedWhole' as 'quotedWhole' | 'quotedFields' | 'absent',
  errorReport: 'bare' as 'bare' | 'withLineEnd' | 'absent',
  hostStatusInFault: 'silent' as 'silent' | 'flagged',
  counter: 'works' as 'works' | 'stuck' | 'absent',
  /** Whether a settings query that arrives inside half a format is answered, or becomes its data. */
  answersInsideFormat: true,
  /** Calls `done` when the label has come out. */
  feed: (done: () => void): unknown => done(),
};
export type ZebraModel = Partial<typeof USUAL_MODEL>;

const SETTING = /! U1 (getvar|setvar) "([^"]*)"(?: "([^"]*)")?\r\n$/;
const IMMEDIATE = /~(HS|HQES|JX|JA)$/;

/** A Zebra from its byte stream inwards. It knows nothing of Bluetooth. */
export function createZebra(differences: ZebraModel = {}) {
  const model = { ...USUAL_MODEL, ...differences };
  const replyListeners = new Set<(bytes: Uint8Array) => void>();
  const printListeners = new Set<(label: PrintedLabel) => void>();
  let fault: ZebraFault | null = null;
  let input = '';
  let queue: string[] = [];
  let feeding = false;

  const inFormat = () => model.language.includes('zpl') && input.includes('^XA');
  const status = (): ZebraStatus => ({
    // The paper sensor sees nothing while the cover is up.
    paperOut: fault === 'paperOut' || fault === 'coverOpen',
    coverOpen: fault === 'coverOpen',
    paused: fault === 'paused',
    tooHot: fault === 'tooHot',
    waiting: queue.length,
    partial: inFormat(),
  });

  function reply(text: string) {
    const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
    for (const listener of [...replyListeners]) listener(bytes);
  }

  function printNext() {
    if (feeding || fault || queue.length === 0) return;
    feeding = true;
    model.feed(() => {
      feeding = false;
      // A label spoiled by a fault is printed again when that clears.
      const zpl = fault ? undefined : queue.shift();
      if (zpl === undefined) return;
      const label = readLabel(zpl);
      zebra.printed = [...zebra.printed, label];
      for (const listener of [...printListeners]) listener(label);
      printNext();
    });
  }

  function valueOf(name: string): string {
    if (name === 'device.languages') return model.language;
    if (name === 'zpl.system_status' && model.systemStatus !== 'absent') {
      return systemStatus(status()).join(model.systemStatus === 'quotedFields' ? '","' : ',');
    }
    if (name === 'odometer.total_label_count' && model.counter !== 'absent') {
      return String(412 + (model.counter === 'works' ? zebra.printed.length : 0));
    }
    return '?';
  }

  function obey(command: string) {
    if (command === 'JA') queue = [];
    if (command === 'JA' || command === 'JX') input = '';
    if (command === 'HQES' && model.errorReport !== 'absent') {
      reply(errorReport(status()) + (model.errorReport === 'withLineEnd' ? '\r\n' : ''));
    }
    const silent = fault && fault !== 'paused' && model.hostStatusInFault === 'silent';
    if (command === 'HS' && !silent) reply(hostStatus(status()));
  }

  function take(character: string) {
    input += character;
    const setting = character === '\n' && SETTING.exec(input);
    if (setting && (model.answersInsideFormat || !inFormat())) {
      const [, verb, name = '', value] = setting;
      input = input.slice(0, setting.index);
      if (verb === 'getvar') reply(`"${valueOf(name)}"`);
      else if (name === 'device.languages' && value === 'zpl' && model.hasZpl) {
        model.language = 'hybrid_xml_zpl';
      }
    }
    if (!model.language.includes('zpl')) return;
    // A tilde command acts at once, even in the middle of a field.
    const immediate = IMMEDIATE.exec(input.slice(-5));
    if (immediate) {
      input = input.slice(0, -immediate[0].length);
      obey(immediate[0].slice(1));
    } else if (input.endsWith('^XZ')) {
      if (inFormat()) queue.push(input.slice(input.indexOf('^XA')));
      input = '';
      printNext();
    }
  }

  const listen =
    <T>(listeners: Set<T>) =>
    (listener: T) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };

  const zebra = {
    model,
    printed: [] as readonly PrintedLabel[],
    /** What a printer in line mode would have put on paper as plain text. */
    strayText: () => (model.language.includes('zpl') ? '' : input),
    receive(bytes: Uint8Array) {
      for (const byte of bytes) take(String.fromCharCode(byte));
    },
    isMidFormat: inFormat,
    onReply: listen(replyListeners),
    onPrinted: listen(printListeners),
    setFault(next: ZebraFault | null) {
      fault = next;
      printNext();
    },
    /** Switching off loses whatever had not been printed. */
    powerOff: () => obey('JA'),
  };
  return zebra;
}

export type Zebra = ReturnType<typeof createZebra>;
