import {
  groupBy,
  listDistinct,
  MAX_TEMPLATES_PER_VISIT,
  normalizeSearchText,
  type ImportField,
} from '@field-visit/domain';
import { selectTeamMemberIds } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import type { ImportedAssignment } from '../recurring-assignments/import';
import { buildValueError, requireValue } from './cells';
import type { Cells } from './file/source-table';
import { readIntervalWeeks, readPlannedTime, readWeekdays } from './schedule-cells';

export type RouteFields = Omit<ImportedAssignment, 'storeId'>;

type NameIndex = Map<string, { id: string }[]>;

function findReferencedId(field: ImportField, name: string, index: NameIndex): string | undefined {
  const [match, otherMatch] = index.get(normalizeSearchText(name)) ?? [];
  if (otherMatch) throw buildValueError('ambiguous_reference', field, name);
  return match?.id;
}

/** Tries each index in turn. */
function getReferencedId(field: ImportField, name: string, ...indexes: NameIndex[]): string {
  for (const index of indexes) {
    const id = findReferencedId(field, name, index);
    if (id) return id;
  }
  throw buildValueError('unknown_reference', field, name);
}

function readTemplateIds({ surveys: text }: Cells, templates: NameIndex): string[] | null {
  if (text === undefined) return null;
  // A title may itself contain a separator.
  const titles = templates.has(normalizeSearchText(text)) ? [text] : text.split(/ ?[,;|] ?/);
  const templateIds = listDistinct(
    titles.filter(Boolean).map((title) => getReferencedId('surveys', title, templates)),
  );
  if (templateIds.length > MAX_TEMPLATES_PER_VISIT) {
    throw buildValueError('invalid', 'surveys', text);
  }
  return templateIds;
}

/** Loads the supervisor's team and the active surveys, which a row refers to by name. */
export async function createRouteReader(
  database: Database,
  supervisor: Pick<Actor, 'id' | 'role'>,
) {
  const members = await selectTeamMemberIds(database, supervisor)
    .select(['username', 'fullName'])
    .where('active', '=', true)
    .execute();
  const templates = await database
    .selectFrom('surveyTemplates')
    .innerJoin('surveyTemplateVersions', (join) =>
      join.onRef('templateId', '=', 'id').onRef('version', '=', 'latestVersion'),
    )
    .select(['id', 'title'])
    .where('archived', '=', false)
    .execute();
  const byUsername = groupBy(members, ({ username }) => normalizeSearchText(username));
  const byFullName = groupBy(members, ({ fullName }) => normalizeSearchText(fullName));
  const byTitle = groupBy(templates, ({ title }) => normalizeSearchText(title));

  /** Null for a row with neither a promoter nor weekdays. */
  return function readRoute(cells: Cells): RouteFields | null {
    if (cells.promoter === undefined && cells.weekdays === undefined) return null;
    const promoterName = requireValue('promoter', cells.promoter ?? null);
    return {
      promoterId: getReferencedId('promoter', promoterName, byUsername, byFullName),
      weekdays: requireValue('weekdays', readWeekdays(cells)),
      plannedTime: readPlannedTime(cells) ?? undefined,
      intervalWeeks: readIntervalWeeks(cells) ?? undefined,
      templateIds: readTemplateIds(cells, byTitle) ?? undefined,
    };
  };
}
