import {
  findLanguage,
  REPORT_MIME_TYPES,
  type ReportFile,
  type ReportQuery,
} from '@field-visit/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAuthorizationHeader } from '@/api/api-client';
import { useRuntime, useUserRuntime } from '@/data/contexts';
import { buildReportPath } from '@/data/reports';
import type { DownloadProgress } from '@/services/file-sharer';

const FILE_TITLE_KEYS = {
  'workbook.xlsx': 'reports.workbookFileName',
  'photos.pdf': 'reports.photosFileName',
  'visits.csv': 'reports.visits',
  'answers.csv': 'reports.answers',
  'alerts.csv': 'reports.alerts',
} as const;

const NO_PROGRESS: DownloadProgress = { receivedBytes: 0, totalBytes: null };

/** Downloads a report and opens the share sheet. Leaving the screen cancels the download. */
export function useReportSharing() {
  const { t, i18n } = useTranslation();
  const { sessions } = useRuntime();
  const { services, api, userId } = useUserRuntime();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [failure, setFailure] = useState<'downloadFailed' | 'shareFailed' | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function downloadReport(file: ReportFile, query: ReportQuery, signal: AbortSignal) {
    const language = findLanguage(i18n.language);
    const accessToken = await sessions.getUnexpiredAccessToken(userId, services.clock.getNow());
    const extension = file.slice(file.indexOf('.'));
    return services.fileSharer.downloadFile({
      url: api.buildUrl(buildReportPath(file, { ...query, language })),
      headers: buildAuthorizationHeader(accessToken),
      fileName: `${t(FILE_TITLE_KEYS[file])} ${query.startDate}_${query.endDate}${extension}`,
      signal,
      onProgress: setProgress,
    });
  }

  async function shareReport(file: ReportFile, query: ReportQuery): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    setProgress(NO_PROGRESS);
    const uri = await downloadReport(file, query, signal).catch(() => null);
    controllerRef.current = null;
    setProgress(null);
    if (signal.aborted) return;
    if (uri === null) return setFailure('downloadFailed');
    await services.fileSharer
      .shareFile(uri, REPORT_MIME_TYPES[file])
      .catch(() => setFailure('shareFailed'));
  }

  return { progress, failure, shareReport, cancelDownload: () => controllerRef.current?.abort() };
}
