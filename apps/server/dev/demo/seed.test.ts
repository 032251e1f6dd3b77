import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@field-visit/domain';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getPlan } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';
import { signInUser } from '../api-client';
import { DEMO_PASSWORD, DEMO_PROMOTER, DEMO_SUPERVISOR } from './accounts';
import { seedDemoData } from './seed';

const api = setUpTestServer();

async function countVisits() {
  return (await api.database.selectFrom('visits').select('id').execute()).length;
}

describe('seedDemoData', () => {
  beforeAll(() => seedDemoData(api.database, api), 180_000);

  it("leaves the demo promoter's day ready to work", async () => {
    const promoter = await signInUser(api, DEMO_PROMOTER.username, DEMO_PASSWORD);

    const { visits } = await getPlan(promoter, toCalendarDate(new Date()));

    expect(visits.map(({ status }) => status)).toEqual(Array(5).fill('planned'));
  });

  it("has visited stores in each past week of the reports' overview", async () => {
    const supervisor = await signInUser(api, DEMO_SUPERVISOR.username, DEMO_PASSWORD);

    const date = toCalendarDate(new Date());
    const { weeks } = await supervisor.getJson(`/reports/overview?date=${date}`);

    expect(weeks.slice(0, -1).map(({ percent }) => percent > 50)).toEqual([true, true, true]);
  });

  it('adds nothing when it runs again on the same day', async () => {
    const visitCount = await countVisits();

    await seedDemoData(api.database, api);

    expect(await countVisits()).toBe(visitCount);
  });

  it('adds no visit to a date of the weekly routes when it runs on a later day', async () => {
    const today = toCalendarDate(new Date());
    const promoter = await signInUser(api, DEMO_PROMOTER.username, DEMO_PASSWORD);
    const { visits } = await getPlan(
      promoter,
      addCalendarDays(today, 8),
      addCalendarDays(today, 14),
    );
    const [{ planDate }] = visits;
    vi.setSystemTime(parseCalendarDate(addCalendarDays(planDate, -7)));
    onTestFinished(() => vi.useRealTimers());

    await seedDemoData(api.database, api);

    vi.useRealTimers();
    const plan = await getPlan(promoter, planDate);
    expect(plan.visits).toEqual(visits.filter((visit) => visit.planDate === planDate));
  });
});
