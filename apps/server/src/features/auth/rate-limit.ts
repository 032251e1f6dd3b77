import { createHash } from 'node:crypto';
import { ApiError } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { normalizeUsername } from '../users/queries';

export const MAX_FAILURE_COUNT = 10;

const NOW = sql<string>`now()`;
const WINDOW_END = sql<string>`now() + interval '15 minutes'`;
const RETRY_AFTER_S = sql<number>`ceil(extract(epoch FROM window_ends_at - now()))::integer`;

function hashUsername(username: string): string {
  return createHash('sha256').update(normalizeUsername(username)).digest('hex');
}

function buildLimitError(retryAfterS: number): ApiError {
  const message = `password was wrong ${MAX_FAILURE_COUNT} times; retry in ${retryAfterS} s`;
  return new ApiError('too_many_attempts', message, { limit: MAX_FAILURE_COUNT, retryAfterS });
}

async function requireRemainingAttempts(database: Database, usernameHash: string): Promise<void> {
  const lockout = await database
    .selectFrom('passwordFailures')
    .select(RETRY_AFTER_S.as('retryAfterS'))
    .where('usernameHash', '=', usernameHash)
    .where('failureCount', '>=', MAX_FAILURE_COUNT)
    .where('windowEndsAt', '>', NOW)
    .executeTakeFirst();
  if (lockout) throw buildLimitError(lockout.retryAfterS);
}

async function recordFailure(database: Database, usernameHash: string): Promise<void> {
  await database.deleteFrom('passwordFailures').where('windowEndsAt', '<=', NOW).execute();
  const { failureCount, retryAfterS } = await database
    .insertInto('passwordFailures')
    .values({ usernameHash, failureCount: 1, windowEndsAt: WINDOW_END })
    .onConflict((conflict) =>
      conflict
        .column('usernameHash')
        .doUpdateSet({ failureCount: sql`password_failures.failure_count + 1` }),
    )
    .returning(['failureCount', RETRY_AFTER_S.as('retryAfterS')])
    .executeTakeFirstOrThrow();
  if (failureCount > MAX_FAILURE_COUNT) throw buildLimitError(retryAfterS);
}

/**
 * Returns the result of `verify`, or throws `too_many_attempts` for a right and a wrong password
 * alike. The limit is per username and not per address, which a whole team may share.
 */
export async function verifyWithRateLimit(
  database: Database,
  username: string,
  verify: () => Promise<boolean>,
): Promise<boolean> {
  const usernameHash = hashUsername(username);
  await requireRemainingAttempts(database, usernameHash);
  const isCorrect = await verify();
  // Concurrent guesses all pass the first check, so the limit is applied to the result too.
  if (isCorrect) await requireRemainingAttempts(database, usernameHash);
  else await recordFailure(database, usernameHash);
  return isCorrect;
}

export async function clearPasswordFailures(database: Database, username: string): Promise<void> {
  await database
    .deleteFrom('passwordFailures')
    .where('usernameHash', '=', hashUsername(username))
    .execute();
}
