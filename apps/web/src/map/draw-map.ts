import type { Point } from '@debris/core/places/point';
import {
  FIT_PADDING,
  LAYERS,
  MARKER_LAYER,
  MAX_ZOOM,
  PLAIN_STYLE,
  SOURCES,
  reachOf,
} from '@debris/ui/map/map-layers';
import type { MapBounds } from '@debris/ui/map/map-provider';
import type { Feature, FeatureCollection } from 'geojson';
import {
  Map as MapLibre,
  NavigationControl,
  ScaleControl,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';

export interface DrawnMap {
  setShapes(source: string, shapes: FeatureCollection): void;
  setBaseMap(url: string | null): void;
  fit(bounds: MapBounds): void;
  remove(): void;
}

const NO_SHAPES: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Throws where the browser has no WebGL. */
export function drawMap(
  container: HTMLElement,
  onPress: (point: Point, inReach: Feature[]) => void,
): DrawnMap {
  const shapes = new Map(Object.values(SOURCES).map((source) => [source, NO_SHAPES]));
  const withShapes = (base: StyleSpecification): StyleSpecification => ({
    ...base,
    sources: {
      ...base.sources,
      ...Object.fromEntries([...shapes].map(([id, data]) => [id, { type: 'geojson', data }])),
    },
    layers: [...base.layers, ...LAYERS],
  });

  const map = new MapLibre({
    container,
    style: withShapes(PLAIN_STYLE),
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    // Two quick presses are two corners of a boundary.
    doubleClickZoom: false,
    attributionControl: {},
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new NavigationControl({ showCompass: false }));
  map.addControl(new ScaleControl({ unit: 'imperial' }));

  // MapLibre discards its style with the WebGL context, and `getSource` throws until it reloads.
  let hasStyle = false;
  const updateSource = (data: FeatureCollection, source: string) => {
    container.ariaBusy = 'true';
    if (hasStyle) map.getSource<GeoJSONSource>(source)?.setData(data);
  };
  const plainStyleLoaded = map.once('style.load');
  map.on('style.load', () => {
    hasStyle = true;
    shapes.forEach(updateSource);
  });
  map.on('webglcontextlost', () => (hasStyle = false));
  map.on('idle', () => (container.ariaBusy = 'false'));
  // A style or tile that is out of reach leaves the plain background, which is not a fault.
  map.on('error', () => {});
  map.on('click', ({ point: { x, y }, lngLat }) => {
    const { lat, lng } = lngLat.wrap();
    const inReach = map.queryRenderedFeatures(reachOf(x, y), { layers: [MARKER_LAYER] });
    onPress({ lat, lng }, inReach);
  });

  let baseMapUrl: string | null = null;
  return {
    setShapes(source, data) {
      shapes.set(source, data);
      updateSource(data, source);
    },
    async setBaseMap(url) {
      if (url === baseMapUrl) return;
      baseMapUrl = url;
      // MapLibre keeps a loaded style on screen until its replacement has arrived.
      await plainStyleLoaded;
      map.setStyle(url ?? PLAIN_STYLE, { transformStyle: (_, base) => withShapes(base) });
    },
    fit: (bounds) => map.fitBounds(bounds, { padding: FIT_PADDING, animate: false }),
    remove: () => map.remove(),
  };
}
