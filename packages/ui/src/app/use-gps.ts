import type { Gps } from '@debris/core/places/gps';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useClient } from './client-context';

const NOT_WATCHING: Gps = { state: 'searching', position: null };

/** Watches the position while the screen is in front. */
export function useGps(wanted = true): Gps {
  const { gps } = useClient();
  const watching = useIsFocused() && wanted;
  useEffect(() => (watching ? gps.watch() : undefined), [gps, watching]);
  return useStore(gps.store, (state) => (watching ? state.gps : NOT_WATCHING));
}
