import { createRequire } from 'node:module';
import { DEMO_PASSWORD, DEMO_SUPERVISOR } from '../../apps/server/dev/demo/accounts';
import { TEST_PASSWORD } from '../../apps/server/test/factories';
import { createDemoDay, defineScreens } from '../support/screenshots';

// Playwright compiles the app's files as CommonJS, which has no named imports.
const require = createRequire(import.meta.url);
const { es } = require('../../apps/mobile/src/i18n/es');
const { pt } = require('../../apps/mobile/src/i18n/pt');

// The other walks cover English.
const LANGUAGES = [
  { languageTag: 'es-MX', texts: es },
  { languageTag: 'pt-BR', texts: pt },
];

const matchPrefix = (text) => new RegExp(`^${text}`);
const openPath = (phone, path) => phone.page.goto(process.env.TEST_PREVIEW_URL + path);

async function walkPromoterScreens(phone, capture, texts) {
  const { common, tabs, visit } = texts;
  await phone.waitForText(texts.today.openNextVisit);
  await capture('today');
  await phone.setConditions({ distanceM: 420 });
  await phone.tapControl(texts.today.openNextVisit);
  await capture('visit-before-check-in');
  await phone.tapControl(visit.checkIn);
  await capture('visit-outside-confirmation');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl(visit.confirmOutside.check_in);
  await capture('visit-in-progress');
  await phone.tapControl(/^Display check/);
  await phone.tapControl(texts.survey.submit);
  await capture('survey-error');
  await phone.tapControl(common.back);
  await phone.tapControl(visit.checkOut);
  await capture('visit-pending-confirmation');
  await phone.tapControl(visit.checkOutWithPending);
  await phone.tapControl(visit.confirmOutside.check_out);
  await phone.waitForText(visit.reenter);
  await phone.tapControl(matchPrefix(texts.syncQueue.title));
  await capture('sync-queue');
  await phone.tapControl(common.back);
  await phone.tapControl(common.back);
  for (const tab of ['summary', 'inbox', 'profile']) {
    await phone.tapControl(matchPrefix(tabs[tab]), 'tab');
    await capture(tab);
  }
  await phone.tapControl(matchPrefix(texts.profile.language));
  await capture('profile-language');
}

async function walkSupervisorScreens(phone, capture, texts) {
  const { common, tabs, team } = texts;
  await phone.tapControl(matchPrefix(tabs.team), 'tab');
  await phone.waitForText(team.attention);
  await capture('team');
  await phone.tapControl(/^Ximena Mora, /);
  await phone.waitForText(team.day.timeOnSite);
  await capture('promoter-day');
  await phone.tapControl(new RegExp(texts.status.done));
  await phone.waitForText(texts.review.timeline);
  await capture('review');
  await phone.tapControl(common.back);
  await phone.tapControl(common.back);
  await phone.tapControl(matchPrefix(texts.reports.title));
  await phone.waitForText(texts.reports.trendTitle);
  await capture('reports');
  await phone.tapControl(texts.reports.create);
  await capture('report-new');
  await openPath(phone, '/plan');
  await phone.waitForText(texts.assignments.newAssignment);
  await capture('plan');
  await phone.tapControl(texts.assignments.newAssignment);
  await phone.tapControl(texts.assignments.repeat.weekly, 'radio');
  await capture('assignment');
  await openPath(phone, '/library');
  await phone.waitForText(texts.stores.newStore);
  await capture('stores');
  await phone.tapControl(texts.stores.newStore);
  await capture('store-editor');
  await openPath(phone, '/library/surveys');
  await phone.waitForText('Display check');
  await capture('templates');
  await phone.tapControl(/^Display check/);
  await capture('template-editor');
}

for (const { languageTag, texts } of LANGUAGES) {
  /** Signs in on a phone set to the language. Returns a `capture` that prefixes each name. */
  async function signIn(phone, capture, { username, password = TEST_PASSWORD }) {
    const capturePrefixed = (name) => capture(`${languageTag}-${name}`);
    await phone.setConditions({ languageTag });
    await phone.restart();
    await phone.fill(texts.signIn.username, username);
    await phone.fill(texts.signIn.password, password);
    await capturePrefixed('sign-in');
    await phone.tapControl(texts.signIn.submit);
    return capturePrefixed;
  }

  defineScreens(`promoter in ${languageTag}`, async (phone, capture) => {
    const { promoter } = await createDemoDay();
    await walkPromoterScreens(phone, await signIn(phone, capture, promoter), texts);
  });

  defineScreens(`supervisor in ${languageTag}`, async (phone, capture) => {
    const supervisor = { ...DEMO_SUPERVISOR, password: DEMO_PASSWORD };
    await walkSupervisorScreens(phone, await signIn(phone, capture, supervisor), texts);
  });
}
