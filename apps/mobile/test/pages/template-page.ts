import { randomUUID } from 'node:crypto';
import { buildTemplate } from '@field-visit/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp, tapControl, typeInto } from '../render-app';
import { api, createTeam } from '../server';

/** Every test shares one library, so a test finds its own records by a unique word. */
export function createUniqueWord() {
  return `w${randomUUID().slice(0, 8)}`;
}

/** Stores a template and any products, then shows the Surveys list filtered to that template. */
export async function renderTemplateList(fields = {}, products = []) {
  const { supervisor } = await createTeam(api);
  const template = buildTemplate({ title: createUniqueWord(), ...fields });
  await supervisor.saveRecords('products', products);
  await supervisor.saveRecords('survey_templates', [template]);
  const { device } = await renderSignedInApp(supervisor, '/library/surveys');
  await typeInto('Search surveys', template.title);
  return { supervisor, template, device };
}

export async function renderTemplateEditor(fields = {}, products = []) {
  const context = await renderTemplateList(fields, products);
  await tapControl(new RegExp(`^${context.template.title}`));
  await screen.findByText('Edit survey');
  return context;
}

export async function selectOption(fieldLabel, optionLabel) {
  await tapControl(new RegExp(`^${fieldLabel}, `));
  await tapControl(optionLabel, 'radio');
}

export async function performMoveAction(questionNumber, actionName) {
  const handle = await screen.findByLabelText(`Reorder question ${questionNumber}`);
  await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Resolves to the server's template once it has all of `fields`. */
export function waitForTemplate(supervisor, fields) {
  return waitFor(async () => {
    const { templates } = await supervisor.getJson('/survey-templates');
    const template = templates.find((candidate) =>
      Object.entries(fields).every(([name, value]) => candidate[name] === value),
    );
    if (!template) throw new Error(`No template has ${JSON.stringify(fields)}`);
    return template;
  });
}

export async function saveSecondVersion({ supervisor, template }) {
  await tapControl('Save survey');
  return waitForTemplate(supervisor, { id: template.id, version: 2 });
}
