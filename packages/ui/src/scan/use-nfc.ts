import type { NfcState } from '@debris/client/ports/tags';
import type { TagResult } from '@debris/client/tags/create-tags';
import type { TagCode } from '@debris/core/codes/code';
import { SECOND } from '@debris/core/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient } from '../app/client-context';

/** Android's quick settings switch NFC without the app ever leaving the foreground. */
const CHECK_EVERY = 2 * SECOND;

/** Null until the system has answered. */
export function useNfcState(): NfcState | null {
  const { tags, ports } = useClient();
  const focused = useIsFocused();
  const [state, setState] = useState<NfcState | null>(null);

  useEffect(() => {
    if (!focused) return;
    let stop = () => {};
    function check() {
      tags.state().then(setState, () => setState('absent'));
      stop = ports.clock.after(CHECK_EVERY, check);
    }
    check();
    return () => stop();
  }, [focused, tags, ports]);

  return state;
}

export type TagRead = TagResult<{ code: TagCode }>;

/** Reads one tag after another while `listening` and the screen is in front. */
export function useTagListener(listening: boolean, onRead: (read: TagRead) => void): void {
  const { tags, ports } = useClient();
  const active = useIsFocused() && listening;
  const report = useEffectEvent(onRead);

  useEffect(() => {
    if (!active) return;
    const session = new AbortController();
    let stop = () => {};
    async function listen() {
      const read = await tags.read(session.signal);
      if (session.signal.aborted) return;
      stop = ports.clock.after(read.ok ? 0 : SECOND, () => void listen());
      report(read);
    }
    void listen();
    return () => {
      session.abort();
      stop();
    };
  }, [active, tags, ports]);
}
