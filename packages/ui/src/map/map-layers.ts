import type { Boundary } from '@debris/core/places/boundary';
import { nearestFirst, type Point } from '@debris/core/places/point';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import { colors } from '../kit/theme';
import type { MapLine, MapMarker } from './map-provider';

/** Needs no network: no tiles, sprites or fonts. */
export const PLAIN_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'plain', type: 'background', paint: { 'background-color': colors.ground } }],
} satisfies StyleSpecification;

/** The prefix keeps these apart from a base map's own names, among which "boundary" is common. */
export const SOURCES = {
  boundary: 'debris-boundary',
  lines: 'debris-lines',
  markers: 'debris-markers',
};

export const MARKER_LAYER = 'debris-markers';

/** From the bottom up. */
export const LAYERS = [
  {
    id: 'debris-boundary-fill',
    type: 'fill',
    source: SOURCES.boundary,
    paint: { 'fill-color': colors.blue, 'fill-opacity': 0.1 },
  },
  {
    id: 'debris-boundary-edge',
    type: 'line',
    source: SOURCES.boundary,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': colors.blue, 'line-width': 2 },
  },
  {
    id: 'debris-lines',
    type: 'line',
    source: SOURCES.lines,
    layout: { 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': 3 },
  },
  {
    id: MARKER_LAYER,
    type: 'circle',
    source: SOURCES.markers,
    layout: { 'circle-sort-key': ['get', 'order'] },
    paint: {
      'circle-color': ['get', 'fill'],
      'circle-radius': ['get', 'radius'],
      'circle-stroke-color': ['get', 'stroke'],
      'circle-stroke-width': 2,
    },
  },
] satisfies LayerSpecification[];

/** In screen points: the margin around fitted bounds, and how far a thumb may miss a marker. */
export const FIT_PADDING = 24;
const PRESS_REACH = 20;

export const MAX_ZOOM = 19;

const feature = (geometry: Geometry, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});
const collection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
const position = ({ lng, lat }: Point) => [lng, lat];

export function boundaryShapes(boundary: Boundary | null): FeatureCollection {
  return collection(boundary ? [feature(boundary)] : []);
}

/** MapLibre on a phone rejects the whole source over a line of one point. */
export function lineShapes(lines: MapLine[]): FeatureCollection {
  return collection(
    lines
      .filter(({ points }) => points.length > 1)
      .map(({ points, color }) =>
        feature({ type: 'LineString', coordinates: points.map(position) }, { color }),
      ),
  );
}

export function markerShapes(markers: MapMarker[]): FeatureCollection {
  return collection(
    markers.map(({ id, fill, stroke, radius, ...point }, order) =>
      feature({ type: 'Point', coordinates: position(point) }, { id, fill, stroke, radius, order }),
    ),
  );
}

/** The corners of the box around a press in which to look for markers. */
export function reachOf(x: number, y: number): [[number, number], [number, number]] {
  return [
    [x - PRESS_REACH, y - PRESS_REACH],
    [x + PRESS_REACH, y + PRESS_REACH],
  ];
}

/** Of the markers within reach of a press, the nearest; of several in one place, the top one. */
export function pressedMarkerId(
  markers: MapMarker[],
  inReach: Pick<Feature, 'properties'>[],
  press: Point,
): string | null {
  const ids = new Set<unknown>(inReach.map(({ properties }) => properties?.id));
  const topFirst = markers.filter(({ id }) => ids.has(id)).reverse();
  return nearestFirst(topFirst, press)[0]?.id ?? null;
}
