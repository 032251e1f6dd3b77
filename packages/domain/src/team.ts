import type { VisitCaptures } from './api';
import { calculateCoveragePercent, type Coverage } from './coverage';
import type { Alert, MissedVisitReport, Store, Timestamp, User, Visit } from './entities';
import type { FlagObservation, VisitFlag } from './flags';

/** How long after the first planned time a promoter is listed as not checked in. */
const CHECK_IN_GRACE_MS = 15 * 60_000;

export interface DayCounts extends Coverage {
  /** Planned visits that are open. `visitedCount` includes them. */
  inProgressCount: number;
  /** Planned visits that the promoter reported as not visited. */
  missedCount: number;
}

interface AwaitedVisit {
  visitId: string;
  storeName: string;
  plannedTime: string | null;
}

export interface PromoterCoverage extends DayCounts {
  promoterId: string;
  fullName: string;
  lastSyncAt: Timestamp | null;
  /** The first visit still to be made, if the promoter has no check-in on that date. */
  awaitedVisit: AwaitedVisit | null;
}

export interface VisitNames {
  visitId: string;
  promoterId: string;
  promoterName: string;
  storeName: string;
}

export interface FlaggedVisit extends VisitNames {
  flags: VisitFlag[];
  flagObservations: FlagObservation[];
}

export type MissedVisit = VisitNames & Pick<MissedVisitReport, 'reason' | 'note' | 'at'>;

export interface TeamCoverage {
  promoters: PromoterCoverage[];
  flaggedVisits: FlaggedVisit[];
  missedVisits: MissedVisit[];
}

export type TeamAlert = Alert & VisitNames & { submittedAt: Timestamp };

export interface PromoterDay extends VisitCaptures {
  promoter: User & { lastSyncAt: Timestamp | null };
  visits: Visit[];
  stores: Store[];
  alerts: Alert[];
  flaggedVisits: FlaggedVisit[];
}

export function isOpenAlert({ acknowledgedBy, resolvedAt }: Alert): boolean {
  return acknowledgedBy === null && resolvedAt === null;
}

export function sumDayCounts(counts: readonly DayCounts[]): DayCounts {
  const sumField = (field: Exclude<keyof DayCounts, 'percent'>) =>
    counts.reduce((total, item) => total + item[field], 0);
  return {
    plannedCount: sumField('plannedCount'),
    visitedCount: sumField('visitedCount'),
    inProgressCount: sumField('inProgressCount'),
    missedCount: sumField('missedCount'),
    unplannedCount: sumField('unplannedCount'),
    percent: calculateCoveragePercent(sumField('visitedCount'), sumField('plannedCount')),
  };
}

/** On the clock of the device that evaluates it. A visit with no time is due as its day ends. */
export function isCheckInOverdue(
  { planDate, plannedTime }: Pick<Visit, 'planDate' | 'plannedTime'>,
  now: Date,
): boolean {
  const dueAt = new Date(`${planDate}T${plannedTime ?? '23:59'}`);
  return now.getTime() - dueAt.getTime() > CHECK_IN_GRACE_MS;
}
