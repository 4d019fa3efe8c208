import { compareNames } from '@debris/core/compare-names';
import { groupBy } from '@debris/core/group-by';
import { squareMilesOf, type LoosePolygon } from '@debris/core/places/boundary-shapes';
import type { Shape } from './geojson';

interface Area {
  name: string;
  squareMiles: number;
  polygons: LoosePolygon[];
}

/** Where offices keep a feature's name, the likeliest first. NAMELSAD is the Census Bureau's. */
const NAME_KEYS = [
  /^namelsad\d*$/i,
  /^name\d*$/i,
  /^(?!state|st_).*name/i,
  /label|title|district|city|muni|town|place|zone|county|parish/i,
];
/** What KML and GIS programs add for their own use. */
const BOOKKEEPING = /^(style|stroke|fill|icon|label-|description|visibility|created|last_edit)/i;
const LONGEST_NAME = 80;

function textAt({ properties }: Shape, key: string): string {
  const value = properties[key];
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value).trim().slice(0, LONGEST_NAME);
}

const keysOf = (shape: Shape) =>
  Object.keys(shape.properties).filter((key) => !BOOKKEEPING.test(key) && textAt(shape, key));

const isWords = (text: string) => /^\p{L}[^\d]*$/u.test(text);

function nameOf(shape: Shape): string {
  const keys = keysOf(shape);
  const likely = NAME_KEYS.flatMap((pattern) => keys.filter((key) => pattern.test(key)));
  const hasLetters = (key: string) => /\p{L}/u.test(textAt(shape, key));
  const key = likely.find(hasLetters) ?? likely[0] ?? keys.find(hasLetters);
  if (key === undefined) return '';
  return hasLetters(key) ? textAt(shape, key) : `${key} ${textAt(shape, key)}`;
}

/**
 * Splits `shapes`, which share `name`, by a text property that differs, such as county or city.
 * Shapes that differ only in numeric properties are parts of one area.
 */
function disambiguateShapes(name: string, shapes: Shape[]): [string, Shape[]][] {
  const differingKeys = [...new Set(shapes.flatMap(keysOf))].filter(
    (key) =>
      shapes.some(({ properties }) => typeof properties[key] === 'string') &&
      new Set(shapes.map((shape) => textAt(shape, key))).size > 1,
  );
  const key =
    differingKeys.find((it) => shapes.every((shape) => isWords(textAt(shape, it)))) ??
    differingKeys[0];
  if (key === undefined) return [[name, shapes]];
  return [...groupBy(shapes, (shape) => textAt(shape, key))].flatMap(([value, group]) =>
    disambiguateShapes(value ? `${name} (${value})` : name, group),
  );
}

/** A polygon is filled by the even-odd rule, so one that lists all the rings needs no assignment. */
const getFillPolygons = ({ polygons, hasUnassignedHoles }: Shape) =>
  hasUnassignedHoles ? [polygons.flat()] : polygons;

/** The areas that an admin can choose among, in order of name. */
export function listAreas(shapes: Shape[]): Area[] {
  const polygonShapes = shapes.filter(({ polygons }) => polygons.length > 0);

  const shapesByName = groupBy(
    polygonShapes,
    (shape, index) => nameOf(shape) || `Area ${index + 1}`,
  );
  return [...shapesByName]
    .flatMap(([name, group]) => disambiguateShapes(name, group))
    .map(([name, pieces]) => ({
      name,
      squareMiles: squareMilesOf(pieces.flatMap(({ polygons }) => polygons)),
      polygons: pieces.flatMap(getFillPolygons),
    }))
    .sort((a, b) => compareNames(a.name, b.name));
}
