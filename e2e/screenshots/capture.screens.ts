import { createPlannedVisit } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';
import { setUpSampleSurvey } from '../support/web-survey';

// Longer than the app waits for a web survey's page.
const PAGE_TIMEOUT_MS = 31_000;

const template = setUpSampleSurvey();

async function openVisit(phone) {
  const { promoter } = await createPlannedVisit(connectToApi(), { template });
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
}

defineScreens('video and data saver', async (phone, capture) => {
  await openVisit(phone);
  await phone.page.goto(`${process.env.TEST_PREVIEW_URL}/profile`);
  await phone.tapControl(/^Data saver/);
  await capture('data-saver');
  await phone.tapControl('Send videos on Wi-Fi only', 'radio');
  await phone.tapControl('Today', 'tab');
  await phone.tapControl(/^Continue/);
  await phone.keepPhoto('Add evidence');

  await phone.tapControl('Add evidence');
  await phone.tapControl('Video', 'tab');
  await capture('camera-video');
  await phone.tapControl('Start recording');
  await phone.waitForText('0:04');
  await capture('camera-recording');
  await phone.setConditions({ isStorageLow: true });
  await phone.tapControl('Stop recording');
  await capture('video-preview-low-storage');
  await phone.tapControl('Close');
  await capture('camera-discard');
  await phone.tapControl('Go back');
  await phone.tapControl('Keep');
  await capture('visit-with-video');
  await phone.tapControl(/^Video taken at/);
  await capture('video-playback');
  await phone.tapControl('Close');

  await phone.setConditions({ isMicrophoneAllowed: false });
  await phone.tapControl('Add evidence');
  await phone.tapControl('Video', 'tab');
  await capture('camera-silent-low-storage');
  await phone.tapControl('Close');
  await phone.tapControl(/^Sync queue/);
  await capture('sync-queue-waiting-for-wifi');
});

defineScreens('web survey', async (phone, capture) => {
  await openVisit(phone);
  await phone.setConditions({ isAirplaneMode: true, isCameraAllowed: false });
  await phone.tapControl(/^Promo feedback/);
  await capture('web-survey-offline');
  await phone.setConditions({ isAirplaneMode: false });
  const survey = phone.page.getByTitle('Promo feedback').contentFrame();
  await survey.getByLabel('High').check();
  await capture('web-survey-camera-denied');
  await survey.getByRole('button', { name: 'Send answers' }).click();

  await phone.setConditions({ isCameraAllowed: true });
  await phone.tapControl(/^Promo feedback.*Submitted$/);
  await capture('web-survey-submitted');
  await phone.tapControl('Answer again');
  await survey.getByLabel('Photo of the promotion').setInputFiles('demo-assets/shelf-1.jpg');
  await capture('web-survey');
  await phone.tapControl('Back');
  await capture('web-survey-leave');
});

defineScreens('web survey failures', async (phone, capture) => {
  await phone.page.clock.install();
  await openVisit(phone);
  // The page's request is never answered.
  await phone.page.route(`${template.webUrl}/**`, () => undefined);
  await phone.tapControl(/^Promo feedback/);
  await phone.page.getByTitle('Promo feedback').waitFor();
  await capture('web-survey-loading');
  await phone.page.clock.fastForward(PAGE_TIMEOUT_MS);
  await phone.waitForText('Couldn’t load this survey');
  await capture('web-survey-failed');
  await phone.setConditions({ isWebPageCrashing: true });
  await phone.tapControl('Try again');
  await phone.waitForText('The survey stopped working');
  await capture('web-survey-crashed');
});
