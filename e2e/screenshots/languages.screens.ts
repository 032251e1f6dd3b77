import { createRequire } from 'node:module';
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

/** Matches what starts as `text` does, up to its first placeholder. */
const matchPrefix = (text) => new RegExp(`^${text.split('{{')[0]}`);

async function signInWithCode(phone, capture, { signIn, password }) {
  const { api, promoter } = await createDemoDay();
  const { code } = await api.runAdministration('issueSignInCode', promoter.username);
  await phone.fillField(signIn.username, promoter.username);
  await phone.fillField(signIn.password, code);
  await capture('sign-in');
  await phone.tapControl(signIn.submit);
  await phone.fillField(password.newPassword, TEST_PASSWORD);
  await phone.tapControl(password.save);
  await capture('choose-password-error');
  await phone.fillField(password.repeatedPassword, TEST_PASSWORD);
  await phone.tapControl(password.save);
}

async function checkInOffline(phone, capture, { today, visit }) {
  await phone.waitForText(today.openNextVisit);
  await capture('today');
  await phone.setConditions({ distanceM: 420 });
  await phone.tapControl(today.openNextVisit);
  await capture('visit-before-check-in');
  await phone.tapControl(visit.checkIn);
  await capture('visit-outside-confirmation');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl(visit.confirmOutside.check_in);
  await capture('visit-in-progress');
}

async function answerPriceCheck(phone, capture, { common, survey }) {
  await phone.tapControl(/^Price check/);
  await capture('price-list');
  await phone.fillField('Shelf price: Pomela Orange 1 L', '320');
  await phone.tapControl(survey.product.next);
  await phone.tapControl(survey.product.notOnShelf);
  await capture('price-list-editing');
  await phone.tapControl(survey.scanner.open);
  await capture('price-list-scanner');
  await phone.tapControl(survey.scanner.close);
  await phone.tapControl(common.back);
}

async function answerDisplayCheck(phone, capture, { camera, common, media, survey }) {
  await phone.tapControl(/^Display check/);
  await phone.tapControl(survey.submit);
  await capture('survey-error');
  await phone.tapControl(matchPrefix(media.addPhotoTo));
  await capture('camera');
  await phone.tapControl(camera.takePhoto);
  await capture('camera-preview');
  await phone.tapControl(camera.keep);
  await phone.tapControl(common.back);
}

async function checkOut(phone, capture, { common, syncQueue, visit }) {
  await phone.tapControl(visit.checkOut);
  await capture('visit-pending-confirmation');
  await phone.tapControl(visit.checkOutWithPending);
  await phone.tapControl(visit.confirmOutside.check_out);
  await phone.waitForText(visit.reenter);
  await capture('visit-checked-out');
  await phone.tapControl(matchPrefix(syncQueue.title));
  await capture('sync-queue');
  await phone.tapControl(common.back);
  await phone.tapControl(common.back);
  await capture('today-offline');
}

async function reportMissedVisit(phone, capture, { common, missedVisit, today }) {
  await phone.tapControl(today.openNextVisit);
  await phone.tapControl(missedVisit.open);
  await phone.tapControl(missedVisit.reason.store_closed, 'radio');
  await capture('visit-missed-form');
  await phone.tapControl(missedVisit.send);
  await capture('visit-missed');
  await phone.tapControl(common.back);
}

async function addUnplannedVisit(phone, capture, { common, unplannedVisit, visit }) {
  await phone.tapControl(unplannedVisit.open);
  await phone.page.getByRole('radio').first().click();
  await capture('unplanned-visit');
  await phone.setConditions({ locationPermission: 'denied' });
  await phone.tapControl(unplannedVisit.add);
  await phone.tapControl(visit.checkIn);
  await capture('visit-permission-denied');
  await phone.tapControl(common.back);
}

async function openOtherTabs(phone, capture, { profile, tabs }) {
  for (const tab of ['summary', 'inbox', 'profile']) {
    await phone.tapControl(matchPrefix(tabs[tab]), 'tab');
    await capture(tab);
  }
  await phone.tapControl(matchPrefix(profile.language));
  await capture('profile-language');
  await phone.page.keyboard.press('Escape');
  await phone.tapControl(profile.signOut);
  await capture('profile-sign-out-warning');
}

const DAY_STEPS = [
  signInWithCode,
  checkInOffline,
  answerPriceCheck,
  answerDisplayCheck,
  checkOut,
  reportMissedVisit,
  addUnplannedVisit,
  openOtherTabs,
];

for (const { languageTag, texts } of LANGUAGES) {
  defineScreens(`promoter in ${languageTag}`, async (phone, capture) => {
    const capturePrefixed = (name) => capture(`${languageTag}-${name}`);
    await phone.setConditions({ languageTag });
    await phone.restart();
    for (const runStep of DAY_STEPS) await runStep(phone, capturePrefixed, texts);
  });
}
