import type { UserNotification } from '@field-visit/domain';
import type { NotificationChannel, NotificationSubscriber } from '@/services/notifications';

interface FakeNotificationChannel extends NotificationChannel {
  emitNotification(notification: UserNotification): void;
  emitCatchUp(): void;
  getSubscriberCount(): number;
}

/** Delivers only the messages that its caller scripts, and opens no connection. */
export function createFakeNotificationChannel(): FakeNotificationChannel {
  const subscribers = new Set<NotificationSubscriber>();
  return {
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return { checkConnection: () => undefined, close: () => subscribers.delete(subscriber) };
    },
    emitNotification(notification) {
      for (const subscriber of subscribers) subscriber.onNotification(notification);
    },
    emitCatchUp() {
      for (const subscriber of subscribers) subscriber.onCatchUp();
    },
    getSubscriberCount: () => subscribers.size,
  };
}
