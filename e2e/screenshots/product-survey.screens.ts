import { expect } from '@playwright/test';
import { DEMO_PRODUCTS } from '../../apps/server/dev/demo/products';
import { createPlannedVisit } from '../../apps/server/test/factories';
import { buildQuestion } from '../../packages/domain/test/builders';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('price check', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  const { keyboard } = phone.page;
  const getPriceInput = (index) =>
    phone.getByRole('textbox', `Shelf price: ${DEMO_PRODUCTS[index].name}`);
  await phone.signIn(promoter);
  await phone.tap('Open next visit');
  await phone.tap('Check in');
  await phone.tap(/^Price check/);
  await phone.tap(/^Pomela Orange 1 L\./);
  await phone.fill('Shelf price: Pomela Mango 1 L', '34.50');
  await phone.tap('Next');
  await phone.tap('Not on shelf');
  await phone.tap('Hide keyboard');
  await phone.page.mouse.move(100, 300);
  await phone.page.mouse.wheel(0, -1000);
  await capture('price-list');
  await getPriceInput(3).click();
  await keyboard.type('320');
  await phone.tap('Next');
  await expect(getPriceInput(4)).toBeFocused();
  await keyboard.type('14.');
  await capture('price-list-editing');

  await phone.tap('Scan');
  await phone.fill('Simulated barcode', '96385074');
  await keyboard.press('Enter');
  await capture('price-list-unknown-barcode');
  await phone.fill('Simulated barcode', DEMO_PRODUCTS[35].barcode);
  await keyboard.press('Enter');
  await capture('price-list-scanned');
  await expect(getPriceInput(35)).toBeFocused();
  await phone.tap('Hide keyboard');

  await phone.getByRole('searchbox', 'Search 40 products').fill('tamora 1 l');
  await capture('price-list-search');
  await phone.getByRole('searchbox', 'Search 40 products').fill('coffee');
  await capture('price-list-no-matches');
  await phone.tap('Submit');
  await capture('price-list-error');
  for (let index = 5; index < DEMO_PRODUCTS.length; index += 1) {
    await expect(getPriceInput(index)).toBeFocused();
    await phone.tap('Not on shelf');
  }
  await phone.tap('Yes', 'radio');
  await phone.fill('Which tags need fixing?', 'Both Tamora shelves');
  await capture('survey-conditional-question');
  await phone.tap('Submit');
  await capture('price-list-second-look');
  await phone.tap('Submit anyway');

  await phone.tap(/^Display check/);
  await phone.keepPhoto('Add a photo to Photo of the display');
  await phone.tap('Add a photo to Photo of the display');
  await phone.tap(/^Overlay last photo/, 'switch');
  await capture('camera-previous-photo');
});

defineScreens('yes/no per product', async (phone, capture) => {
  const products = DEMO_PRODUCTS.slice(16, 24);
  const questions = [buildQuestion({ type: 'yesno', label: 'Is the price tag up?', products })];
  const { promoter } = await createPlannedVisit(connectToApi(), { template: { questions } });
  await phone.signIn(promoter);
  await phone.tap('Open next visit');
  await phone.tap('Check in');
  await phone.tap(/^Display check/);
  for (const [index, name] of ['Yes', 'No', 'Not on shelf'].entries()) {
    await phone.page.getByRole('radio', { name, exact: true }).nth(index).click();
  }
  await capture('product-list-yes-no');
});
