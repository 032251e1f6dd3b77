import { ApiError, type UserRole } from '@field-visit/domain';
import type { FastifyContextConfig, FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/connection';
import { PREPARED } from '../database/prepared-statements';

export interface AccessTokenClaims {
  sub: string;
  role: UserRole;
  /** The session's id. */
  sid: string;
}

/** The caller, as the database describes them now. */
export interface Actor {
  id: string;
  role: UserRole;
  sessionId: string;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: AccessTokenClaims;
    user: Actor;
  }
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Opens the route to a user who has signed in with a code and not yet chosen a password. */
    acceptsSignInCode?: boolean;
  }
}

function verifyAccessToken(jwt: FastifyInstance['jwt'], accessToken: string): AccessTokenClaims {
  try {
    return jwt.verify<AccessTokenClaims>(accessToken);
  } catch {
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  }
}

/** The token only identifies the session. Role and `active` are read from the database. */
export async function requireActor(
  database: Database,
  jwt: FastifyInstance['jwt'],
  accessToken: string,
  { acceptsSignInCode = false }: FastifyContextConfig = {},
): Promise<Actor> {
  const claims = verifyAccessToken(jwt, accessToken);
  const user = await database
    .selectFrom('users')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', claims.sid))
    .select(['users.role', 'users.active', 'users.mustChangePassword', 'sessions.id as sessionId'])
    .where('users.id', '=', claims.sub)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (user?.active === false) throw new ApiError('account_disabled', 'The account is disabled');
  if (!user?.sessionId) throw new ApiError('unauthorized', 'The session has ended');
  if (user.mustChangePassword && !acceptsSignInCode) {
    throw new ApiError('password_change_required', 'Choose a password with POST /auth/password');
  }
  return { id: claims.sub, role: user.role, sessionId: user.sessionId };
}

export function createAuthenticationHook(database: Database) {
  return async (request: FastifyRequest): Promise<void> => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.user = await requireActor(
      database,
      request.server.jwt,
      accessToken,
      request.routeOptions.config,
    );
  };
}
