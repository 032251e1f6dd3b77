import { expect, test } from '@playwright/test';
import { createPlanningTeam } from '../apps/server/test/recurring-assignments';
import { connectToApi, openPhone } from './support/phone';

test.use({ viewport: { width: 320, height: 568 } });

async function openWeeklyAssignment(page) {
  const { supervisor } = await createPlanningTeam(connectToApi());
  const phone = await openPhone(page);
  await phone.signIn(supervisor);
  await phone.tapControl('Plan', 'tab');
  await phone.tapControl('Weekly routes');
  await phone.tapControl('New route');
  return phone;
}

test('an invalid field below the visible area scrolls into view', async ({ page }) => {
  const phone = await openWeeklyAssignment(page);

  await phone.tapControl('Assign visits');

  await expect(phone.getByText('Add at least one store.')).toBeInViewport({ ratio: 1 });
});

test('the first of two invalid fields scrolls into view', async ({ page }) => {
  const phone = await openWeeklyAssignment(page);
  await page.getByRole('checkbox', { checked: true }).click();
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();

  await phone.tapControl('Assign visits');

  await expect(phone.getByText('Choose at least one day.')).toBeInViewport({ ratio: 1 });
});
