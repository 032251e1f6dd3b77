import {
  MAX_REPORT_PHOTO_COUNT,
  MAX_WORKBOOK_ROW_COUNT,
  type ReportFile,
  type ReportSummary,
} from '@field-visit/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/data/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import type { Banner } from '@/ui/banner';

/** The banner that says why `file` cannot be requested, or undefined if it can. */
export function useUnavailabilityBanner(
  file: ReportFile,
  summary: ReportSummary | undefined,
): ComponentProps<typeof Banner> | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const tooLarge = {
    icon: TriangleAlert,
    tone: 'warning',
    title: t('reports.tooLargeTitle'),
  } as const;

  if (!isOnline) {
    return {
      icon: CloudOff,
      title: t('reports.offlineTitle'),
      message: t('reports.offlineMessage'),
    };
  }
  if (!summary) return undefined;
  if (summary.visitCount === 0) {
    return {
      icon: CalendarX,
      title: t('reports.noVisitsTitle'),
      message: t('reports.noVisitsMessage'),
    };
  }
  if (file === 'workbook.xlsx' && summary.isWorkbookTooLarge) {
    const limit = formatNumber(MAX_WORKBOOK_ROW_COUNT);
    return { ...tooLarge, message: t('reports.workbookTooLarge', { limit }) };
  }
  if (file === 'photos.pdf' && summary.photoCount > MAX_REPORT_PHOTO_COUNT) {
    const limit = formatNumber(MAX_REPORT_PHOTO_COUNT);
    return { ...tooLarge, message: t('reports.photosTooLarge', { limit }) };
  }
  return undefined;
}
