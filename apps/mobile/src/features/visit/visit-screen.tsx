import { OwnVisitLoader } from '@/components/own-visit-loader';
import type { VisitDetail } from '@/data/plan';
import { Crossfade } from '@/ui/crossfade';
import { ConfirmationSheet } from './confirmation-sheet';
import { StartedVisit } from './started-visit';
import { UnstartedVisit } from './unstarted-visit';
import { useAttendanceFlow } from './use-attendance-flow';

function VisitContent({ detail }: { detail: VisitDetail }) {
  const flow = useAttendanceFlow(detail);
  // Each check-in and check-out remounts the layout, which scrolls back to the timer.
  const attendanceCount = detail.attendances.length;
  const Layout = attendanceCount > 0 ? StartedVisit : UnstartedVisit;
  return (
    <>
      <Crossfade contentKey={String(attendanceCount)}>
        <Layout detail={detail} flow={flow} />
      </Crossfade>
      <ConfirmationSheet detail={detail} flow={flow} />
    </>
  );
}

export function VisitScreen() {
  return (
    <OwnVisitLoader>
      {(detail) => <VisitContent key={detail.visit.id} detail={detail} />}
    </OwnVisitLoader>
  );
}
