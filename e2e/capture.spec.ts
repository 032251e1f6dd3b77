import { expect, test } from '@playwright/test';
import { createPlannedVisit, getReview } from '../apps/server/test/factories';
import { connectToApi, openPhone } from './support/phone';
import { setUpSampleSurvey } from './support/web-survey';

const SHELF_PHOTO_WIDTH_PX = 900;

const template = setUpSampleSurvey();

async function openVisit(page) {
  const context = await createPlannedVisit(connectToApi(), { template });
  const phone = await openPhone(page);
  await phone.signIn(context.promoter);
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  return { ...context, phone };
}

async function openSampleSurvey(page) {
  const context = await openVisit(page);
  await context.phone.tapControl(/^Promo feedback/);
  return { ...context, survey: page.getByTitle('Promo feedback').contentFrame() };
}

test('acceptance check 10: the photo input asks for the camera, and the image returns to the page', async ({
  page,
}) => {
  const { survey } = await openSampleSurvey(page);
  const chooserEvent = page.waitForEvent('filechooser');

  await survey.getByLabel('Photo of the promotion').click();
  const chooser = await chooserEvent;
  await chooser.setFiles('demo-assets/shelf-1.jpg');

  expect(await chooser.element().getAttribute('capture')).toBe('environment');
  await expect(survey.getByAltText('Your photo')).toHaveJSProperty(
    'naturalWidth',
    SHELF_PHOTO_WIDTH_PX,
  );
});

test("the sample survey's answers reach the supervisor", async ({ page }) => {
  const { survey, supervisor, visit } = await openSampleSurvey(page);

  await survey.getByLabel('High').check();
  await survey.getByRole('button', { name: 'Send answers' }).click();

  await expect
    .poll(async () => (await getReview(supervisor, visit)).responses)
    .toMatchObject([{ answers: { 'Shopper interest': 'High', 'Photo taken': false } }]);
});

test('a kept video plays from the server on a phone that does not have the file', async ({
  page,
  browser,
}) => {
  const { phone, promoter, visit } = await openVisit(page);
  await phone.tapControl('Add evidence');
  await phone.tapControl('Video', 'tab');
  await phone.tapControl('Start recording');
  await phone.tapControl('Stop recording');
  await phone.tapControl('Keep');
  await expect.poll(async () => (await getReview(promoter, visit)).mediaItems).toHaveLength(1);
  const secondPhone = await openPhone(await browser.newPage({ viewport: page.viewportSize() }));
  await secondPhone.signIn(promoter);
  await secondPhone.waitForText('In progress');

  await secondPhone.page.goto(`${process.env.TEST_PREVIEW_URL}/visits/${visit.id}`);
  await secondPhone.tapControl(/^Video taken at/);

  const video = secondPhone.page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
});
