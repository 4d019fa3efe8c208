/** Joins `parts` into an ASCII name that is safe in an HTTP header, a ZIP and any file system. */
export const buildFileName = (...parts: string[]): string =>
  parts
    .join('-')
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/-$/, '');
