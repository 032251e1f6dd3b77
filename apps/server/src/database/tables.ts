import type {
  Absence,
  Alert,
  Attendance,
  AttendanceType,
  MediaItem,
  MissedVisitReport,
  NotificationContent,
  PermanenceSample,
  Product,
  RecurringAssignment,
  Store,
  SurveyResponse,
  SurveyTemplate,
  Timestamp,
  User,
  Visit,
} from '@field-visit/domain';
import type { Generated } from 'kysely';

/** Marks the `Keys` columns of `Row` as having a database default. */
type WithDefaults<Row, Keys extends keyof Row> = Omit<Row, Keys> & {
  [Key in Keys]: Generated<Row[Key]>;
};

interface UserTable extends WithDefaults<User, 'id' | 'active'> {
  email: string | null;
  passwordHash: string;
  mustChangePassword: Generated<boolean>;
  signInCodeExpiresAt: Timestamp | null;
  lastSyncAt: Timestamp | null;
}

interface PasswordFailureTable {
  usernameHash: string;
  source: string;
  failureCount: number;
  windowEndsAt: Timestamp;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  refreshTokenHash: string;
  expiresAt: Timestamp;
}

interface SurveyTemplateTable {
  id: string;
  latestVersion: number;
  archived: boolean;
  updatedAt: Generated<Timestamp>;
}

interface SurveyTemplateVersionTable extends Omit<SurveyTemplate, 'id' | 'archived' | 'updatedAt'> {
  templateId: string;
}

interface VisitTable extends WithDefaults<Omit<Visit, 'status'>, 'isUnplanned' | 'updatedAt'> {
  isCancelled: Generated<boolean>;
  lastAttendanceType: AttendanceType | null;
}

interface PlanEditTable {
  recordId: string;
  userId: string;
  deviceId: string;
  sequenceNumber: number | null;
  recordUpdatedAt: Timestamp;
}

interface SupersededSubmissionTable extends Pick<
  SurveyResponse,
  'templateVersion' | 'revision' | 'answers' | 'submittedAt'
> {
  responseId: string;
}

/** The file columns are null only in a tombstone, which every read excludes by `deletedAt`. */
interface MediaItemTable extends WithDefaults<MediaItem, 'kind' | 'sizeBytes' | 'capturedAt'> {
  sha256: Generated<string>;
  deletedAt: Timestamp | null;
}

interface NotificationTable {
  id: Generated<string>;
  userId: string;
  type: NotificationContent['type'];
  data: NotificationContent['data'];
  createdAt: Generated<Timestamp>;
  readAt: Timestamp | null;
}

interface PushTokenTable {
  sessionId: string;
  userId: string;
  deviceId: string;
  lastConnectedAt: Generated<Timestamp>;
}

export interface Tables {
  users: UserTable;
  sessions: SessionTable;
  passwordFailures: PasswordFailureTable;
  stores: WithDefaults<Store, 'createdAt' | 'updatedAt'>;
  products: WithDefaults<Product, 'archived' | 'updatedAt'>;
  surveyTemplates: SurveyTemplateTable;
  surveyTemplateVersions: SurveyTemplateVersionTable;
  visits: VisitTable;
  recurringAssignments: WithDefaults<RecurringAssignment, 'updatedAt'>;
  absences: Absence;
  planEdits: PlanEditTable;
  notifications: NotificationTable;
  pushTokens: PushTokenTable;
  attendances: Attendance;
  permanenceSamples: PermanenceSample;
  surveyResponses: SurveyResponse;
  supersededSubmissions: SupersededSubmissionTable;
  mediaItems: MediaItemTable;
  missedVisitReports: MissedVisitReport;
  alerts: WithDefaults<Alert, 'id' | 'createdAt'>;
}
