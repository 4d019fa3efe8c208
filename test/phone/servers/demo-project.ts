// Child process: the real server with the demo project, which has data for every screen.
import { DEMO_PASSWORD, demoPasswords } from '../../../dev/demo/passwords';
import { seedDemo } from '../../../dev/demo/seed';
import { emailOf } from '../../../dev/demo/staff';
import { startServer } from '../../support/server';

const server = await startServer({ passwords: demoPasswords });
process.on('disconnect', () => server.stop());
await seedDemo(server);

async function getFirstId(table) {
  const { id } = await server.db.selectFrom(table).select('id').executeTakeFirstOrThrow();
  return id;
}

process.send({
  url: server.url,
  email: emailOf('admin'),
  password: DEMO_PASSWORD,
  invoiceId: await getFirstId('invoices'),
  rateId: await getFirstId('rates'),
});
