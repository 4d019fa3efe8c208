import { boundarySchema, isOutside } from '@debris/core/places/boundary';
import { expect, test } from 'vitest';
import { bytesOf, createShapefile, shoreOf, zipOf } from '../../../../../test/support/import-files';
import { readBoundary } from './read-boundary';

const box = (west, south, east, north) => [
  [west, south],
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];
const polygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
const feature = (geometry, properties = null) => ({ type: 'Feature', geometry, properties });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const declared = (name, ring) => ({
  ...collection(feature(polygon(ring))),
  crs: { type: 'name', properties: { name } },
});

function read(content, areas = 'all') {
  const isFile = typeof content === 'string' || content instanceof Uint8Array;
  return readBoundary(bytesOf(isFile ? content : JSON.stringify(content)), { areas });
}

const RING = box(-82, 26, -81, 27);
const MERCATOR = box(-9128198.245, 2999080.943, -9016878.754, 3123471.749);
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document xsi:schemaLocation="a b"><Placemark><name>Lee</name><Polygon><outerBoundaryIs><LinearRing><coordinates>
  ${RING.map((corner) => `${corner},0`).join('\n')}
</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></Document></kml>`;
const WGS_84 =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const OLD_HAWAIIAN =
  'GEOGCS["GCS_Old_Hawaiian",DATUM["D_Old_Hawaiian",SPHEROID["Clarke_1866",6378206.4,294.9786982]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';
const FLORIDA_WEST_FEET =
  'PROJCS["NAD_1983_StatePlane_Florida_West_FIPS_0902_Feet",GEOGCS["GCS_North_American_1983",DATUM["D_North_American_1983",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",656166.6666666665],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-82.0],PARAMETER["Scale_Factor",0.9999411764705882],PARAMETER["Latitude_Of_Origin",24.33333333333333],UNIT["Foot_US",0.3048006096012192]]';
/** Its south-west corner is the projection's origin, 24° 20′ N 82° W. */
const { shp, dbf } = createShapefile('Zone Peña', box(656166.6667, 0, 756166, 100000));

test.each(
  Object.entries({
    'a bare geometry': polygon(RING),
    'a ring left open': polygon(RING.slice(0, -1)),
    'a feature with heights': feature(polygon(RING.map((corner) => [...corner, 3]))),
    'a collection with a label and an empty feature': collection(
      feature({ type: 'Point', coordinates: [-81.5, 26.5] }),
      feature(null),
      feature({ type: 'GeometryCollection', geometries: [polygon(RING)] }),
    ),
    'a byte order mark': `\ufeff${JSON.stringify(polygon(RING))}`,
    NAD83: declared('urn:ogc:def:crs:EPSG::4269', RING),
    CRS84: declared('urn:ogc:def:crs:OGC:1.3:CRS84', RING),
    'Web Mercator': declared('EPSG:3857', MERCATOR),
    KML,
    'a shapefile in degrees': zipOf({ 'a.shp': createShapefile('Lee', RING).shp, 'a.prj': WGS_84 }),
    'a shapefile in Web Mercator': zipOf({
      'a.shp': createShapefile('Lee', MERCATOR).shp,
      'a.prj': `PROJCS["WGS_1984_Web_Mercator_Auxiliary_Sphere",${WGS_84},PROJECTION["Mercator_Auxiliary_Sphere"],PARAMETER["False_Easting",0.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",0.0],PARAMETER["Standard_Parallel_1",0.0],PARAMETER["Auxiliary_Sphere_Type",0.0],UNIT["Meter",1.0]]`,
    }),
    'KML with spaces after commas': KML.replace('-81,27,0', '-81, 27, 0'),
    KMZ: zipOf({ 'doc.kml': KML }),
  }),
)('%s gives the same boundary', (_, content) => {
  const corners = boundarySchema.parse(read(content).boundary).coordinates.flat(2);
  expect(new Set(corners.map(String))).toEqual(new Set(RING.map(String)));
});

test('a zipped shapefile is placed by its projection', () => {
  const { areas, boundary } = read(
    zipOf({
      'gis/Zone.SHP': shp,
      'gis/zone.dbf': dbf,
      'gis/zone.prj': FLORIDA_WEST_FEET,
      '__MACOSX/gis/._Zone.SHP': 'x',
    }),
  );
  expect(boundary.coordinates.flat(2)).toContainEqual([-82, 24.3333333]);
  expect(areas).toEqual([
    { name: 'Zone Peña', squareMiles: expect.closeTo((100000 / 5280) ** 2, -0.5) },
  ]);
});

test('a shapefile hole inside the bounding box of a neighbouring part stays a hole', () => {
  const mainland = [
    [-82, 26],
    [-82, 27],
    [-81, 26],
    [-82, 26],
  ];
  const island = [
    [-81.8, 26.9],
    [-81.1, 26.9],
    [-81.1, 26.2],
    [-81.8, 26.9],
  ];
  const holeInMainland = box(-81.7, 26.3, -81.6, 26.4).reverse();

  const { boundary } = read(
    zipOf({ 'a.shp': createShapefile('Lee', mainland, holeInMainland, island).shp }),
  );

  expect(isOutside(boundary, { lng: -81.65, lat: 26.35 })).toBe(true);
  expect(isOutside(boundary, { lng: -81.9, lat: 26.1 })).toBe(false);
  expect(isOutside(boundary, { lng: -81.2, lat: 26.8 })).toBe(false);
});

test('areas are chosen by name, with pieces together and namesakes apart', () => {
  const named = (NAME, KIND, west) =>
    feature(polygon(box(west, 38, west + 1, 39)), { ID: west, STATE_NAME: 'Virginia', NAME, KIND });
  const file = collection(
    named('Fairfax', 'County', -70),
    named('Fairfax', 'city', -72),
    named('Arlington', 'County', -74),
    named('Fairfax', 'County', -76),
  );
  const unchosen = read(file, '000');
  expect(unchosen.areas.map(({ name }) => name)).toEqual([
    'Arlington',
    'Fairfax (city)',
    'Fairfax (County)',
  ]);
  expect(unchosen.boundary).toBeNull();
  const { boundary } = read(file, '001');
  const outside = [-69.5, -71.5, -73.5, -75.5].map((lng) =>
    isOutside(boundary, { lng, lat: 38.5 }),
  );
  expect(outside).toEqual([false, true, true, false]);
});

const nested = (depth) =>
  depth === 0 ? polygon(RING) : { type: 'GeometryCollection', geometries: [nested(depth - 1)] };

test.each([
  ['does not name their projection', polygon(MERCATOR)],
  ['does not name their projection', zipOf({ 'zone.shp': shp })],
  ['The projection in the .prj file', zipOf({ 'zone.shp': shp, 'zone.prj': 'local grid' })],
  ['NAD27', zipOf({ 'zone.shp': shp, 'zone.prj': FLORIDA_WEST_FEET.replaceAll('1983', '1927') })],
  ['old datum', zipOf({ 'zone.shp': shp, 'zone.prj': OLD_HAWAIIAN })],
  ['in degrees, but the file names a projection', declared('EPSG:3857', RING)],
  ['shapefile is damaged', zipOf({ 'zone.shp': shp.subarray(0, -8) })],
  [
    'shapefile is damaged',
    zipOf({ 'zone.shp': createShapefile('Stray hole', RING, box(-80, 26, -79, 27).reverse()).shp }),
  ],
  ['KML file is damaged', KML.replace('-81,27,0', '-81;27')],
  ['EPSG:2237, is not one that can be read', declared('EPSG:2237', MERCATOR)],
  ['Zip it with its .prj', shp],
  ['look swapped', polygon(box(26, -82, 27, -81))],
  ['look swapped', polygon(box(29, -96, 30, -95))],
  ['only lines', { type: 'LineString', coordinates: RING }],
  ['only points', { type: 'MultiPoint', coordinates: RING }],
  ['no shapes', collection()],
  ['enclose no ground', polygon(box(-82, 26, -82, 27))],
  ['not rings of number pairs', { type: 'Polygon', coordinates: RING }],
  ['Esri JSON', { spatialReference: { wkid: 4326 }, features: [] }],
  ['cut short', JSON.stringify(polygon(RING)).slice(0, -4)],
  ['cut short', KML.slice(0, -90)],
  ['only links to a map', '<kml><NetworkLink/></kml>'],
  ['file geodatabase', zipOf({ 'county.gdb/a0001.gdbtable': 'x' })],
  ['not a map file', 'name,lat,lng'],
  ['more than 10 deep', nested(12)],
  ['the limit is 200,000', shoreOf(200_001)],
])('a file is refused with "%s"', (message, content) => {
  expect(() => read(content)).toThrow(message);
});
