import type { Account } from '../accounts/sessions';
import { accounts } from '../accounts/users';
import { Refusal } from '../errors';
import type { ProjectWrite } from '../ledger/project-write';

/**
 * Whoever resets an account can take it over, so a project's admins may do it only when the
 * account opens nothing but their project. It stays locked, so it cannot join another meanwhile.
 */
export async function resettableAccount(
  { trx, projectId }: ProjectWrite,
  email: string,
): Promise<Account> {
  const account = await accounts(trx)
    .where((where) => where.and({ email, invitedBy: projectId, isServerAdmin: false }))
    .forUpdate()
    .executeTakeFirst();
  const elsewhere =
    account &&
    (await trx
      .selectFrom('members')
      .select('id')
      .where('userSub', '=', account.userId)
      .where('projectId', '!=', projectId)
      .executeTakeFirst());
  if (!account || elsewhere) {
    throw new Refusal(
      'FORBIDDEN',
      'This account was made outside this project or also belongs to another, so only a server admin can reset its password.',
    );
  }
  return account;
}
