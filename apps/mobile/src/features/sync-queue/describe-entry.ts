import type { TFunction } from 'i18next';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Inbox from 'lucide-react-native/icons/inbox';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { Formatters } from '@/i18n/use-format';
import { getTemplateKey, type LocalState, type OutboxEntry } from '@/sync/local-state';
import type { IconSource } from '@/ui/icon';

interface EntryDescription {
  title: string;
  /** Where the entry belongs. For a capture it defaults to the visit's store. */
  context?: string;
  icon: IconSource;
}

export function describeEntry(
  t: TFunction,
  { formatDate, formatFileSize }: Formatters,
  entry: OutboxEntry,
  templateCopies: LocalState['templateCopies'],
): EntryDescription {
  switch (entry.table) {
    case 'attendances': {
      const { type } = entry.record;
      return { title: t(`syncQueue.entry.${type}`), icon: type === 'check_in' ? LogIn : LogOut };
    }
    case 'permanence_samples':
      return { title: t('syncQueue.entry.sample'), icon: MapPin };
    case 'missed_visit_reports':
      return { title: t('syncQueue.entry.missedVisit'), icon: CalendarX };
    case 'survey_responses': {
      const template = templateCopies.get(
        getTemplateKey(entry.record.templateId, entry.record.templateVersion),
      );
      return { title: template?.title ?? t('syncQueue.entry.survey'), icon: ClipboardList };
    }
    case 'media_items': {
      const kind = t(`media.kind.${entry.record.kind}`);
      const size = formatFileSize(entry.record.sizeBytes);
      const title = t(entry.op === 'delete' ? 'syncQueue.entry.removal' : 'syncQueue.entry.file', {
        kind,
        size,
      });
      return { title, icon: Trash };
    }
    case 'products':
      return { title: entry.record.name, context: t('syncQueue.entry.product'), icon: Package };
    case 'notifications':
      return {
        title: t('notifications.readEntry'),
        context: entry.record.data.storeName,
        icon: Inbox,
      };
    case 'alerts':
      return { title: t('review.queueEntry'), context: t('flag.zeroSales'), icon: TrendingDown };
    case 'stores':
      return { title: entry.record.name, context: t('syncQueue.entry.store'), icon: Store };
    case 'survey_templates':
      return {
        title: entry.record.title,
        context: t('syncQueue.entry.template'),
        icon: ClipboardList,
      };
    case 'recurring_assignments':
      return {
        title: t(`syncQueue.entry.${entry.record.isEnded ? 'routeEnd' : 'route'}`),
        icon: Repeat,
      };
    case 'absences': {
      const context = t('assignments.dateRange', {
        start: formatDate(entry.record.startDate, 'short'),
        end: formatDate(entry.record.endDate, 'short'),
      });
      return { title: t('syncQueue.entry.absence'), context, icon: UserRoundX };
    }
    case 'visits': {
      const context = formatDate(entry.record.planDate, 'short');
      const plannedKey = entry.record.replacesVisitId ? 'reassignment' : 'assignment';
      const titleKey = entry.record.isUnplanned ? 'unplannedVisit' : plannedKey;
      return entry.record.status === 'cancelled'
        ? { title: t('syncQueue.entry.cancellation'), context, icon: CalendarX }
        : { title: t(`syncQueue.entry.${titleKey}`), context, icon: CalendarPlus };
    }
  }
}
