import { buildObjectSchema, newPasswordSchema, parseInput, type User } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { hashPassword } from '../auth/passwords';
import { clearPasswordFailures } from '../auth/rate-limit';
import { deleteUserSessions } from '../auth/sessions';
import { generateSignInCode, normalizeSignInCode, type SignInCode } from '../auth/sign-in-codes';
import { getAccount, getUser, updateUser, type Credentials } from './queries';

/** Only its hash is stored, so `code` cannot be read again later. */
export interface IssuedSignInCode extends SignInCode {
  user: User;
  email: string | null;
}

export type SecretColumns = Pick<
  Credentials,
  'passwordHash' | 'mustChangePassword' | 'signInCodeExpiresAt'
>;

const passwordSchema = buildObjectSchema({ password: newPasswordSchema });

export async function buildPasswordColumns(password: string): Promise<SecretColumns> {
  parseInput(passwordSchema, { password });
  const passwordHash = await hashPassword(password);
  return { passwordHash, mustChangePassword: false, signInCodeExpiresAt: null };
}

export async function buildSignInCodeColumns({
  code,
  expiresAt,
}: SignInCode): Promise<SecretColumns> {
  const passwordHash = await hashPassword(normalizeSignInCode(code));
  return { passwordHash, mustChangePassword: true, signInCodeExpiresAt: expiresAt };
}

function replaceSecret(database: Database, account: Credentials, secretColumns: SecretColumns) {
  return database.transaction().execute(async (transaction) => {
    await updateUser(transaction, account.id, secretColumns);
    await deleteUserSessions(transaction, account.id);
    await clearPasswordFailures(transaction, account.username);
  });
}

export async function resetPassword(
  database: Database,
  username: string,
  password: string,
): Promise<void> {
  const account = await getAccount(database, username);
  await replaceSecret(database, account, await buildPasswordColumns(password));
}

/** Replaces the user's password, or their earlier code, and ends their sessions. */
export async function issueSignInCode(
  database: Database,
  username: string,
): Promise<IssuedSignInCode> {
  const account = await getAccount(database, username);
  const signInCode = generateSignInCode();
  await replaceSecret(database, account, await buildSignInCodeColumns(signInCode));
  return { ...signInCode, user: await getUser(database, account.id), email: account.email };
}
