export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';
export { SignedInLayout as default } from '@/features/shell/signed-in-layout';

/** A screen that is opened directly has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
