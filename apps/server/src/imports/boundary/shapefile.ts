import { combine, parseDbf, parseShp } from 'shpjs';

const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** From the start of a record's content, after its shape type and bounding box. */
const RING_COUNT_OFFSET = 36;
/** Polygon, PolygonZ and PolygonM. */
const POLYGON_TYPES = [5, 15, 25];

function countDeclaredRings(shp: Buffer): number {
  let ringCount = 0;
  let recordOffset = FILE_HEADER_BYTES;
  // The format gives lengths in 16-bit words.
  const fileLength = 2 * shp.readUInt32BE(24);
  while (recordOffset < fileLength) {
    const contentOffset = recordOffset + RECORD_HEADER_BYTES;
    if (POLYGON_TYPES.includes(shp.readInt32LE(contentOffset))) {
      ringCount += shp.readInt32LE(contentOffset + RING_COUNT_OFFSET);
    }
    recordOffset = contentOffset + 2 * shp.readUInt32BE(recordOffset + 4);
  }
  return ringCount;
}

function getRings(geometry: ReturnType<typeof parseShp>[number] | null) {
  if (geometry?.type === 'Polygon') return geometry.coordinates;
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
}

/**
 * Returns a FeatureCollection in the file's own projection. Throws where shpjs would silently drop
 * rings: those of a truncated record, and counter-clockwise ones outside every clockwise one.
 */
export function parseShapefile(shp: Uint8Array, dbf?: Uint8Array, cpg?: Uint8Array) {
  const shpBuffer = Buffer.from(shp);
  const geometries = parseShp(shpBuffer);
  const parsedCount = geometries.flatMap(getRings).length;
  const declaredCount = countDeclaredRings(shpBuffer);
  if (parsedCount !== declaredCount) {
    throw new Error(`shp declares ${declaredCount} rings, but ${parsedCount} were parsed`);
  }
  return combine([geometries, dbf ? parseDbf(Buffer.from(dbf), Buffer.from(cpg ?? [])) : []]);
}
