import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, it } from 'vitest';
import {
  boundaryShapes,
  LAYERS,
  lineShapes,
  markerShapes,
  PLAIN_STYLE,
  pressedMarkerId,
  SOURCES,
} from './map-layers';

const at = (lng) => ({ lat: 26, lng });

it('is a valid MapLibre style', () => {
  const source = { type: 'geojson', data: boundaryShapes(null) };
  const sources = Object.fromEntries(Object.values(SOURCES).map((id) => [id, source]));
  const layers = [...PLAIN_STYLE.layers, ...LAYERS];
  expect(validateStyleMin({ ...PLAIN_STYLE, sources, layers })).toEqual([]);
});

it('leaves out a line until it has two points', () => {
  const { features } = lineShapes([{ points: [at(-81)] }, { points: [at(-81), at(-82)] }]);
  expect(features.map(({ geometry }) => geometry.coordinates.flat())).toEqual([[-81, 26, -82, 26]]);
});

it('presses the nearest marker in reach, and the top one of a pile', () => {
  const markers = [
    { id: 'under', ...at(-81) },
    { id: 'over', ...at(-81) },
    { id: 'beside', ...at(-81.001) },
  ];
  const inReach = markerShapes(markers).features;
  expect(pressedMarkerId(markers, inReach, at(-81.0001))).toBe('over');
  expect(pressedMarkerId(markers, inReach, at(-81.0009))).toBe('beside');
  expect(pressedMarkerId(markers, [], at(-82))).toBeNull();
});
