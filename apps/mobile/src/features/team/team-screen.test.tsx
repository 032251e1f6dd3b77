import { randomUUID } from 'node:crypto';
import { addCalendarDays } from '@field-visit/domain';
import {
  buildAttendance,
  buildMissedVisitReport,
  buildPosition,
  buildQuestion,
  buildQuestionProduct,
  buildResponse,
} from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import { renderDashboard } from '../../../test/pages/review-page';
import { renderSignedInApp, restartApp, setConditions, tapControl } from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, createSignedInUser } from '../../../test/server';

const DAY_MS = 24 * 3_600_000;

it('lists the promoter with the lowest coverage first', async () => {
  const context = await createPlannedVisit(api);
  const { supervisor, promoter, visit } = context;
  const fields = { supervisor: supervisor.username, fullName: 'Ximena Mora' };
  await assignVisit({ supervisor, promoter: await createSignedInUser(api, fields) });
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

  await renderDashboard(context);

  const rows = await screen.findAllByRole('button', { name: / of 1 visited/ });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Ximena Mora, 0 of 1 visited, 0%, Never synced',
    expect.stringMatching(/^Daniela Ortega, 1 of 1 visited, 100%, Synced \d\d:\d\d$/),
  ]);
});

it("shows one row for a response's products with zero sales", async () => {
  const products = [buildQuestionProduct(), buildQuestionProduct()];
  const questions = [buildQuestion({ id: 'units', type: 'number', zeroSalesFlag: true, products })];
  const context = await createPlannedVisit(api, { template: { questions } });
  const answers = { units: { [products[0].id]: 0, [products[1].id]: 0 } };
  const response = buildResponse({ visit: context.visit, answers });
  await context.promoter.saveRecords('survey_responses', [response]);

  await renderDashboard(context);

  expect(await screen.findAllByText('Zero sales, 2 products')).toHaveLength(1);
});

it('opens the review of a flagged visit', async () => {
  const context = await createPlannedVisit(api);
  const attendance = buildAttendance({ visitId: context.visit.id, ...buildPosition(420) });
  await context.promoter.saveRecords('attendances', [attendance]);
  await renderDashboard(context);

  await tapControl(/^Outside area, 420 m/);

  expect(await screen.findByText('420 m away, outside')).toBeOnTheScreen();
});

it('shows the reason and note of a visit that could not be made', async () => {
  const context = await createPlannedVisit(api);
  const report = buildMissedVisitReport({ visit: context.visit, note: 'Inventory day' });
  await context.promoter.saveRecords('missed_visit_reports', [report]);

  await renderDashboard(context);

  const name = /^Not visited: Store is closed.*Inventory day/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows an overdue first check-in with the last sync', async () => {
  const noon = new Date(Date.now() + DAY_MS).setHours(12, 0, 0, 0);
  const context = await createPlannedVisit(api);
  const planDate = addCalendarDays(context.visit.planDate, 1);
  await context.supervisor.saveRecords('visits', [
    { ...context.visit, id: randomUUID(), planDate },
  ]);
  const device = createDevice({}, { clock: { getNow: () => new Date(noon) } });

  await renderSignedInApp(context.supervisor, '/team', device);

  const name = /^No check-in yet, Daniela Ortega.*Never synced, Due 11:00$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it("marks an unplanned visit in the promoter's day", async () => {
  const context = await createPlannedVisit(api);
  const visit = { ...context.visit, id: randomUUID(), isUnplanned: true };
  await context.promoter.saveRecords('visits', [visit]);
  await renderDashboard(context);

  await tapControl(/^Daniela Ortega, 0 of 1 visited/);

  expect(await screen.findByRole('button', { name: /Unplanned$/ })).toBeOnTheScreen();
});

it("does not count a cancelled visit in the promoter's day", async () => {
  const context = await createPlannedVisit(api);
  const visit = { ...context.visit, id: randomUUID() };
  await context.supervisor.saveRecords('visits', [visit]);
  await context.supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);
  await renderDashboard(context);

  await tapControl(/^Daniela Ortega, 0 of 1 visited/);

  await screen.findByText('Cancelled');
  expect(screen.getByText('1 visit')).toBeOnTheScreen();
});

it("opens the plan from a promoter's day", async () => {
  await renderDashboard(await createPlannedVisit(api));
  await tapControl(/^Daniela Ortega, 0 of 1 visited/);

  await tapControl('Open plan');

  expect(await screen.findByRole('button', { name: /^Promoter, Daniela/ })).toBeOnTheScreen();
});

it('shows the coverage of a chosen date', async () => {
  await renderDashboard(await createPlannedVisit(api));

  await tapControl(/^Date, /);
  await tapControl('Next month');
  await tapControl(/^\w+day 15 /);

  expect(await screen.findByText('No visits are planned for this day.')).toBeOnTheScreen();
});

it.each([
  ['coverage', '0 of 1 visited'],
  ['age', /^Last updated \d\d:\d\d/],
])("shows the stored dashboard's %s after a restart offline", async (_subject, text) => {
  const { device } = await renderDashboard(await createPlannedVisit(api));
  await setConditions(device, { isAirplaneMode: true });

  restartApp(device, '/team');

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('explains a team that has no promoters', async () => {
  await renderSignedInApp(await createSignedInUser(api, { role: 'supervisor' }), '/team');

  expect(await screen.findByText('No promoters yet')).toBeOnTheScreen();
});
