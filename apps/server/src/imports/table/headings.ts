import { UnreadableFile } from '../import-file';
import { asWord, type Column } from './format';
import type { Grid } from './grids';

const withoutAside = (heading: string) => heading.replace(/\s*[([][^([]*[)\]]\W*$/, '');

/** The places of the headings that fit a column best: none, one, or several that fit alike. */
export function placesOf({ label, names }: Column, headings: string[]): number[] {
  for (const words of [headings.map(asWord), headings.map(withoutAside).map(asWord)]) {
    const name = [label, ...names].map(asWord).find((word) => word && words.includes(word));
    if (name) return words.flatMap((word, place) => (word === name ? [place] : []));
  }
  return [];
}

/**
 * Finds the sheet or separator, and the row under any titles, that names the most columns. Where
 * no names are known, it is the first of the fullest rows.
 */
export function findHeadings(grids: Grid[], columns: Column[]) {
  const candidates = grids
    .flatMap((grid) =>
      grid.top.map((headings, index) => {
        const filled = headings.filter(Boolean).length;
        const named = columns.filter((column) => placesOf(column, headings).length > 0);
        const complete = columns.every((column) => !column.required || named.includes(column));
        // One familiar word is as likely a title, or a value, as a heading.
        const known = named.length > 1 || complete ? named.length : 0;
        return { grid, index, headings, filled, known, complete };
      }),
    )
    .sort((a, b) => b.known - a.known || b.filled - a.filled);
  const [best] = candidates;
  if (!best?.filled) throw new UnreadableFile('This file is empty.');

  const rival = candidates.find(
    ({ grid, index, complete }) =>
      complete &&
      grid.sheet !== best.grid.sheet &&
      grid.top
        .slice(index + 1)
        .flat()
        .some(Boolean),
  );
  if (rival) {
    throw new UnreadableFile(
      `The sheets “${best.grid.sheet}” and “${rival.grid.sheet}” both hold such a list. Put the rows on one sheet, or save each sheet as its own file.`,
    );
  }
  return best;
}
