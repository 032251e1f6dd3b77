import { startSampleSurveyServer } from '../../apps/server/dev/sample-survey/server';
import { test } from '@playwright/test';

/** Serves the sample page during a file's tests. The result is a template's fields for it. */
export function setUpSampleSurvey() {
  const template = { title: 'Promo feedback', kind: 'web', webUrl: '', questions: [] };
  let server;
  test.beforeAll(async () => {
    server = await startSampleSurveyServer(0);
    template.webUrl = server.listeningOrigin;
  });
  test.afterAll(() => server.close());
  return template;
}
