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

function groupBy(shapes: Shape[], keyOf: (shape: Shape, index: number) => string) {
  const groups = new Map<string, Shape[]>();
  shapes.forEach((shape, index) => {
    const key = keyOf(shape, index);
    const group = groups.get(key) ?? [];
    group.push(shape);
    groups.set(key, group);
  });
  return [...groups];
}

/**
 * The pieces of one county differ only in numbers, such as their size. A county and a city of one
 * name differ in some text too, which then tells them apart.
 */
function tellApart(name: string, namesakes: Shape[]): [string, Shape[]][] {
  const differing = [...new Set(namesakes.flatMap(keysOf))].filter(
    (key) =>
      namesakes.some(({ properties }) => typeof properties[key] === 'string') &&
      new Set(namesakes.map((shape) => textAt(shape, key))).size > 1,
  );
  const key =
    differing.find((it) => namesakes.every((shape) => isWords(textAt(shape, it)))) ?? differing[0];
  if (key === undefined) return [[name, namesakes]];
  return groupBy(namesakes, (shape) => textAt(shape, key)).flatMap(([mark, shapes]) =>
    tellApart(mark ? `${name} (${mark})` : name, shapes),
  );
}

/** A polygon is filled by the even-odd rule, so one that lists all the rings needs no assignment. */
const getFillPolygons = ({ polygons, hasUnassignedHoles }: Shape) =>
  hasUnassignedHoles ? [polygons.flat()] : polygons;

/** The areas that an admin can choose among, in order of name. */
export function areasOf(shapes: Shape[]): Area[] {
  const withGround = shapes.filter(({ polygons }) => polygons.length > 0);
  const { compare } = new Intl.Collator('en-US', { numeric: true });
  return groupBy(withGround, (shape, index) => nameOf(shape) || `Area ${index + 1}`)
    .flatMap(([name, namesakes]) => tellApart(name, namesakes))
    .map(([name, pieces]) => ({
      name,
      squareMiles: squareMilesOf(pieces.flatMap(({ polygons }) => polygons)),
      polygons: pieces.flatMap(getFillPolygons),
    }))
    .sort((a, b) => compare(a.name, b.name));
}
