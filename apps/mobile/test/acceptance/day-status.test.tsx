import { buildAttendance, buildCheckOut, buildResponse } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../create-device';
import { renderSignedInApp, tapControl } from '../render-app';
import { api, assignVisit, createTeam } from '../server';

async function saveAttendancePair(promoter, visit, checkInTime, checkOutTime) {
  const toTimestamp = (time) => new Date(`${visit.planDate}T${time}`).toISOString();
  await promoter.saveRecords('attendances', [
    buildAttendance({ visitId: visit.id, at: toTimestamp(checkInTime) }),
    buildCheckOut({ visitId: visit.id, at: toTimestamp(checkOutTime) }),
  ]);
}

it('acceptance check 8: 3 of 4 visits and one unsubmitted survey give 75% and 1 pending', async () => {
  const team = await createTeam(api);
  const { promoter } = team;
  const { visit: firstVisit } = await assignVisit(team);
  const { visit: secondVisit } = await assignVisit(team);
  const { visit: thirdVisit } = await assignVisit(team);
  await assignVisit(team, { visit: { requiredTemplateIds: [] } });
  await saveAttendancePair(promoter, firstVisit, '08:04', '08:52');
  await saveAttendancePair(promoter, secondVisit, '09:27', '10:12');
  await saveAttendancePair(promoter, thirdVisit, '12:56', '13:50');
  await promoter.saveRecords('survey_responses', [
    buildResponse({ visit: firstVisit }),
    buildResponse({ visit: secondVisit }),
  ]);
  await renderSignedInApp(promoter);

  await tapControl('Summary', 'tab');

  expect(await screen.findByLabelText('Coverage, 75%, 3 of 4 visited')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending, 1 survey')).toBeOnTheScreen();
  expect(screen.getByLabelText('First entry, 08:04')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last exit, 13:50')).toBeOnTheScreen();
  expect(screen.getByLabelText('On site, 2 h 27 min')).toBeOnTheScreen();
});

it('acceptance check 9: a new assignment arrives and appears in Today with no action', async () => {
  const team = await createTeam(api);
  const device = createDevice();
  await renderSignedInApp(team.promoter, '/', device);
  await screen.findByText('No stores planned for today.');
  await waitFor(() => expect(device.socketMessages).toContainEqual({ type: 'pong' }));

  await assignVisit(team, { store: { name: 'Alba Portales' } });

  expect(
    await screen.findByRole('button', { name: /^New assignment, Alba Portales/ }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Alba Portales')).toBeOnTheScreen();
});
