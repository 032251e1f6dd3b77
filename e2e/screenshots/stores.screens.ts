import { createPlannedVisit } from '../../apps/server/test/factories';
import { openDeepLink } from '../support/deep-link';
import { showOnlyDemoLibrary } from '../support/demo-library';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('stores', async (phone, capture) => {
  const { supervisor } = await createDemoDay();
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.waitForText('Alba Roma Norte');
  await capture('stores');
  await phone.getByRole('searchbox', 'Name, chain or address').fill('alba roma');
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
  await phone.getByRole('searchbox', 'Name, chain or address').fill('no such store');
  await capture('stores-no-match');
  await phone.tapControl('New store');
  await phone.tapControl('Save store');
  await capture('store-new-errors');
});

defineScreens('store editor problems', async (phone, capture) => {
  const { supervisor, store } = await createPlannedVisit(connectToApi(), {
    store: { name: 'Faro Express Escandón' },
  });
  await phone.signIn(supervisor);
  await openDeepLink(phone, `/stores/${store.id}`);
  await phone.setConditions({ locationPermission: 'denied' });
  await phone.tapControl('Use my position');
  await phone.getByText(/^You can also type or paste/).scrollIntoViewIfNeeded();
  await capture('store-location-denied');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Delete store');
  await capture('store-deletion-offline');
  await phone.tapControl('Keep store');
  await phone.setConditions({ isAirplaneMode: false });
  await supervisor.saveRecords('stores', [{ ...store, address: 'Av. Cuauhtémoc 870' }]);
  await phone.fillField('Address', 'Av. Cuauhtémoc 872');
  await phone.tapControl('Save store');
  await phone.tapControl('Library', 'tab');
  await phone.getByRole('searchbox', 'Name, chain or address').fill(store.name);
  await phone.getByText('Failed').scrollIntoViewIfNeeded();
  await capture('stores-conflict');
  await phone.tapControl(/Failed$/);
  await phone.waitForText('Your last change was not saved');
  await capture('store-conflict');
});
