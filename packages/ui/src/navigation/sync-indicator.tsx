import { formatDecimal } from '@debris/core/input/decimal';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useSync } from '../app/sync-status';
import { Icon } from '../kit/icon';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { space } from '../kit/theme';
import { useNav } from './route';

/** How this phone stands with the server, in a word. It leads to the Sync screen. */
export function SyncIndicator({ color }: { color: 'sheet' | 'blue' }) {
  const nav = useNav();
  const { online, problem, pending, photos, lastSuccessAt } = useSync();
  const inTouch = online && !problem;
  const unsent = pending || photos;
  const offline = !online || problem?.code === 'OFFLINE';
  const idle = offline ? 'Offline' : inTouch && lastSuccessAt ? 'Up to date' : 'Not synced';
  return (
    <Tap
      onPress={() => nav.navigate('Sync')}
      pressedFill={color === 'sheet' ? 'deepBlue' : 'blueTint'}
      style={styles.indicator}
    >
      <Icon of={!inTouch ? CloudOff : unsent ? CloudUpload : CloudCheck} color={color} size={20} />
      <Text kind="hint" color={color} maxFontSizeMultiplier={1.3}>
        {unsent ? `${formatDecimal(unsent, 0)} to send` : idle}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.l },
});
