import { z } from 'zod';
import { email } from '../input/fields';
import { SETUP_VALUES } from '../setup/rows';

export const MAX_NEW_MEMBERS = 1000;

const { displayName, role } = SETUP_VALUES.member.shape;

export const newMemberSchema = z.object({ email, displayName, role });
export type NewMember = z.infer<typeof newMemberSchema>;
