/** Takes fixed codes alone, so that nothing from a ticket can leave the phone this way. */
export interface Reporter {
  identify(tags: { deviceId: string | null; projectId: string | null }): void;
  report(area: 'print' | 'nfc' | 'sync' | 'storage', code: string): void;
  /** A fault caught while drawing a screen. Its type and stack are sent, never its message. */
  crash(error: unknown): void;
}

/** For a build that has no monitoring. */
export const silentReporter: Reporter = { identify() {}, report() {}, crash() {} };
