import { Command } from 'commander';
import { accountCommands } from './accounts/commands';
import { billingCommands } from './billing/commands';
import { importCommands } from './imports/commands';
import { reportCommands } from './reports/commands';
import { syncCommands } from './sync/commands';

const COMMANDS = [accountCommands, syncCommands, importCommands, billingCommands, reportCommands];

const admin = new Command('npm run admin --');
const preview = admin.command('preview').description('print as JSON what an import would take');
for (const add of COMMANDS) add({ admin, preview });

try {
  await admin.parseAsync();
} catch (error) {
  // A refused connection has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || `The database did not answer (${code}). Check DATABASE_URL.`);
  process.exitCode = 1;
}
