import { StyleSheet, View } from 'react-native';
import { Button } from '../kit/button';
import { Row, Stack } from '../kit/layout';
import { Text } from '../kit/text';
import { colors, size } from '../kit/theme';
import type { ActiveDownload } from './fetch-report';

export function DownloadProgress({ name, percent, bytes, cancel }: ActiveDownload) {
  const megabytes = bytes > 0 ? ` · ${(bytes / 1e6).toFixed(1)} MB` : '';
  return (
    <Row wrap={false} gap="m">
      <Stack grow gap="xs">
        <Text kind="strong">
          {percent === null ? 'Preparing…' : `Downloading ${percent}%`}
          {megabytes}
        </Text>
        <View
          role="progressbar"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent ?? undefined}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
        </View>
      </Stack>
      <Button label="Cancel" onPress={cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 14,
    borderWidth: size.rule,
    borderColor: colors.blue,
    backgroundColor: colors.blueTint,
  },
  done: { height: '100%', backgroundColor: colors.blue },
});
