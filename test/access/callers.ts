import { createProject, type Crew } from '../support/crew';
import { staffing } from '../support/people';
import type { TestServer } from '../support/server';

export const FIELD_ROLES = ['certifier', 'loadMonitor', 'disposalMonitor'] as const;
export const ADMIN = ['admin'] as const;
export const OFFICE_ROLES = ['admin', 'auditor'] as const;
export const MEMBERS = [...OFFICE_ROLES, ...FIELD_ROLES] as const;
export const SIGNED_IN = [...MEMBERS, 'deactivatedAdmin', 'otherProjectAdmin'] as const;
export const ALL_CALLERS = [...SIGNED_IN, 'anonymous'] as const;

export type CallerName = (typeof ALL_CALLERS)[number];
export type Caller = Partial<Crew['admin']>;

/** Signs in one account for each CallerName. Only `otherProjectAdmin` is a server admin. */
export async function createCallers(
  server: TestServer,
  crew: Crew,
): Promise<Record<CallerName, Caller>> {
  const deactivatedAdmin = await crew.add('admin');
  await staffing(server, crew).change(deactivatedAdmin.memberId, { active: false });
  return {
    admin: await crew.add('admin'),
    auditor: await crew.add('auditor'),
    certifier: crew.certifier,
    loadMonitor: crew.loader,
    disposalMonitor: crew.tower,
    deactivatedAdmin,
    otherProjectAdmin: (await createProject(server)).admin,
    anonymous: {},
  };
}
