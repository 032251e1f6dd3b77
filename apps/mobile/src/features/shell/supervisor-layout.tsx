import { Redirect, Stack } from 'expo-router';
import { useSession } from '@/data/contexts';

/** The screens that supervisors open above their tabs. */
export function SupervisorLayout() {
  const { role } = useSession().user;
  return role === 'supervisor' ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <Redirect href="/" />
  );
}
