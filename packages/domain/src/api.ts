import type {
  Alert,
  Attendance,
  MediaItem,
  MediaKind,
  MissedVisitReport,
  PermanenceSample,
  Product,
  Store,
  SurveyResponse,
  SurveyTemplate,
  Timestamp,
  User,
  Visit,
} from './entities';
import type { ErrorBody } from './errors';
import type { UserNotification } from './notifications';
import type { FlagObservation, PhotoMatch, VisitFlag } from './flags';
import type { PreviousAnswers } from './previous-answers';
import type { Absence, RecurringAssignment } from './recurrence';

export interface SessionUser extends User {
  supervisorName: string | null;
}

export interface SessionResponse {
  accessToken: string;
  refreshToken: string;
  user: SessionUser;
  currency: string;
  mustChangePassword: boolean;
}

/** The record type of each table that `POST /sync` writes. */
export interface SyncRecords {
  attendances: Attendance;
  permanence_samples: PermanenceSample;
  survey_responses: SurveyResponse;
  media_items: MediaItem;
  missed_visit_reports: MissedVisitReport;
  products: Product;
  notifications: UserNotification;
  stores: Store;
  survey_templates: SurveyTemplate;
  visits: Visit;
  alerts: Alert;
  recurring_assignments: RecurringAssignment;
  absences: Absence;
}

export type SyncTable = keyof SyncRecords;

export const SYNC_OPERATIONS = ['upsert', 'delete'] as const;
export type SyncOperation = (typeof SYNC_OPERATIONS)[number];

/** The fields of an upload, beside its `file`. */
export interface MediaFields {
  id: string;
  kind: MediaKind;
  capturedAt: Timestamp;
  responseId?: string;
  questionId?: string;
  durationS?: number;
}

export interface SyncEntry {
  id: string;
  table: string;
  op: SyncOperation;
  record: unknown;
  sequenceNumber?: number | null;
  baseUpdatedAt?: Timestamp | null;
}

export interface SyncRequest {
  sentAt: Timestamp;
  deviceId?: string | null;
  entries: SyncEntry[];
}

export interface SyncResult {
  id: string;
  status: number;
  error?: ErrorBody;
}

export interface SyncResponse {
  results: SyncResult[];
}

export interface VisitCaptures {
  attendances: Attendance[];
  permanenceSamples: PermanenceSample[];
  responses: SurveyResponse[];
  mediaItems: MediaItem[];
  missedVisitReports: MissedVisitReport[];
}

/** `templates` holds the latest version of each template, and every version a response uses. */
export interface Plan extends VisitCaptures {
  visits: Visit[];
  stores: Store[];
  templates: SurveyTemplate[];
  /** For the visits that can still be answered. */
  previousAnswers: PreviousAnswers[];
}

/** `GET /visits`, with what a row needs for its store's name and its status. */
export interface PromoterVisits {
  visits: Visit[];
  /** Deleted stores included. */
  stores: Store[];
  responses: Pick<SurveyResponse, 'visitId' | 'templateId'>[];
  missedVisitReports: MissedVisitReport[];
}

export interface VisitReview extends VisitCaptures {
  visit: Visit;
  promoter: User;
  store: Store;
  templates: SurveyTemplate[];
  alerts: Alert[];
  flags: VisitFlag[];
  flagObservations: FlagObservation[];
  photoMatches: PhotoMatch[];
  /** Files that the promoter removed. An answer may still name one. */
  removedMediaIds: string[];
  /** At most one per template: the store's response before this visit's. */
  previousAnswers: PreviousAnswers[];
}
