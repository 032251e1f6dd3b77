import {
  getWeekRange,
  type CalendarDate,
  type PromoterVisits,
  type RecurringAssignment,
  type Visit,
} from '@field-visit/domain';
import { useMemo } from 'react';
import type { LocalChanges } from '@/sync/local-state';
import { getTableChanges } from '@/sync/partitions';
import { useLocalState } from './contexts';
import { compareVisits } from './plan';
import { useMergedRecords, useSnapshot } from './use-snapshot';

interface VisitRange {
  promoterId: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** The server cancels a replaced visit. Until it does, this applies the cancellation locally. */
function applyReassignments(visits: Visit[], outbox: LocalChanges['outbox']): Visit[] {
  const rejectedIds = new Set(
    [...outbox.values()]
      .filter(({ delivery }) => delivery.state === 'rejected')
      .map(({ record }) => record.id),
  );
  const replacedIds = new Set(
    visits.filter(({ id }) => !rejectedIds.has(id)).map((visit) => visit.replacesVisitId),
  );
  return visits.map((visit) =>
    visit.status === 'planned' && replacedIds.has(visit.id)
      ? { ...visit, status: 'cancelled' }
      : visit,
  );
}

/** A team member's visits by date and time, with this phone's unsent edits. For supervisors. */
export function usePromoterVisits({ promoterId, startDate, endDate }: VisitRange) {
  const path = `/visits?promoterId=${promoterId}&startDate=${startDate}&endDate=${endDate}`;
  const query = useSnapshot<PromoterVisits>({
    key: `visits/${promoterId}/${startDate}/${endDate}`,
    getPath: () => path,
    expectedField: 'visits',
    retention: 'recent',
  });
  const mergedVisits = useMergedRecords('visits', query.snapshot, query.snapshot?.body.visits);
  const outbox = useLocalState((state) => getTableChanges(state, 'visits').outbox);
  const visits = useMemo(
    () =>
      applyReassignments(mergedVisits, outbox)
        .filter((visit) => visit.promoterId === promoterId)
        .filter(({ planDate }) => planDate >= startDate && planDate <= endDate)
        .sort(compareVisits),
    [mergedVisits, outbox, promoterId, startDate, endDate],
  );
  return { query, visits };
}

/** The visits from Monday to Sunday of the week that contains `date`. */
export function useWeekVisits(promoterId: string, date: CalendarDate) {
  return usePromoterVisits({ promoterId, ...getWeekRange(date) });
}

/** A team member's active recurring assignments, with this phone's unsent edits. */
export function useRecurringAssignments(promoterId: string) {
  const query = useSnapshot<{ recurringAssignments: RecurringAssignment[] }>({
    key: `recurring-assignments/${promoterId}`,
    getPath: () => `/recurring-assignments?promoterId=${promoterId}`,
    expectedField: 'recurringAssignments',
    retention: 'recent',
  });
  const mergedAssignments = useMergedRecords(
    'recurring_assignments',
    query.snapshot,
    query.snapshot?.body.recurringAssignments,
  );
  const assignments = useMemo(
    () => mergedAssignments.filter((assignment) => assignment.promoterId === promoterId),
    [mergedAssignments, promoterId],
  );
  return { query, assignments };
}
