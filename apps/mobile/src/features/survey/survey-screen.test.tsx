import { screen } from '@testing-library/react-native';
import { keepPhoto, renderOpenVisit } from '../../../test/pages/visit-page';
import { restartApp, tapControl, typeInto, waitUntilSynced } from '../../../test/render-app';
import { getReview } from '../../../test/server';

const ALL_QUESTION_TYPES = [
  { id: 'units', type: 'number', label: 'Units' },
  { id: 'price', type: 'price', label: 'Price' },
  { id: 'isSetUp', type: 'yesno', label: 'Set up?' },
  { id: 'location', type: 'choice', label: 'Location', options: ['Aisle', 'End cap'] },
  { id: 'notes', type: 'text', label: 'Notes' },
  { id: 'shelf', type: 'photo', label: 'Shelf' },
];

describe('Survey form', () => {
  it('submits an answer of every type', async () => {
    const { promoter, visit } = await renderOpenVisit({
      template: { questions: ALL_QUESTION_TYPES },
    });
    await tapControl(/^Display check/);

    await tapControl('Decrease Units');
    await typeInto('Price', '19.99');
    await tapControl('No', 'radio');
    await tapControl('End cap', 'radio');
    await typeInto('Notes', 'Moved by the manager');
    await keepPhoto('Add a photo to Shelf');
    await tapControl('Submit');
    await waitUntilSynced();

    const { responses, mediaItems } = await getReview(promoter, visit);
    expect(responses[0].answers).toEqual({
      units: 0,
      price: 19.99,
      isSetUp: false,
      location: 'End cap',
      notes: 'Moved by the manager',
      shelf: [mediaItems[0].id],
    });
  });

  it('restores the draft as typed when the app restarts on the survey', async () => {
    const { device, visit, template } = await renderOpenVisit();
    await tapControl(/^Display check/);
    await typeInto('Promo price', '12,');
    await screen.findByText('Draft saved');

    restartApp(device, `/visits/${visit.id}/surveys/${template.id}`);

    expect(await screen.findByLabelText('Promo price')).toHaveDisplayValue('12,');
  });

  it('disables the options of a closed visit', async () => {
    await renderOpenVisit({ template: { questions: ALL_QUESTION_TYPES } });
    await tapControl('Check out');
    await tapControl('Check out with pending');
    await screen.findByText('Re-enter visit');

    await tapControl(/^Display check/);

    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeDisabled();
  });

  it('explains an ambiguous number', async () => {
    await renderOpenVisit();
    await tapControl(/^Display check/);
    await typeInto('Promo price', '1.250');

    await tapControl('Submit');

    expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
  });

  it('raises the revision when a submitted survey is changed', async () => {
    const { promoter, visit } = await renderOpenVisit();
    await tapControl(/^Display check/);
    await typeInto('Promo price', '10');
    await tapControl('Submit');

    await tapControl(/^Display check.*Submitted$/);
    await typeInto('Promo price', '11');
    await tapControl('Submit changes');
    await waitUntilSynced();

    expect((await getReview(promoter, visit)).responses).toMatchObject([
      { revision: 2, answers: { price: 11 } },
    ]);
  });
});
