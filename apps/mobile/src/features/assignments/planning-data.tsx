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
import { SnapshotPlaceholder } from '@/components/snapshot-placeholder';
import { useSession } from '@/data/contexts';
import { useStores } from '@/data/stores';
import { useTeam } from '@/data/team';
import { useTemplates } from '@/data/templates';
import { useToday } from '@/data/use-clock';
import { Screen } from '@/ui/screen';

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
      <Screen>
        {header}
        <SnapshotPlaceholder errorTitle={t('assignments.errorTitle')} query={pendingQuery} />
      </Screen>
    );
  }
  return <Content {...selection} {...{ today, users, stores, storesById, templates }} />;
}
