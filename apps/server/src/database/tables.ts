import type { Fact } from '@debris/core/facts/fact';
import type { Role } from '@debris/core/permissions';
import type { BoundaryRow, DebrisType, Member, Project, Site } from '@debris/core/setup/rows';
import type { Generated } from 'kysely';
import type { TicketRow, TruckRow } from '../ledger/rows';

interface Numbered {
  seq: number;
}

/** A feature with tables of its own adds them to this interface. */
export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    isServerAdmin: boolean;
    invitedBy: string | null;
    createdAt: Generated<Date>;
  };
  devices: { id: string; secretHash: string | null; name: string; createdAt: Generated<Date> };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceId: string;
    createdAt: Generated<Date>;
    endedAt: Date | null;
  };
  projects: Omit<Project, 'createdAt'> & Numbered & { createdAt: Date };
  projectCounters: {
    projectId: string;
    seq: Generated<number>;
    setupSeq: Generated<number>;
    epoch: Generated<string>;
    restoredAt: Date | null;
  };
  boundaries: BoundaryRow & Numbered;
  sites: Site & Numbered;
  debrisTypes: DebrisType & Numbered;
  members: Member & Numbered & { email: string; rolesHeld: Role[] };
  changes: {
    projectId: string;
    id: string;
    number: Generated<number>;
    at: Date;
    authorId: string;
    entity: string;
    rowId: string;
    before: Record<string, unknown> | null;
    after: Record<string, unknown>;
    notApplied: string | null;
  };
  facts: {
    projectId: string;
    recordId: string;
    position: number;
    id: string;
    receivedAt: Date;
    uploaderId: string;
    body: Fact;
  };
  setAside: {
    projectId: string;
    digest: string;
    receivedAt: Date;
    uploaderId: string;
    deviceId: string;
    reason: string;
    body: string;
  };
  trucks: TruckRow;
  tickets: TicketRow;
  deviceSyncs: {
    projectId: string;
    deviceId: string;
    memberId: string;
    syncedAt: Date;
    unsent: number;
  };
}
