import type { ImportChoices } from '@debris/core/imports/preview';
import {
  MAX_IMPORTED_SITES,
  siteIdentity,
  type SiteImport,
} from '@debris/core/imports/site-import';
import { parseDecimal } from '@debris/core/input/decimal';
import { looksSwapped, parseDegrees, parsePoint } from '@debris/core/places/coordinates';
import { METRES_PER_MILE, type Point } from '@debris/core/places/point';
import { SETUP_VALUES } from '@debris/core/setup/rows';
import { aboutCell, checked, readYesOrNo, saysNothing, vocabulary } from './table/cells';
import type { Column, Fail, TableFormat } from './table/format';
import { readTable } from './table/read-table';

const RULES = SETUP_VALUES.site.shape;

const COLUMNS = {
  name: {
    label: 'Name',
    names: ['site name', 'site', 'location name', 'facility name', 'facility'],
    required: true,
  },
  kind: { label: 'Kind', names: ['site kind', 'site type', 'type', 'use'], required: true },
  lat: { label: 'Latitude', names: ['lat', 'lat dd', 'y'], required: true, unless: 'point' },
  lng: {
    label: 'Longitude',
    names: ['lng', 'lon', 'long', 'lon dd', 'long dd', 'x'],
    required: true,
    unless: 'point',
  },
  point: { label: 'Coordinates', names: ['lat long', 'lat lng', 'lat lon', 'gps', 'position'] },
  radius: {
    label: 'Radius',
    names: ['m', 'meters', 'metres', 'ft', 'feet', 'km', 'mi', 'miles'].flatMap((unit) => [
      `radius ${unit}`,
      `radius in ${unit}`,
    ]),
  },
  temporary: { label: 'Temporary', names: ['temp', 'is temporary', 'temporary site'] },
  weighs: { label: 'Scale', names: ['weighs', 'has scale', 'scales', 'by weight'] },
  active: { label: 'Active', names: ['is active', 'in use'] },
} satisfies Record<string, Column>;
type Cells = Record<keyof typeof COLUMNS, string>;

const kindOf = vocabulary({
  loading: ['load', 'pickup', 'collection', 'zone', 'right of way', 'ROW', 'origin'],
  disposal: ['dump', 'tower', 'destination'],
  temporary: ['temporary disposal', 'debris management', 'DMS', 'TDMS', 'TDSR', 'TDSRS'],
  final: ['final disposal', 'landfill', 'FDS'],
});

const unitOf = vocabulary({
  m: ['meter', 'meters', 'metre', 'metres'],
  ft: ['foot', 'feet'],
  yd: ['yard', 'yards'],
  km: ['kilometers', 'kilometres'],
  mi: ['mile', 'miles'],
});
const METRES_IN = { m: 1, ft: 0.3048, yd: 0.9144, km: 1000, mi: METRES_PER_MILE };

function readRadius(cell: string, heading: string, fail: Fail): number | undefined {
  if (saysNothing(cell)) return undefined;
  const [, number = '', unitInCell] = /^([\d.,]*) ?(.*)$/.exec(cell) ?? [];
  const unitInHeading = heading
    .split(/radius(?:in)?|[\W_]+/i)
    .map(unitOf)
    .find(Boolean);
  const unit = unitInCell ? unitOf(unitInCell) : (unitInHeading ?? 'm');
  const hundredths = parseDecimal(number, 2);
  if (hundredths === null || !unit) {
    return fail(`${aboutCell('Radius', cell)}: write a distance, such as 300 or 1000 ft.`);
  }
  const value = Math.round((hundredths * METRES_IN[unit]) / 100);
  return checked(RULES.radiusM, { label: 'Radius', cell, value }, fail);
}

function readPoint(cells: Cells, fail: Fail): Point {
  const refuse = (key: keyof Cells, example: string) =>
    fail(`${aboutCell(COLUMNS[key].label, cells[key])}: write degrees, such as ${example}.`);
  const point =
    cells.point && !cells.lat && !cells.lng
      ? (parsePoint(cells.point) ?? refuse('point', '26.6406, -81.8723'))
      : {
          lat: parseDegrees(cells.lat, 'lat') ?? refuse('lat', '26.6406'),
          lng: parseDegrees(cells.lng, 'lng') ?? refuse('lng', '-81.8723'),
        };
  if (looksSwapped(point)) fail('Latitude and longitude look swapped.');
  if (point.lat === 0 && point.lng === 0) fail('Latitude and longitude are both 0.');
  const inRange = (axis: keyof Point) =>
    checked(
      RULES[axis],
      { label: COLUMNS[axis].label, cell: String(point[axis]), value: point[axis] },
      fail,
    );
  return { lat: inRange('lat'), lng: inRange('lng') };
}

const SITES: TableFormat<keyof Cells, SiteImport> = {
  columns: COLUMNS,
  maxRows: MAX_IMPORTED_SITES,
  identity: { label: 'site', of: siteIdentity },
  readRow(cells, fail, headings) {
    const name = checked(RULES.name, { label: 'Name', cell: cells.name }, fail);
    const kind =
      kindOf(cells.kind.replace(/[ _-]?site$/i, '')) ??
      fail(`${aboutCell('Kind', cells.kind)}: write loading, disposal or temporary.`);
    const implied = kind === 'disposal' ? undefined : kind === 'temporary';
    const temporary = readYesOrNo('Temporary', cells.temporary, fail) ?? implied;
    if (implied !== undefined && temporary !== implied) {
      fail(`${aboutCell('Temporary', cells.temporary)} contradicts the kind, “${cells.kind}”.`);
    }
    return {
      name,
      kind: kind === 'loading' ? 'loading' : 'disposal',
      ...readPoint(cells, fail),
      radiusM: readRadius(cells.radius, headings.radius, fail),
      temporary,
      weighs: readYesOrNo('Scale', cells.weighs, fail),
      active: readYesOrNo('Active', cells.active, fail),
    };
  },
};

export const readSites = (bytes: Uint8Array, choices: ImportChoices = {}) =>
  readTable(bytes, SITES, choices.columns);
