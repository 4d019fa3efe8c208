/** Alphanumeric characters that each QR version holds, by level of error correction. */
const CAPACITIES = {
  Q: [16, 29],
  M: [
    20, 38, 61, 90, 122, 154, 178, 221, 262, 311, 366, 419, 483, 528, 600, 656, 734, 816, 909, 970,
    1035, 1134, 1248, 1326, 1451, 1542, 1637, 1732, 1839, 1994,
  ],
};
const QUIET_MODULES = 4;

export interface Qr {
  /** The symbol's side, and the blank border that it needs, in dots. */
  side: number;
  quiet: number;
  command: string;
}

/** The largest symbol, up to `maxModuleDots`, that fits in `room` dots with its border. */
export function fitQr(
  text: string,
  level: keyof typeof CAPACITIES,
  room: number,
  maxModuleDots: number,
): Qr {
  const version = CAPACITIES[level].findIndex((capacity) => capacity >= text.length) + 1;
  if (version === 0 || !/^[0-9A-Z:-]+$/.test(text)) throw new Error('Not fit for a QR code');
  const modules = 17 + 4 * version;
  const dots = Math.min(maxModuleDots, Math.floor(room / (modules + 2 * QUIET_MODULES)));
  return {
    side: modules * dots,
    quiet: QUIET_MODULES * dots,
    command: `^BQN,2,${dots}^FD${level}A,${text}^FS`,
  };
}
