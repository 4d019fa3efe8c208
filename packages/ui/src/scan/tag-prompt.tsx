import type { NfcState } from '@debris/client/ports/tags';
import { StyleSheet, View } from 'react-native';
import { useClient } from '../app/client-context';
import { Button } from '../kit/button';
import { Drawing } from '../kit/drawing';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { colors, sheet, size, space } from '../kit/theme';

interface Props {
  nfc: NfcState | null;
  /** Starts a session, on a phone where only a tap may. */
  onStart(): void;
}

export function TagPrompt({ nfc, onStart }: Props) {
  const { showsSheet, openSettings } = useClient().tags;
  if (nfc === 'off' || nfc === 'absent') {
    return (
      <View style={[styles.prompt, sheet]}>
        <Drawing of="ticket" width={120} />
        <Text kind="title" align="center">
          {nfc === 'off' ? 'NFC is off' : 'No NFC on this device'}
        </Text>
        <Text color="softInk" align="center">
          Go by the placard or the driver’s copy.
        </Text>
        {nfc === 'off' && openSettings && <Button label="Turn NFC on" onPress={openSettings} />}
      </View>
    );
  }
  const words = (
    <>
      <Drawing of="tag" width={180} reversed />
      <Text kind="id" color="sheet" align="center">
        Hold phone to tag
      </Text>
      <Text color="sheet" align="center">
        {showsSheet ? 'Tap here first' : 'It vibrates when the tag is read'}
      </Text>
    </>
  );
  const style = [styles.prompt, styles.ready];
  if (!showsSheet) return <View style={style}>{words}</View>;
  return (
    <Tap onPress={onStart} pressedFill="deepBlue" style={style}>
      {words}
    </Tap>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    maxHeight: 420,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.m,
  },
  ready: { backgroundColor: colors.blue, borderRadius: size.corner },
});
