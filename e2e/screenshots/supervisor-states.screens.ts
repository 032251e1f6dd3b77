import { randomUUID } from 'node:crypto';
import { buildAttendance, buildPosition, buildResponse } from '@field-visit/domain/test';
import {
  assignVisit,
  createPlannedVisit,
  createSignedInUser,
  createTeam,
} from '../../apps/server/test/factories';
import { openDeepLink } from '../support/deep-link';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

const MISSING_RECORDS = [
  { name: 'store', path: '/stores', title: 'This store has been deleted' },
  { name: 'product', path: '/products', title: 'This product is not in the library' },
  { name: 'template', path: '/templates', title: 'This survey is not in the library' },
  { name: 'visit', path: '/assignments', title: /^This visit has started/ },
  { name: 'route', path: '/assignments/recurring', title: /^This route has ended/ },
  { name: 'review', path: '/reviews', title: 'This visit is no longer available' },
  { name: 'promoter', path: '/promoters', title: 'This promoter is not in your team' },
];

/** The screens above the tabs. `requestPath` matches the request that the screen waits for. */
const PUSHED_SCREENS = [
  { name: 'routes', path: '/assignments/recurring', requestPath: /^\/recurring-assignments$/ },
  { name: 'reports', path: '/reports', requestPath: /^\/reports\/overview$/ },
];

const FIRST_NAMES = ['Ana', 'Bruno', 'Camila', 'Diego', 'Elena', 'Fabián', 'Gloria'];
const SURNAMES = ['Montenegro', 'Salas'];

defineScreens('missing records', async (phone, capture) => {
  await phone.signIn((await createTeam(connectToApi())).supervisor);
  for (const { name, path, title } of MISSING_RECORDS) {
    await openDeepLink(phone, `${path}/${randomUUID()}`);
    await phone.waitForText(title);
    await capture(`missing-${name}`);
    await phone.tapControl(/^(Back|Close)$/);
  }
});

for (const { name, path, requestPath } of PUSHED_SCREENS) {
  defineScreens(`loading states of ${name}`, async (phone, capture) => {
    const requests = await holdRequests(phone, requestPath);
    await phone.signIn((await createTeam(connectToApi())).supervisor);
    await openDeepLink(phone, path);
    await phone.getByRole('progressbar', /^Loading/).waitFor();
    await capture(`${name}-loading`);
    await requests.failRequests();
    await phone.waitForText('The server had a problem.');
    await capture(`${name}-error`);
    await requests.stopHolding();
    await phone.tapControl('Try again');
    await phone.getByRole('button', 'Try again').waitFor({ state: 'hidden' });
    await capture(`${name}-empty`);
    await phone.setConditions({ isAirplaneMode: true });
    await phone.waitForText('You are offline');
    await capture(`${name}-offline`);
  });
}

defineScreens('a large team', async (phone, capture) => {
  const api = connectToApi();
  const { supervisor, visit } = await createPlannedVisit(api);
  for (const fullName of SURNAMES.flatMap((last) =>
    FIRST_NAMES.map((first) => `${first} ${last}`),
  )) {
    const promoter = await createSignedInUser(api, { supervisor: supervisor.username, fullName });
    const ownVisit = { ...visit, id: randomUUID(), promoterId: promoter.id };
    await supervisor.saveRecords('visits', [ownVisit]);
    const attendance = buildAttendance({ visitId: ownVisit.id, ...buildPosition(1_800) });
    await promoter.saveRecords('attendances', [attendance]);
  }
  await phone.signIn(supervisor);
  await phone.tapControl('Team', 'tab');
  await phone.waitForText(/^Show all/);
  await capture('team-large');
  await phone.getByRole('searchbox', 'Search promoters').fill('nobody');
  await phone.getByText('No promoter has that name.').scrollIntoViewIfNeeded();
  await capture('team-no-match');
  await phone.tapControl('Lowest first');
  await capture('team-order');
});

defineScreens('a day without visits', async (phone, capture) => {
  await phone.signIn((await createTeam(connectToApi())).supervisor);
  await phone.tapControl('Team', 'tab');
  await phone.waitForText('No visits are planned for this day.');
  await capture('team-no-visits');
  await phone.tapControl(/^Daniela Ortega, /);
  await phone.waitForText('No visits on this day');
  await capture('promoter-day-empty');
  await phone.tapControl('Open plan');
  await phone.tapControl('Cover an absence');
  await phone.getByText('No visits are planned on these days.').scrollIntoViewIfNeeded();
  await capture('absence-no-visits');
});

defineScreens('review of a web survey', async (phone, capture) => {
  const template = { title: 'Promo feedback', kind: 'web', webUrl: 'https://example.com/form' };
  const { supervisor, promoter, visit } = await createPlannedVisit(connectToApi(), {
    template: { ...template, questions: [] },
  });
  const answers = { Rating: 4, Display: { Facings: 6, Lit: true }, Comment: 'Moved to the aisle.' };
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
  await promoter.saveRecords('survey_responses', [buildResponse({ visit, answers })]);
  await phone.signIn(supervisor);
  await phone.tapControl('Team', 'tab');
  await phone.tapControl(/^Daniela Ortega, /);
  await phone.tapControl(/^11:00, /);
  await phone.getByText('Moved to the aisle.').scrollIntoViewIfNeeded();
  await capture('review-web-survey');
});

defineScreens('long names in forms', async (phone, capture) => {
  const api = connectToApi();
  const supervisor = await createSignedInUser(api, { role: 'supervisor' });
  const promoter = await createSignedInUser(api, {
    supervisor: supervisor.username,
    fullName: 'María Guadalupe Villavicencio Echeverría de los Santos',
  });
  const { template } = await assignVisit(
    { supervisor, promoter },
    {
      store: { name: 'Hipermercado Metropolitano Santa María la Ribera Plaza Insurgentes Norte' },
      template: { title: 'Annual refrigerated display and point-of-sale material inventory' },
    },
  );
  await phone.signIn(supervisor);
  await phone.tapControl('Plan', 'tab');
  await phone.tapControl(/^11:00, /);
  await capture('long-visit-actions');
  await phone.tapControl('Edit or reassign');
  await phone.page.getByRole('checkbox', { checked: true }).scrollIntoViewIfNeeded();
  await capture('long-edit-visit');
  await phone.tapControl('Close');
  await phone.tapControl('New assignment');
  await phone.tapControl('Add store');
  await phone.page.getByRole('searchbox').fill('hipermercado');
  await phone.tapControl(/^Hipermercado/, 'checkbox');
  await phone.tapControl(/^Done/);
  await phone.fillField(/^Time at/, '2560');
  await phone.tapControl('Assign 1 visit');
  await capture('long-new-assignment');
  await phone.tapControl('Close');
  await phone.tapControl('Discard');
  await openDeepLink(phone, `/templates/${template.id}`);
  await phone.tapControl('Archive');
  await capture('long-template-archive');
});
