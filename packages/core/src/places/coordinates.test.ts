import { expect, test } from 'vitest';
import { formatPoint, looksSwapped, parseDegrees, parsePoint } from './coordinates';

test.each([
  '26.64, -81.87',
  '26.64,-81.87',
  ' (26.64  −81.87) ',
  '26.64\t-81.87',
  '26,64; -81,87',
  '26,64, -81,87',
  '26.64° N, 81.87° W',
  '81.87W 26.64N',
  'N26.64 W81.87',
  'N 26.64 W 81.87',
  '26.64 N 81.87 W',
  `26°38'24.0"N 81°52'12.0"W`,
  '26° 38′ 24″ N, 81° 52′ 12″ W',
  `N 26° 38.4' W 81° 52.2'`,
  'Lat: 26.64 Long: -81.87',
  'lng=-81.87, lat=26.64',
  'https://maps.example/maps/@26.64,-81.87,17z',
  'https://maps.example/place/Yard/@26.1,-81.1,9z/data=!3d26.64!4d-81.87',
  'https://maps.example/?ll=26.64%2C-81.87',
  'geo:26.64,-81.87',
])('reads %s', (typed) => {
  expect(parsePoint(typed)).toEqual({ lat: 26.64, lng: -81.87 });
});

test.each([
  '',
  '26.64',
  '26,64',
  '26 38 24 12',
  '26.64N 81.87N',
  '1500 Monroe St',
  'https://maps.example/x7',
])('does not guess at "%s"', (typed) => expect(parsePoint(typed)).toBeNull());

test.each(['26 61 N', '-26.6 N', '26.5 30', '26.6 W', '1e1'])('%s is no latitude', (typed) => {
  expect(parseDegrees(typed, 'lat')).toBeNull();
});

test('what is shown reads back the same', () => {
  for (const point of [
    { lat: 26, lng: -81 },
    { lat: 1e-7, lng: -81.1234567 },
  ]) {
    expect(parsePoint(formatPoint(point))).toEqual(point);
  }
});

test('Florida and Guam look swapped only when they are', () => {
  for (const [lat, lng] of [
    [26.6, -81.9],
    [13.4, 144.8],
  ]) {
    expect([looksSwapped({ lat, lng }), looksSwapped({ lat: lng, lng: lat })]).toEqual([
      false,
      true,
    ]);
  }
});
