import { describe, expect, it } from 'vitest';
import { createPlannedVisit } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

describe('syncing a template', () => {
  it.each([
    [{ title: 'Renamed' }, 2],
    [{ archived: true }, 1],
    [{ version: 7 }, 1],
  ])('after the change %o has version %d', async (changes, expectedVersion) => {
    const { supervisor, template } = await createPlannedVisit(api);

    await supervisor.saveRecords('survey_templates', [{ ...template, ...changes }]);

    const { templates } = await supervisor.getJson('/survey-templates');
    expect(templates.find(({ id }) => id === template.id).version).toBe(expectedVersion);
  });
});
