import { buildQuestion } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { renderSurvey } from '../../../test/pages/product-survey-page';
import { keepPhoto } from '../../../test/pages/visit-page';
import { tapControl, typeInto, waitUntilSynced } from '../../../test/render-app';
import { getReview } from '../../../test/server';

const condition = { questionId: 'isSetUp', answer: true };
const questions = [
  buildQuestion({ id: 'isSetUp', type: 'yesno', label: 'Set up?' }),
  buildQuestion({ condition }),
  buildQuestion({ id: 'shelf', type: 'photo', label: 'Shelf', condition }),
];

describe('A conditional question', () => {
  it('appears when its condition is met', async () => {
    await renderSurvey(questions);
    expect(screen.queryByLabelText('Promo price')).toBeNull();

    await tapControl('Yes', 'radio');

    expect(await screen.findByLabelText('Promo price')).toBeOnTheScreen();
  });

  it('keeps its text when it is hidden and shown again', async () => {
    await renderSurvey(questions);
    await tapControl('Yes', 'radio');
    await typeInto('Promo price', '12');

    await tapControl('No', 'radio');
    await tapControl('Yes', 'radio');

    expect(await screen.findByLabelText('Promo price')).toHaveDisplayValue('12');
  });

  it('leaves neither its answer nor its photos when submitted hidden', async () => {
    const { promoter, visit } = await renderSurvey(questions);
    await tapControl('Yes', 'radio');
    await typeInto('Promo price', '12');
    await keepPhoto('Add a photo to Shelf');
    await tapControl('No', 'radio');

    await tapControl('Submit');

    await screen.findByRole('button', { name: /^Display check.*Submitted$/ });
    await waitUntilSynced();
    const { responses, mediaItems } = await getReview(promoter, visit);
    expect([responses[0].answers, mediaItems]).toEqual([{ isSetUp: false }, []]);
  });
});
