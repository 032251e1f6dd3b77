import type { SurveyTemplate } from '@field-visit/domain';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useMergedRecords, useSnapshot } from './use-snapshot';

const TEMPLATES_RESOURCE: SnapshotResource<{ templates: SurveyTemplate[] }> = {
  key: 'templates',
  getPath: () => '/survey-templates',
  expectedField: 'templates',
  retention: 'permanent',
};

/** The latest version of every template, archived ones included. For supervisors. */
export function useTemplates() {
  const query = useSnapshot(TEMPLATES_RESOURCE);
  const templates = useMergedRecords(
    'survey_templates',
    query.snapshot,
    query.snapshot?.body.templates,
  );
  return { query, templates };
}
