import { newMemberSchema, type NewMember } from '@debris/core/people/new-member';
import type { Role } from '@debris/core/permissions';
import { useState } from 'react';
import { useSetup } from '../../app/use-data';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { useNav } from '../../navigation/route';
import { CodeSheet } from './code-sheet';
import { ROLE_OPTIONS } from './roles';
import { useInvitations, type IssuedCode } from './use-invitations';

const TAKEN = 'This address is already on the list of members';

export function AddMemberScreen() {
  const nav = useNav();
  const dialogs = useDialogs();
  const { add } = useInvitations();
  // As they were when the form opened, so that a save whose answer was lost can be tried again.
  const [members] = useState([...useSetup().members.values()]);
  const [invited, setInvited] = useState<{ person: NewMember; issued: IssuedCode } | null>(null);
  const leave = () => nav.popTo('Members');

  const form = useSchemaForm({
    schema: newMemberSchema.extend({
      email: newMemberSchema.shape.email.refine(
        (email) => members.every((member) => member.email !== email),
        TAKEN,
      ),
    }),
    defaultValues: { email: '', displayName: '', role: null as Role | null },
    async onSubmit(person) {
      const [added] = await add([person]);
      if (added?.invitation) return setInvited({ person, issued: added.invitation });
      if (added?.outcome !== 'joined') throw new Error(TAKEN);
      await dialogs.tell({
        title: `${person.displayName} has joined`,
        message: 'A server admin made their account, so they need no code.',
      });
      leave();
    },
  });

  return (
    <FormScreen form={form} submit="Add member">
      <form.AppField name="email">
        {(f) => <f.Text label="E-mail" inputMode="email" autoComplete="off" />}
      </form.AppField>
      <form.AppField name="displayName">
        {(f) => <f.Text label="Name" autoCapitalize="words" autoComplete="off" />}
      </form.AppField>
      <form.AppField name="role">
        {(f) => <f.Choice label="Role" options={ROLE_OPTIONS} columns={1} />}
      </form.AppField>
      {invited && <CodeSheet {...invited} onClose={leave} />}
    </FormScreen>
  );
}
