// Factories store records through the public API. `api` is `{ apiUrl, fetch, createUser }`.
import { randomUUID } from 'node:crypto';
import { buildStore, buildTemplate, buildVisit } from '@field-visit/domain/test';
import { signInUser } from '../dev/api-client';

export const TEST_PASSWORD = 'correct horse battery';

/** Creates an account, and returns a signed-in client that also has the user's fields. */
export async function createSignedInUser(api, fields = {}) {
  const account = {
    username: `user.${randomUUID().slice(-12)}`,
    fullName: 'Daniela Ortega',
    role: 'promoter',
    password: TEST_PASSWORD,
    ...fields,
  };
  await api.createUser(account);
  return signInUser(api, account.username, account.password);
}

export async function createTeam(api) {
  const supervisor = await createSignedInUser(api, {
    role: 'supervisor',
    fullName: 'Mauricio Beltrán',
  });
  const promoter = await createSignedInUser(api, { supervisor: supervisor.username });
  return { supervisor, promoter };
}

/** Assigns a visit for today at a new store, with a new template. Overrides are by record. */
export async function assignVisit({ supervisor, promoter }, overrides = {}) {
  const store = buildStore(overrides.store);
  const template = buildTemplate(overrides.template);
  const visit = buildVisit({
    promoterId: promoter.id,
    storeId: store.id,
    templateIds: [template.id],
    ...overrides.visit,
  });
  await supervisor.saveRecords('stores', [store]);
  await supervisor.saveRecords('survey_templates', [template]);
  await supervisor.saveRecords('visits', [visit]);
  return { store, template, visit };
}

export async function createPlannedVisit(api, overrides = {}) {
  const team = await createTeam(api);
  return { ...team, ...(await assignVisit(team, overrides)) };
}

/** Sends one entry and returns its result. `fields` adds to the entry, `envelope` to the request. */
export async function sendRecord(user, table, record, fields = {}, envelope = {}) {
  const [result] = await user.sendEntries([{ table, record, ...fields }], envelope);
  return result;
}

export function getReview(user, visit) {
  return user.getJson(`/visits/${visit.id}`);
}

export function getPlan(user, startDate, endDate = startDate) {
  return user.getJson(`/plan?startDate=${startDate}&endDate=${endDate}`);
}
