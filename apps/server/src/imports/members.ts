import type { ImportChoices, MemberImport } from '@debris/core/imports/preview';
import { email } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { ROLE_LABELS, type Role } from '@debris/core/permissions';
import { SETUP_VALUES } from '@debris/core/setup/rows';
import { aboutCell, checked, vocabulary } from './table/cells';
import type { Column, TableFormat } from './table/format';
import { readTable } from './table/read-table';

const COLUMNS = {
  email: {
    label: 'E-mail',
    names: ['e-mail address', 'work e-mail', 'user e-mail', 'mail'],
    required: true,
  },
  role: {
    label: 'Role',
    names: ['project role', 'assignment', 'position', 'job', 'job title'],
    required: true,
  },
  name: {
    label: 'Name',
    names: ['display name', 'full name', 'member name', 'employee name', 'member', 'employee'],
  },
  firstName: { label: 'First name', names: ['first', 'given name'] },
  lastName: { label: 'Last name', names: ['last', 'surname', 'family name'] },
} satisfies Record<string, Column>;

/** A bare "monitor" or "manager" is left out: a guess would hand out the wrong rights. */
const roleOf = vocabulary<Role>({
  admin: [ROLE_LABELS.admin, 'administrator', 'project administrator'],
  certifier: [ROLE_LABELS.certifier, 'certification', 'truck certification', 'truck cert'],
  loadMonitor: [
    ROLE_LABELS.loadMonitor,
    ...['load', 'loader', 'loading', 'load site monitor', 'loading site monitor'],
    ...['field monitor', 'collection monitor'],
  ],
  disposalMonitor: [
    ROLE_LABELS.disposalMonitor,
    ...['disposal', 'disposal site monitor', 'tower', 'tower monitor'],
    ...['dump monitor', 'DMS monitor'],
  ],
  auditor: ['audit', 'read only', 'viewer'],
});

const MEMBERS: TableFormat<keyof typeof COLUMNS, MemberImport> = {
  columns: COLUMNS,
  maxRows: 1000,
  identity: { label: 'e-mail address', of: (member) => member.email },
  readRow(cells, fail) {
    // An address copied from a mail program comes as `Name <address>`, one from a link as `mailto:`.
    const [, nameInAddress, cell = cells.email] = /^([^<]*)<([^<>]+)>;?$/.exec(cells.email) ?? [];
    const value = cell.replace(/^mailto:|[;,]$/gi, '');
    const address = checked(email, { label: 'E-mail', cell, value }, fail);
    const role =
      roleOf(cells.role) ??
      fail(
        `${aboutCell('Role', cells.role)}: write one of ${Object.values(ROLE_LABELS).join(', ')}.`,
      );
    // Beside "Surname", a column headed "Name" holds only the first name.
    const inParts = `${cells.firstName || cells.name} ${cells.lastName}`.trim();
    const name =
      (cells.name.includes(cells.lastName) && cells.name) ||
      inParts ||
      nameInAddress?.replaceAll('"', '').trim() ||
      address.slice(0, Math.min(address.indexOf('@'), LIMITS.name));
    const { displayName } = SETUP_VALUES.member.shape;
    return {
      email: address,
      displayName: checked(displayName, { label: 'Name', cell: name }, fail),
      role,
    };
  },
};

export const readMembers = (bytes: Uint8Array, choices: ImportChoices = {}) =>
  readTable(bytes, MEMBERS, choices.columns);
