import type { CalendarDate } from '@field-visit/domain';
import type { UserClient } from '../api-client';
import { deriveDemoId } from './ids';
import { DEMO_STORES } from './stores';
import { DEMO_TEMPLATES, REQUIRED_DEMO_TEMPLATES } from './templates';

const SCHEDULES = [
  { weekdays: [1, 3, 5], intervalWeeks: 1, plannedTime: '08:30' },
  { weekdays: [1, 4], intervalWeeks: 1, plannedTime: '10:30' },
  { weekdays: [2, 4], intervalWeeks: 1, plannedTime: '12:30' },
  { weekdays: [2], intervalWeeks: 2, plannedTime: '15:00' },
  { weekdays: [5], intervalWeeks: 4, plannedTime: null },
];

/** Five routes from `startDate`. `sequenceNumber` makes seeding them again a no-op. */
export async function seedRecurringAssignments(
  supervisor: UserClient,
  promoter: { id: string; index: number },
  startDate: CalendarDate,
): Promise<void> {
  // Counted from the end, because the promoter's single visits count from the start.
  const firstStoreIndex = -(promoter.index + 1) * SCHEDULES.length;
  const entries = SCHEDULES.map((schedule, scheduleIndex) => ({
    table: 'recurring_assignments',
    sequenceNumber: 1,
    record: {
      ...schedule,
      id: deriveDemoId(`${promoter.id}/recurring/${scheduleIndex}`),
      promoterId: promoter.id,
      storeId: DEMO_STORES.at(firstStoreIndex + scheduleIndex)?.id,
      startDate,
      templateIds: DEMO_TEMPLATES.map((template) => template.id),
      requiredTemplateIds: REQUIRED_DEMO_TEMPLATES.map((template) => template.id),
    },
  }));
  const failure = (await supervisor.sendEntries(entries)).find(({ status }) => status !== 200);
  if (failure) throw new Error(`A demo route was rejected: ${failure.error?.message}`);
}
