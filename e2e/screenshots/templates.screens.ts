import { createTeam } from '../../apps/server/test/factories';
import { showOnlyDemoLibrary } from '../support/demo-library';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

async function openLibrarySection(phone, section) {
  const { supervisor } = await createTeam(connectToApi());
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tap('Library', 'tab');
  await phone.tap(section, 'tab');
}

defineScreens('survey editor', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.waitForText('Display check');
  await capture('templates');
  await phone.tap('Actions for Display check');
  await capture('templates-menu');
  await phone.tap('Edit');
  await phone.tap(/^Units sold/);
  await capture('template-editor');
  await phone.tap('Preview');
  await capture('template-preview');
  await phone.tap('Close preview');
  await phone.tap(/^Ask per product/, 'switch');
  await phone.tap(/^Select all/);
  await capture('template-product-picker');
  await phone.tap(/^Use \d+ products/);
  await phone.tap(/^Show only if/, 'switch');
  await phone.getByRole('button', /^Has the answer/).scrollIntoViewIfNeeded();
  await capture('template-condition');
  await phone.tap('Move or duplicate question 3');
  await phone.tap('Move to top');
  await phone.tap('Collapse question 1');
  await capture('template-broken-condition');
  await phone.tap(/^Display location/);
  await capture('template-options');
});

defineScreens('new survey', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.tap('New survey');
  await capture('template-new');
  await phone.tap('Question');
  await phone.tap('Save survey');
  await capture('template-errors');
  await phone.fill('Title', 'Promo feedback');
  await phone.tap(/^Kind/);
  await phone.tap('Web', 'radio');
  await capture('template-web');
});

defineScreens('products', async (phone, capture) => {
  await openLibrarySection(phone, 'Products');
  await phone.waitForText(/^Brisal/);
  await capture('products');
  await phone.tap(/^Brisal/);
  await capture('product-editor');
  await phone.tap('Archive');
  await capture('product-archive');
});

defineScreens('per-product preview', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.tap(/products · version/);
  await phone.tap('Preview');
  await capture('template-preview-products');
});
