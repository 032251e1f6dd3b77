import type { UserNotification } from '@field-visit/domain';

export interface NotificationSubscriber {
  deviceId: string;
  getAccessToken(): Promise<string>;
  renewAccessToken(rejectedAccessToken: string): Promise<string>;
  onNotification(notification: UserNotification): void;
  /** Notifications may have been missed, as they are before every connection. */
  onCatchUp(): void;
}

export interface NotificationSubscription {
  /** Connects now if there is no connection, and otherwise tests the one that there is. */
  checkConnection(): void;
  close(): void;
}

/** Live delivery of one user's notifications. A subscription reconnects until it is closed. */
export interface NotificationChannel {
  subscribe(subscriber: NotificationSubscriber): NotificationSubscription;
}
