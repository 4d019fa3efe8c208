import type { SystemPort } from '@debris/client/ports/system';
import { Button } from '@debris/ui/kit/button';
import { Empty, Failed, Loading } from '@debris/ui/kit/states';
import { colors, space } from '@debris/ui/kit/theme';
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
    const [permission, requestPermission, refreshPermission] = useCameraPermissions({
      request: true,
    });
    const [failed, setFailed] = useState(false);
    const [isTorchOn, setTorchOn] = useState(false);
    useEffect(() => onForeground(() => void refreshPermission()), [refreshPermission]);

    if (!permission) {
      return (
        <View style={styles.message}>
          <Loading label="Opening the camera…" />
        </View>
      );
    }
    if (!permission.granted) {
      return (
        <ScrollView style={styles.message}>
          <Empty drawing="ticket" title="The camera is not allowed" message="Scanning needs it.">
            {permission.canAskAgain ? (
              <Button label="Allow camera" onPress={requestPermission} />
            ) : (
              <Button label="Open settings" onPress={() => linking.openSettings()} />
            )}
          </Empty>
        </ScrollView>
      );
    }
    if (failed) {
      return (
        <ScrollView style={styles.message}>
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
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setFailed(true)}
        />
        <Button
          label={isTorchOn ? 'Light off' : 'Light on'}
          onPress={() => setTorchOn(!isTorchOn)}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // The parent's background is dark, for the camera preview.
  message: { flex: 1, backgroundColor: colors.ground },
  frame: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end', padding: space.m },
});
