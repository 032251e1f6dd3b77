import { expect } from '@playwright/test';
import { DEMO_PRODUCTS } from '../../apps/server/dev/demo/products';
import { createPlannedVisit } from '../../apps/server/test/factories';
import { buildQuestion } from '../../packages/domain/test/builders';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('price check', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  const { keyboard } = phone.page;
  const getPriceInput = (index) =>
    phone.getByRole('textbox', `Shelf price: ${DEMO_PRODUCTS[index].name}`);
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  await phone.tapControl(/^Price check/);
  await phone.tapControl(/^Pomela Orange 1 L\./);
  await phone.fillField('Shelf price: Pomela Mango 1 L', '34.50');
  await phone.tapControl('Next');
  await phone.tapControl('Not on shelf');
  await phone.tapControl('Hide keyboard');
  await phone.getByText('Shelf price').scrollIntoViewIfNeeded();
  await capture('price-list');
  await getPriceInput(3).click();
  await keyboard.type('320');
  await phone.tapControl('Next');
  await expect(getPriceInput(4)).toBeFocused();
  // Typing would cancel the browser's smooth scroll to the row.
  await expect(getPriceInput(1)).not.toBeInViewport();
  await keyboard.type('14.');
  await capture('price-list-editing');

  await phone.tapControl('Scan');
  await phone.fillField('Simulated barcode', '96385074');
  await keyboard.press('Enter');
  await capture('price-list-unknown-barcode');
  await phone.fillField('Simulated barcode', DEMO_PRODUCTS[35].barcode);
  await keyboard.press('Enter');
  await capture('price-list-scanned');
  await expect(getPriceInput(35)).toBeFocused();
  await phone.tapControl('Hide keyboard');

  await phone.getByRole('searchbox', 'Search 40 products').fill('tamora 1 l');
  await capture('price-list-search');
  await phone.getByRole('searchbox', 'Search 40 products').fill('coffee');
  await capture('price-list-no-matches');
  await phone.tapControl('Submit');
  await capture('price-list-error');
  for (let index = 5; index < DEMO_PRODUCTS.length; index += 1) {
    await expect(getPriceInput(index)).toBeFocused();
    await phone.tapControl('Not on shelf');
  }
  await phone.tapControl('Yes', 'radio');
  await phone.fillField('Which tags need fixing?', 'Both Tamora shelves');
  await capture('survey-conditional-question');
  await phone.tapControl('Submit');
  await capture('price-list-second-look');
  // Once sent, these prices would be the next variant's previous prices.
  await holdRequests(phone, /^\/sync$/);
  await phone.tapControl('Submit anyway');

  await phone.tapControl(/^Display check/);
  await phone.keepPhoto('Add a photo to Photo of the display');
  await phone.tapControl('Add a photo to Photo of the display');
  await phone.tapControl(/^Overlay last photo/, 'switch');
  await capture('camera-previous-photo');
});

defineScreens('yes/no per product', async (phone, capture) => {
  const products = DEMO_PRODUCTS.slice(16, 24);
  const questions = [buildQuestion({ type: 'yesno', label: 'Is the price tag up?', products })];
  const { promoter } = await createPlannedVisit(connectToApi(), { template: { questions } });
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  await phone.tapControl(/^Display check/);
  for (const [index, name] of ['Yes', 'No', 'Not on shelf'].entries()) {
    await phone.page.getByRole('radio', { name, exact: true }).nth(index).click();
  }
  await capture('product-list-yes-no');
  await phone.setConditions({ isCameraAllowed: false });
  await phone.tapControl('Scan');
  await capture('scanner-permission-denied');
});
