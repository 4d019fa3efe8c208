import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fetchBundle, startMetro } from '../../../dev/host/metro';

/** Bundles the page once for the whole run. Workers inherit the two variables. */
export default async function bundlePage() {
  const metro = await startMetro();
  process.env.METRO_URL = metro.url;
  const bundle = await fetchBundle(metro.url);
  const folder = await mkdtemp(join(tmpdir(), 'debris-page-'));
  process.env.PAGE_BUNDLE = join(folder, 'page.js');
  await writeFile(process.env.PAGE_BUNDLE, bundle);
  return async () => {
    await metro.stop();
    await rm(folder, { recursive: true });
  };
}
