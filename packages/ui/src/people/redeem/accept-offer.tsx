import { SignedInFields } from '@debris/client/api/documents';
import { graphql } from '@debris/client/api/graphql';
import { password } from '@debris/core/input/fields';
import { ROLE_LABELS } from '@debris/core/permissions';
import { z } from 'zod';
import { useClient } from '../../app/client-context';
import { useSession } from '../../app/use-session';
import { Button } from '../../kit/button';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Notice } from '../../kit/notice';
import { Screen } from '../../kit/screen';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useNav } from '../../navigation/route';
import { NEW_PASSWORD } from '../new-password';
import type { Offer } from './offer';

const RedeemCode = graphql(
  `
    mutation RedeemCode($code: String!, $password: String!, $device: DeviceInput!) {
      redeemCode(code: $code, password: $password, device: $device) {
        ...SignedInFields
      }
    }
  `,
  [SignedInFields],
);

const JoinProject = graphql(`
  mutation JoinProject($code: String!) {
    joinProject(code: $code)
  }
`);

const OWN_PASSWORD = {
  ...NEW_PASSWORD,
  label: 'Your password',
  hint: 'This address has an account. Sign in to join.',
  autoComplete: 'current-password',
} as const;

const schema = z.object({ password });

interface Props {
  offer: Offer;
  onDecline(): void;
}

function Terms({ purpose, projectName, displayName, role, email }: Offer) {
  return (
    <TitleBlock>
      <Cell
        label={purpose === 'reset' ? 'Password reset' : 'Invitation to'}
        value={projectName}
        kind="title"
        tone="blue"
        full
      />
      <Cell label="Name" value={displayName} />
      <Cell label="Role" value={ROLE_LABELS[role]} />
      <Cell label="You sign in as" value={email} full />
    </TitleBlock>
  );
}

function Join({ offer, onDecline }: Props) {
  const { api, session } = useClient();
  async function join() {
    await api.mutate(JoinProject, { code: offer.code });
    await session.refresh();
    session.selectProject(offer.projectId);
  }
  return (
    <Screen action={<Button kind="main" label="Join project" onPress={join} />}>
      <Terms {...offer} />
      <Button kind="quiet" label="Use another code" onPress={onDecline} />
    </Screen>
  );
}

function SignInWithCode({ offer, onDecline }: Props) {
  const nav = useNav();
  const { api, session } = useClient();
  const { user, current } = useSession();
  const { code, email, projectId } = offer;
  const isReset = offer.purpose === 'reset';
  const other = user && user.email !== email ? user.email : null;

  const form = useSchemaForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit(typed) {
      const { redeemCode } = await api.mutate(RedeemCode, {
        ...typed,
        code,
        device: session.deviceInput(),
      });
      // All in one turn, so that no screen in between is shown.
      if (other) void session.signOut();
      const saved = session.adopt(redeemCode);
      session.selectProject(projectId);
      await saved;
      // Any other person or project closes this screen by itself.
      if (!other && current?.project.id === projectId) nav.goBack();
    },
  });

  return (
    <FormScreen form={form} submit={isReset ? 'Set password' : 'Join project'} guard={false}>
      <Terms {...offer} />
      {other && (
        <Notice tone="amber" message={`This signs ${other} out here. Their unsent work is kept.`} />
      )}
      <form.AppField name="password">
        {(f) => <f.Text {...(offer.hasAccount && !isReset ? OWN_PASSWORD : NEW_PASSWORD)} />}
      </form.AppField>
      <Button kind="quiet" label="This is not me" onPress={onDecline} />
    </FormScreen>
  );
}

export function AcceptOffer(props: Props) {
  const { purpose, email } = props.offer;
  const isOwn = useSession().user?.email === email;
  return purpose === 'invitation' && isOwn ? <Join {...props} /> : <SignInWithCode {...props} />;
}
