import { randomUUID } from 'node:crypto';
import { CURB, DUMP, PROJECT_VALUES, SITE_VALUES } from '../support/county';
import { PASSWORD } from '../support/crew';
import { newMember } from '../support/people';
import { ADMIN, ALL_CALLERS, MEMBERS, OFFICE_ROLES, SIGNED_IN } from './callers';
import { RATE_VALUES } from './fixture';
import type { CallContext, Ids, Operation } from './operation';

/** `buildArgs` returns the arguments other than `projectId`. */
export type GraphqlOperation = Omit<Operation, 'send'> & {
  buildArgs?(ids: Ids, context: CallContext): object | Promise<object>;
};

const DEVICE = { name: 'Test phone' };
const DAY = '2027-01-01';
const PAST_AND_PRESENT_MEMBERS = [...MEMBERS, 'deactivatedAdmin'] as const;

const READ_INVOICE: GraphqlOperation = {
  allowed: OFFICE_ROLES,
  foreignIds: ['approvedInvoiceId', 'ticketId'],
  buildArgs: (ids) => ({
    invoiceId: ids.approvedInvoiceId,
    verdict: 'unknown',
    afterId: ids.ticketId,
  }),
};

/** A key is a root field's name. Text after a space tells variants of one field apart. */
export const GRAPHQL_OPERATIONS: Record<string, GraphqlOperation> = {
  signIn: {
    allowed: ALL_CALLERS,
    buildArgs: (_ids, { fixture }) => ({
      email: fixture.crew.admin.email,
      password: PASSWORD,
      device: DEVICE,
    }),
  },
  checkCode: { allowed: ALL_CALLERS, buildArgs: (ids) => ({ code: ids.invitationCode }) },
  redeemCode: {
    allowed: ALL_CALLERS,
    buildArgs: async (_ids, { fixture }) => ({
      code: await fixture.createInvitationCode(),
      password: PASSWORD,
      device: DEVICE,
    }),
  },
  'joinProject with an invitation to another address': {
    allowed: [],
    buildArgs: (ids) => ({ code: ids.invitationCode }),
  },
  me: { allowed: SIGNED_IN },
  signOut: { isDestructive: true, allowed: SIGNED_IN },
  renewDevice: { isDestructive: true, allowed: SIGNED_IN },
  changePassword: {
    isDestructive: true,
    allowed: SIGNED_IN,
    buildArgs: () => ({ currentPassword: PASSWORD, newPassword: 'another long password' }),
  },
  createProject: {
    allowed: ['otherProjectAdmin'],
    buildArgs: () => ({ id: randomUUID(), shortCode: 'NEW', values: PROJECT_VALUES }),
  },
  'createProject with an existing id': {
    allowed: ['otherProjectAdmin'],
    allowedCode: 'CONFLICT',
    buildArgs: (ids) => ({ id: ids.projectId, shortCode: 'REUSE', values: PROJECT_VALUES }),
  },

  pull: { allowed: MEMBERS },
  // facts.test.ts covers each type of item.
  push: { allowed: PAST_AND_PRESENT_MEMBERS, buildArgs: () => ({ items: [] }) },
  missingPhotos: {
    allowed: PAST_AND_PRESENT_MEMBERS,
    foreignIds: ['photoId'],
    buildArgs: (ids) => ({ photoIds: [ids.photoId] }),
  },
  listTrucks: { allowed: MEMBERS },
  listTickets: { allowed: MEMBERS },
  ticketRecord: {
    allowed: MEMBERS,
    foreignIds: ['ticketId'],
    buildArgs: ({ ticketId }) => ({ ticketId }),
  },
  createTicket: {
    allowed: ['admin', 'loadMonitor'],
    foreignIds: ['truckId', 'debrisTypeId', 'loadSiteId'],
    buildArgs: ({ projectId, truckId, debrisTypeId, loadSiteId }) => ({
      input: {
        projectId,
        truckId,
        debrisTypeId,
        loadSiteId,
        requestId: randomUUID(),
        deviceSeq: 100,
        loadAt: Date.now(),
        loadLat: CURB.lat,
        loadLng: CURB.lng,
        loadAccuracyM: 5,
        outOfBoundaryLoad: false,
      },
    }),
  },
  'updateTicket to close': {
    isDestructive: true,
    allowed: ['admin', 'disposalMonitor'],
    foreignIds: ['ticketId', 'disposalSiteId'],
    buildArgs: ({ projectId, ticketId, disposalSiteId }) => ({
      input: {
        projectId,
        id: ticketId,
        requestId: randomUUID(),
        version: 2,
        at: Date.now(),
        close: {
          disposalSiteId,
          percentFull: 50,
          closeLat: DUMP.lat,
          closeLng: DUMP.lng,
          closeAccuracyM: 5,
          outOfBoundaryClose: false,
        },
      },
    }),
  },
  'updateTicket to void': {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['ticketId'],
    buildArgs: ({ projectId, ticketId }) => ({
      input: {
        projectId,
        id: ticketId,
        requestId: randomUUID(),
        version: 2,
        at: Date.now(),
        voidReason: 'Duplicate',
      },
    }),
  },

  importSites: {
    allowed: ADMIN,
    buildArgs: () => ({ sites: [{ ...SITE_VALUES.curb, name: 'Zone 2' }] }),
  },
  addMembers: { allowed: ADMIN, buildArgs: () => ({ members: [newMember()] }) },
  issueCode: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['invitedMemberId'],
    buildArgs: (ids) => ({ memberId: ids.invitedMemberId, purpose: 'invitation' }),
  },
  devices: { allowed: OFFICE_ROLES },
  signOutDevice: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['deviceId'],
    buildArgs: ({ deviceId }) => ({ deviceId }),
  },
  changeLog: { allowed: OFFICE_ROLES },

  overview: { allowed: OFFICE_ROLES },
  contractors: { allowed: OFFICE_ROLES },
  searchTickets: {
    allowed: OFFICE_ROLES,
    foreignIds: ['truckId'],
    buildArgs: ({ truckId }) => ({ filter: { truckId } }),
  },
  searchTotals: {
    allowed: OFFICE_ROLES,
    foreignIds: ['truckId'],
    buildArgs: ({ truckId }) => ({ filter: { truckId } }),
  },
  reviewQueue: { allowed: OFFICE_ROLES },
  towerCalls: { allowed: OFFICE_ROLES, buildArgs: () => ({ day: DAY }) },
  setAside: { allowed: OFFICE_ROLES },
  markDealtWith: {
    allowed: ADMIN,
    foreignIds: ['setAsideDigest'],
    buildArgs: (ids) => ({ digest: ids.setAsideDigest, note: 'Entered from paper' }),
  },

  rates: { allowed: OFFICE_ROLES },
  saveRate: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['rateId', 'debrisTypeId'],
    buildArgs: ({ rateId, debrisTypeId }) => ({
      id: rateId,
      baseVersion: 1,
      values: { ...RATE_VALUES, debrisTypeId },
    }),
  },
  removeRate: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['rateId'],
    buildArgs: (ids) => ({ id: ids.rateId, baseVersion: 1 }),
  },
  invoices: { allowed: OFFICE_ROLES },
  changedInvoices: { allowed: OFFICE_ROLES },
  invoice: READ_INVOICE,
  invoiceCheck: READ_INVOICE,
  invoiceLines: READ_INVOICE,
  invoiceChanges: READ_INVOICE,
  unbilledTotal: READ_INVOICE,
  unbilledTickets: READ_INVOICE,
  approveInvoice: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['invoiceId'],
    buildArgs: (ids) => ({
      id: randomUUID(),
      invoiceId: ids.invoiceId,
      fingerprint: ids.invoiceFingerprint,
    }),
  },
  discardInvoice: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['invoiceId'],
    buildArgs: ({ invoiceId }) => ({ id: randomUUID(), invoiceId, reason: 'Wrong file' }),
  },
  'approveInvoice repeated': {
    allowed: ADMIN,
    foreignIds: ['approvalId'],
    buildArgs: (ids) => ({ id: ids.approvalId, invoiceId: ids.approvedInvoiceId, fingerprint: '' }),
  },
  withdrawApproval: {
    isDestructive: true,
    allowed: ADMIN,
    foreignIds: ['approvedInvoiceId', 'approvalId'],
    buildArgs: (ids) => ({
      id: randomUUID(),
      invoiceId: ids.approvedInvoiceId,
      approvalId: ids.approvalId,
      reason: 'Wrong rate',
    }),
  },

  unfinished: { allowed: OFFICE_ROLES },
  'prepareDownload of a ticket': {
    allowed: OFFICE_ROLES,
    foreignIds: ['ticketId'],
    buildArgs: ({ ticketId }) => ({ report: { is: 'ticket', ticketId } }),
  },
  'prepareDownload of a certificate': {
    allowed: OFFICE_ROLES,
    foreignIds: ['truckId'],
    buildArgs: ({ truckId }) => ({ report: { is: 'certificate', truckId } }),
  },
  // A download belongs to the session that prepared it, which is none of the callers'.
  download: {
    allowed: OFFICE_ROLES,
    allowedCode: 'NOT_FOUND',
    foreignIds: ['downloadId'],
    buildArgs: (ids) => ({ id: ids.downloadId }),
  },
  cancelDownload: {
    allowed: OFFICE_ROLES,
    foreignIds: ['downloadId'],
    buildArgs: (ids) => ({ id: ids.downloadId }),
  },
};
