/** An ISO 8601 instant, such as `2027-01-13T16:58:00.000Z`. */
export type Timestamp = string;

/** A calendar date, `YYYY-MM-DD`. It has no time zone and never passes through UTC. */
export type CalendarDate = string;

export interface Coordinates {
  lat: number;
  lng: number;
}

export const USER_ROLES = ['promoter', 'supervisor'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export interface User {
  id: string;
  username: string;
  fullName: string;
  role: UserRole;
  supervisorId: string | null;
  active: boolean;
}

export interface Store extends Coordinates {
  id: string;
  name: string;
  chain: string | null;
  /** The organization's own identifier, unique among stores that are not deleted. */
  code: string | null;
  address: string;
  radiusM: number;
  createdBy: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** The copy of a product that a template version keeps, so that old answers keep their names. */
export interface QuestionProduct {
  id: string;
  name: string;
  code: string | null;
  barcode: string | null;
  brand: string | null;
}

export interface Product extends QuestionProduct {
  archived: boolean;
  updatedAt: Timestamp;
}

/** Shows a question only while the earlier question `questionId` has this `answer`. */
export interface QuestionCondition {
  questionId: string;
  /** A boolean for a yes/no question, or one of a choice question's options. */
  answer: boolean | string;
}

export const QUESTION_TYPES = ['number', 'price', 'yesno', 'choice', 'text', 'photo'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

export interface Question {
  id: string;
  type: QuestionType;
  label: string;
  required: boolean;
  options: string[] | null;
  min: number | null;
  max: number | null;
  zeroSalesFlag: boolean;
  /** When set, the question is asked once per product and its answer is `ProductAnswers`. */
  products: QuestionProduct[] | null;
  condition: QuestionCondition | null;
}

export const TEMPLATE_KINDS = ['native', 'web'] as const;
type TemplateKind = (typeof TEMPLATE_KINDS)[number];

/** One immutable version of a template, with the mutable `archived` state of the template. */
export interface SurveyTemplate {
  id: string;
  version: number;
  title: string;
  kind: TemplateKind;
  webUrl: string | null;
  questions: Question[];
  archived: boolean;
  updatedAt: Timestamp;
}

export const VISIT_STATUSES = ['planned', 'in_progress', 'checked_out', 'cancelled'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export interface Visit {
  id: string;
  promoterId: string;
  storeId: string;
  planDate: CalendarDate;
  /** `HH:mm` on the store's clock. */
  plannedTime: string | null;
  templateIds: string[];
  requiredTemplateIds: string[];
  status: VisitStatus;
  replacesVisitId: string | null;
  /** Added by the promoter. Reported beside coverage, not in it. */
  isUnplanned: boolean;
  updatedAt: Timestamp;
}

export const ATTENDANCE_TYPES = ['check_in', 'check_out'] as const;
export type AttendanceType = (typeof ATTENDANCE_TYPES)[number];

/** The location fields are null only on a check-out that had no usable fix. */
export interface Attendance {
  id: string;
  visitId: string;
  type: AttendanceType;
  sequenceNumber: number | null;
  /** The device's clock, never rewritten. */
  at: Timestamp;
  utcOffsetMinutes: number | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  inside: boolean | null;
  /** Null when the platform does not report it. */
  isMockLocation: boolean | null;
  isBackdated: boolean;
  isClockAdjusted: boolean;
  /** The device's clock minus the reference clock, when `isClockAdjusted` is set. */
  clockOffsetMs: number | null;
  syncedAt: Timestamp | null;
}

export interface PermanenceSample extends Coordinates {
  id: string;
  visitId: string;
  at: Timestamp;
  inside: boolean;
}

export const MISSED_VISIT_REASONS = ['store_closed', 'entry_refused', 'no_time', 'other'] as const;
export type MissedVisitReason = (typeof MISSED_VISIT_REASONS)[number];

/** A promoter's "Can't visit". `findMissedVisitReport` returns the one that applies. */
export interface MissedVisitReport {
  id: string;
  visitId: string;
  /** The visit's `planDate` when it was reported. */
  planDate: CalendarDate;
  reason: MissedVisitReason;
  note: string | null;
  at: Timestamp;
}

/** Keyed by question id. A web survey's answers are whatever JSON its page posted. */
export type Answers = Record<string, unknown>;

/** The answer for a product that the store does not display. It is neither 0 nor blank. */
export const NOT_ON_SHELF = 'not_on_shelf';

export type ProductAnswer = number | boolean | typeof NOT_ON_SHELF;

/** The answer to a per-product question, keyed by product id. A blank product has no key. */
export type ProductAnswers = Record<string, ProductAnswer>;

/** A submitted response. Drafts stay on the device and have their own type. */
export interface SurveyResponse {
  id: string;
  visitId: string;
  templateId: string;
  templateVersion: number;
  revision: number;
  answers: Answers;
  status: 'submitted';
  submittedAt: Timestamp;
  syncedAt: Timestamp | null;
}

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** The server keeps the client's `id`, so it is also the remote id. */
export interface MediaItem {
  id: string;
  visitId: string;
  responseId: string | null;
  questionId: string | null;
  kind: MediaKind;
  sizeBytes: number;
  durationS: number | null;
  capturedAt: Timestamp;
}

export interface Alert {
  id: string;
  visitId: string;
  storeId: string;
  responseId: string;
  questionId: string;
  /** Set when the question is asked per product. */
  productId: string | null;
  type: 'zero_sales';
  /** Renewed when the alert reopens. */
  createdAt: Timestamp;
  acknowledgedBy: string | null;
  resolvedAt: Timestamp | null;
}
