import { can } from '@debris/core/permissions';
import { editSchema, type Edit } from '@debris/core/setup/edit';
import type { SetupEntity, SetupValues } from '@debris/core/setup/rows';
import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CurrentReplica } from '../data/current-replica';
import type { Replica } from '../data/replica';
import { nameOfEdit } from '../outbox/describe';
import type { Outbox } from '../outbox/outbox';
import type { ClientPorts } from '../ports';
import type { Account } from '../session/account';
import { eachInSlices } from '../slices';
import { refusedBecause, validated } from './refusals';

interface Parts {
  ports: Pick<ClientPorts, 'system' | 'clock'>;
  account: Account;
  outbox: Outbox;
  current: CurrentReplica;
}

interface Change<E extends SetupEntity = SetupEntity> {
  entity: E;
  rowId: string;
  values: SetupValues<E>;
  /** The version that the form opened with. Without it, the row's version now. */
  baseVersion?: number;
}

/** An edit that the server did not apply. */
export interface EditNotice extends Pick<Edit, 'id' | 'entity' | 'rowId'> {
  name: string;
  values: Edit['values'] | null;
  message: string;
}

/** Changes to set-up. They show at once, and go through the same queue as facts. */
export function createEdits({ ports, account, outbox, current }: Parts) {
  const enqueueSave = pLimit(1);

  function myNotices(): EditNotice[] {
    const memberId = account.store.getState().current?.memberId;
    return outbox.notices.store.getState().all.flatMap(({ item, message }) => {
      if (item.type !== 'edit' || item.authorId !== memberId) return [];
      const { id, entity, rowId, values } = item;
      return { id, entity, rowId, values, name: nameOfEdit(item), message };
    });
  }
  const store = createStore(() => ({ notices: myNotices() }));
  const showNotices = () => store.setState({ notices: myNotices() });
  outbox.notices.store.subscribe(showNotices);
  account.store.subscribe(showNotices);

  /** Null if the row already reads so, as after a double tap. */
  function editFor(replica: Replica, { entity, rowId, values, baseVersion }: Change): Edit | null {
    const { memberId: authorId, scope, view, own } = replica;
    const row: Record<string, unknown> | undefined = view.rows(entity).get(rowId);
    const earlier = own
      .unsent(rowId)
      .filter(
        (entry) => entry.subject === entity && outbox.queue.item(entry)?.authorId === authorId,
      );
    const edit = editSchema.parse({
      type: 'edit',
      v: 1,
      id: ports.system.newId(),
      projectId: scope.projectId,
      authorId,
      entity,
      rowId,
      baseVersion: baseVersion ?? row?.version ?? 0,
      afterEditId: earlier.at(-1)?.id,
      values,
    });
    const unchanged = Object.entries(edit.values).every(([key, value]) =>
      dequal(row?.[key], value),
    );
    return unchanged ? null : edit;
  }

  async function saveMany(changes: readonly Change[]): Promise<void> {
    const replica = current.get();
    const role = account.store.getState().current?.role;
    if (!replica || !role || !can(role, 'manage')) throw refusedBecause('notAllowed');
    return enqueueSave(async () => {
      const edits: Edit[] = [];
      await eachInSlices(ports.clock, changes, (change) => {
        const edit = validated(() => editFor(replica, change));
        if (edit) edits.push(edit);
      });
      if (edits.length > 0) await outbox.add(replica.scope.server, edits);
    });
  }

  return {
    store,
    dismiss: outbox.notices.dismiss,
    saveMany,
    save: <E extends SetupEntity>(
      entity: E,
      rowId: string,
      values: SetupValues<E>,
      baseVersion?: number,
    ) => saveMany([{ entity, rowId, values, baseVersion }]),
  };
}
