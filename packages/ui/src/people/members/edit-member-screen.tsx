import { keepsAnAdmin, LAST_ADMIN } from '@debris/core/people/last-admin';
import { SETUP_VALUES, type Member } from '@debris/core/setup/rows';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useMembership } from '../../app/use-session';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { useNav, type ScreenProps } from '../../navigation/route';
import { NoSuchMember } from './member-screen';
import { ROLE_OPTIONS } from './roles';

const STEPPING_DOWN = {
  title: 'You will no longer be an admin',
  message: 'Only another admin can make you one again.',
};

function MemberForm({ member }: { member: Member }) {
  const nav = useNav();
  const { edits } = useClient();
  const dialogs = useDialogs();
  const setup = useSetup();
  const [{ id, version, displayName, role, active }] = useState(member);
  const isSelf = useMembership().memberId === id;
  const form = useSchemaForm({
    schema: SETUP_VALUES.member.refine((values) => keepsAnAdmin(setup, id, values), {
      path: ['role'],
      message: LAST_ADMIN,
    }),
    defaultValues: { displayName, role, active },
    async onSubmit(values) {
      if (isSelf && values.role !== role && !(await dialogs.warn(STEPPING_DOWN))) return false;
      await edits.save('member', id, values, version);
      return nav.goBack();
    },
  });
  return (
    <FormScreen form={form}>
      <form.AppField name="displayName">
        {(f) => <f.Text label="Name" autoCapitalize="words" />}
      </form.AppField>
      <form.AppField name="role">
        {(f) => <f.Choice label="Role" options={ROLE_OPTIONS} columns={1} />}
      </form.AppField>
    </FormScreen>
  );
}

export function EditMemberScreen({ params }: ScreenProps<'EditMember'>) {
  const member = useSetup().members.get(params.memberId);
  return member ? <MemberForm key={member.id} member={member} /> : <NoSuchMember />;
}
