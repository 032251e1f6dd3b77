import { ApiError } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';

export function registerHealthRoutes(server: Server, { database }: Dependencies): void {
  server.get('/health', { logLevel: 'warn' }, async (_request, reply) => {
    try {
      await sql`SELECT 1`.execute(database);
    } catch {
      throw new ApiError('unavailable', 'The database does not answer');
    }
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
}
