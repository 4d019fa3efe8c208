import type { MapProvider } from '@debris/ui/map/map-provider';
import { MapView } from '../map/map-view';

export function createBrowserMap(baseMapUrl: string | null): MapProvider {
  return { baseMapUrl, View: MapView };
}
