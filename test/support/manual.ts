import { readFile } from 'node:fs/promises';

/** The fenced examples of one language on a page of the docs, in order. */
export async function examplesIn(page: string, language: string): Promise<string[]> {
  const text = await readFile(`docs/${page}`, 'utf8');
  return [...text.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 'gs'))].map(
    (match) => match[1]!,
  );
}
