import type { NfcState } from '@debris/client/ports/tags';
import type { TagResult } from '@debris/client/tags/create-tags';
import type { TagCode } from '@debris/core/codes/code';
import { SECOND } from '@debris/core/time';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useClient } from '../app/client-context';

/** Android's quick settings switch NFC without the app ever leaving the foreground. */
const POLL_INTERVAL = 2 * SECOND;

/** Null until the system has answered. */
export function useNfcState(): NfcState | null {
  const { tags, ports } = useClient();
  const [state, setState] = useState<NfcState | null>(null);

  useFocusEffect(
    useCallback(() => {
      let cancelTimer = () => {};
      function pollState() {
        tags.state().then(setState, () => setState('absent'));
        cancelTimer = ports.clock.after(POLL_INTERVAL, pollState);
      }
      pollState();
      return () => cancelTimer();
    }, [tags, ports]),
  );

  return state;
}

export type TagRead = TagResult<{ code: TagCode }>;

interface TagListenerProps {
  listening: boolean;
  onRead(read: TagRead): void;
}

/**
 * Reads tags in a loop while `listening` is true and the screen is focused. It is a component
 * rather than a hook, so that a change of focus does not render the whole screen.
 */
export function TagListener({ listening, onRead }: TagListenerProps): null {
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

  return null;
}
