import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, useTheme } from '../../theme';
import { prepareDecoder } from './prepareDecoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
/** The camera reports a code again and again. It counts as a new scan after this long out of sight. */
const OUT_OF_SIGHT = 5000;

interface QrCameraProps {
  facing: 'front' | 'back';
  /** Returns whether the code was taken. One that was not is offered again with the next frame. */
  onCode: (code: string) => boolean;
  onFailed: (cause: string) => void;
}

/** Mount it only while the camera feature is on and wanted: in a browser, mounting it is a request. */
export function QrCamera(props: QrCameraProps): ReactNode {
  const { colors } = useTheme();
  const [isReady, setReady] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  // On the web, expo-camera keeps calling the first handler that it was given.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => {
    prepareDecoder().then(
      () => setReady(true),
      (error: Error) => latest.current.onFailed(error.message),
    );
  }, []);

  function onScanned({ data }: { data: string }): void {
    const now = Date.now();
    const seen = lastSeen.current;
    for (const [code, at] of seen) if (now - at > OUT_OF_SIGHT) seen.delete(code);
    if (seen.has(data) || latest.current.onCode(data)) seen.set(data, now);
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.sunken }]}>
      {isReady && (
        <CameraView
          key={props.facing}
          testID="camera"
          style={styles.camera}
          facing={props.facing}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={onScanned}
          onMountError={({ message }) => latest.current.onFailed(message)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: corner.control, overflow: 'hidden' },
  camera: { flex: 1 },
});
