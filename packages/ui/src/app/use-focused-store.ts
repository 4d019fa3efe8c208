import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore, type StoreApi } from 'zustand';

/**
 * Like `useStore`, but keeps the last value while the screen is not focused. Covered screens stay
 * mounted, and would otherwise render on every save and pull.
 */
export function useFocusedStore<State, Value extends object>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const lastValue = useRef<Value>(null);
  return useStore(store, (state) => {
    if (isFocused || !lastValue.current) lastValue.current = selectValue(state);
    return lastValue.current;
  });
}
