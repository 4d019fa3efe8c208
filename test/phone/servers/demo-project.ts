// Child process: the real server with the demo project, which has data for every screen.
import { DEMO_PASSWORD, demoPasswords } from '../../../dev/demo/passwords';
import { seedDemo } from '../../../dev/demo/seed';
import { emailOf } from '../../../dev/demo/staff';
import { findDemoRecords } from '../../support/demo-records';
import { startServer } from '../../support/server';

const server = await startServer({ passwords: demoPasswords });
process.on('disconnect', () => server.stop());
await seedDemo(server);

process.send({
  url: server.url,
  email: emailOf('admin'),
  password: DEMO_PASSWORD,
  records: await findDemoRecords(server.db),
});
