import type {
  CalendarDate,
  PromoterDay,
  TeamAlert,
  TeamCoverage,
  VisitReview,
} from '@field-visit/domain';
import { useLiveSnapshot } from './use-live-snapshot';

export function useTeamCoverage(date: CalendarDate) {
  return useLiveSnapshot<TeamCoverage>({
    key: `team-coverage/${date}`,
    getPath: () => `/team/coverage?date=${date}`,
    expectedField: 'promoters',
    retention: 'recent',
  });
}

export function useTeamAlerts(date: CalendarDate) {
  return useLiveSnapshot<{ alerts: TeamAlert[] }>({
    key: `alerts/${date}`,
    getPath: () => `/alerts?date=${date}`,
    expectedField: 'alerts',
    retention: 'recent',
  });
}

export function usePromoterDay(promoterId: string, date: CalendarDate) {
  return useLiveSnapshot<PromoterDay>({
    key: `promoter-day/${promoterId}/${date}`,
    getPath: () => `/team/${encodeURIComponent(promoterId)}/day?date=${date}`,
    expectedField: 'visits',
    retention: 'recent',
  });
}

export function useVisitReview(visitId: string) {
  return useLiveSnapshot<VisitReview>({
    key: `review/${visitId}`,
    getPath: () => `/visits/${encodeURIComponent(visitId)}`,
    expectedField: 'visit',
    retention: 'recent',
  });
}
