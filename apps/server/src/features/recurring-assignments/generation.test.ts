import { describe, expect, it } from 'vitest';
import {
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
  listActiveVisits,
} from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { disableUser } from '../users/administration';
import { generateVisits } from './generation';

const api = setUpTestServer();

describe('generateVisits', () => {
  it('generates each date once when runs overlap', async () => {
    const { promoter } = await createRecurringAssignment(api);

    await Promise.all([1, 2, 3, 4].map(() => generateVisits(api.database, getDateFromToday(3))));

    const expected = Array.from({ length: 32 }, (_, index) => getDateFromToday(index));
    expect(await listActiveDates(promoter)).toEqual(expected);
  });

  it('generates nothing for a disabled promoter', async () => {
    const { supervisor, promoter } = await createRecurringAssignment(api);
    await disableUser(api.database, promoter.username);

    await generateVisits(api.database, getDateFromToday(3));

    expect(await listActiveVisits({ ...supervisor, id: promoter.id })).toHaveLength(29);
  });
});
