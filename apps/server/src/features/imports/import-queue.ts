import { ApiError, type ImportPreview } from '@field-visit/domain';
import fastq from 'fastq';

/** Each running import holds a subprocess of up to 512 MB, and then a database connection. */
export const MAX_RUNNING_IMPORT_COUNT = 2;
export const MAX_WAITING_IMPORT_COUNT = 8;
const RETRY_AFTER_S = 10;

type ImportTask = () => Promise<ImportPreview>;

/** Returns a function that runs a task in its turn, or throws `unavailable` if too many wait. */
export function createImportQueue() {
  const queue = fastq.promise((runTask: ImportTask) => runTask(), MAX_RUNNING_IMPORT_COUNT);
  return async function enqueueImport(task: ImportTask): Promise<ImportPreview> {
    if (queue.length() >= MAX_WAITING_IMPORT_COUNT) {
      throw new ApiError('unavailable', `${queue.length()} imports are already waiting`, {
        retryAfterS: RETRY_AFTER_S,
      });
    }
    return queue.push(task);
  };
}
