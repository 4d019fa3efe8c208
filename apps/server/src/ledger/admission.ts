import { actionFor, isFieldFact } from '@debris/core/facts/authority';
import type { Fact } from '@debris/core/facts/fact';
import type { Finding } from '@debris/core/findings/finding';
import { LIMITS } from '@debris/core/limits';
import { can } from '@debris/core/permissions';
import { checkAgainstSetup } from '@debris/core/tickets/setup-checks';
import { DAY } from '@debris/core/time';
import type { ServerSetup } from '../setup/read-setup';
import type { ProjectWrite } from './project-write';
import type { ItemResult, Sender } from './submission';

const setAside = (message: string): ItemResult => ({ outcome: 'setAside', message });

/** After a restore the server may have forgotten a phone, a person or a role that was real. */
function mayBeForgotten({ counter: { restoredAt }, at }: ProjectWrite, fact: Fact): boolean {
  if (!restoredAt) return false;
  const restored = restoredAt.getTime();
  return fact.syncedAt <= restored && at - restored < 2 * LIMITS.resendDays * DAY;
}

async function allSignedInOn({ trx }: ProjectWrite, deviceId: string, users: (string | null)[]) {
  const sessions = await trx
    .selectFrom('sessions')
    .select('userId')
    .distinct()
    .where('deviceId', '=', deviceId)
    .execute();
  return users.every((user) => sessions.some(({ userId }) => userId === user));
}

/** Keeps a forgotten phone's code from being issued again. */
async function reserveDevice({ trx }: ProjectWrite, id: string): Promise<void> {
  await trx
    .insertInto('devices')
    .values({ id, name: 'Not on record' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Decides whether this sender may hand in a new fact. The debris has already moved, so anything
 * that could be honest is kept, and the answer is the marks for its receipt.
 */
export async function admitFact(
  write: ProjectWrite,
  setup: ServerSetup,
  sender: Sender,
  fact: Fact,
): Promise<Finding[] | ItemResult> {
  const action = actionFor(fact);
  const fromField = isFieldFact(fact);
  const own = fact.authorId === sender.memberId;
  if (action === null) return setAside('Only the server records this.');
  if (!own && !fromField) {
    // An author who has no member row, as after a restore, can never send the fact.
    return setup.members.has(fact.authorId)
      ? { outcome: 'needsAuthor' }
      : setAside('Its author is not a member of this project.');
  }

  const marks: Finding[] = [];
  const forgotten = mayBeForgotten(write, fact);
  const author = setup.members.get(fact.authorId);
  if (!author) {
    if (!forgotten) return setAside('Its author is not a member of this project.');
    marks.push(`unknownAuthor:${fact.authorId}`);
  } else if (!author.active || !can(author.role, action)) {
    const onceCould = forgotten || author.rolesHeld.some((role) => can(role, action));
    if (!fromField || !onceCould) return setAside('Its author’s role does not allow it.');
    marks.push(`roleLost:${author.id}`);
  }

  if (!own || fact.deviceId !== sender.deviceId) {
    const users = [author, setup.members.get(sender.memberId)].flatMap((m) =>
      m ? [m.userSub] : [],
    );
    if (await allSignedInOn(write, fact.deviceId, users)) {
      marks.push(`handedIn:${fact.deviceId}`);
    } else if (forgotten) {
      marks.push(`unknownDevice:${fact.deviceId}`);
      await reserveDevice(write, fact.deviceId);
    } else {
      return setAside('Its author and its sender have not both signed in on the phone it names.');
    }
  }

  if (fromField && setup.project.status === 'closed') marks.push('projectClosed');
  return [...marks, ...checkAgainstSetup(fact, setup)];
}
