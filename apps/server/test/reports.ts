import { randomUUID } from 'node:crypto';
import { buildQuestion, buildResponse } from '@field-visit/domain/test';
import Papa from 'papaparse';
import { createPlannedVisit } from './factories';

/** Requests `/reports/<name>` for the date of `visit`. `query` adds or replaces parameters. */
export function requestReport({ supervisor, visit }, name, query = {}) {
  const range = { startDate: visit.planDate, endDate: visit.planDate };
  return supervisor.request(`/reports/${name}?${new URLSearchParams({ ...range, ...query })}`);
}

/** The rows of a CSV report, keyed by heading. */
export async function readCsvRows(context, table, query) {
  const response = await requestReport(context, `${table}.csv`, query);
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

export async function createAnsweredVisit(api, template, answers) {
  const context = await createPlannedVisit(api, { template });
  const response = buildResponse({ visit: context.visit, answers });
  await context.promoter.saveRecords('survey_responses', [response]);
  return { ...context, response };
}

/** A visit whose answer names the photo `mediaId`, which has not been uploaded. */
export async function createVisitWithPendingPhoto(api) {
  const mediaId = randomUUID();
  const questions = [buildQuestion({ id: 'shelf', type: 'photo', label: 'Shelf photo' })];
  return { ...(await createAnsweredVisit(api, { questions }, { shelf: [mediaId] })), mediaId };
}
