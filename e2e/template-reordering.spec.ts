import { randomUUID } from 'node:crypto';
import { buildQuestion, buildTemplate } from '@field-visit/domain/test';
import { expect, test } from '@playwright/test';
import { createTeam } from '../apps/server/test/factories';
import { connectToApi, openPhone } from './support/phone';

const ROW_HEIGHT_PX = 60;

async function openEditor(page, questionCount) {
  const { supervisor } = await createTeam(connectToApi());
  const questions = Array.from({ length: questionCount }, (_, index) =>
    buildQuestion({ id: `q${index + 1}`, label: `Item ${index + 1}` }),
  );
  const template = buildTemplate({ title: `Reordering ${randomUUID().slice(0, 8)}`, questions });
  await supervisor.saveRecords('survey_templates', [template]);
  await page.setViewportSize({ width: 390, height: 844 });
  const phone = await openPhone(page);
  await phone.signIn(supervisor);
  await phone.tapControl('Library', 'tab');
  await phone.tapControl('Surveys', 'tab');
  await phone.getByRole('searchbox', 'Search surveys').fill(template.title);
  await phone.tapControl(new RegExp(`^${template.title}`));

  async function saveAndListQuestionIds() {
    const findTemplate = async () =>
      (await supervisor.getJson('/survey-templates')).templates.find(
        ({ id }) => id === template.id,
      );
    await phone.tapControl('Save survey');
    await expect.poll(async () => (await findTemplate()).version).toBe(2);
    return (await findTemplate()).questions.map(({ id }) => id);
  }
  return { phone, saveAndListQuestionIds };
}

async function dragFirstQuestion(page, distancePx) {
  const handle = page.getByLabel('Reorder question 1', { exact: true });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distancePx, { steps: 20 });
}

test('dragging a handle moves its question', async ({ page }) => {
  const { saveAndListQuestionIds } = await openEditor(page, 4);

  await dragFirstQuestion(page, 2.5 * ROW_HEIGHT_PX);
  await expect(page.getByLabel('Reorder question 3').locator('xpath=../..')).toContainText(
    'Item 1',
  );
  await page.mouse.up();

  expect(await saveAndListQuestionIds()).toEqual(['q2', 'q3', 'q1', 'q4']);
});

test('holding a question at the bottom edge scrolls it through a long survey', async ({ page }) => {
  const { phone, saveAndListQuestionIds } = await openEditor(page, 500);

  await dragFirstQuestion(page, 10 * ROW_HEIGHT_PX);
  await phone.waitForText('Item 40');
  await page.mouse.up();

  expect((await saveAndListQuestionIds()).indexOf('q1')).toBeGreaterThan(25);
});

test('a question added to a long survey scrolls into view', async ({ page }) => {
  const { phone } = await openEditor(page, 499);

  await phone.tapControl('Question');

  await expect(phone.getByRole('textbox', 'Label')).toBeInViewport();
});
