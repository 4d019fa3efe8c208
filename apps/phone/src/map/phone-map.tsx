import {
  FIT_PADDING,
  LAYERS,
  MARKER_LAYER,
  MAX_ZOOM,
  PLAIN_STYLE,
  SOURCES,
  boundaryShapes,
  lineShapes,
  markerShapes,
  pressedMarkerId,
  reachOf,
} from '@debris/ui/map/map-layers';
import type { MapProvider, MapViewProps } from '@debris/ui/map/map-provider';
import type * as MapLibre from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { memo, useMemo, useRef } from 'react';
import { useReachableStyle } from './use-reachable-style';

interface MapParts {
  mapLibre: Pick<typeof MapLibre, 'Map' | 'Camera' | 'GeoJSONSource' | 'Layer'>;
  baseMapUrl: string | null;
}

const PADDING = { top: FIT_PADDING, right: FIT_PADDING, bottom: FIT_PADDING, left: FIT_PADDING };

export function createPhoneMap(parts: MapParts): MapProvider {
  const { Map, Camera, GeoJSONSource, Layer } = parts.mapLibre;

  /** Memoised, because the library turns a source into text each time it is drawn. */
  const Shapes = memo(function Shapes({ id, data }: { id: string; data: FeatureCollection }) {
    return (
      <GeoJSONSource id={id} data={data}>
        {LAYERS.filter(({ source }) => source === id).map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
      </GeoJSONSource>
    );
  });

  function View({ boundary, lines, markers, bounds, baseMapUrl, onPress }: MapViewProps) {
    const map = useRef<MapLibre.MapRef>(null);
    const [style, giveUpStyle] = useReachableStyle(baseMapUrl);
    const boundaryData = useMemo(() => boundaryShapes(boundary), [boundary]);
    const lineData = useMemo(() => lineShapes(lines), [lines]);
    const markerData = useMemo(() => markerShapes(markers), [markers]);

    async function press({ lngLat: [lng, lat], point: [x, y] }: MapLibre.PressEvent) {
      const inReach = await map.current?.queryRenderedFeatures(reachOf(x, y), {
        layers: [MARKER_LAYER],
      });
      onPress?.({ lat, lng }, pressedMarkerId(markers, inReach ?? [], { lat, lng }));
    }

    return (
      <Map
        ref={map}
        mapStyle={style ?? PLAIN_STYLE}
        onDidFailLoadingMap={giveUpStyle}
        onPress={({ nativeEvent }) => void press(nativeEvent)}
        attribution={style !== null}
        logo={false}
        touchRotate={false}
        touchPitch={false}
        // The default surface ignores the clipping and fades of the screens around it.
        androidView="texture"
      >
        <Camera bounds={bounds} padding={PADDING} duration={0} maxZoom={MAX_ZOOM} />
        <Shapes id={SOURCES.boundary} data={boundaryData} />
        <Shapes id={SOURCES.lines} data={lineData} />
        <Shapes id={SOURCES.markers} data={markerData} />
      </Map>
    );
  }

  return { baseMapUrl: parts.baseMapUrl, View };
}
