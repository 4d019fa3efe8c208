export const ROLES = ['admin', 'certifier', 'loadMonitor', 'disposalMonitor', 'auditor'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Project admin',
  certifier: 'Truck certifier',
  loadMonitor: 'Loading monitor',
  disposalMonitor: 'Disposal monitor',
  auditor: 'Auditor',
};

/** Who may do each thing, besides admins, who may do all. */
const ALLOWED = {
  readProject: ROLES,
  /** Rates, invoices, reports, the change log and e-mail addresses. */
  readOffice: ['auditor'],
  /** Also binding a tag and printing a placard. */
  certify: ['certifier'],
  /** Also completing a unit ticket. */
  openTicket: ['loadMonitor'],
  closeTicket: ['disposalMonitor'],
  printTicket: ['loadMonitor', 'disposalMonitor'],
  updateTag: ['loadMonitor', 'disposalMonitor', 'certifier'],
  addPhoto: ['loadMonitor', 'disposalMonitor', 'certifier'],
  revoke: [],
  voidTicket: [],
  /** Accepting, correcting, and entering from paper. */
  review: [],
  /** Set-up, people, devices, rates and invoices. */
  manage: [],
} satisfies Record<string, readonly Role[]>;

export type Action = keyof typeof ALLOWED;

export function can(role: Role, action: Action): boolean {
  const allowed: readonly Role[] = ALLOWED[action];
  return role === 'admin' || allowed.includes(role);
}

export const isAdminOnly = (action: Action): boolean => ALLOWED[action].length === 0;
