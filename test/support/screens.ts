import type { Role } from '@debris/core/permissions';
import type { DemoRecords } from './demo-records';

interface ScreenRow {
  /** The route's name. */
  name: string;
  /** The role that opens it in the browser test; null for a signed-out user. */
  role: Role | null;
  /** The demo record that supplies the route's parameters. */
  record?: keyof DemoRecords;
  /** The expected title, where the screen replaces the route's. */
  title?: string;
}

/** One row per route. */
export const SCREENS: ScreenRow[] = [
  { name: 'SignIn', role: null },

  { name: 'Trucks', role: 'certifier' },
  { name: 'CertifyTruck', role: 'certifier' },
  { name: 'TruckDetail', role: 'certifier', record: 'truck' },
  { name: 'Certification', role: 'certifier', record: 'certification' },
  { name: 'PrinterSetup', role: 'certifier' },
  { name: 'Projects', role: 'certifier' },
  { name: 'ChangePassword', role: 'certifier' },
  { name: 'Redeem', role: 'certifier' },

  { name: 'Scan', role: 'loadMonitor' },
  { name: 'NewTicket', role: 'loadMonitor', record: 'idleTruck' },
  { name: 'UnitTicket', role: 'loadMonitor' },
  { name: 'Map', role: 'loadMonitor' },
  { name: 'Settings', role: 'loadMonitor' },
  { name: 'Sync', role: 'loadMonitor' },

  { name: 'Tickets', role: 'disposalMonitor' },
  { name: 'CloseTicket', role: 'disposalMonitor', record: 'openTicket' },
  { name: 'TicketDetail', role: 'disposalMonitor', record: 'closedTicket' },

  { name: 'Office', role: 'auditor' },
  { name: 'Overview', role: 'auditor' },
  { name: 'Search', role: 'auditor' },
  { name: 'SetAside', role: 'auditor' },
  { name: 'Reports', role: 'auditor' },
  { name: 'ChangeLog', role: 'auditor' },

  { name: 'Review', role: 'admin' },
  { name: 'ReviewCause', role: 'admin', record: 'cause', title: 'Loaded outside the boundary' },
  { name: 'OfficeTicket', role: 'admin', record: 'closedTicket' },
  { name: 'CorrectTicket', role: 'admin', record: 'closedTicket' },
  { name: 'MoveClose', role: 'admin', record: 'close' },
  { name: 'FromPaper', role: 'admin' },
  { name: 'UnitFromPaper', role: 'admin' },
  { name: 'CorrectCertification', role: 'admin', record: 'certification' },
  { name: 'Invoices', role: 'admin' },
  { name: 'ImportInvoice', role: 'admin' },
  { name: 'Invoice', role: 'admin', record: 'invoice' },
  { name: 'Rates', role: 'admin' },
  { name: 'NewRate', role: 'admin' },
  { name: 'Rate', role: 'admin', record: 'rate' },
  { name: 'CloseOut', role: 'admin' },
  { name: 'CreateProject', role: 'admin' },
  { name: 'Manage', role: 'admin' },
  { name: 'Project', role: 'admin' },
  { name: 'Boundary', role: 'admin' },
  { name: 'Sites', role: 'admin' },
  { name: 'NewSite', role: 'admin' },
  { name: 'ImportSites', role: 'admin' },
  { name: 'Site', role: 'admin', record: 'site' },
  { name: 'DebrisTypes', role: 'admin' },
  { name: 'NewDebrisType', role: 'admin' },
  { name: 'DebrisType', role: 'admin', record: 'debrisType' },
  { name: 'Members', role: 'admin' },
  { name: 'AddMember', role: 'admin' },
  { name: 'ImportMembers', role: 'admin' },
  { name: 'Member', role: 'admin', record: 'member' },
  { name: 'EditMember', role: 'admin', record: 'member' },
  { name: 'Devices', role: 'admin' },
];
