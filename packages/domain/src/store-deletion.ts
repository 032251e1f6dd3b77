import type { Visit } from './entities';

export interface BlockingVisit extends Pick<
  Visit,
  'id' | 'promoterId' | 'planDate' | 'plannedTime' | 'status'
> {
  promoterName: string;
}

/** The `details` of a `store_has_future_visits` error. */
export type StoreDeletionBlockers = {
  /** In every team. */
  visitCount: number;
  otherTeamVisitCount: number;
  /** Active ones, of every team. */
  recurringAssignmentCount: number;
  /** The earliest few of the caller's own team. */
  visits: BlockingVisit[];
};
