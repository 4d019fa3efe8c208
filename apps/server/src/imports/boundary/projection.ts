import type { LoosePolygon } from '@debris/core/places/boundary-shapes';
import { looksSwapped } from '@debris/core/places/coordinates';
import proj4 from 'proj4';
import { UnreadableFile } from '../import-file';

export type ToDegrees = (corner: number[]) => number[];

/** WGS 84 and the realisations of NAD83, which differ by less than a phone's GPS can tell. */
const IN_DEGREES = [84, 83, 4326, 4979, 4269, 4152, 4759, 6318];
const WEB_MERCATOR = [3857, 3785, 900913, 102100, 102113];
/** The code of a northern UTM zone is its number added to one of these, for WGS 84 and NAD83. */
const UTM_SERIES = [
  { base: 32600, zones: 60 },
  { base: 26900, zones: 23 },
];
const REMEDY = 'Export it in WGS 84 (EPSG:4326), or as a zipped shapefile with its .prj file.';

/** Takes a PROJ string, or the text of a .prj file. */
export function projectionFrom(definition: string): ToDegrees {
  // Without the survey grids, proj4 would leave this datum up to 100 m off and say nothing.
  if (/NAD_?(19)?27|American_(Datum_)?1927/i.test(definition)) {
    throw new UnreadableFile('The file is in the old NAD27 datum. Export it in NAD83 or WGS 84.');
  }
  try {
    const converter = proj4(definition.trim(), 'WGS84');
    return (corner) => converter.forward(corner.slice(0, 2));
  } catch {
    throw new UnreadableFile(
      'The projection in the .prj file is not one that can be read. Export it in WGS 84 (EPSG:4326).',
    );
  }
}

/** Takes the name in a GeoJSON `crs`. Null where the coordinates are degrees already. */
export function projectionNamed(name: string): ToDegrees | null {
  const shown = name.slice(0, 80);
  const code = Number(/\d+$/.exec(shown.trim())?.[0]);
  if (IN_DEGREES.includes(code)) return null;
  if (WEB_MERCATOR.includes(code)) return projectionFrom('EPSG:3857');
  const utm = UTM_SERIES.find(({ base, zones }) => code > base && code <= base + zones);
  if (utm) return projectionFrom(`+proj=utm +zone=${code - utm.base} +datum=WGS84`);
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
