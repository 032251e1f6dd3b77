import type { CalendarDate, Timestamp } from './entities';

export type VisitChangeKind = 'added' | 'updated' | 'cancelled';

/** The changes that one transaction made to a promoter's plan. The visit is the earliest one. */
export interface PlanChangeData {
  visitId: string;
  storeName: string;
  planDate: CalendarDate;
  plannedTime: string | null;
  addedCount: number;
  updatedCount: number;
  cancelledCount: number;
}

interface ZeroSalesData {
  visitId: string;
  storeId: string;
  storeName: string;
  promoterName: string;
  /** The number of zero-sales answers in the response. */
  alertCount: number;
}

/** The visit that kept its promoter, because it had started before the reassignment arrived. */
interface RefusedReassignmentData {
  visitId: string;
  storeName: string;
  promoterName: string;
}

/** A type and its parameters. The app words it in the user's language. */
export type NotificationContent =
  | { type: 'new_assignment' | 'plan_changed'; data: PlanChangeData }
  | { type: 'zero_sales'; data: ZeroSalesData }
  | { type: 'reassignment_refused'; data: RefusedReassignmentData };

export type NotificationType = NotificationContent['type'];

export type UserNotification = NotificationContent & {
  id: string;
  /** In English, for clients that do not word the type themselves. */
  title: string;
  createdAt: Timestamp;
  readAt: Timestamp | null;
};

/** What the server sends on the socket. After `catch_up`, the client downloads what it missed. */
export type SocketMessage = UserNotification | { type: 'pong' } | { type: 'catch_up' };

export const SOCKET_CLOSE_CODES = {
  unavailable: 1013,
  invalidMessage: 4400,
  unauthorized: 4401,
  authenticationTimeout: 4408,
} as const;
