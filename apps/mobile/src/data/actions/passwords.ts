import type { Runtime } from '../runtime';

interface PasswordChange {
  /** Omitted after signing in with a code. */
  currentPassword?: string;
  newPassword: string;
}

/** Needs a connection: a password is never written to the outbox. */
export async function changePassword(
  { sessions, getUserRuntime }: Runtime,
  userId: string,
  change: PasswordChange,
): Promise<void> {
  const { api } = await getUserRuntime(userId);
  await api.request('/auth/password', { method: 'POST', body: change });
  await sessions.markPasswordChosen(userId);
}
