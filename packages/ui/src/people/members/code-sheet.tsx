import { hostOf, linkTo } from '@debris/core/people/access-code';
import { drawQr } from '@debris/core/people/qr-drawing';
import type { Member } from '@debris/core/setup/rows';
import { formatDateTime } from '@debris/core/time';
import Mail from 'lucide-react-native/icons/mail';
import { useMemo } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useProject } from '../../app/use-data';
import { useSession } from '../../app/use-session';
import { Button } from '../../kit/button';
import { Row, Stack } from '../../kit/layout';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';
import { colors } from '../../kit/theme';
import { Cell, TitleBlock } from '../../kit/title-block';
import type { IssuedCode } from './use-invitations';

const QR_SIDE = 205;
const NAMES = { invitation: 'Invitation', reset: 'Password reset' };

interface Props {
  person: Pick<Member, 'displayName' | 'email'>;
  issued: IssuedCode;
  onClose(): void;
}

/** Shows a code, the one time that it can be shown. */
export function CodeSheet({ person, issued: { purpose, code, expiresAt }, onClose }: Props) {
  const { serverUrl } = useSession();
  const project = useProject();
  const link = linkTo({ serverUrl, code });
  const qr = useMemo(() => drawQr(link), [link]);
  const validity = `It works once, until ${formatDateTime(expiresAt, project.timeZone)}.`;

  async function sendByMail() {
    const [to, subject, body] = [
      person.email ?? '',
      `${NAMES[purpose]}: ${project.name}`,
      [
        'Open Debris Operations Field and choose Redeem a code.',
        `Server: ${hostOf(serverUrl)}\r\nCode: ${code}`,
        `Or open this link:\r\n${link}`,
        validity,
      ].join('\r\n\r\n'),
    ].map(encodeURIComponent);
    await Linking.openURL(
      `mailto:${to?.replace('%40', '@')}?subject=${subject}&body=${body}`,
    ).catch(() => {
      throw new Error('This device has no mail app. Pass the code on some other way.');
    });
  }

  return (
    <Sheet
      title={`${NAMES[purpose]} for ${person.displayName}`}
      onClose={onClose}
      closeButton={false}
      action={
        <Row>
          <Button label="E-mail it" icon={Mail} onPress={sendByMail} />
          <Button grow kind="main" label="Done" onPress={onClose} />
        </Row>
      }
    >
      <Stack gap="s">
        <View role="img" aria-label="QR code" style={styles.qr}>
          <Svg width={QR_SIDE} height={QR_SIDE} viewBox={`0 0 ${qr.size} ${qr.size}`}>
            <Path d={qr.path} fill={colors.ink} />
          </Svg>
        </View>
        <TitleBlock>
          <Cell label="Code" value={code} kind="title" full />
          <Cell label="Server" value={hostOf(serverUrl)} full />
        </TitleBlock>
        <Text kind="hint">{`${validity} Pass it on now: it is not shown again.`}</Text>
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({ qr: { alignSelf: 'center' } });
