import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createTeam } from '../apps/server/test/factories';
import { connectToApi, openPhone } from './support/phone';

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

/** Each context has its own storage, as two phones do. */
async function openSignedInPhone(browser, user) {
  const context = await browser.newContext();
  const phone = await openPhone(await context.newPage());
  await phone.signIn(user);
  return phone;
}

async function createStore(phone, name) {
  await phone.tapControl('Library', 'tab');
  await phone.tapControl('New store');
  await phone.fillField('Name', name);
  await phone.fillField('Address', 'Liverpool 88');
  await phone.fillField('Pin position', '19.42620, -99.16110');
  await phone.tapControl('Save store');
}

async function createZeroSalesSurvey(phone, title) {
  await phone.tapControl('Surveys', 'tab');
  await phone.tapControl('New survey');
  await phone.fillField('Title', title);
  await phone.tapControl('Question');
  await phone.fillField('Label', 'Units sold');
  await phone.tapControl(/^Type/);
  await phone.tapControl('Number', 'radio');
  await phone.tapControl(/^Zero-sales alert/, 'switch');
  await phone.tapControl('Save survey');
}

async function assignStore(phone, storeName, surveyTitle) {
  await phone.tapControl('Plan', 'tab');
  await phone.tapControl('New assignment');
  await phone.tapControl('Add store');
  await phone.page.getByRole('searchbox').fill(storeName);
  await phone.tapControl(new RegExp(`^${storeName}`), 'checkbox');
  await phone.tapControl(/^Done/);
  await phone.tapControl(new RegExp(`^${surveyTitle}`), 'checkbox');
  await phone.tapControl('Assign 1 visit');
}

test("an assignment reaches the promoter's phone, and their 0 reaches the supervisor's", async ({
  browser,
}) => {
  const { supervisor, promoter } = await createTeam(connectToApi());
  const suffix = randomUUID().slice(0, 8);
  const storeName = `Alba Juárez ${suffix}`;
  const surveyTitle = `Sales check ${suffix}`;
  const supervisorPhone = await openSignedInPhone(browser, supervisor);
  const promoterPhone = await openSignedInPhone(browser, promoter);
  await promoterPhone.waitForText('No stores planned for today.');

  await createStore(supervisorPhone, storeName);
  await createZeroSalesSurvey(supervisorPhone, surveyTitle);
  await assignStore(supervisorPhone, storeName, surveyTitle);

  await promoterPhone.waitForText('New assignment');
  await promoterPhone.waitForText(new RegExp(`^${storeName}$`));
  await promoterPhone.tapControl('Open next visit');
  await promoterPhone.tapControl('Check in');
  await promoterPhone.tapControl(new RegExp(`^${surveyTitle}`));
  await promoterPhone.fillField('Units sold', '0');
  await promoterPhone.tapControl('Submit');

  await supervisorPhone.tapControl(
    `Zero sales, Daniela Ortega reported zero sales at ${storeName}.`,
  );
  await expect(supervisorPhone.page.getByLabel('Units sold, 0, Zero sales')).toBeVisible();
});
