import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';

/** Sends `body` with an ETag hashed from it, or 304 if the caller already holds that body. */
export function sendSnapshot(reply: FastifyReply, body: object): FastifyReply {
  const json = JSON.stringify(body);
  // Weak, because compression changes the bytes.
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  return sendWithEtag(reply, json, etag);
}

export function sendWithEtag(reply: FastifyReply, json: string, etag: string): FastifyReply {
  reply.header('etag', etag).header('cache-control', 'no-store');
  if (reply.request.headers['if-none-match'] === etag) return reply.status(304).send();
  return reply.type('application/json').send(json);
}
