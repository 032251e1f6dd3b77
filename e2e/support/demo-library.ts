import { DEMO_STORES } from '../../apps/server/dev/demo/stores';
import { DEMO_TEMPLATES } from '../../apps/server/dev/demo/templates';

const DEMO_LISTS = [
  { path: '/stores', field: 'stores', records: DEMO_STORES },
  { path: '/survey-templates', field: 'templates', records: DEMO_TEMPLATES },
];

/** All walks share one database. This hides the stores and templates that the others create. */
export async function showOnlyDemoLibrary({ page }) {
  for (const { path, field, records } of DEMO_LISTS) {
    const demoIds = new Set(records.map(({ id }) => id));
    await page.route(`${process.env.TEST_API_URL}${path}`, async (route) => {
      const response = await route.fetch();
      if (response.status() !== 200) return route.fulfill({ response });
      const body = await response.json();
      const demoRecords = body[field].filter(({ id }) => demoIds.has(id));
      return route.fulfill({ response, json: { ...body, [field]: demoRecords } });
    });
  }
}
