import { createTeam } from '../../apps/server/test/factories';
import { showOnlyDemoLibrary } from '../support/demo-library';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

async function openLibrarySection(phone, section) {
  const { supervisor } = await createTeam(connectToApi());
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.tapControl(section, 'tab');
}

defineScreens('survey editor', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.waitForText('Display check');
  await capture('templates');
  await phone.tapControl('Actions for Display check');
  await capture('templates-menu');
  await phone.tapControl('Edit');
  await phone.tapControl(/^Units sold/);
  await capture('template-editor');
  await phone.tapControl('Preview');
  await capture('template-preview');
  await phone.tapControl('Close preview');
  await phone.tapControl(/^Ask per product/, 'switch');
  await phone.tapControl(/^Select all/);
  await capture('template-product-picker');
  await phone.tapControl(/^Use \d+ products/);
  await phone.tapControl(/^Show only if/, 'switch');
  await phone.getByRole('button', /^Has the answer/).scrollIntoViewIfNeeded();
  await capture('template-condition');
  await phone.tapControl('Move or duplicate question 3');
  await phone.tapControl('Move to top');
  await phone.tapControl('Collapse question 1');
  await capture('template-broken-condition');
  await phone.tapControl(/^Display location/);
  await capture('template-options');
});

defineScreens('new survey', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.tapControl('New survey');
  await capture('template-new');
  await phone.tapControl('Question');
  await phone.tapControl('Save survey');
  await capture('template-errors');
  await phone.fillField('Title', 'Promo feedback');
  await phone.tapControl(/^Kind/);
  await phone.tapControl('Web', 'radio');
  await capture('template-web');
});

defineScreens('products', async (phone, capture) => {
  await openLibrarySection(phone, 'Products');
  await phone.waitForText(/^Brisal/);
  await capture('products');
  await phone.tapControl(/^Brisal/);
  await capture('product-editor');
  await phone.tapControl('Archive');
  await capture('product-archive');
  await phone.tapControl('Cancel');
  await phone.tapControl('Close');
  await phone.getByRole('searchbox', 'Search name or barcode').fill('no such product');
  await capture('products-no-match');
});

defineScreens('per-product preview', async (phone, capture) => {
  await openLibrarySection(phone, 'Surveys');
  await phone.tapControl(/products · version/);
  await phone.tapControl('Preview');
  await capture('template-preview-products');
});
