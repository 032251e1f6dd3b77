import { countDaysBetween, parseCalendarDate, type CalendarDate } from '@field-visit/domain';
import { deriveDemoId } from './ids';
import { DEMO_STORES } from './stores';
import { DEMO_TEMPLATES, REQUIRED_DEMO_TEMPLATES } from './templates';

const PLANNED_TIMES = ['08:00', '09:30', '11:00', '13:00', '15:00'];
const SUNDAY = 0;

export type DemoVisit = ReturnType<typeof buildDayVisits>[number];

/** One promoter's route. Routes rotate daily, and Sundays other than today are free. */
export function buildDayVisits(
  promoter: { id: string; index: number },
  planDate: CalendarDate,
  today: CalendarDate,
) {
  if (planDate !== today && parseCalendarDate(planDate).getDay() === SUNDAY) return [];
  const routeIndex = promoter.index + (countDaysBetween('2020-01-01', planDate) % 2);
  const firstStoreIndex = (routeIndex * PLANNED_TIMES.length) % DEMO_STORES.length;
  const stores = DEMO_STORES.slice(firstStoreIndex, firstStoreIndex + PLANNED_TIMES.length);
  return stores.map((store, stopIndex) => ({
    id: deriveDemoId(`${promoter.index}/${planDate}/${stopIndex}`),
    promoterId: promoter.id,
    storeId: store.id,
    store,
    isRoutine: stopIndex === 0,
    planDate,
    plannedTime: PLANNED_TIMES[stopIndex],
    templateIds: DEMO_TEMPLATES.map((template) => template.id),
    requiredTemplateIds: REQUIRED_DEMO_TEMPLATES.map((template) => template.id),
  }));
}
