import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScannerViewProps } from '@/services/barcode-scanner';
import { useRequiredCameraDevice } from './use-required-camera-device';

// A new array would recreate the scanner. QR codes on packaging are not product codes.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
];

export function NativeBarcodeScannerView({ isActive, onScan, onError }: BarcodeScannerViewProps) {
  const device = useRequiredCameraDevice('back', onError);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError,
  });

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
