import { showOnlyDemoLibrary } from '../support/demo-library';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('stores', async (phone, capture) => {
  const { supervisor } = await createDemoDay();
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.waitForText('Alba Roma Norte');
  await capture('stores');
  await phone.getByRole('searchbox', 'Search name, chain or address').fill('alba roma');
  await phone.tapControl(/^Alba Roma Norte/);
  await capture('store-editor');
  await phone.tapControl('Delete store');
  await capture('store-deletion');
  await phone.tapControl('Delete');
  await phone.waitForText('This store can’t be deleted yet');
  await capture('store-deletion-blocked');
  await phone.tapControl('Close');
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.tapControl('Close');
  await phone.getByRole('searchbox', 'Search name, chain or address').fill('no such store');
  await capture('stores-no-match');
  await phone.tapControl('New store');
  await phone.tapControl('Save store');
  await capture('store-new-errors');
});
