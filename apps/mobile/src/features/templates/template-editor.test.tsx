import { buildQuestion, buildTemplate } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import {
  createUniqueWord,
  performMoveAction,
  renderTemplateEditor,
  saveSecondVersion,
  selectOption,
  waitForTemplate,
} from '../../../test/pages/template-page';
import { renderSignedInApp, tapControl, typeInto } from '../../../test/render-app';
import { api, createTeam } from '../../../test/server';

const UNITS = buildQuestion({ id: 'units', type: 'number', label: 'Units' });
const NOTES = buildQuestion({ id: 'notes', type: 'text', label: 'Notes' });

async function renderNewTemplate() {
  const { supervisor } = await createTeam(api);
  const title = createUniqueWord();
  await renderSignedInApp(supervisor, '/templates/new');
  await typeInto('Title', title);
  return { supervisor, title };
}

describe('Survey editor', () => {
  it('creates a number question with a range and a zero-sales alert', async () => {
    const { supervisor, title } = await renderNewTemplate();

    await tapControl('Question');
    await typeInto('Label', 'Units sold');
    await selectOption('Type', 'Number');
    await typeInto('Min', '0');
    await typeInto('Max', '99,5');
    await tapControl(/^Zero-sales alert/, 'switch');
    await tapControl('Save survey');

    expect((await waitForTemplate(supervisor, { title })).questions).toMatchObject([
      { type: 'number', label: 'Units sold', min: 0, max: 99.5, zeroSalesFlag: true },
    ]);
  });

  it('creates an optional choice question', async () => {
    const { supervisor, title } = await renderNewTemplate();

    await tapControl('Question');
    await typeInto('Label', 'Location');
    await selectOption('Type', 'Single choice');
    await typeInto('Option 1', 'Aisle');
    await tapControl('Add option');
    await typeInto('Option 3', ' End cap ');
    await tapControl('Remove option 2');
    await tapControl('Required', 'switch');
    await tapControl('Save survey');

    expect((await waitForTemplate(supervisor, { title })).questions).toMatchObject([
      { type: 'choice', required: false, options: ['Aisle', 'End cap'] },
    ]);
  });

  it('creates a web survey', async () => {
    const { supervisor, title } = await renderNewTemplate();

    await selectOption('Kind', 'Web');
    await typeInto('Web address', 'https://forms.example.com/promo');
    await tapControl('Save survey');

    expect(await waitForTemplate(supervisor, { title })).toMatchObject({
      kind: 'web',
      webUrl: 'https://forms.example.com/promo',
    });
  });

  it('rejects a web address without HTTPS', async () => {
    await renderNewTemplate();
    await selectOption('Kind', 'Web');
    await typeInto('Web address', 'http://forms.example.com');

    await tapControl('Save survey');

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  });

  it('rejects a survey without questions', async () => {
    await renderNewTemplate();

    await tapControl('Save survey');

    expect(await screen.findByText('Add at least one question.')).toBeOnTheScreen();
  });

  it.each([
    ['Label', ' ', 'Fill this in.'],
    ['Max', '-1', 'Max can’t be below min.'],
    ['Max', 'ten', /^Use digits only/],
    ['Max', '1.250', /could mean thousands or decimals/],
    ['Min', '1', 'A zero-sales alert needs a range that includes 0.'],
  ])('reopens the question whose %s is "%s" and explains why', async (label, text, message) => {
    await renderTemplateEditor({ questions: [{ ...UNITS, min: 0, zeroSalesFlag: true }] });
    await tapControl(/^Units/);
    await typeInto(label, text);
    await tapControl('Collapse question 1');

    await tapControl('Save survey');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('shows a stored bound with the local decimal separator', async () => {
    const { supervisor } = await createTeam(api);
    const template = buildTemplate({ questions: [{ ...UNITS, max: 99.5 }] });
    await supervisor.saveRecords('survey_templates', [template]);
    const device = createDevice({ languageTag: 'pt-BR' });
    await renderSignedInApp(supervisor, `/templates/${template.id}`, device);

    await tapControl(/^Units/);

    expect(screen.getByLabelText('Máx.')).toHaveDisplayValue('99,5');
  });

  it('drops the zero-sales alert of a question that is no longer a number', async () => {
    const context = await renderTemplateEditor({ questions: [{ ...UNITS, zeroSalesFlag: true }] });
    await tapControl(/^Units/);

    await selectOption('Type', 'Text');

    const { questions } = await saveSecondVersion(context);
    expect(questions).toMatchObject([{ id: 'units', type: 'text', zeroSalesFlag: false }]);
  });

  it('reorders questions by a screen reader’s action', async () => {
    const context = await renderTemplateEditor({ questions: [UNITS, NOTES] });

    await performMoveAction(2, 'moveUp');

    expect((await saveSecondVersion(context)).questions).toEqual([NOTES, UNITS]);
  });

  it('deletes a question after a confirmation', async () => {
    const context = await renderTemplateEditor({ questions: [UNITS, NOTES] });
    await tapControl(/^Units/);

    await tapControl('Delete question 1');
    await tapControl('Delete question');

    expect((await saveSecondVersion(context)).questions).toEqual([NOTES]);
  });

  it('saves the changes when it archives', async () => {
    const { supervisor, template } = await renderTemplateEditor();
    await typeInto('Title', `${template.title} 2026`);

    await tapControl('Archive');
    await tapControl('Save and archive');

    const stored = await waitForTemplate(supervisor, { id: template.id, archived: true });
    expect(stored.title).toBe(`${template.title} 2026`);
  });

  it('previews unsaved changes with the promoter’s validation', async () => {
    await renderTemplateEditor({ questions: [UNITS] });
    await tapControl(/^Units/);
    await typeInto('Max', '10');

    await tapControl('Preview');
    await typeInto('Units', '11');
    await tapControl('Check answers');

    expect(await screen.findByText('Enter 10 or less.')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderTemplateEditor();
    await typeInto('Title', 'Renamed');

    await tapControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('mounts only the rows near the screen of a survey with 500 questions', async () => {
    const questions = Array.from({ length: 500 }, (_, index) => ({ ...NOTES, id: `q${index}` }));

    await renderTemplateEditor({ questions });

    expect((await screen.findAllByLabelText(/^Reorder question/)).length).toBeLessThan(60);
  });
});
