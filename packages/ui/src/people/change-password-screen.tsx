import { graphql } from '@debris/client/api/graphql';
import { password } from '@debris/core/input/fields';
import { z } from 'zod';
import { useClient } from '../app/client-context';
import { useSession } from '../app/use-session';
import { useDialogs } from '../kit/dialogs';
import { FormScreen } from '../kit/form/form-screen';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Text } from '../kit/text';
import { Cell, TitleBlock } from '../kit/title-block';
import { useNav } from '../navigation/route';
import { NEW_PASSWORD } from './new-password';

const ChangePassword = graphql(`
  mutation ChangePassword($currentPassword: String!, $newPassword: String!) {
    changePassword(currentPassword: $currentPassword, newPassword: $newPassword)
  }
`);

const schema = z.object({ currentPassword: z.string().min(1, 'Required'), newPassword: password });

export function ChangePasswordScreen() {
  const nav = useNav();
  const { api } = useClient();
  const { user } = useSession();
  const dialogs = useDialogs();
  const form = useSchemaForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await api.mutate(ChangePassword, passwords);
      await dialogs.tell({ title: 'Password changed', message: 'Use the new one from now on.' });
      nav.goBack();
    },
  });
  return (
    <FormScreen form={form} submit="Change password" guard={false}>
      <TitleBlock>
        <Cell label="Account" value={user?.email} />
      </TitleBlock>
      <form.AppField name="currentPassword">
        {(f) => <f.Text label="Current password" secureTextEntry autoComplete="current-password" />}
      </form.AppField>
      <form.AppField name="newPassword">{(f) => <f.Text {...NEW_PASSWORD} />}</form.AppField>
      <Text kind="hint">You stay signed in here, and are signed out everywhere else.</Text>
    </FormScreen>
  );
}
