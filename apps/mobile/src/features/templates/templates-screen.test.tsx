import { screen } from '@testing-library/react-native';
import {
  renderTemplateEditor,
  renderTemplateList,
  waitForTemplate,
} from '../../../test/pages/template-page';
import { setConditions, tapControl, typeInto } from '../../../test/render-app';

async function saveConflictingEdit() {
  const { supervisor, template } = await renderTemplateEditor();
  const otherTitle = `${template.title} theirs`;
  await supervisor.saveRecords('survey_templates', [{ ...template, title: otherTitle }]);
  await typeInto('Title', `${template.title} mine`);
  await tapControl('Save survey');
  return { supervisor, template, otherTitle };
}

describe('Library: Surveys', () => {
  it('says so when no survey matches the search', async () => {
    await renderTemplateList();

    await typeInto('Search surveys', 'no such title');

    expect(await screen.findByText('No survey matches')).toBeOnTheScreen();
  });

  it('lists an archived survey under its own heading', async () => {
    const { template } = await renderTemplateList();

    await tapControl(`Actions for ${template.title}`);
    await tapControl(/^Archive,/);

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  });

  it('archives a survey without creating a version', async () => {
    const { supervisor, template } = await renderTemplateList();

    await tapControl(`Actions for ${template.title}`);
    await tapControl(/^Archive,/);

    const stored = await waitForTemplate(supervisor, { id: template.id, archived: true });
    expect(stored.version).toBe(1);
  });

  it('restores an archived survey', async () => {
    const { supervisor, template } = await renderTemplateList({ archived: true });

    await tapControl(`Actions for ${template.title}`);
    await tapControl(/^Restore,/);

    await waitForTemplate(supervisor, { id: template.id, archived: false });
    expect(screen.queryByRole('heading', { name: 'Archived' })).toBeNull();
  });

  it('saves a duplicate as a new survey', async () => {
    const { supervisor, template } = await renderTemplateList();

    await tapControl(`Actions for ${template.title}`);
    await tapControl('Duplicate');
    await tapControl('Save survey');

    const copy = await waitForTemplate(supervisor, { title: `${template.title} (copy)` });
    expect(copy.id).not.toBe(template.id);
    expect(copy.questions).toEqual(template.questions);
  });

  it('marks an edit made offline as queued', async () => {
    const { device, template } = await renderTemplateEditor();
    await setConditions(device, { isAirplaneMode: true });

    await typeInto('Title', `${template.title} 2`);
    await tapControl('Save survey');

    const name = `${template.title} 2, 1 question, Queued`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('explains an edit that conflicts with another device’s', async () => {
    await saveConflictingEdit();

    expect(await screen.findByText(/Someone else changed this first/)).toBeOnTheScreen();
  });

  it('keeps the other device’s version after a conflict', async () => {
    const { supervisor, template, otherTitle } = await saveConflictingEdit();
    await screen.findByText('Failed');

    expect((await waitForTemplate(supervisor, { id: template.id })).title).toBe(otherTitle);
  });
});
