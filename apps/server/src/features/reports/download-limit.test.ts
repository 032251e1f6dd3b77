import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createPlannedVisit } from '../../../test/factories';
import { requestReport } from '../../../test/reports';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { MAX_DOWNLOAD_COUNT } from './download-limit';

const api = setUpTestServer();

async function downloadWorkbook(context) {
  const response = await requestReport(context, 'workbook.xlsx');
  await response.arrayBuffer();
  return response.status;
}

it('refuses a download above the limit', async () => {
  const context = await createPlannedVisit(api);

  // The lock keeps the accepted downloads from finishing.
  const downloads = await api.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE alerts`.execute(transaction);
    const requests = Array.from({ length: MAX_DOWNLOAD_COUNT + 1 }, () =>
      downloadWorkbook(context),
    );
    await Promise.race(requests);
    return requests;
  });

  const statuses = await Promise.all(downloads);
  expect(statuses.filter((status) => status !== 200)).toEqual([503]);
});

it('does not count finished downloads', async () => {
  const context = await createPlannedVisit(api);
  for (let index = 0; index < MAX_DOWNLOAD_COUNT; index++) await downloadWorkbook(context);

  expect(await downloadWorkbook(context)).toBe(200);
});
