import { buildQuestion } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { renderSurvey } from '../../../test/pages/product-survey-page';
import { restartApp, setConditions, tapControl } from '../../../test/render-app';

const TOGGLE_NAME = /^Overlay last photo/;

async function openCameraOffline() {
  const questions = [buildQuestion({ id: 'shelf', type: 'photo', label: 'Shelf' })];
  const { device, path } = await renderSurvey(questions, {
    previous: { photoQuestionId: 'shelf' },
  });
  await waitFor(() => expect(device.files.size).toBe(1));
  await setConditions(device, { isAirplaneMode: true });
  restartApp(device, path);
  await tapControl('Add a photo to Shelf');
}

describe('The previous photo overlay', () => {
  it("offers another team's photo offline, switched off", async () => {
    await openCameraOffline();

    expect(await screen.findByRole('switch', { name: TOGGLE_NAME })).not.toBeChecked();
  });

  it('covers the viewfinder when switched on', async () => {
    await openCameraOffline();

    await tapControl(TOGGLE_NAME, 'switch');

    expect(screen.getByText('Last visit')).toBeOnTheScreen();
  });

  it('does not cover the preview of a capture', async () => {
    await openCameraOffline();
    await tapControl(TOGGLE_NAME, 'switch');

    await tapControl('Take photo');

    await screen.findByText('Retake');
    expect(screen.queryByText('Last visit')).toBeNull();
  });
});
