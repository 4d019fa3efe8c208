import type { SystemPort } from '@debris/client/ports/system';
import { Button } from '@debris/ui/kit/button';
import { Empty, Failed, Loading } from '@debris/ui/kit/states';
import { space } from '@debris/ui/kit/theme';
import type { CodeScannerProps } from '@debris/ui/ports';
import type * as Camera from 'expo-camera';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View, type Linking } from 'react-native';

interface ScannerParts extends Pick<SystemPort, 'onForeground'> {
  camera: Pick<typeof Camera, 'CameraView' | 'useCameraPermissions'>;
  linking: Pick<typeof Linking, 'openSettings'>;
}

const QR_ONLY: Camera.BarcodeSettings = { barcodeTypes: ['qr'] };

export function createCodeScanner({ camera, linking, onForeground }: ScannerParts) {
  const { CameraView, useCameraPermissions } = camera;

  return function CodeScanner({ onCode }: CodeScannerProps) {
    const [permission, ask, recheck] = useCameraPermissions({ request: true });
    const [failed, setFailed] = useState(false);
    const [lit, setLit] = useState(false);
    useEffect(() => onForeground(() => void recheck()), [recheck]);

    if (!permission) return <Loading label="Opening the camera…" />;
    if (!permission.granted) {
      return (
        <ScrollView>
          <Empty drawing="ticket" title="The camera is not allowed" message="Scanning needs it.">
            {permission.canAskAgain ? (
              <Button label="Allow camera" onPress={ask} />
            ) : (
              <Button label="Open settings" onPress={() => linking.openSettings()} />
            )}
          </Empty>
        </ScrollView>
      );
    }
    if (failed) {
      return (
        <ScrollView>
          <Failed
            drawing="ticket"
            title="The camera did not open"
            message="Close other apps that use it."
            onRetry={() => setFailed(false)}
          />
        </ScrollView>
      );
    }
    return (
      <View style={styles.frame}>
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={lit}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setFailed(true)}
        />
        <Button label={lit ? 'Light off' : 'Light on'} onPress={() => setLit(!lit)} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: space.m },
});
