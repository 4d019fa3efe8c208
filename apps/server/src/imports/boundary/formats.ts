import { isZip, startsWith, textOf, UnreadableFile, unzip, type ZipEntry } from '../import-file';
import { readGeoJsonShapes, type Shape } from './geojson';
import { parseKml } from './kml';
import { parseProjection } from './projection';
import { parseShapefile } from './shapefile';

const SHAPEFILE = '0000270a';
const FORMATS = 'Choose GeoJSON, KML, KMZ or a zipped shapefile.';

function parsedAs<T>(format: string, parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new UnreadableFile(`This ${format} is damaged or cut short. Export it again.`);
  }
}

function readKmlShapes(text: string): Shape[] {
  const collection = parsedAs('KML file', () => parseKml(text));
  // The frame of a picture or of a link comes as a polygon too, marked with this property.
  const placemarks = collection.features.filter((it) => !it.properties?.['@geometry-type']);
  if (placemarks.length === 0 && text.includes('<NetworkLink')) {
    throw new UnreadableFile('This KML only links to a map kept elsewhere. Export the map itself.');
  }
  return readGeoJsonShapes(placemarks);
}

function shapesInText(bytes: Uint8Array): Shape[] {
  const text = textOf(bytes).trim();
  if (text === '') throw new UnreadableFile('This file is empty.');
  if (/^[{[]/.test(text))
    return readGeoJsonShapes(parsedAs('GeoJSON file', () => JSON.parse(text)));
  if (/<(kml|Placemark)\b/.test(text)) return readKmlShapes(text);
  throw new UnreadableFile(`This is not a map file. ${FORMATS}`);
}

function readShapefileShapes(shp: ZipEntry, entries: ZipEntry[]): Shape[] {
  const [prj, dbf, cpg] = ['prj', 'dbf', 'cpg'].map((extension) => {
    const wanted = shp.name.toLowerCase().replace(/shp$/, extension);
    return entries.find(({ name }) => name.toLowerCase() === wanted)?.bytes;
  });
  const collection = parsedAs('shapefile', () => parseShapefile(shp.bytes, dbf, cpg));
  // shpjs would project too, but it passes over a projection that it cannot read.
  const shapes = readGeoJsonShapes(collection, prj ? parseProjection(textOf(prj)) : null);
  // shpjs assigns a hole by bounding box, so it can land on a neighbouring outer ring.
  return shapes.map((shape) => ({ ...shape, hasUnassignedHoles: true }));
}

function shapesInZip(bytes: Uint8Array): Shape[] {
  const entries = unzip(bytes);
  const layers = entries.filter(({ name }) => /\.(shp|kml|geojson)$/i.test(name));
  if (layers.length === 0) {
    const isDatabase = entries.some(({ name }) => /\.gdb\//i.test(name));
    const holds = isDatabase ? 'a file geodatabase' : 'no .shp, .kml or .geojson file';
    throw new UnreadableFile(`This zip holds ${holds}. ${FORMATS}`);
  }
  return layers.flatMap((file) => {
    const isShapefile = /\.shp$/i.test(file.name);
    const shapes = isShapefile ? readShapefileShapes(file, entries) : shapesInText(file.bytes);
    if (layers.length === 1) return shapes;
    const layer = file.name.replace(/^.*\/|\.\w+$/g, '');
    return shapes.map((shape) => ({ ...shape, properties: { ...shape.properties, layer } }));
  });
}

/** Goes by content, since people rename files. */
export function shapesIn(bytes: Uint8Array): Shape[] {
  if (startsWith(bytes, SHAPEFILE)) {
    throw new UnreadableFile(
      'A .shp file alone has no projection. Zip it with its .prj and .dbf files, and choose the zip.',
    );
  }
  return isZip(bytes) ? shapesInZip(bytes) : shapesInText(bytes);
}
