import type { MapProvider } from '@debris/ui/map/map-provider';
import { MapView } from '../map/map-view';

export function createBrowserMap(baseMapUrl: string | null): MapProvider {
  // MapLibre is a separate chunk, preloaded so that the map opens offline. On failure `MapView`
  // requests it again and shows the error.
  import('../map/draw-map').catch(() => {});
  return { baseMapUrl, View: MapView };
}
