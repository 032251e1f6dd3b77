import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

const NOW = sql<string>`now()`;
const NEXT_EXPIRY = sql<string>`now() + interval '30 days'`;

export interface Session {
  id: string;
  userId: string;
  refreshToken: string;
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

export async function createSession(database: Database, userId: string): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<', NOW)
    .execute();
  const { id } = await database
    .insertInto('sessions')
    .values({ userId, refreshTokenHash: hashRefreshToken(refreshToken), expiresAt: NEXT_EXPIRY })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, userId, refreshToken };
}

/** The token is not rotated, so a refresh whose response is lost can be repeated. */
export async function extendSession(
  database: Database,
  refreshToken: string,
): Promise<Session | undefined> {
  const session = await database
    .updateTable('sessions')
    .set({ expiresAt: NEXT_EXPIRY })
    .where('refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .where('expiresAt', '>', NOW)
    .returning(['id', 'userId'])
    .executeTakeFirst();
  return session && { ...session, refreshToken };
}

export async function deleteSession(database: Database, refreshToken: string): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('refreshTokenHash', '=', hashRefreshToken(refreshToken))
    .execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  exceptSessionId: string | null = null,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId)
    .execute();
}
