import { createHash } from 'node:crypto';
import { ApiError } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { normalizeUsername } from '../users/queries';
import { identifyNetwork } from './client-network';

export const MAX_FAILURE_COUNT = 10;
export const MAX_TOTAL_FAILURE_COUNT = 50;

const NOW = sql<string>`now()`;
const WINDOW_END = sql<string>`now() + interval '15 minutes'`;
const RETRY_AFTER_S = sql<number>`ceil(extract(epoch FROM window_ends_at - now()))::integer`;

/** Wrong passwords are counted for each username and `source`. */
interface RateLimit {
  source: string;
  maxFailureCount: number;
}

/** For a signed-in user's attempts, which nobody without a session can exhaust. */
export const SESSION_LIMIT: RateLimit = { source: 'session', maxFailureCount: MAX_FAILURE_COUNT };

/**
 * An attempt that the first limit rejects does not count towards the second. So one network can
 * block only itself, and many networks together still get few guesses.
 */
export function listSignInLimits(clientAddress: string): RateLimit[] {
  return [
    { source: identifyNetwork(clientAddress), maxFailureCount: MAX_FAILURE_COUNT },
    { source: 'all_networks', maxFailureCount: MAX_TOTAL_FAILURE_COUNT },
  ];
}

function hashUsername(username: string): string {
  return createHash('sha256').update(normalizeUsername(username)).digest('hex');
}

function findFailures(database: Database, usernameHash: string, source: string) {
  return database
    .selectFrom('passwordFailures')
    .select(['failureCount as earlierFailureCount', RETRY_AFTER_S.as('retryAfterS')])
    .where('usernameHash', '=', usernameHash)
    .where('source', '=', source)
    .where('windowEndsAt', '>', NOW)
    .executeTakeFirst();
}

async function recordFailure(database: Database, usernameHash: string, source: string) {
  await database.deleteFrom('passwordFailures').where('windowEndsAt', '<=', NOW).execute();
  const { failureCount, retryAfterS } = await database
    .insertInto('passwordFailures')
    .values({ usernameHash, source, failureCount: 1, windowEndsAt: WINDOW_END })
    .onConflict((conflict) =>
      conflict
        .columns(['usernameHash', 'source'])
        .doUpdateSet({ failureCount: sql`password_failures.failure_count + 1` }),
    )
    .returning(['failureCount', RETRY_AFTER_S.as('retryAfterS')])
    .executeTakeFirstOrThrow();
  return { earlierFailureCount: failureCount - 1, retryAfterS };
}

function requireWithinLimit(
  { maxFailureCount }: RateLimit,
  failures: { earlierFailureCount: number; retryAfterS: number } | undefined,
): void {
  if (!failures || failures.earlierFailureCount < maxFailureCount) return;
  const { retryAfterS } = failures;
  const message = `password was wrong ${maxFailureCount} times; retry in ${retryAfterS} s`;
  throw new ApiError('too_many_attempts', message, { limit: maxFailureCount, retryAfterS });
}

/**
 * Counts a wrong password. Past a limit, throws `too_many_attempts` for a right and a wrong one
 * alike. It runs after verification, because concurrent guesses would all pass an earlier check.
 */
export async function applyRateLimits(
  database: Database,
  limits: RateLimit[],
  { username, isCorrect }: { username: string; isCorrect: boolean },
): Promise<void> {
  const usernameHash = hashUsername(username);
  for (const limit of limits) {
    // Past the limit, a right and a wrong password run the same queries, so timing reveals nothing.
    requireWithinLimit(limit, await findFailures(database, usernameHash, limit.source));
  }
  if (isCorrect) return;
  for (const limit of limits) {
    requireWithinLimit(limit, await recordFailure(database, usernameHash, limit.source));
  }
}

export async function clearPasswordFailures(database: Database, username: string): Promise<void> {
  await database
    .deleteFrom('passwordFailures')
    .where('usernameHash', '=', hashUsername(username))
    .execute();
}
