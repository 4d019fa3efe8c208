import { keepsAnAdmin, LAST_ADMIN } from '@debris/core/people/last-admin';
import type { Edit } from '@debris/core/setup/edit';
import type { Setup } from '@debris/core/setup/rows';
import type { ProjectWrite } from '../ledger/project-write';
import { logChange } from './change-log';
import { readRow, saveRow } from './save-row';

const CHANGED = 'Someone else changed this first, and their version was kept.';

function loggedAnswer({ trx, projectId }: ProjectWrite, editId: string) {
  return trx
    .selectFrom('changes')
    .select('notApplied')
    .where('projectId', '=', projectId)
    .where('id', '=', editId)
    .executeTakeFirst();
}

function brokenRule(edit: Edit, setup: Setup): string | null {
  const others = <T extends { id: string }>(rows: ReadonlyMap<string, T>) =>
    [...rows.values()].filter(({ id }) => id !== edit.rowId);
  switch (edit.entity) {
    case 'project':
    case 'boundary':
      return edit.rowId === setup.project.id ? null : 'This belongs to another project.';
    case 'site':
      return null;
    case 'debrisType':
      return others(setup.debrisTypes).some(({ code }) => code === edit.values.code)
        ? `Another debris type already has the code ${edit.values.code}.`
        : null;
    case 'member':
      if (!setup.members.has(edit.rowId)) return 'A member is added by e-mail.';
      return keepsAnAdmin(setup, edit.rowId, edit.values) ? null : LAST_ADMIN;
  }
}

async function whyNot(write: ProjectWrite, edit: Edit, setup: Setup): Promise<string | null> {
  const row = await readRow(write, edit.entity, edit.rowId);
  if ((row?.version ?? 0) !== edit.baseVersion) return CHANGED;
  // The versions can match by chance, when another admin's edit took the place of this one's first.
  if (edit.afterEditId && (await loggedAnswer(write, edit.afterEditId))?.notApplied !== null) {
    return CHANGED;
  }
  return brokenRule(edit, setup);
}

/** Applies an admin's queued edit, or says why not. A repeat gets the same answer. */
export async function applyEdit(
  write: ProjectWrite,
  edit: Edit,
  setup: Setup,
): Promise<string | null> {
  const answered = await loggedAnswer(write, edit.id);
  if (answered) return answered.notApplied;
  const notApplied = await whyNot(write, edit, setup);
  const { id, authorId, entity, rowId, values } = edit;
  if (notApplied)
    await logChange(write, { id, authorId, entity, rowId, after: values, notApplied });
  else await saveRow(write, edit);
  return notApplied;
}
