import { accessCode, hostOf, readLink, type CodeLink } from '@debris/core/people/access-code';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useClient, usePorts } from '../../app/client-context';
import { useSession } from '../../app/use-session';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { FormScreen } from '../../kit/form/form-screen';
import { useSchemaForm } from '../../kit/form/use-schema-form';
import { Text } from '../../kit/text';
import { LinkScanner } from './link-scanner';
import { CheckCode, type Offer } from './offer';

const schema = z.object({ code: accessCode, server: z.string() });

export function EnterCode({
  linkedCode,
  onOffer,
}: {
  linkedCode: string;
  onOffer(offer: Offer): void;
}) {
  const { api, session } = useClient();
  const { CodeScanner, network } = usePorts();
  const { serverUrl, user } = useSession();
  const dialogs = useDialogs();
  const [scanning, setScanning] = useState(false);
  const choosesServer = network.canChangeServer && !user;

  const form = useSchemaForm({
    schema,
    defaultValues: { code: linkedCode, server: serverUrl },
    async onSubmit({ code, server }) {
      if (choosesServer) session.changeServer(server);
      onOffer({ ...(await api.mutate(CheckCode, { code })).checkCode, code });
    },
  });

  useEffect(() => {
    if (linkedCode) void form.handleSubmit();
  }, [form, linkedCode]);

  /** Anyone can print a QR code, and the server that it names is about to be given a password. */
  async function agreesTo(otherServer: string): Promise<boolean> {
    const host = hostOf(otherServer);
    if (choosesServer) {
      const message = `This code is for ${host}. Connect only if that is the address your admin gave you.`;
      return dialogs.confirm({ title: 'Connect to this server?', message, confirm: 'Connect' });
    }
    const remedy = network.canChangeServer ? 'Sign out, then scan it again.' : 'Redeem it there.';
    await dialogs.tell({
      title: 'This code is for another server',
      message: `It is for ${host}. ${remedy}`,
    });
    return false;
  }

  async function follow(link: CodeLink) {
    form.setFieldValue('code', '');
    if (link.serverUrl !== serverUrl && !(await agreesTo(link.serverUrl))) return;
    form.setFieldValue('code', link.code);
    form.setFieldValue('server', link.serverUrl);
    await form.handleSubmit();
  }

  function followPasted({ value }: { value: string }) {
    const link = readLink(value.trim());
    if (link) void follow(link);
  }

  return (
    <FormScreen form={form} submit="Continue" guard={false}>
      <Text color="softInk">
        Your project admin gives you a code to join a project, or to choose a new password.
      </Text>
      {CodeScanner && (
        <Button label="Scan QR code" icon={QrCode} onPress={() => setScanning(true)} />
      )}
      <form.AppField name="code" listeners={{ onChange: followPasted }}>
        {(f) => (
          <f.Text
            label="Code"
            hint="Capitals and dashes do not matter."
            autoCapitalize="characters"
            autoComplete="off"
            submits
          />
        )}
      </form.AppField>
      {choosesServer && (
        <form.AppField name="server">
          {(f) => (
            <f.Text
              label="Server address"
              hint="It comes with your code."
              inputMode="url"
              autoCapitalize="none"
              submits
            />
          )}
        </form.AppField>
      )}
      {scanning && (
        <LinkScanner onLink={(link) => void follow(link)} onClose={() => setScanning(false)} />
      )}
    </FormScreen>
  );
}
