import { email } from '@debris/core/input/fields';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useClient } from '../app/client-context';
import { useSync } from '../app/sync-status';
import { unsentText } from '../app/sync-words';
import { useNow } from '../app/use-now';
import { useSession } from '../app/use-session';
import { Button } from '../kit/button';
import { messageOf } from '../kit/failure';
import { SubmitButton } from '../kit/form/submit-button';
import { useSchemaForm } from '../kit/form/use-schema-form';
import { Notice } from '../kit/notice';
import { Screen } from '../kit/screen';
import { size, space } from '../kit/theme';
import { useWide } from '../kit/use-wide';
import { Menu } from '../navigation/menu';
import { Masthead } from './masthead';

const FAILED = 'Sign-in failed, try again';
const CREDENTIALS_ADVICE = 'Check the e-mail and password. An admin can give you a reset code.';

const schema = z.object({ email, password: z.string().min(1, 'Required'), server: z.string() });

export function SignInScreen() {
  const { session, ports } = useClient();
  const { lastEmail, serverUrl, signInEnded } = useSession();
  const wide = useWide();
  const unsentSummary = unsentText(useSync(), useNow());
  const { canChangeServer } = ports.network;
  const [asksServer, setAsksServer] = useState(canChangeServer && !serverUrl);
  const [failure, setFailure] = useState<string | null>(null);

  const form = useSchemaForm({
    schema,
    defaultValues: { email: lastEmail, password: '', server: serverUrl },
    async onSubmit({ email, password, server }) {
      setFailure(null);
      try {
        if (asksServer) session.changeServer(server);
        await session.signIn(email, password);
      } catch (error) {
        setFailure(messageOf(error));
      }
    },
  });

  const action = (
    <>
      {failure && (
        <Notice
          tone="red"
          title={FAILED}
          message={failure === FAILED ? CREDENTIALS_ADVICE : failure}
        />
      )}
      <SubmitButton form={form} label="Sign in" />
    </>
  );

  return (
    <View style={styles.halves}>
      {wide && <Masthead wide />}
      <Screen action={!wide && action}>
        {!wide && <Masthead wide={false} />}
        <View style={[styles.form, wide && styles.centred]}>
          {signInEnded && (
            <Notice
              title="Your sign-in has ended"
              message="Sign in again. Everything saved on this phone is safe, and will be sent."
            />
          )}
          {!signInEnded && unsentSummary && (
            <Notice title="Sign in to send saved work" message={unsentSummary} />
          )}
          {asksServer && (
            <form.AppField name="server">
              {(field) => (
                <field.Text
                  label="Server address"
                  hint="Your project admin has it."
                  inputMode="url"
                  autoCapitalize="none"
                />
              )}
            </form.AppField>
          )}
          <form.AppField name="email">
            {(field) => <field.Text label="E-mail" inputMode="email" autoComplete="username" />}
          </form.AppField>
          <form.AppField name="password">
            {(field) => (
              <field.Text
                label="Password"
                secureTextEntry
                autoComplete="current-password"
                submits
              />
            )}
          </form.AppField>
          {wide && action}
          <Menu of="signIn" />
          {canChangeServer && !asksServer && (
            <Button kind="quiet" label="Change server" onPress={() => setAsksServer(true)} />
          )}
        </View>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  form: { gap: space.l },
  centred: { width: '100%', maxWidth: size.dialog, margin: 'auto' },
});
