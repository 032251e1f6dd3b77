import { findMissedVisitReport, type CalendarDate } from '@field-visit/domain';
import type { VisitDetail } from './plan';

export interface DayPlan {
  /** The date's visits. On today, open visits of other dates come first. */
  visits: VisitDetail[];
  /** On today, the open visit or else the first unstarted one that is not reported as missed. */
  currentVisit: VisitDetail | undefined;
  /** The first unstarted visit after the date. */
  laterVisit: VisitDetail | undefined;
}

export function buildDayPlan(
  allVisits: VisitDetail[],
  date: CalendarDate,
  today: CalendarDate,
): DayPlan {
  const isPlanned = ({ visit, missedVisitReports }: VisitDetail) =>
    visit.status === 'planned' && !findMissedVisitReport(visit, missedVisitReports);
  const dateVisits = allVisits.filter(({ visit }) => visit.planDate === date);
  const laterVisit = allVisits.find((detail) => detail.visit.planDate > date && isPlanned(detail));
  if (date !== today) return { visits: dateVisits, currentVisit: undefined, laterVisit };

  const carriedVisits = allVisits.filter(({ visit, isOpen }) => isOpen && visit.planDate !== date);
  const visits = [...carriedVisits, ...dateVisits];
  const currentVisit = visits.find(({ isOpen }) => isOpen) ?? visits.find(isPlanned);
  return { visits, currentVisit, laterVisit };
}
