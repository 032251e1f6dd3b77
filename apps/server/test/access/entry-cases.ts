import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import {
  buildAttendance,
  buildMissedVisitReport,
  buildQuestionProduct,
  buildSample,
  buildStore,
  buildTemplate,
} from '@field-visit/domain/test';
import { ANY_SUPERVISOR, buildOutcomes, OWNER, TEAM_SUPERVISOR } from './outcomes';
import { buildRecurringAssignment, QUESTIONS } from './scenario';

function buildAbsence({ promoter, supervisor, visit }) {
  const startDate = addCalendarDays(visit.planDate, 60);
  const people = { promoterId: promoter.id, substituteId: supervisor.id };
  return { id: randomUUID(), ...people, startDate, endDate: startDate };
}

/** By `op` and `table`: who may send it, and a function from a scenario to a valid record. */
export const ENTRY_CASES = {
  'upsert attendances': [OWNER, ({ visit }) => buildAttendance({ visitId: visit.id })],
  'upsert permanence_samples': [OWNER, ({ visit }) => buildSample({ visitId: visit.id })],
  'upsert survey_responses': [OWNER, ({ response }) => ({ ...response, revision: 2 })],
  'upsert missed_visit_reports': [OWNER, ({ visit }) => buildMissedVisitReport({ visit })],
  'delete media_items': [OWNER, ({ visit }) => ({ id: randomUUID(), visitId: visit.id })],
  'upsert notifications': [
    buildOutcomes('ok', 'not_found', 'not_found', 'not_found'),
    ({ notification }) => ({ id: notification.id, readAt: notification.createdAt }),
  ],
  'upsert alerts': [
    buildOutcomes('forbidden', 'forbidden', 'ok', 'not_found'),
    ({ alert }) => ({ id: alert.id, createdAt: alert.createdAt }),
  ],
  'upsert stores': [ANY_SUPERVISOR, () => buildStore({ code: null })],
  'upsert products': [ANY_SUPERVISOR, () => buildQuestionProduct({ archived: false })],
  'upsert survey_templates': [ANY_SUPERVISOR, () => buildTemplate({ questions: QUESTIONS })],
  'upsert visits': [TEAM_SUPERVISOR, ({ visit }) => ({ ...visit, id: randomUUID() })],
  'upsert recurring_assignments': [TEAM_SUPERVISOR, buildRecurringAssignment],
  'upsert absences': [TEAM_SUPERVISOR, buildAbsence],
};

export function buildEntry(entryName, record) {
  const [op, table] = entryName.split(' ');
  return { id: 'entry', op, table, record };
}
