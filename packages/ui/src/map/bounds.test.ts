import { expect, test } from 'vitest';
import { boundsOf } from './bounds';

const box = (west, south, east, north) => [
  [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ],
];
const boundary = (...coordinates) => ({ type: 'MultiPolygon', coordinates });

test('the view takes in the boundary and a ticket outside it', () => {
  const county = boundary(box(-82.3, 26.3, -81.5, 26.8));
  expect(boundsOf([{ lat: 26.1, lng: -81.8 }], county)).toEqual([-82.3, 26.1, -81.5, 26.8]);
});

test('islands on both sides of the 180th meridian do not show the whole world', () => {
  const islands = boundary(box(172, 52, 179, 53), box(-179, 51, -166, 54));
  expect(boundsOf([], islands)).toEqual([172, 51, 194, 54]);
});

test('an area across the prime meridian stays in one piece', () => {
  expect(boundsOf([], boundary(box(-1, 51, 1, 52)))).toEqual([-1, 51, 1, 52]);
});

test('a lone point gets about a kilometre around it', () => {
  expect(boundsOf([{ lat: 26, lng: -81 }])).toEqual([-81.005, 25.995, -80.995, 26.005]);
});
