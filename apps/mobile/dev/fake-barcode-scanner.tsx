import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { BarcodeScannerViewProps } from '@/services/barcode-scanner';
import { TextField } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import type { CameraScene } from './fake-camera';

/** Stands for pointing the camera at a barcode: type the code and press Enter. */
export function createFakeBarcodeScannerView(scene: CameraScene) {
  return function FakeBarcodeScannerView({ onScan }: BarcodeScannerViewProps) {
    return (
      <View style={styles.viewfinder}>
        <Image source={scene.getViewfinderSource()} style={StyleSheet.absoluteFill} />
        <TextField
          label="Simulated barcode"
          isLabelHidden
          placeholder="Type a code, press Enter"
          onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', padding: spacing.xxxl },
});
