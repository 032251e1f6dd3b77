import type { InferType } from 'yup';
import type { Coverage } from './coverage';
import type { CalendarDate } from './entities';
import { LANGUAGE_CODES } from './languages';
import { MAX_NAME_LENGTH } from './limits';
import { buildEnumSchema, buildTextSchema, uuidSchema } from './schemas/fields';
import { dateRangeSchema } from './schemas/requests';
import { dateQuerySchema } from './schemas/team';

/** Each file is served at `/reports/<name>`. */
export const REPORT_MIME_TYPES = {
  'workbook.xlsx': 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'photos.pdf': 'application/pdf',
  'visits.csv': 'text/csv',
  'answers.csv': 'text/csv',
  'alerts.csv': 'text/csv',
} as const;

export type ReportFile = keyof typeof REPORT_MIME_TYPES;

const filterShape = { promoterId: uuidSchema, chain: buildTextSchema(MAX_NAME_LENGTH) };

export const reportOverviewQuerySchema = dateQuerySchema.shape(filterShape);

export const reportQuerySchema = dateRangeSchema.shape({
  ...filterShape,
  language: buildEnumSchema(LANGUAGE_CODES),
});

export type ReportQuery = InferType<typeof reportQuerySchema>;
export type ReportFilter = Pick<ReportQuery, 'promoterId' | 'chain'>;
export type DateRange = Pick<ReportQuery, 'startDate' | 'endDate'>;

export interface ReportSummary extends Coverage {
  /** Every row of the visits table, cancelled and unplanned visits included. */
  visitCount: number;
  visitedStoreCount: number;
  photoCount: number;
  /** Files that a submitted answer names, and that the server has not received. */
  pendingFileCount: number;
  isWorkbookTooLarge: boolean;
}

export type WeekCoverage = DateRange & Coverage;

export interface UnvisitedStore {
  id: string;
  name: string;
  chain: string | null;
  /** Null if no selected promoter has ever checked in there. */
  lastVisitDate: CalendarDate | null;
}

export interface ReportOverview {
  /** Oldest first. The last week ends on the requested date. */
  weeks: WeekCoverage[];
  stores: UnvisitedStore[];
}
