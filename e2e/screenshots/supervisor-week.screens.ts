import { createRequire } from 'node:module';
import { test } from '@playwright/test';
import { createSignedInUser, createTeam, TEST_PASSWORD } from '../../apps/server/test/factories';
import { setUpEmptyServer } from '../support/empty-server';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';
import { captureVisits, reviewTeam, shareReports } from './supervisor-week/follow-up';
import { createStore, importProducts, importStores } from './supervisor-week/library';
import { assignVisits, changeVisits, coverAbsence, startRoute } from './supervisor-week/planning';
import { createSecondVersion, createTemplate } from './supervisor-week/templates';

// Playwright compiles the app's files as CommonJS, which has no named imports.
const require = createRequire(import.meta.url);
const { createI18n } = require('../../apps/mobile/src/i18n/create-i18n');
const { selectLocale } = require('../../apps/mobile/src/i18n/languages');

/** Each step starts and ends on a screen that has the tab bar. */
const STEPS = [
  createStore,
  importStores,
  importProducts,
  createTemplate,
  createSecondVersion,
  assignVisits,
  startRoute,
  changeVisits,
  coverAbsence,
  captureVisits,
  reviewTeam,
  shareReports,
];

setUpEmptyServer();

for (const languageTag of ['en-US', 'es-MX', 'pt-BR']) {
  defineScreens(`a new supervisor's week in ${languageTag}`, async (phone, capture) => {
    test.slow();
    const { t } = createI18n(selectLocale('system', [languageTag]));
    const api = connectToApi();
    const { supervisor, promoter } = await createTeam(api);
    await createSignedInUser(api, { supervisor: supervisor.username, fullName: 'Iván Robles' });
    await phone.setConditions({ languageTag });
    await phone.restart();
    await phone.fillField(t('signIn.username'), supervisor.username);
    await phone.fillField(t('signIn.password'), TEST_PASSWORD);
    await phone.tapControl(t('signIn.submit'));

    const context = {
      phone,
      t,
      promoter,
      capture: (name) => capture(`week-${languageTag}-${name}`),
    };
    for (const runStep of STEPS) await test.step(runStep.name, () => runStep(context));
  });
}
