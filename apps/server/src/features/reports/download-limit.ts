import { finished } from 'node:stream';
import { ApiError } from '@field-visit/domain';
import type { FastifyReply } from 'fastify';

/** This many workbooks of 10,000 visits hold about 230 MB while they are sent. */
export const MAX_DOWNLOAD_COUNT = 6;
const RETRY_AFTER_S = 10;

/** Returns a function that counts `reply` until it ends, or throws `unavailable` at the limit. */
export function createDownloadLimit() {
  let downloadCount = 0;
  return function reserveDownload(reply: FastifyReply): void {
    if (downloadCount >= MAX_DOWNLOAD_COUNT) {
      throw new ApiError('unavailable', `${downloadCount} reports are already being sent`, {
        retryAfterS: RETRY_AFTER_S,
      });
    }
    downloadCount += 1;
    finished(reply.raw, () => {
      downloadCount -= 1;
    });
  };
}
