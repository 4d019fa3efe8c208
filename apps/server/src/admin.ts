import { Command } from 'commander';
import { accountCommands } from './accounts/commands';
import { importCommands } from './imports/commands';
import { reportCommands } from './reports/commands';
import { syncCommands } from './sync/commands';

const COMMANDS = [accountCommands, syncCommands, importCommands, reportCommands];

const INVOCATION = 'npm run --silent admin --';
const DATA_COMMANDS = ['preview', 'export'];

/** npm writes its banner to stdout before this process starts, so only `--silent` can remove it. */
function warnAboutNpmBanner(_admin: Command, subcommand: Command): void {
  const { npm_lifecycle_event: script, npm_config_loglevel: logLevel } = process.env;
  const hasBanner = script === 'admin' && logLevel !== 'silent';
  if (hasBanner && !process.stdout.isTTY && DATA_COMMANDS.includes(subcommand.name())) {
    console.error(`npm's own lines precede this output. For the data alone, use: ${INVOCATION}`);
  }
}

const admin = new Command(INVOCATION).hook('preSubcommand', warnAboutNpmBanner);
const preview = admin.command('preview').description('print as JSON what an import would take');
for (const add of COMMANDS) add({ admin, preview });

try {
  await admin.parseAsync();
} catch (error) {
  console.error((error as Error).message || error);
  process.exitCode = 1;
}
