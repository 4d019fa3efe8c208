import { ROLE_LABELS, type Role } from '@debris/core/permissions';
import type { Option } from '../../kit/choice';

/** Most often given first. */
export const ROLE_DUTIES: Record<Role, string> = {
  loadMonitor: 'Writes tickets where debris is loaded',
  disposalMonitor: 'Closes tickets at the tower',
  certifier: 'Measures and certifies trucks',
  auditor: 'Reads everything, changes nothing',
  admin: 'Does everything, set-up included',
};

export const ROLE_OPTIONS: Option<Role>[] = (Object.keys(ROLE_DUTIES) as Role[]).map((value) => ({
  value,
  label: ROLE_LABELS[value],
  hint: ROLE_DUTIES[value],
}));
