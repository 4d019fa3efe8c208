import { z } from 'zod';
import { id } from '../input/fields';
import { SETUP_VALUES, type SetupEntity } from './rows';

const editOf = <E extends SetupEntity>(entity: E) =>
  z.object({
    type: z.literal('edit'),
    v: z.literal(1),
    id,
    projectId: id,
    authorId: id,
    entity: z.literal(entity),
    rowId: id,
    /** The version that the admin was looking at; 0 creates the row. */
    baseVersion: z.int32().min(0),
    /** This admin's earlier unsent edit of the row. If that one lost, so does this. */
    afterEditId: id.optional(),
    values: SETUP_VALUES[entity],
  });

/** A change to one set-up row, queued like a fact. */
export const editSchema = z.discriminatedUnion('entity', [
  editOf('project'),
  editOf('boundary'),
  editOf('site'),
  editOf('debrisType'),
  editOf('member'),
]);
export type Edit = z.infer<typeof editSchema>;
