import type { NotificationContent, PlanChangeData } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Formatters } from '@/i18n/use-format';
import type { Tone } from '@/ui/colors';
import type { IconSource } from '@/ui/icon';

interface NotificationDescription {
  title: string;
  message: string;
  icon: IconSource;
  tone: Tone;
}

const PLAN_CHANGES = {
  added: { icon: CalendarPlus, oneKey: 'visitAdded', manyKey: 'visitsAdded' },
  cancelled: { icon: CalendarX, oneKey: 'visitCancelled', manyKey: 'visitsCancelled' },
  other: { icon: CalendarClock, oneKey: 'visitUpdated', manyKey: 'visitsChanged' },
} as const;

function describePlanChange(t: TFunction, { formatDate }: Formatters, data: PlanChangeData) {
  const count = data.addedCount + data.updatedCount + data.cancelledCount;
  const kind = (['added', 'cancelled'] as const).find((name) => data[`${name}Count`] === count);
  const { icon, oneKey, manyKey } = PLAN_CHANGES[kind ?? 'other'];
  const date = formatDate(data.planDate, 'long');
  const time = data.plannedTime;
  const when = time ? t('notifications.dateAtTime', { date, time }) : date;
  const values = { count, store: data.storeName, when };
  return { icon, message: t(`notifications.${count === 1 ? oneKey : manyKey}`, values) };
}

export function describeNotification(
  t: TFunction,
  formatters: Formatters,
  { type, data }: NotificationContent,
): NotificationDescription {
  const title = t(`notifications.type.${type}`);
  switch (type) {
    case 'new_assignment':
    case 'plan_changed':
      return { title, tone: 'info', ...describePlanChange(t, formatters, data) };
    case 'zero_sales': {
      const values = { promoter: data.promoterName, store: data.storeName, count: data.alertCount };
      const message = t('notifications.zeroSales', values);
      return { title, message, icon: TrendingDown, tone: 'danger' };
    }
    case 'reassignment_refused': {
      const values = { promoter: data.promoterName, store: data.storeName };
      const message = t('notifications.reassignmentRefused', values);
      return { title, message, icon: UserRoundX, tone: 'warning' };
    }
  }
}
