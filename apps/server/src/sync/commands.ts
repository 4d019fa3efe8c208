import { withDatabase, type Commands } from '../commands';
import { afterRestore } from './after-restore';

export const syncCommands: Commands = ({ admin }) => {
  admin
    .command('after-restore')
    .description('after restoring a backup: end all sign-ins and codes, and have phones resend')
    .action(async () => {
      await withDatabase((db) => afterRestore({ db, now: Date.now }));
      console.log('Everyone must sign in again. Each phone then resends its last 30 days.');
    });
};
