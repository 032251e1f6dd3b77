import { afterAll, beforeAll, inject } from 'vitest';
import { startTestServer } from './start-test-server';

/** One server for the calling test file. Tests stay independent by creating their own users. */
export function setUpTestServer(environment = {}, logger) {
  const api = {};
  beforeAll(async () => {
    const templateName = inject('templateDatabaseName');
    Object.assign(api, await startTestServer({ templateName, environment, logger }));
  });
  afterAll(() => api.stop());
  return api;
}
