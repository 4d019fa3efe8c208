import type { Stop } from './clock';

export interface SystemPort {
  /** How an admin would recognise this device, such as "Pixel 8" or "Browser". */
  deviceName: string;
  /** A random, lower-case UUID. */
  newId(): string;
  vibrate(outcome: 'success' | 'failure'): void;
  /** Fires when the user comes back to the app. */
  onForeground(listener: () => void): Stop;
  /** The system grants a short turn in the background, which ends when `work` settles. */
  onBackgroundTurn(work: () => Promise<void>): Stop;
}
