import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@field-visit/domain';
import { buildAttendance, buildCheckOut, buildResponse } from '@field-visit/domain/test';
import { assignVisit, createTeam } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

const ROUTE = [
  { name: 'Alba Roma Norte', plannedTime: '08:00', times: ['08:04', '08:52'] },
  { name: 'Súper Nopal Condesa', plannedTime: '09:30', times: ['09:27', '10:12'] },
  {
    name: 'Bodega Faro Narvarte',
    plannedTime: '11:00',
    times: ['10:58', '11:41', '11:47', '11:56'],
  },
  {
    name: 'Colibrí Del Valle',
    plannedTime: '13:00',
    times: ['12:56', '13:50'],
    isIncomplete: true,
  },
  { name: 'Alba Portales', plannedTime: '15:00', times: [], isIncomplete: true },
];

function getTodayAt(time) {
  return new Date(`${toCalendarDate(new Date())}T${time}`);
}

async function saveWorkedRoute(team, route) {
  for (const { name, plannedTime, times, isIncomplete } of route) {
    const { visit } = await assignVisit(team, { store: { name }, visit: { plannedTime } });
    const attendances = times.map((time, index) => {
      const buildRecord = index % 2 === 0 ? buildAttendance : buildCheckOut;
      const at = getTodayAt(time).toISOString();
      return buildRecord({ visitId: visit.id, sequenceNumber: index + 1, at });
    });
    await team.promoter.saveRecords('attendances', attendances);
    if (isIncomplete) continue;
    await team.promoter.saveRecords('survey_responses', [buildResponse({ visit })]);
  }
}

defineScreens('day summary', async (phone, capture) => {
  const team = await createTeam(connectToApi());
  await phone.page.clock.setSystemTime(getTodayAt('14:20'));
  await phone.signIn(team.promoter);
  await phone.tapControl('Summary', 'tab');
  await phone.waitForText('Nothing to summarize today');
  await capture('summary-empty');
  await saveWorkedRoute(team, ROUTE);
  await phone.restart();
  await phone.waitForText('80%');
  await capture('summary');
  await phone.getByText('Due 15:00').scrollIntoViewIfNeeded();
  await capture('summary-end');
});

defineScreens('finished day', async (phone, capture) => {
  const team = await createTeam(connectToApi());
  await saveWorkedRoute(team, ROUTE.slice(0, 2));
  await phone.page.clock.setSystemTime(getTodayAt('10:20'));
  await phone.signIn(team.promoter);
  await phone.waitForText('2 of 2 visited');
  await capture('today-finished');
  await phone.tapControl('Summary', 'tab');
  await phone.getByText('Your day is complete').scrollIntoViewIfNeeded();
  await capture('summary-finished');
});

defineScreens("a supervisor's day summary", async (phone, capture) => {
  const { supervisor } = await createTeam(connectToApi());
  await assignVisit({ supervisor, promoter: supervisor });
  await phone.signIn(supervisor);
  await phone.tapControl('Today', 'tab');
  await capture('today-supervisor');
  await phone.tapControl('Day summary');
  await capture('summary-supervisor');
  await phone.tapControl('Inbox', 'tab');
  await phone.waitForText('No notifications yet');
  await phone.setConditions({ isAirplaneMode: true });
  await capture('notifications-empty-offline');
});

defineScreens('notifications', async (phone, capture) => {
  const { supervisor, promoter, visits } = await createDemoDay();
  await supervisor.saveRecords('visits', [{ ...visits[3], plannedTime: '13:30' }]);
  const { notifications } = await promoter.getJson('/notifications');
  await promoter.saveRecords('notifications', notifications);
  await supervisor.saveRecords('visits', [{ ...visits[6], id: randomUUID() }]);
  await phone.signIn(promoter);
  await phone.waitForText('Open next visit');
  await phone.getByRole('button', 'Sync queue, Synced').waitFor();
  await supervisor.saveRecords('visits', [{ ...visits[4], status: 'cancelled' }]);
  await phone.waitForText('Plan updated');
  await capture('notification-banner');
  await phone.tapControl('Dismiss notification');
  await phone.tapControl('Inbox, 2', 'tab');
  await capture('notifications');
});
