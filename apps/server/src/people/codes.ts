import { CODE_LENGTH, CODE_LIFETIMES, type CodePurpose } from '@debris/core/people/access-code';
import { hash } from 'node:crypto';
import { randomLetters } from '../accounts/random-letters';
import type { Db } from '../database/database';
import type { ProjectWrite } from '../ledger/project-write';

declare module '../database/tables' {
  interface Tables {
    codes: {
      hash: string;
      purpose: CodePurpose;
      projectId: string;
      memberId: string;
      issuerId: string;
      expiresAt: Date;
    };
  }
}

export interface IssuedCode {
  memberId: string;
  purpose: CodePurpose;
  code: string;
  expiresAt: number;
}

export const hashOfCode = (code: string): string => hash('sha256', code);

/** A new code for each member. This is the only time that the server knows it. */
export async function issueCodes(
  { trx, projectId, at }: ProjectWrite,
  { issuerId, purpose }: { issuerId: string; purpose: CodePurpose },
  memberIds: string[],
): Promise<IssuedCode[]> {
  if (memberIds.length === 0) return [];
  await trx
    .deleteFrom('codes')
    .where('projectId', '=', projectId)
    .where('expiresAt', '<', new Date(at))
    .execute();
  const expiresAt = at + CODE_LIFETIMES[purpose];
  const issued = memberIds.map((memberId) => ({
    memberId,
    purpose,
    expiresAt,
    code: randomLetters(CODE_LENGTH),
  }));
  const shared = { projectId, issuerId, purpose, expiresAt: new Date(expiresAt) };
  await trx
    .insertInto('codes')
    .values(issued.map(({ memberId, code }) => ({ ...shared, memberId, hash: hashOfCode(code) })))
    .execute();
  return issued;
}

export async function endCodes({ trx, projectId }: ProjectWrite, memberId: string): Promise<void> {
  await trx
    .deleteFrom('codes')
    .where((where) => where.and({ projectId, memberId }))
    .execute();
}

/**
 * The codes that can be redeemed, with whom each is for. Its issuer has seen a code and could get
 * back in with it, so it is good only while they are an admin.
 */
export function liveCodes(db: Db, at: number) {
  return db
    .selectFrom('codes')
    .innerJoin('projects', 'projects.id', 'codes.projectId')
    .innerJoin('members', (join) =>
      join.onRef('members.projectId', '=', 'projects.id').onRef('members.id', '=', 'memberId'),
    )
    .innerJoin('members as issuer', (join) =>
      join.onRef('issuer.projectId', '=', 'projects.id').onRef('issuer.id', '=', 'issuerId'),
    )
    .select(['hash', 'purpose', 'expiresAt', 'memberId', 'codes.projectId'])
    .select(['members.email', 'members.displayName', 'members.role'])
    .select(['projects.name as projectName', 'projects.timeZone'])
    .where('expiresAt', '>', new Date(at))
    .where('members.active', '=', true)
    .where('issuer.active', '=', true)
    .where('issuer.role', '=', 'admin');
}
export type LiveCode = Awaited<ReturnType<ReturnType<typeof liveCodes>['execute']>>[number];
