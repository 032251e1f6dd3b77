import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { test } from '@playwright/test';
import { buildCaptures } from '../../apps/server/dev/demo/captures';
import { buildDayVisits } from '../../apps/server/dev/demo/visits';
import { createTeam } from '../../apps/server/test/factories';
import { connectToApi, openPhone } from './phone';

const SETTLE_DELAY_MS = 450;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, insets: { top: 44, bottom: 24 } },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, insets: { top: 44, bottom: 24 } },
  {
    name: 'small-light',
    colorScheme: 'light',
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
  },
  {
    name: 'small-dark',
    colorScheme: 'dark',
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
  },
];

/**
 * Defines one walk through the app per theme and size. `capture(name)` writes
 * `screenshots/<variant>/<name>.png`. Select a variant with `--grep "@light"`.
 */
export function defineScreens(title, walk) {
  for (const { name: variant, colorScheme, width, height, insets } of VARIANTS) {
    test(`${title} @${variant}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      const phone = await openPhone(page);
      await walk(phone, async (name) => {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      });
    });
  }
}

/** A promoter of the walk's own, with the demo route for today and tomorrow, worked up to now. */
export async function createDemoDay() {
  const api = connectToApi();
  const team = await createTeam(api);
  const today = toCalendarDate(new Date());
  const visits = [today, addCalendarDays(today, 1), addCalendarDays(today, 2)]
    .flatMap((date) => buildDayVisits({ id: team.promoter.id, index: 0 }, date, today))
    .map((visit) => ({ ...visit, id: randomUUID() }));
  await team.supervisor.saveRecords('visits', visits);
  const inAnHour = new Date(Date.now() + 3_600_000);
  for (const visit of visits.slice(0, 2)) {
    await team.promoter.sendEntries(buildCaptures({ ...visit, isRoutine: true }, inAnHour).entries);
  }
  return { api, ...team, visits };
}
