import type { ForgottenCheckOut } from '@field-visit/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { Banner } from '@/ui/banner';
import { SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { Column } from '@/ui/stack';
import type { AttendanceFlow } from './use-attendance-flow';

export function ForgottenCheckOutBanner({ date }: ForgottenCheckOut) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Banner
      tone="warning"
      icon={ClockAlert}
      title={t('today.openSince', { date: formatDate(date, 'long') })}
      message={t('visit.forgottenBanner')}
    />
  );
}

/** Checking out now stays available, for a visit that really ran past midnight. */
export function ForgottenCheckOutChoice({
  flow,
  date,
  lastActivityAt,
}: ForgottenCheckOut & { flow: AttendanceFlow }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const time = formatTime(lastActivityAt);
  return (
    <>
      <SheetHeading
        icon={ClockAlert}
        title={t('visit.forgottenTitle')}
        message={t('visit.forgottenMessage', { date: formatDate(date, 'long'), time })}
      />
      <Column gap="sm">
        <ButtonRow emphasis="last">
          <Button variant="tonal" isCompact label={t('common.cancel')} onPress={flow.cancel} />
          <Button
            variant="tonal"
            isCompact
            label={t('visit.checkOutNow')}
            onPress={flow.checkOutNow}
          />
        </ButtonRow>
        <Button
          icon={LogOut}
          label={t('visit.checkOutAt', { time })}
          onPress={() => flow.checkOutAt(lastActivityAt)}
        />
      </Column>
    </>
  );
}
