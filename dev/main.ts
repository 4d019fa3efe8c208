import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './host/database';
import { fetchBundle, startMetro } from './host/metro';
import { Remedy } from './host/remedy';
import { HOST, startDemo } from './host/start-demo';

async function main() {
  const port = Number(process.env.PORT || 8080);
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!Number.isInteger(port) || port < 0 || port >= 65_535) {
    throw new Remedy('PORT is not a port number. Try PORT=8090 npm run dev');
  }
  const free = port && (await getPort({ host: HOST, port: [port, 8090] }));
  if (free !== port) {
    throw new Remedy(`Port ${port} is in use. Stop what holds it, or run PORT=${free} npm run dev`);
  }
  await createDatabaseIfMissing(databaseUrl);

  console.log(
    'Preparing the demo project and bundling the app. The first time takes a minute or so.',
  );
  const { url: metroUrl } = await startMetro();
  const bundle = () => fetchBundle(metroUrl);
  const photoFolder = fileURLToPath(new URL('../.data/photos', import.meta.url));
  const [{ pageUrl, staleDemoAdvice }] = await Promise.all([
    startDemo({ databaseUrl, photoFolder, port, bundler: { metroUrl, bundle } }),
    bundle(),
  ]);
  if (staleDemoAdvice) console.log(staleDemoAdvice);
  console.log(`Ready. Ctrl-C stops it.\n${pageUrl}/`);
}

// Exiting, unlike dying of the signal, also ends the bundler.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

await main().catch((error: unknown) => {
  console.error(error instanceof Remedy ? error.message : error);
  process.exit(1);
});
