import { buildQuestion } from '@field-visit/domain/test';
import { expect, test } from '@playwright/test';
import { createPlannedVisit, getReview } from '../apps/server/test/factories';
import { connectToApi, openPhone } from './support/phone';

test('a visit worked offline survives a restart and reaches the supervisor', async ({ page }) => {
  const questions = [
    buildQuestion(),
    buildQuestion({ id: 'shelf', type: 'photo', label: 'Shelf' }),
  ];
  const { promoter, supervisor, visit } = await createPlannedVisit(connectToApi(), {
    template: { questions },
  });
  const phone = await openPhone(page);
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');

  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Check in');
  await phone.tapControl(/^Display check/);
  await phone.fillField('Promo price', '12,50');
  await phone.keepPhoto('Add a photo to Shelf');
  await phone.tapControl('Submit');
  await phone.keepPhoto('Add evidence');
  await phone.tapControl('Check out');
  await phone.waitForText('Re-enter visit');
  await phone.restart();
  await phone.tapControl('Sync queue, Offline · 6');
  await phone.setConditions({ isAirplaneMode: false });
  await phone.waitForText('Everything has been sent');

  const review = await getReview(supervisor, visit);
  expect(review).toMatchObject({
    visit: { status: 'checked_out' },
    attendances: [{ inside: true }, { inside: true }],
    responses: [{ answers: { price: 12.5, shelf: [review.mediaItems[0].id] } }],
    mediaItems: [{ questionId: 'shelf' }, { questionId: null }],
  });
});
