import { screen } from '@testing-library/react-native';
import { renderOpenVisit, renderPlannedVisit } from '../../../test/pages/visit-page';
import {
  emitPageEvent,
  openWebSurvey,
  postCompletion,
  WEB_TEMPLATE,
} from '../../../test/pages/web-survey-page';
import { restartApp, setConditions, tapControl, waitUntilSynced } from '../../../test/render-app';
import { getReview } from '../../../test/server';

const SUBMITTED_ROW = /^Promo feedback.*Submitted$/;

async function openLoadedSurvey(overrides) {
  const context = await openWebSurvey(overrides);
  await emitPageEvent('onLoad');
  return context;
}

async function openSurveyOffline() {
  const { device } = await renderOpenVisit({ template: WEB_TEMPLATE });
  await setConditions(device, { isAirplaneMode: true });
  await tapControl(/^Promo feedback/);
  return device;
}

describe('Web survey', () => {
  it("submits the completion message's answers and returns to the visit", async () => {
    const { supervisor, visit } = await openLoadedSurvey();

    await postCompletion({ rating: 4 });
    await screen.findByRole('button', { name: SUBMITTED_ROW });
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).responses).toMatchObject([
      { answers: { rating: 4 } },
    ]);
  });

  it('ignores a completion message from another origin', async () => {
    const { supervisor, visit } = await openLoadedSurvey();

    await postCompletion({ rating: 1 }, 'https://ads.example.com');
    await postCompletion({ rating: 4 });
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).responses).toMatchObject([
      { revision: 1, answers: { rating: 4 } },
    ]);
  });

  it('keeps the page open when its answers are refused', async () => {
    await openLoadedSurvey();

    await postCompletion({ note: 'x'.repeat(50_000) });

    expect(await screen.findByText(/They are too long to send/)).toBeOnTheScreen();
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  it('saves the same answers on a second try after the disk failed', async () => {
    const { device } = await openLoadedSurvey();
    const setMany = jest
      .spyOn(device.services.storage, 'setMany')
      .mockRejectedValue(new Error('ENOSPC'));
    await postCompletion({ rating: 4 });
    await screen.findByText('This wasn’t saved');
    setMany.mockRestore();

    await tapControl('Try again');

    expect(await screen.findByRole('button', { name: SUBMITTED_ROW })).toBeOnTheScreen();
  });

  it('raises the revision when it is answered again', async () => {
    const { supervisor, visit } = await openLoadedSurvey();
    await postCompletion({ rating: 4 });
    await tapControl(SUBMITTED_ROW);

    await tapControl('Answer again');
    await postCompletion({ rating: 5 });
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).responses).toMatchObject([
      { revision: 2, answers: { rating: 5 } },
    ]);
  });

  it('says so when the phone is offline', async () => {
    await openSurveyOffline();

    expect(await screen.findByText('This survey needs a connection')).toBeOnTheScreen();
  });

  it('loads by itself when the connection returns', async () => {
    const device = await openSurveyOffline();

    await setConditions(device, { isAirplaneMode: false });

    expect(await screen.findByText('Loading the survey…')).toBeOnTheScreen();
  });

  it('can be completed after the connection drops', async () => {
    const { device } = await openLoadedSurvey();
    await setConditions(device, { isAirplaneMode: true });

    await postCompletion();

    expect(await screen.findByRole('button', { name: SUBMITTED_ROW })).toBeOnTheScreen();
  });

  it.each([
    ['onError', 'Couldn’t load this survey'],
    ['onNavigationBlocked', 'Couldn’t load this survey'],
    ['onCrash', 'The survey stopped working'],
  ])(
    'after %s while loading, shows "%s" and can load again',
    async (handlerName, expectedTitle) => {
      await openWebSurvey();
      await emitPageEvent(handlerName);
      await screen.findByText(expectedTitle);

      await tapControl('Try again');

      expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
    },
  );

  it('explains a blocked link', async () => {
    await openLoadedSurvey();

    await emitPageEvent('onNavigationBlocked');

    expect(await screen.findByText(/That link leads outside the survey/)).toBeOnTheScreen();
  });

  it('loads without the camera permission, and offers the settings', async () => {
    await openLoadedSurvey({ conditions: { isCameraAllowed: false } });

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('asks before leaving a loaded page', async () => {
    await openLoadedSurvey();

    await tapControl('Back');

    expect(await screen.findByText('Leave this survey?')).toBeOnTheScreen();
  });

  it('does not load while the visit is not open', async () => {
    const { device, visit, template } = await renderPlannedVisit({ template: WEB_TEMPLATE });

    restartApp(device, `/visits/${visit.id}/surveys/${template.id}`);

    expect(await screen.findByText('This visit is closed')).toBeOnTheScreen();
  });
});
