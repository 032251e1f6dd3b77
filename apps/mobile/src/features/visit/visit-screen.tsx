import { OwnVisitLoader } from '@/components/own-visit-loader';
import type { VisitDetail } from '@/data/plan';
import { ConfirmationSheet } from './confirmation-sheet';
import { StartedVisit } from './started-visit';
import { UnstartedVisit } from './unstarted-visit';
import { useAttendanceFlow } from './use-attendance-flow';

function VisitContent({ detail }: { detail: VisitDetail }) {
  const flow = useAttendanceFlow(detail);
  const Layout = detail.attendances.length > 0 ? StartedVisit : UnstartedVisit;
  return (
    <>
      <Layout detail={detail} flow={flow} />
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
