import { randomUUID } from 'node:crypto';
import { buildAttendance, buildCheckOut, buildResponse } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { pullToRefresh } from '../../../test/native-controls';
import { renderSignedInApp, tapControl } from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, createTeam } from '../../../test/server';

it('explains a day without visits', async () => {
  const { promoter } = await createTeam(api);

  await renderSignedInApp(promoter, '/summary');

  expect(await screen.findByText('Nothing to summarize today')).toBeOnTheScreen();
});

it('downloads the plan on a pull to refresh', async () => {
  const { promoter, visit } = await createPlannedVisit(api);
  await renderSignedInApp(promoter, '/summary');
  await screen.findByLabelText('Coverage, 0%, 0 of 1 visited');
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

  await pullToRefresh();

  expect(await screen.findByLabelText('Coverage, 100%, 1 of 1 visited')).toBeOnTheScreen();
});

it('lists a visit that could not be made, with its reason', async () => {
  const { promoter, visit } = await createPlannedVisit(api);
  const report = { id: randomUUID(), visitId: visit.id, planDate: visit.planDate };
  await promoter.saveRecords('missed_visit_reports', [
    { ...report, reason: 'store_closed', at: new Date().toISOString() },
  ]);

  await renderSignedInApp(promoter, '/summary');

  expect(
    await screen.findByRole('button', { name: /Store is closed, Not visited/ }),
  ).toBeOnTheScreen();
});

it('reports an unplanned visit beside coverage', async () => {
  const { promoter, visit } = await createPlannedVisit(api);
  const unplannedVisit = { ...visit, id: randomUUID(), plannedTime: null, isUnplanned: true };
  await promoter.saveRecords('visits', [unplannedVisit]);
  await promoter.saveRecords('attendances', [buildAttendance({ visitId: unplannedVisit.id })]);

  await renderSignedInApp(promoter, '/summary');

  expect(await screen.findByText('Plus 1 unplanned visit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Coverage, 0%, 0 of 1 visited')).toBeOnTheScreen();
});

it('says when nothing is unfinished', async () => {
  const { promoter, visit } = await createPlannedVisit(api);
  const fields = { visitId: visit.id };
  await promoter.saveRecords('attendances', [buildAttendance(fields), buildCheckOut(fields)]);
  await promoter.saveRecords('survey_responses', [buildResponse({ visit })]);

  await renderSignedInApp(promoter, '/summary');

  expect(await screen.findByText('Your day is complete')).toBeOnTheScreen();
});

it("opens from a supervisor's Today", async () => {
  const { supervisor } = await createTeam(api);
  await assignVisit({ supervisor, promoter: supervisor });
  await renderSignedInApp(supervisor, '/');
  await tapControl('Today', 'tab');

  await tapControl('Day summary');

  expect(await screen.findByLabelText('Coverage, 0%, 0 of 1 visited')).toBeOnTheScreen();
});
