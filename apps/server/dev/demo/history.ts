import { addCalendarDays, type CalendarDate, type Plan } from '@field-visit/domain';
import type { UserClient } from '../api-client';
import { buildCaptures } from './captures';
import { STOCK_COUNT } from './templates';
import { buildDayVisits } from './visits';

/** With the detailed week after them, these days fill the reports' four weekly bars. */
const HISTORY_DAY_COUNT = 21;

/** Earlier visits have one short survey and no media, so that seeding them takes few requests. */
export async function seedHistory(
  supervisor: UserClient,
  promoter: UserClient & { index: number },
  { endDate, today }: { endDate: CalendarDate; today: CalendarDate },
): Promise<void> {
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) =>
    addCalendarDays(endDate, dayIndex + 1 - HISTORY_DAY_COUNT),
  );
  const plan = await promoter.getJson<Plan>(`/plan?startDate=${dates[0]}&endDate=${endDate}`);
  if (plan.visits.length > 0) return;

  const templateIds = [STOCK_COUNT.id];
  const visits = dates
    .flatMap((date) => buildDayVisits(promoter, date, today))
    .map((visit) => ({ ...visit, templateIds, requiredTemplateIds: templateIds }));
  await supervisor.saveRecords('visits', visits);
  const entries = visits.flatMap((visit) => buildCaptures(visit, new Date()).entries);
  for (const table of ['attendances', 'survey_responses']) {
    const records = entries.filter((entry) => entry.table === table).map(({ record }) => record);
    await promoter.saveRecords(table, records);
  }
}
