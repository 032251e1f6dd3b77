import type {
  CalendarDate,
  ReportFilter,
  ReportOverview,
  ReportQuery,
  ReportSummary,
} from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import { useUserRuntime } from './contexts';
import { useLiveSnapshot } from './use-live-snapshot';
import { SNAPSHOT_QUERY_KEY } from './snapshot-refresher';

export function buildReportPath(name: string, parameters: object): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `/reports/${name}?${new URLSearchParams(entries).toString()}`;
}

export function useReportOverview(date: CalendarDate, filter: ReportFilter) {
  const path = buildReportPath('overview', { date, ...filter });
  return useLiveSnapshot<ReportOverview>({
    key: path.slice(1),
    getPath: () => path,
    expectedField: 'weeks',
    retention: 'recent',
  });
}

/** Not stored on the device, because a report needs a connection anyway. */
export function useReportSummary(query: ReportQuery) {
  const { api } = useUserRuntime();
  const path = buildReportPath('summary', query);
  return useQuery({
    // The prefix has it refreshed together with the snapshots, such as on reconnecting.
    queryKey: [SNAPSHOT_QUERY_KEY, path],
    queryFn: async () =>
      (await api.request<ReportSummary>(path, { expectedField: 'visitCount' })).body,
    gcTime: 0,
  });
}
