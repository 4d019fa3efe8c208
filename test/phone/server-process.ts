// The real server with one project and truck. It runs beside Jest, whose globals are a phone's.
import { createCrew, PASSWORD } from '../support/crew';
import { SITE_VALUES } from '../support/county';
import { startServer } from '../support/server';

const [marker] = process.argv.slice(2);
const server = await startServer();
process.on('disconnect', () => server.stop());

const crew = await createCrew(server, { name: `${marker} County`, eventName: `Storm ${marker}` });
const { admin, certifier, loader, projectId, siteIds } = crew;
const certified = certifier.facts.certified({
  contractor: `${marker} Hauling`,
  truckNumber: `${marker}7`,
  plate: `${marker}8`,
  driverName: `Driver ${marker}`,
});
await certifier.push(certified);
await admin.push(
  admin.edit('site', siteIds.curb, { ...SITE_VALUES.curb, name: `Zone ${marker}` }, 1),
);

process.on('message', async () => process.send(await crew.tickets()));
process.send({
  url: server.url,
  projectId,
  truckId: certified.truckId,
  email: loader.email,
  password: PASSWORD,
});
