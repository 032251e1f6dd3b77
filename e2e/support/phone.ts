import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../apps/server/test/factories';
import { connectToTestServer } from '../../apps/server/test/remote-api';

export function connectToApi() {
  return connectToTestServer(fetch);
}

/** Opens the preview in `page`, and returns what a user can do with the simulated phone. */
export async function openPhone(page) {
  await page.addInitScript(
    (apiUrl) => localStorage.setItem('apiUrl', apiUrl),
    process.env.TEST_API_URL,
  );
  await page.goto(process.env.TEST_PREVIEW_URL);

  // Screens under the current one stay in the page, hidden.
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const getByText = (text) => page.getByText(text).filter({ visible: true }).last();
  const tapControl = (name, role = 'button') => getByRole(role, name).click();
  const fillField = (label, text) => getByRole('textbox', label).fill(text);

  return {
    page,
    getByRole,
    getByText,
    tapControl,
    fillField,
    waitForText: (text) => expect(getByText(text)).toBeVisible(),
    restart: () => page.reload(),

    /** Does what the preview's panel does. See `DeviceConditions`. */
    setConditions: (conditions) =>
      page.evaluate((changes) => {
        const key = 'deviceConditions';
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...changes }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      }, conditions),

    async signIn({ username, password = TEST_PASSWORD }) {
      await fillField('Username', username);
      await fillField('Password', password);
      await tapControl('Sign in');
    },

    async keepPhoto(addButtonName) {
      await tapControl(addButtonName);
      await tapControl('Take photo');
      await tapControl('Keep');
      await expect(page.getByRole('img', { name: 'Photo preview' })).toHaveCount(0);
    },
  };
}
