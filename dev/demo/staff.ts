import type { Role } from '@debris/core/permissions';

/** The demo's members, by the name that tickets show. */
export const STAFF = {
  Admin: 'admin',
  Auditor: 'auditor',
  Certifier: 'certifier',
  'Loader 1': 'loadMonitor',
  'Loader 2': 'loadMonitor',
  'Loader 3': 'loadMonitor',
  'Loader 4': 'loadMonitor',
  'Loader 5': 'loadMonitor',
  'Crew Monitor': 'loadMonitor',
  'Tower 1': 'disposalMonitor',
  'Tower 2': 'disposalMonitor',
  'Tower 3': 'disposalMonitor',
  'Scale House': 'disposalMonitor',
} as const satisfies Record<string, Role>;

export type Job = keyof typeof STAFF;
export const JOBS = Object.keys(STAFF) as Job[];

export const emailOf = (job: Job): string => `${job.toLowerCase().replace(' ', '')}@demo.example`;
