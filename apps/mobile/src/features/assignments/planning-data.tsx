import {
  calendarDateSchema,
  indexById,
  type CalendarDate,
  type Store,
  type SurveyTemplate,
  type User,
} from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/error-states';
import { useSession } from '@/data/contexts';
import { useStores } from '@/data/stores';
import { useTeam } from '@/data/team';
import { useTemplates } from '@/data/templates';
import { useToday } from '@/data/use-clock';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';

/** What every planning screen starts from. `promoter` and `date` come from the URL. */
export interface PlanningData {
  promoter: User;
  date: CalendarDate;
  today: CalendarDate;
  users: User[];
  stores: Store[];
  storesById: ReadonlyMap<string, Store>;
  templates: SurveyTemplate[];
}

interface PendingScreenProps {
  header: ReactNode;
  errorTitle: string;
  query: SnapshotQuery<unknown>;
}

/** A screen whose `query` has no snapshot yet: its skeleton, or its error with a retry. */
export function PendingScreen({ header, errorTitle, query }: PendingScreenProps) {
  return (
    <Screen>
      {header}
      {query.error ? (
        <LoadError title={errorTitle} query={query} />
      ) : (
        <ScreenScrollView>
          <Skeleton>
            <SkeletonRows count={6} />
          </Skeleton>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

/** The promoter and date of the URL. An absent or invalid parameter gets its default. */
function useSelection(users: User[], today: CalendarDate) {
  const { user } = useSession();
  const { promoterId, date } = useLocalSearchParams<{ promoterId?: string; date?: string }>();
  const promoter =
    users.find(({ id }) => id === promoterId) ??
    users.find(({ id, active }) => active && id !== user.id) ??
    user;
  const isValidDate = date !== undefined && calendarDateSchema.isValidSync(date, { strict: true });
  return { promoter, date: isValidDate ? date : today };
}

interface PlanningDataLoaderProps {
  /** Shown until the data is available. */
  header: ReactNode;
  Content: ComponentType<PlanningData>;
}

export function PlanningDataLoader({ header, Content }: PlanningDataLoaderProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { users, query: teamQuery } = useTeam();
  const { stores, query: storesQuery } = useStores();
  const { templates, query: templatesQuery } = useTemplates();
  const storesById = useMemo(() => indexById(stores), [stores]);
  const selection = useSelection(users, today);

  const pendingQuery = [teamQuery, storesQuery, templatesQuery].find(({ snapshot }) => !snapshot);
  if (pendingQuery) {
    return (
      <PendingScreen
        header={header}
        errorTitle={t('assignments.errorTitle')}
        query={pendingQuery}
      />
    );
  }
  return <Content {...selection} {...{ today, users, stores, storesById, templates }} />;
}
