import { fileURLToPath } from 'node:url';
import staticPlugin from '@fastify/static';
import Fastify from 'fastify';

export const SAMPLE_SURVEY_PORT = Number(process.env.SAMPLE_SURVEY_PORT ?? 3100);

/** Serves the sample page on an origin of its own, as a survey author's host would. */
export async function startSampleSurveyServer(port: number) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(staticPlugin, { root: fileURLToPath(new URL('public', import.meta.url)) });
  await server.listen({ host: '127.0.0.1', port });
  return server;
}
