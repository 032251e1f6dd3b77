import { expect, it, vi } from 'vitest';
import {
  createImportQueue,
  MAX_RUNNING_IMPORT_COUNT,
  MAX_WAITING_IMPORT_COUNT,
} from './import-queue';

function enqueuePendingTasks(enqueueImport, taskCount) {
  const runTask = vi.fn(() => new Promise(() => {}));
  for (let index = 0; index < taskCount; index++) enqueueImport(runTask);
  return runTask;
}

it('starts no more imports than the limit', () => {
  const runTask = enqueuePendingTasks(createImportQueue(), MAX_RUNNING_IMPORT_COUNT + 1);

  expect(runTask).toHaveBeenCalledTimes(MAX_RUNNING_IMPORT_COUNT);
});

it('refuses an import when the queue is full', async () => {
  const enqueueImport = createImportQueue();
  enqueuePendingTasks(enqueueImport, MAX_RUNNING_IMPORT_COUNT + MAX_WAITING_IMPORT_COUNT);

  await expect(enqueueImport(vi.fn())).rejects.toMatchObject({ code: 'unavailable' });
});

it('starts a waiting import after a running one fails', async () => {
  const enqueueImport = createImportQueue();
  enqueuePendingTasks(enqueueImport, MAX_RUNNING_IMPORT_COUNT - 1);

  const results = await Promise.allSettled([
    enqueueImport(() => Promise.reject(new Error('The file is unreadable'))),
    enqueueImport(() => Promise.resolve({ rows: [] })),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
