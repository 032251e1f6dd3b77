import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildStore, buildTemplate } from '@field-visit/domain/test';
import { createSignedInUser, createTeam } from './factories';

export function getDateFromToday(dayCount) {
  return addCalendarDays(toCalendarDate(new Date()), dayCount);
}

/** A team with a second promoter, a store and a template, and no visits. */
export async function createPlanningTeam(api) {
  const { supervisor, promoter } = await createTeam(api);
  const substitute = await createSignedInUser(api, {
    supervisor: supervisor.username,
    fullName: 'Iván Robles',
  });
  const suffix = randomUUID().slice(0, 8);
  const store = buildStore({ name: `Súper Nopal ${suffix}` });
  const template = buildTemplate({ title: `Shelf check ${suffix}` });
  await supervisor.saveRecords('stores', [store]);
  await supervisor.saveRecords('survey_templates', [template]);
  return { supervisor, promoter, substitute, store, template };
}

/** Repeats every day from today, unless `fields` says otherwise. */
export async function createRecurringAssignment(api, fields = {}) {
  const team = await createPlanningTeam(api);
  const assignment = {
    id: randomUUID(),
    promoterId: team.promoter.id,
    storeId: team.store.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    intervalWeeks: 1,
    startDate: getDateFromToday(0),
    endDate: null,
    plannedTime: '09:00',
    templateIds: [team.template.id],
    ...fields,
  };
  await team.supervisor.saveRecords('recurring_assignments', [assignment]);
  return { ...team, assignment };
}

/** The promoter's visits that are not cancelled, from 7 days ago to 84 days ahead. */
export async function listActiveVisits(promoter) {
  const range = `startDate=${getDateFromToday(-7)}&endDate=${getDateFromToday(84)}`;
  const { visits } = await promoter.getJson(`/visits?promoterId=${promoter.id}&${range}`);
  return visits.filter(({ status }) => status !== 'cancelled');
}

export async function listActiveDates(promoter) {
  return (await listActiveVisits(promoter)).map((visit) => visit.planDate);
}
