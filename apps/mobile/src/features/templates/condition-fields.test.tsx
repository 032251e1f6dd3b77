import { buildQuestion } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import {
  performMoveAction,
  renderTemplateEditor,
  saveSecondVersion,
  selectOption,
} from '../../../test/pages/template-page';
import { tapControl, typeInto } from '../../../test/render-app';

const LOCATION = buildQuestion({
  id: 'location',
  type: 'choice',
  label: 'Location',
  options: ['Aisle', 'End cap', 'Entrance'],
});
const NOTES = buildQuestion({ id: 'notes', type: 'text', label: 'Notes' });
const CONDITION = { questionId: 'location', answer: 'End cap' };

function renderConditionalTemplate() {
  return renderTemplateEditor({ questions: [LOCATION, { ...NOTES, condition: CONDITION }] });
}

describe('a question’s condition', () => {
  it('names an earlier question and one of its answers', async () => {
    const context = await renderTemplateEditor({ questions: [LOCATION, NOTES] });
    await tapControl(/^Notes/);

    await tapControl(/^Show only if/, 'switch');
    await selectOption('Has the answer', 'End cap');

    expect((await saveSecondVersion(context)).questions[1].condition).toEqual(CONDITION);
  });

  it('follows a renamed option', async () => {
    const context = await renderConditionalTemplate();
    await tapControl(/^Location/);

    await typeInto('Option 2', 'Gondola end');

    expect((await saveSecondVersion(context)).questions[1].condition.answer).toBe('Gondola end');
  });

  it('is flagged when its option is removed', async () => {
    await renderConditionalTemplate();
    await tapControl(/^Location/);

    await tapControl('Remove option 2');

    expect(await screen.findByText(/an answer that no longer exists/)).toBeOnTheScreen();
  });

  it('is flagged when the earlier question changes type', async () => {
    await renderConditionalTemplate();
    await tapControl(/^Location/);

    await selectOption('Type', 'Text');

    expect(await screen.findByText(/no longer a single yes\/no or choice/)).toBeOnTheScreen();
  });

  it('blocks saving while the other question comes after it', async () => {
    await renderConditionalTemplate();
    await performMoveAction(2, 'moveUp');

    await tapControl('Save survey');

    expect(await screen.findByRole('heading', { name: 'Question 1' })).toBeOnTheScreen();
    expect(screen.getByText(/now comes after it/)).toBeOnTheScreen();
  });

  it('is removed with the earlier question, after a warning', async () => {
    const context = await renderConditionalTemplate();
    await tapControl(/^Location/);

    await tapControl('Delete question 1');
    await screen.findByText(/^1 question depends on its answer/);
    await tapControl('Delete question');

    expect((await saveSecondVersion(context)).questions).toEqual([NOTES]);
  });
});
