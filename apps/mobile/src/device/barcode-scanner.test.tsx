import { render } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { NativeBarcodeScannerView } from './barcode-scanner';

jest.mock('react-native-vision-camera', () => ({ Camera: 'Camera', useCameraDevice: () => ({}) }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

describe('NativeBarcodeScannerView', () => {
  it.each([
    [[{ rawValue: '7501234567893' }], [['7501234567893']]],
    [[{ rawValue: undefined }], []],
    [[], []],
  ])('for a frame with %j calls onScan with %j', (barcodes, expectedCalls) => {
    const onScan = jest.fn();
    render(<NativeBarcodeScannerView isActive onScan={onScan} onError={jest.fn()} />);

    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(barcodes);

    expect(onScan.mock.calls).toEqual(expectedCalls);
  });
});
