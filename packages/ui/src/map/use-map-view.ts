import type { Point } from '@debris/core/places/point';
import { useDeferredValue, useState } from 'react';
import { useBoundary, useDataStatus } from '../app/use-data';
import { boundsOf } from './bounds';
import type { MapBounds } from './map-provider';

type Target = 'all' | 'here';

/** A map moves only when its bounds change, so asking for the same view again shifts it by this. */
const HAIR = 1e-7;

/** The view stays where the user left it, except when asked or when the project has just loaded. */
export function useMapView(places: readonly Point[], here: Point | null) {
  const boundary = useBoundary();
  // Deferred like the tickets, so that both arrive in one render.
  const loading = useDeferredValue(useDataStatus().loading);
  const [bounds, setBounds] = useState(() => boundsOf(places, boundary));
  const [wanted, show] = useState<Target | null>(loading ? 'all' : null);
  const [fitted, setFitted] = useState(boundary);

  function moveTo([west, ...rest]: MapBounds) {
    setBounds([west === bounds[0] ? west + HAIR : west, ...rest]);
    setFitted(boundary);
    show(null);
  }
  if (wanted === 'here' && here) moveTo(boundsOf([here]));
  else if ((wanted === 'all' && !loading) || fitted !== boundary) {
    moveTo(boundsOf(places, boundary));
  }

  return { bounds, show };
}
