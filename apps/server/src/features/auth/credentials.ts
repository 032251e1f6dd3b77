import { ApiError } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { findCredentials, getCredentials, updateUser, type Credentials } from '../users/queries';
import { hashPassword, verifyPassword } from './passwords';
import { applyRateLimits, listSignInLimits, SESSION_LIMIT } from './rate-limit';
import { createSession, deleteUserSessions, type Session } from './sessions';
import { normalizeSignInCode } from './sign-in-codes';

interface PasswordChange {
  currentPassword?: string;
  newPassword: string;
}

function verifySecret(credentials: Credentials | undefined, secret: string): Promise<boolean> {
  const password = credentials?.mustChangePassword ? normalizeSignInCode(secret) : secret;
  return verifyPassword(credentials?.passwordHash, password);
}

function buildInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'Incorrect username or password.');
}

/** Locks the account, so that a reset during the password's verification is not lost. */
async function lockUnchangedAccount(transaction: Database, { id, passwordHash }: Credentials) {
  const account = await transaction
    .selectFrom('users')
    .select('active')
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!account) throw buildInvalidCredentialsError();
  if (!account.active) throw new ApiError('account_disabled', 'Account disabled.');
}

/**
 * A sign-in code is invalidated when it has set a password, not at sign-in, whose response can be
 * lost. Until then it holds one session: signing in with it again ends the earlier one.
 */
export async function signIn(
  database: Database,
  { username, password }: { username: string; password: string },
  clientAddress: string,
): Promise<Session> {
  const credentials = await findCredentials(database, username);
  const isCorrect = await verifySecret(credentials, password);
  // A code is too long to guess. Exempting it gives a user access that no attacker can block.
  const isCorrectCode = isCorrect && credentials?.mustChangePassword;
  if (!isCorrectCode) {
    await applyRateLimits(database, listSignInLimits(clientAddress), { username, isCorrect });
  }
  if (!credentials || !isCorrect) throw buildInvalidCredentialsError();

  return database.transaction().execute(async (transaction) => {
    await lockUnchangedAccount(transaction, credentials);
    const { id, signInCodeExpiresAt } = credentials;
    if (signInCodeExpiresAt !== null) {
      if (Date.parse(signInCodeExpiresAt) <= Date.now()) {
        const message = `The sign-in code expired at ${signInCodeExpiresAt}`;
        throw new ApiError('sign_in_code_expired', message);
      }
      await deleteUserSessions(transaction, id);
    }
    return createSession(transaction, id);
  });
}

/**
 * A session that a sign-in code started needs no `currentPassword`. Any other request without one
 * succeeds only as a replay, when `newPassword` is already the password.
 */
async function requireCurrentPassword(
  database: Database,
  credentials: Credentials,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  if (credentials.mustChangePassword && currentPassword === undefined) return;
  const isCorrect = await verifySecret(credentials, currentPassword ?? newPassword);
  await applyRateLimits(database, [SESSION_LIMIT], { username: credentials.username, isCorrect });
  if (!isCorrect) {
    throw new ApiError('incorrect_password', 'currentPassword is incorrect', {
      field: 'currentPassword',
    });
  }
}

/** Ends the user's other sessions. */
export async function changePassword(
  database: Database,
  actor: Actor,
  change: PasswordChange,
): Promise<void> {
  const credentials = await getCredentials(database, actor.id);
  await requireCurrentPassword(database, credentials, change);
  if (credentials.mustChangePassword && (await verifySecret(credentials, change.newPassword))) {
    throw new ApiError('password_is_code', 'newPassword must differ from the sign-in code', {
      field: 'newPassword',
    });
  }
  const passwordHash = await hashPassword(change.newPassword);
  await database.transaction().execute(async (transaction) => {
    await lockUnchangedAccount(transaction, credentials);
    await updateUser(transaction, actor.id, {
      passwordHash,
      mustChangePassword: false,
      signInCodeExpiresAt: null,
    });
    await deleteUserSessions(transaction, actor.id, actor.sessionId);
  });
}
