import { ApiError, type UserRole } from '@field-visit/domain';
import type { FastifyContextConfig, FastifyInstance, FastifyRequest } from 'fastify';
import { createBatcher } from '../database/batcher';
import type { Database } from '../database/connection';
import { anyOfParameter, prepareQuery } from '../database/prepared-statements';

interface AccessTokenClaims {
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

/** Loads one row per live session among the claims, and one with no session for each other user. */
function createSessionLoader(database: Database) {
  const listUserSessions = prepareQuery(
    database,
    database
      .selectFrom('users')
      .leftJoin('sessions', (join) =>
        join.onRef('sessions.userId', '=', 'users.id').on('sessions.id', '=', anyOfParameter(1)),
      )
      .select(['users.id', 'role', 'active', 'mustChangePassword', 'sessions.id as sessionId'])
      .where('users.id', '=', anyOfParameter(2)),
  );
  return createBatcher((claimsList: AccessTokenClaims[]) =>
    listUserSessions(
      claimsList.map(({ sid }) => sid),
      claimsList.map(({ sub }) => sub),
    ),
  );
}

export type Authenticator = ReturnType<typeof createAuthenticator>;

/** The token only identifies the session. Role and `active` are read from the database. */
export function createAuthenticator(database: Database, jwt: FastifyInstance['jwt']) {
  const loadUserSessions = createSessionLoader(database);

  return async function requireActor(
    accessToken: string,
    { acceptsSignInCode = false }: FastifyContextConfig = {},
  ): Promise<Actor> {
    const claims = verifyAccessToken(jwt, accessToken);
    const rows = (await loadUserSessions(claims)).filter(({ id }) => id === claims.sub);
    if (rows[0]?.active === false)
      throw new ApiError('account_disabled', 'The account is disabled');
    const user = rows.find(({ sessionId }) => sessionId === claims.sid);
    if (!user) throw new ApiError('unauthorized', 'The session has ended');
    if (user.mustChangePassword && !acceptsSignInCode) {
      throw new ApiError('password_change_required', 'Choose a password with POST /auth/password');
    }
    return { id: user.id, role: user.role, sessionId: claims.sid };
  };
}

export function createAuthenticationHook(database: Database, jwt: FastifyInstance['jwt']) {
  const requireActor = createAuthenticator(database, jwt);
  return async (request: FastifyRequest): Promise<void> => {
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.user = await requireActor(accessToken, request.routeOptions.config);
  };
}
