import type { UserNotification } from '@field-visit/domain';
import { openOwnVisit, openReview } from '@/components/navigation';
import { markNotificationsRead } from '@/data/actions/notifications';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';

/** Opens a notification's visit and marks it read. Each destination explains a missing visit. */
export function useOpenNotification() {
  const { localStore } = useUserRuntime();
  return useAction((notification: UserNotification) => {
    const { type, data } = notification;
    if (type === 'new_assignment' || type === 'plan_changed') openOwnVisit(data.visitId);
    else openReview(data.visitId);
    return markNotificationsRead(localStore, [notification]);
  });
}
