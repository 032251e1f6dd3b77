import {
  ApiError,
  loginRequestSchema,
  passwordRequestSchema,
  refreshRequestSchema,
  type SessionResponse,
} from '@field-visit/domain';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';
import { getSessionUser } from '../users/queries';
import { changePassword, signIn } from './credentials';
import { deleteSession, extendSession, type Session } from './sessions';

const ACCESS_TOKEN_LIFETIME = '15m';

export function registerSignInRoutes(server: Server, { config, database }: Dependencies): void {
  async function buildSessionResponse(session: Session): Promise<SessionResponse> {
    const { mustChangePassword, ...user } = await getSessionUser(database, session.userId);
    const claims = { sub: user.id, role: user.role, sid: session.id };
    return {
      accessToken: server.jwt.sign(claims, { expiresIn: ACCESS_TOKEN_LIFETIME }),
      refreshToken: session.refreshToken,
      user,
      currency: config.currency,
      mustChangePassword,
    };
  }

  server.post('/auth/login', { schema: { body: loginRequestSchema } }, async ({ body, ip }) => {
    return buildSessionResponse(await signIn(database, body, ip));
  });

  server.post('/auth/refresh', { schema: { body: refreshRequestSchema } }, async ({ body }) => {
    const session = await extendSession(database, body.refreshToken);
    if (!session) throw new ApiError('unauthorized', 'refreshToken is unknown or expired');
    const response = await buildSessionResponse(session);
    if (!response.user.active) throw new ApiError('account_disabled', 'Account disabled.');
    return response;
  });

  server.post(
    '/auth/logout',
    { schema: { body: refreshRequestSchema } },
    async ({ body }, reply) => {
      await deleteSession(database, body.refreshToken);
      return reply.status(204).send();
    },
  );
}

export function registerAccountRoutes(server: Server, { database }: Dependencies): void {
  server.post(
    '/auth/password',
    { schema: { body: passwordRequestSchema }, config: { acceptsSignInCode: true } },
    async ({ user, body }, reply) => {
      await changePassword(database, user, body);
      return reply.status(204).send();
    },
  );
}
