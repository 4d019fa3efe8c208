import type { TagResult } from '@debris/client/tags/create-tags';
import type { TagFailure } from '@debris/client/tags/tag-faults';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/** One tag write at a time, given up when its screen is left so that it meets no other truck. */
export function useTagWrite() {
  const session = useRef<AbortController | null>(null);
  const [waiting, setWaiting] = useState(false);
  const [failure, setFailure] = useState<TagFailure | null>(null);
  const cancel = useCallback(() => session.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function start(write: (signal: AbortSignal) => Promise<TagResult>): Promise<boolean> {
    if (session.current) return false;
    session.current = new AbortController();
    setFailure(null);
    setWaiting(true);
    const result = await write(session.current.signal);
    session.current = null;
    setWaiting(false);
    if (!result.ok && result.fault !== 'cancelled') setFailure(result);
    return result.ok;
  }

  return { waiting, failure, start, cancel };
}

export type TagWrite = ReturnType<typeof useTagWrite>;
