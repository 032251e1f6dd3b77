import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/ui/button';
import type { AttendanceFlow } from './use-attendance-flow';

interface AttendanceButtonProps extends Pick<ButtonProps, 'label' | 'icon'> {
  flow: AttendanceFlow;
}

export function AttendanceButton({ flow, label, icon }: AttendanceButtonProps) {
  const { t } = useTranslation();
  if (flow.location.isLocating) return <Button label={t('location.locating')} isLoading />;
  return <Button label={label} icon={icon} isLoading={flow.isBusy} onPress={flow.start} />;
}
