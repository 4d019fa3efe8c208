import { useEffect, useState } from 'react';
import { useClient } from './client-context';

/**
 * Returns `value` one task late, so that what depends on it renders in a task of its own. Unlike
 * `useDeferredValue`, that render is never abandoned, which FlashList requires: it mutates its
 * layout while rendering.
 */
export function useNextTaskValue<Value>(value: Value): Value {
  const { clock } = useClient().ports;
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => clock.after(0, () => setDelayedValue(value)), [clock, value]);
  return delayedValue;
}
