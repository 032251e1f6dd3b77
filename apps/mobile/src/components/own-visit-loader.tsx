import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitDetail } from '@/data/plan';
import { usePlanQuery, useVisitDetail } from '@/data/plan-provider';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { MessageScreen } from './message-screen';
import { SnapshotPlaceholder } from './snapshot-placeholder';

function MissingVisit() {
  const { t } = useTranslation();
  const query = usePlanQuery();
  const appBar = { title: t('visit.title') };

  if (query.snapshot && !query.isFetching && !query.isRestoring) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={CalendarX}
        title={t('common.visitGoneTitle')}
        message={t('common.visitGoneMessage')}
      />
    );
  }
  return (
    <Screen>
      <AppBar {...appBar} />
      <SnapshotPlaceholder errorTitle={t('today.errorTitle')} query={query} />
    </Screen>
  );
}

/** Resolves the route's `visitId` in the user's own plan, so that the route survives a restart. */
export function OwnVisitLoader({ children }: { children: (detail: VisitDetail) => ReactNode }) {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const detail = useVisitDetail(visitId);
  // Until the stored plan is read, `detail` may lack its templates and its synced responses.
  const { isRestoring } = usePlanQuery();
  return detail && !isRestoring ? children(detail) : <MissingVisit />;
}
