import {
  findMissedVisitReport,
  listPendingTemplateIds,
  type MissedVisitReport,
  type SurveyResponse,
  type Visit,
} from '@field-visit/domain';
import type { TFunction } from 'i18next';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Status } from '@/ui/status-chip';

const STATUSES = {
  planned: { icon: CircleDashed, tone: 'neutral' },
  inProgress: { icon: Timer, tone: 'primary' },
  done: { icon: Check, tone: 'success' },
  incomplete: { icon: CircleAlert, tone: 'warning' },
  cancelled: { icon: Ban, tone: 'neutral' },
  notVisited: { icon: CalendarX, tone: 'warning' },
  unplanned: { icon: CalendarPlus, tone: 'info' },
  insideArea: { icon: MapPinCheck, tone: 'success' },
  outsideArea: { icon: MapPinOff, tone: 'warning' },
  pending: { icon: CircleDashed, tone: 'neutral' },
  draft: { icon: PencilLine, tone: 'info' },
  submitted: { icon: Check, tone: 'success' },
  new: { icon: Plus, tone: 'success' },
  updated: { icon: RefreshCw, tone: 'info' },
  problem: { icon: TriangleAlert, tone: 'danger' },
  queued: { icon: Clock, tone: 'neutral' },
  sending: { icon: ArrowUp, tone: 'info' },
  failed: { icon: TriangleAlert, tone: 'danger' },
} satisfies Record<string, Omit<Status, 'label'>>;

type StatusName = keyof typeof STATUSES;

export function getStatus(t: TFunction, name: StatusName): Status {
  return { ...STATUSES[name], label: t(`status.${name}`) };
}

const VISIT_STATUS_NAMES = {
  planned: 'planned',
  in_progress: 'inProgress',
  checked_out: 'done',
  cancelled: 'cancelled',
} as const;

interface VisitProgress {
  visit: Visit;
  responses: Pick<SurveyResponse, 'templateId'>[];
  missedVisitReports?: MissedVisitReport[];
}

export function getVisitStatus(
  t: TFunction,
  { visit, responses, missedVisitReports = [] }: VisitProgress,
): Status {
  if (findMissedVisitReport(visit, missedVisitReports)) return getStatus(t, 'notVisited');
  if (visit.isUnplanned && visit.status === 'planned') return getStatus(t, 'pending');
  const isIncomplete =
    visit.status === 'checked_out' && listPendingTemplateIds(visit, responses).length > 0;
  return getStatus(t, isIncomplete ? 'incomplete' : VISIT_STATUS_NAMES[visit.status]);
}
