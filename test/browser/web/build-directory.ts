import { fileURLToPath } from 'node:url';

export const WEB_APP_DIRECTORY = new URL('../../../apps/web/', import.meta.url);

/** Separate from `dist`, so that the tests never replace a deployed build. */
export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('.cache/test', WEB_APP_DIRECTORY));
