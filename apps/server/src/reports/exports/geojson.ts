import { formatTimestamp, type Table } from './table';
import type { PricedTicket } from './ticket-columns';

/** One Point feature per ticket, at its load position. `geometry` is null without a position. */
export async function* streamGeoJson({
  columns,
  pages,
}: Table<PricedTicket>): AsyncGenerator<string> {
  function serializeFeature(ticket: PricedTicket): string {
    const { id, loadLat, loadLng } = ticket;
    const properties: Record<string, unknown> = {};
    for (const column of columns) {
      const value = column.getValue(ticket) ?? null;
      properties[column.title] = value instanceof Date ? formatTimestamp(value) : value;
    }
    const geometry = loadLat === null ? null : { type: 'Point', coordinates: [loadLng, loadLat] };
    return JSON.stringify({ type: 'Feature', id, geometry, properties });
  }

  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const tickets of pages) {
    yield separator + tickets.map(serializeFeature).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
