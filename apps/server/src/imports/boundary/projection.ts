import type { LoosePolygon } from '@debris/core/places/boundary-shapes';
import { looksSwapped } from '@debris/core/places/coordinates';
import proj4 from 'proj4';
import { UnreadableFile } from '../import-file';

export type ToDegrees = (ring: number[][]) => number[][];

/** WGS 84 and the realisations of NAD83, which differ by less than a phone's GPS can tell. */
const IN_DEGREES = [84, 83, 4326, 4979, 4269, 4152, 4759, 6318];
const WEB_MERCATOR = [3857, 3785, 900913, 102100, 102113];
/** The code of a northern UTM zone is its number added to one of these, for WGS 84 and NAD83. */
const UTM_SERIES = [
  { base: 32600, zones: 60 },
  { base: 26900, zones: 23 },
];
const REMEDY = 'Export it in WGS 84 (EPSG:4326), or as a zipped shapefile with its .prj file.';

/**
 * The datums on the Clarke 1866 ellipsoid. Without their grid files proj4 silently skips the datum
 * shift, which is up to 100 m for NAD27, 220 m for Puerto Rico and 450 m for Old Hawaiian.
 */
const LEGACY_DATUM = /NAD_?(19)?27|American_(Datum_)?1927|Clarke[_ ]1866/i;

const isInDegreeRange = ([x = NaN, y = NaN]: number[]) => Math.abs(x) <= 180 && Math.abs(y) <= 90;

function createConverter(definition: string) {
  try {
    return proj4(definition.trim(), 'WGS84');
  } catch {
    throw new UnreadableFile(
      'The projection in the .prj file is not one that can be read. Export it in WGS 84 (EPSG:4326).',
    );
  }
}

/** `definition` is a PROJ string, an EPSG code that proj4 knows, or the WKT of a .prj file. */
export function parseProjection(definition: string): ToDegrees {
  if (LEGACY_DATUM.test(definition)) {
    throw new UnreadableFile(
      'The file is in an old datum, such as NAD27 or Old Hawaiian. Export it in NAD83 or WGS 84.',
    );
  }
  const converter = createConverter(definition);
  const isGeographic = /^\s*GEO/i.test(definition);
  return (ring) => {
    if (!isGeographic && ring.length > 0 && ring.every(isInDegreeRange)) {
      throw new UnreadableFile(
        'The coordinates are in degrees, but the file names a projection in feet or metres. Export it in WGS 84 (EPSG:4326).',
      );
    }
    return ring.map((corner) => converter.forward(corner.slice(0, 2)));
  };
}

/** Takes the name in a GeoJSON `crs`. Null where the coordinates are degrees already. */
export function getProjectionByName(name: string): ToDegrees | null {
  const shown = name.slice(0, 80);
  const code = Number(/\d+$/.exec(shown.trim())?.[0]);
  if (IN_DEGREES.includes(code)) return null;
  if (WEB_MERCATOR.includes(code)) return parseProjection('EPSG:3857');
  const utm = UTM_SERIES.find(({ base, zones }) => code > base && code <= base + zones);
  if (utm) return parseProjection(`+proj=utm +zone=${code - utm.base} +datum=WGS84`);
  throw new UnreadableFile(
    `The file's projection, ${shown}, is not one that can be read. ${REMEDY}`,
  );
}

export function assertDegrees(polygons: LoosePolygon[]): void {
  for (const ring of polygons.flat()) {
    for (const [lng = NaN, lat = NaN] of ring) {
      if (looksSwapped({ lat, lng })) {
        throw new UnreadableFile(
          `Latitude and longitude look swapped: a corner is at longitude ${lng}, latitude ${lat}. Export the file with longitude first.`,
        );
      }
      // Maps of the Pacific count longitude up to 360.
      if (!(Math.abs(lng) <= 360 && Math.abs(lat) <= 90)) {
        throw new UnreadableFile(
          `The coordinates are projected, in feet or metres (${Math.round(lng)}, ${Math.round(lat)}), and the file does not name their projection. ${REMEDY}`,
        );
      }
    }
  }
}
