import compressPlugin from '@fastify/compress';
import corsPlugin from '@fastify/cors';
import jwtPlugin from '@fastify/jwt';
import multipartPlugin from '@fastify/multipart';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { createAuthenticationHook } from './authorization/authentication';
import type { Dependencies } from './dependencies';
import { registerAlertRoutes } from './features/alerts/routes';
import { registerAccountRoutes, registerSignInRoutes } from './features/auth/routes';
import { createVisitLoader } from './features/captures/visit-loader';
import { registerHealthRoutes } from './features/health/routes';
import { registerImportRoutes } from './features/imports/routes';
import { registerMediaRoutes } from './features/media/routes';
import { scheduleTemporaryFileSweep } from './features/media/temporary-file-sweep';
import { registerPlanRoutes } from './features/plan/routes';
import { registerProductRoutes } from './features/products/routes';
import { scheduleVisitGeneration } from './features/recurring-assignments/generation';
import { registerRecurringAssignmentRoutes } from './features/recurring-assignments/routes';
import { registerReportRoutes } from './features/reports/routes';
import { registerStoreRoutes } from './features/stores/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerTeamRoutes } from './features/team/routes';
import { registerTemplateRoutes } from './features/templates/routes';
import { registerVisitRoutes } from './features/visits/routes';
import { registerConnectionDrain } from './http/drain';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { addLogSerializers, SingleLineLogController } from './http/logging';
import { compileValidator, type Server, type YupTypeProvider } from './http/validation';
import { registerNotificationRoutes, registerNotificationSocket } from './notifications/routes';

const MAX_BODY_BYTES = 64 * 1024;
/** Below this size, a gzip stream on the thread pool costs more than the compression itself. */
const MAX_SYNCHRONOUS_GZIP_BYTES = 16 * 1024;
/** Saves the signature check only: a cached token still expires, and its session is still read. */
const MAX_CACHED_TOKEN_COUNT = 10_000;
/** Ends a connection that carries no bytes, such as the upload of a phone that lost its signal. */
const CONNECTION_TIMEOUT_MS = 5 * 60_000;

export async function buildServer(
  dependencies: Dependencies,
  logger: FastifyServerOptions['logger'],
): Promise<Server> {
  const server = Fastify({
    logger: addLogSerializers(logger),
    logController: new SingleLineLogController(),
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    trustProxy: dependencies.config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<YupTypeProvider>();
  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  registerConnectionDrain(server);

  // Any origin may call the API: it uses bearer tokens and no cookies.
  await server.register(corsPlugin, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 3600,
  });
  await server.register(compressPlugin, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_GZIP_BYTES,
  });
  await server.register(jwtPlugin, {
    secret: dependencies.config.jwtSecret,
    verify: { cache: MAX_CACHED_TOKEN_COUNT },
  });

  await registerNotificationSocket(server, dependencies);
  registerHealthRoutes(server, dependencies);
  registerSignInRoutes(server, dependencies);

  await server.register(async (authenticatedScope: Server) => {
    authenticatedScope.addHook(
      'onRequest',
      createAuthenticationHook(dependencies.database, server.jwt),
    );
    await authenticatedScope.register(multipartPlugin);
    const visitLoader = createVisitLoader(dependencies.database);
    registerAccountRoutes(authenticatedScope, dependencies);
    registerSyncRoutes(authenticatedScope, dependencies, visitLoader);
    registerNotificationRoutes(authenticatedScope, dependencies);
    registerPlanRoutes(authenticatedScope, dependencies);
    registerVisitRoutes(authenticatedScope, dependencies);
    registerRecurringAssignmentRoutes(authenticatedScope, dependencies);
    registerStoreRoutes(authenticatedScope, dependencies);
    registerProductRoutes(authenticatedScope, dependencies);
    registerImportRoutes(authenticatedScope, dependencies);
    registerTemplateRoutes(authenticatedScope, dependencies);
    registerTeamRoutes(authenticatedScope, dependencies);
    registerAlertRoutes(authenticatedScope, dependencies);
    registerReportRoutes(authenticatedScope, dependencies);
    await registerMediaRoutes(authenticatedScope, dependencies, visitLoader);
  });

  scheduleVisitGeneration(server, dependencies);
  scheduleTemporaryFileSweep(server, dependencies);
  return server;
}
