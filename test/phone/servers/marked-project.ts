// Child process: the real server, with a project whose every name contains the marker in argv.
import { SITE_VALUES } from '../../support/county';
import { createCrew, PASSWORD } from '../../support/crew';
import { startServer } from '../../support/server';

const [marker] = process.argv.slice(2);
const server = await startServer();
process.on('disconnect', () => server.stop());

const crew = await createCrew(server, { name: `${marker} County`, eventName: `Storm ${marker}` });
const { admin, certifier, loader, projectId, siteIds } = crew;
await admin.push(
  admin.edit('site', siteIds.curb, { ...SITE_VALUES.curb, name: `Zone ${marker}` }, 1),
);

let truckCount = 0;
const commands = {
  listTickets: crew.tickets,
  async certifyTruck() {
    truckCount++;
    const certification = certifier.facts.certified({
      contractor: `${marker} Hauling`,
      truckNumber: `${marker}${truckCount}`,
      plate: `P${marker}${truckCount}`,
      driverName: `Driver ${marker}`,
    });
    await certifier.push(certification);
    return certification;
  },
};

process.on('message', async (command) => process.send(await commands[command]()));
process.send({ url: server.url, projectId, email: loader.email, password: PASSWORD });
