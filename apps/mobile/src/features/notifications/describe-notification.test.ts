import { createI18n } from '@/i18n/create-i18n';
import { describeNotification } from './describe-notification';

const { t } = createI18n();
const formatters = { formatDate: () => 'Monday' };

it.each([
  [{ addedCount: 1 }, 'Alba on Monday at 08:00.'],
  [{ addedCount: 1, plannedTime: null }, 'Alba on Monday.'],
  [{ addedCount: 4 }, '4 visits, starting with Alba on Monday at 08:00.'],
  [{ updatedCount: 1 }, 'Your visit to Alba changed. It is planned for Monday at 08:00.'],
  [{ cancelledCount: 1 }, 'Your visit to Alba on Monday at 08:00 was cancelled.'],
  [{ cancelledCount: 2 }, '2 visits were cancelled, starting with Alba on Monday at 08:00.'],
  [
    { addedCount: 1, cancelledCount: 1 },
    '2 visits changed, starting with Alba on Monday at 08:00.',
  ],
])('words the plan change %o', (fields, expectedMessage) => {
  const counts = { addedCount: 0, updatedCount: 0, cancelledCount: 0 };
  const data = { storeName: 'Alba', plannedTime: '08:00', ...counts, ...fields };

  const { message } = describeNotification(t, formatters, { type: 'plan_changed', data });

  expect(message).toBe(expectedMessage);
});
