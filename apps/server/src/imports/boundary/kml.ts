import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

/** Map programs leave these prefixes undeclared. Only a fatal error stops the parser. */
const XML_OPTIONS = { xmlns: { gx: 'gx', xsi: 'xsi', atom: 'atom' }, locator: false, onError() {} };

function isValidTuple(tuple: string): boolean {
  const values = tuple.split(',');
  const [lng, lat] = values;
  return Boolean(lng && lat) && values.length <= 3 && values.map(Number).every(Number.isFinite);
}

/** togeojson splits tuples at any whitespace, even beside a comma, and skips those it cannot parse. */
function normalizeCoordinates(text: string): string {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ').filter(Boolean);
  if (!tuples.every(isValidTuple)) throw new Error('<coordinates> has a malformed tuple');
  return tuples.join(' ');
}

/** Returns a FeatureCollection. Throws on malformed XML or coordinates. */
export function parseKml(text: string) {
  const document = new DOMParser(XML_OPTIONS).parseFromString(text, 'text/xml');
  for (const element of [...document.getElementsByTagName('coordinates')]) {
    element.textContent = normalizeCoordinates(element.textContent ?? '');
  }
  return kml(document);
}
