const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Whether each word of a search is somewhere in a row. "pena" finds Peña. */
export function matches(search: string, row: (string | null)[]): boolean {
  const words = plain(row.join(' '));
  return plain(search)
    .split(/\s+/)
    .every((word) => words.includes(word));
}
