import { randomUUID } from 'node:crypto';
import { COUNTY } from '../support/county';
import { pictureOf } from '../support/picture';
import { ADMIN, ALL_CALLERS, FIELD_ROLES, MEMBERS, OFFICE_ROLES } from './callers';
import type { Ids, Operation } from './operation';

export type HttpOperation = Omit<Operation, 'send'> & {
  buildRequest(ids: Ids): { path: string; body?: BodyInit; contentType?: string };
};

/** A key is a method and a route pattern. Text after them tells variants of one route apart. */
export const HTTP_OPERATIONS: Record<string, HttpOperation> = {
  'GET /healthz': { allowed: ALL_CALLERS, buildRequest: () => ({ path: '/healthz' }) },
  'GET /readyz': { allowed: ALL_CALLERS, buildRequest: () => ({ path: '/readyz' }) },
  'GET /metrics without METRICS_TOKEN': {
    allowed: ALL_CALLERS,
    allowedCode: 'UNAUTHENTICATED',
    buildRequest: () => ({ path: '/metrics' }),
  },
  'GET /* for a file outside the web build': {
    allowed: ALL_CALLERS,
    allowedCode: 'NOT_FOUND',
    buildRequest: () => ({ path: '/package.json' }),
  },
  'GET /graphql': {
    allowed: ALL_CALLERS,
    allowedCode: 'BAD_INPUT',
    buildRequest: () => ({ path: '/graphql?query={me{email}}' }),
  },
  'POST /graphql': {
    allowed: ALL_CALLERS,
    buildRequest: () => ({
      path: '/graphql',
      contentType: 'application/json',
      body: '{"query":"{ __typename }"}',
    }),
  },
  'PUT /projects/:projectId/photos/:photoId': {
    allowed: ['admin', ...FIELD_ROLES, 'deactivatedAdmin'],
    buildRequest: (ids) => ({
      path: `/projects/${ids.projectId}/photos/${randomUUID()}`,
      contentType: 'image/jpeg',
      body: pictureOf('new'),
    }),
  },
  'GET /projects/:projectId/photos/:photoId': {
    allowed: MEMBERS,
    foreignIds: ['photoId'],
    buildRequest: (ids) => ({ path: `/projects/${ids.projectId}/photos/${ids.photoId}` }),
  },
  'POST /imports/:kind for a project': {
    allowed: ADMIN,
    buildRequest: (ids) => ({
      path: `/imports/boundary?projectId=${ids.projectId}`,
      body: JSON.stringify(COUNTY),
    }),
  },
  'POST /imports/:kind before a project exists': {
    allowed: ['otherProjectAdmin'],
    buildRequest: () => ({ path: '/imports/boundary', body: JSON.stringify(COUNTY) }),
  },
  'POST /projects/:projectId/invitations.pdf': {
    allowed: ADMIN,
    foreignIds: ['invitationCode'],
    buildRequest: (ids) => ({
      path: `/projects/${ids.projectId}/invitations.pdf`,
      contentType: 'application/json',
      body: JSON.stringify({ serverUrl: 'https://debris.example', codes: [ids.invitationCode] }),
    }),
  },
  'PUT /projects/:projectId/invoices/:invoiceId': {
    allowed: ADMIN,
    buildRequest: (ids) => ({
      path: `/projects/${ids.projectId}/invoices/${randomUUID()}?number=3&contractor=&fileName=a.csv`,
      body: 'Ticket,Amount\nTEST-7F2A-000001,1.00',
    }),
  },
  'PUT /projects/:projectId/invoices/:invoiceId with an existing id': {
    allowed: ADMIN,
    allowedCode: 'CONFLICT',
    foreignIds: ['invoiceId'],
    buildRequest: (ids) => ({
      path: `/projects/${ids.projectId}/invoices/${ids.invoiceId}?number=3&contractor=&fileName=a.csv`,
      body: 'Ticket,Amount\nTEST-7F2A-000001,1.00',
    }),
  },
  'GET /projects/:projectId/invoices/:invoiceId/result.csv': {
    allowed: OFFICE_ROLES,
    foreignIds: ['invoiceId'],
    buildRequest: (ids) => ({
      path: `/projects/${ids.projectId}/invoices/${ids.invoiceId}/result.csv`,
    }),
  },
  'GET /projects/:projectId/invoices/:invoiceId/file': {
    allowed: OFFICE_ROLES,
    foreignIds: ['invoiceId'],
    buildRequest: (ids) => ({ path: `/projects/${ids.projectId}/invoices/${ids.invoiceId}/file` }),
  },
  // The single-use secret is this route's credential. No token substitutes for it.
  'GET /projects/:projectId/downloads/:secret with the download id as the secret': {
    allowed: ALL_CALLERS,
    allowedCode: 'NOT_FOUND',
    buildRequest: (ids) => ({ path: `/projects/${ids.projectId}/downloads/${ids.downloadId}` }),
  },
};
