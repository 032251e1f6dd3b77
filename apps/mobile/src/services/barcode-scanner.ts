export interface BarcodeScannerViewProps {
  isActive: boolean;
  /** Called for each frame that shows a barcode, so the same code arrives repeatedly. */
  onScan: (code: string) => void;
  onError: (error: Error) => void;
}
