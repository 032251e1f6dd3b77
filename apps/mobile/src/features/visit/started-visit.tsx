import { listPendingTemplateIds } from '@field-visit/domain';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import {
  AddMediaTile,
  describeMediaCounts,
  MediaGrid,
  MediaTile,
} from '@/components/media/media-grid';
import { openCamera, openOwnMediaItem } from '@/components/navigation';
import { SyncBadge } from '@/components/sync-badge';
import { usePlanRefresh } from '@/components/use-plan-refresh';
import type { VisitDetail } from '@/data/plan';
import { useToday } from '@/data/use-clock';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { BrandBar } from '@/ui/brand-bar';
import { AppBar, SectionHeader } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { SummaryScrollView } from '@/ui/summary-scroll-view';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/theme';
import { AttendanceButton } from './attendance-button';
import { ForgottenCheckOutBanner } from './forgotten-check-out';
import { LocationProblemBanner, LocationRemedyButton } from './location-problem';
import { PermanenceSummary } from './permanence-summary';
import { TaskRow } from './task-row';
import type { AttendanceFlow } from './use-attendance-flow';

interface StartedVisitProps {
  detail: VisitDetail;
  flow: AttendanceFlow;
}

function Tasks({ detail }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  const requiredCount = detail.visit.requiredTemplateIds.length;
  const doneCount = requiredCount - listPendingTemplateIds(detail.visit, detail.responses).length;
  return (
    <>
      <SectionHeader
        title={t('visit.tasks')}
        trailing={requiredCount > 0 && t('visit.requiredDone', { doneCount, requiredCount })}
      />
      {detail.templates.length === 0 && <Text color="textSecondary">{t('visit.noTasks')}</Text>}
      {detail.templates.map((template, index) => (
        <TaskRow key={template.id} detail={detail} template={template} hasDivider={index > 0} />
      ))}
    </>
  );
}

function Evidence({ detail: { visit, mediaItems, isOpen } }: { detail: VisitDetail }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('visit.evidence')} trailing={describeMediaCounts(t, mediaItems)} />
      {!isOpen && mediaItems.length === 0 && (
        <Text color="textSecondary">{t('visit.noEvidence')}</Text>
      )}
      <MediaGrid>
        {isOpen && (
          <AddMediaTile label={t('media.addEvidence')} onPress={() => openCamera(visit.id)} />
        )}
        {mediaItems.map((item) => (
          <MediaTile key={item.id} item={item} onPress={() => openOwnMediaItem(item)} />
        ))}
      </MediaGrid>
    </>
  );
}

function CheckOutBar({ flow }: { flow: AttendanceFlow }) {
  const { t } = useTranslation();
  const count = flow.pendingSurveyCount;
  const note =
    count > 0 ? { icon: CircleAlert, text: t('visit.pendingNote', { count }) } : undefined;
  return (
    <ActionBar note={note}>
      <SaveError error={flow.saveError} />
      <AttendanceButton flow={flow} icon={LogOut} label={t('visit.checkOut')} />
    </ActionBar>
  );
}

function ReentryBar({ flow }: { flow: AttendanceFlow }) {
  const { t } = useTranslation();
  const { problem } = flow.location;
  if (problem) {
    return (
      <ActionBar>
        <LocationProblemBanner problem={problem} />
        <LocationRemedyButton problem={problem} onLocateAgain={flow.locateAgain} />
      </ActionBar>
    );
  }
  return (
    <ActionBar note={{ icon: Timer, text: t('visit.reenterNote') }}>
      <SaveError error={flow.saveError} />
      <AttendanceButton flow={flow} icon={RotateCcw} label={t('visit.reenter')} />
    </ActionBar>
  );
}

/** A visit that has been checked in to, whether it is still open or not. */
export function StartedVisit({ detail, flow }: StartedVisitProps) {
  const { t } = useTranslation();
  const today = useToday();
  // Beside the badge, a narrow screen would show only the start of the address.
  const isNarrow = useIsNarrow();
  const refreshPlan = usePlanRefresh();
  const { visit, store, isOpen } = detail;
  const isCancelled = visit.status === 'cancelled';
  return (
    <Screen hasBrandHeader>
      <BrandBar>
        <AppBar
          title={store.name}
          subtitle={isNarrow ? undefined : store.address}
          trailing={<SyncBadge />}
        />
      </BrandBar>
      <SummaryScrollView summary={<PermanenceSummary detail={detail} />} onRefresh={refreshPlan}>
        <Column gap="sm">
          {flow.forgottenCheckOut && <ForgottenCheckOutBanner {...flow.forgottenCheckOut} />}
          {isCancelled && (
            <Banner
              icon={Ban}
              title={t('status.cancelledBySupervisor')}
              message={t('visit.cancelledWithCaptures')}
            />
          )}
        </Column>
        <Tasks detail={detail} />
        <Evidence detail={detail} />
      </SummaryScrollView>
      {isOpen && <CheckOutBar flow={flow} />}
      {!isOpen && !isCancelled && visit.planDate === today && <ReentryBar flow={flow} />}
    </Screen>
  );
}
