import { NotificationBanner } from '@/features/notifications/notification-banner';
import { SignedInLayout } from '@/features/shell/signed-in-layout';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

export default function Layout() {
  return <SignedInLayout overlay={<NotificationBanner />} />;
}

/** A screen that is opened directly has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
