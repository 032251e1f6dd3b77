import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAppInForeground } from '@/data/use-app-state';
import { useCameraPermission } from '@/data/use-camera-permission';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';
import { Button, TextButton } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { useTheme } from '@/ui/theme';
import { radii, spacing } from '@/ui/tokens';
import { useBackKey } from '@/ui/use-back-key';
import type { FormStore } from './form-store';
import { findScannedRow } from './product-navigation';

interface ProductScannerProps {
  form: FormStore;
  onClose: () => void;
}

function Viewfinder({ form, onClose, onError }: ProductScannerProps & { onError: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { BarcodeScannerView } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppInForeground() && isFocused;
  const [unknownCode, setUnknownCode] = useState<string>();

  function handleScan(code: string): void {
    if (code === unknownCode) return;
    const row = findScannedRow(form.state.getState(), code);
    playHaptic(row ? 'selection' : 'warning');
    if (!row) return setUnknownCode(code);
    onClose();
    form.jumpToField(row.key);
  }

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.brand }]}>
        <BarcodeScannerView isActive={isVisible} onScan={handleScan} onError={onError} />
        <View style={[styles.frame, { borderColor: colors.onBrand }]} />
      </View>
      {unknownCode === undefined ? (
        <Banner icon={ScanBarcode} title={t('survey.scanner.instruction')} />
      ) : (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title={t('survey.scanner.unknownTitle', { code: unknownCode })}
          message={t('survey.scanner.unknownMessage')}
        />
      )}
    </>
  );
}

/** Inline rather than modal, so that the scanned row can take the focus at once. */
export function ProductScanner({ form, onClose }: ProductScannerProps) {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  useBackKey(useIsFocused(), onClose);

  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon={CameraOff}
          title={t('survey.scanner.permissionTitle')}
          message={t('survey.scanner.permissionMessage')}
        >
          <TextButton label={t('common.openSettings')} onPress={() => void openAppSettings()} />
        </Banner>
      )}
      {hasFailed && (
        <Banner
          icon={CameraOff}
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
        >
          <TextButton label={t('common.tryAgain')} onPress={() => setHasFailed(false)} />
        </Banner>
      )}
      {permission === 'granted' && !hasFailed && (
        <Viewfinder form={form} onClose={onClose} onError={() => setHasFailed(true)} />
      )}
      <Button variant="tonal" isCompact label={t('survey.scanner.close')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 16 / 9, maxHeight: 240, overflow: 'hidden', borderRadius: radii.card },
  frame: {
    position: 'absolute',
    inset: spacing.xl,
    borderWidth: 2,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
