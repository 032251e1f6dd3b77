import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import pg from 'pg';

/** SQLSTATE class 22, whose messages quote the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** Omits a PostgreSQL error's `detail` and `where`, which quote the values of a row. */
function serializeError(error: Error) {
  if (!(error instanceof pg.DatabaseError)) {
    return { type: error.name, message: error.message, stack: error.stack ?? '' };
  }
  const { code, routine, stack = '' } = error;
  const message = code?.startsWith(DATA_EXCEPTION_CLASS) ? 'Data exception' : error.message;
  return {
    type: 'DatabaseError',
    code,
    routine,
    message,
    stack: stack.replace(error.message, message),
  };
}

/** Omits the query string, so that no client can put a secret in the log. */
function serializeRequest({ method, url, ip }: FastifyRequest) {
  return { method, url: url.replace(/\?.*/, ''), remoteAddress: ip };
}

export function addLogSerializers(logger: FastifyServerOptions['logger']) {
  if (typeof logger !== 'object') return logger;
  return { ...logger, serializers: { err: serializeError, req: serializeRequest } };
}

/** One line per request. Fastify's default writes two, each with a system call. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) request.log.error({ ...fields, err: error }, 'request errored');
    else request.log.info(fields, 'request completed');
  }
}
