// Demo data goes through the public API, so that it obeys every rule that real data does.
import { readFile } from 'node:fs/promises';
import { addCalendarDays, toCalendarDate, type Plan } from '@field-visit/domain';
import type { Database } from '../../src/database/connection';
import { createUser } from '../../src/features/users/administration';
import { findCredentials } from '../../src/features/users/queries';
import { signInUser, type Endpoint, type UserClient } from '../api-client';
import { DEMO_PASSWORD, DEMO_PROMOTER, DEMO_PROMOTERS, DEMO_SUPERVISOR } from './accounts';
import { buildCaptures } from './captures';
import { seedExceptions } from './exceptions';
import { seedFlaggedEvidence } from './flagged-evidence';
import { seedHistory } from './history';
import { deriveDemoNumber } from './ids';
import { DEMO_PRODUCTS } from './products';
import { seedRecurringAssignments } from './recurring-assignments';
import { DEMO_STORES } from './stores';
import { DEMO_TEMPLATES } from './templates';
import { seedVideo } from './videos';
import { buildDayVisits, type DemoVisit } from './visits';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 7;
const SHELF_PHOTO_COUNT = 3;

async function seedOrganization(database: Database, endpoint: Endpoint): Promise<void> {
  const password = DEMO_PASSWORD;
  await createUser(database, { ...DEMO_SUPERVISOR, role: 'supervisor', password });
  for (const promoter of DEMO_PROMOTERS) {
    const supervisor = DEMO_SUPERVISOR.username;
    await createUser(database, { ...promoter, role: 'promoter', supervisor, password });
  }
  const supervisor = await signInUser(endpoint, DEMO_SUPERVISOR.username, password);
  await supervisor.saveRecords('stores', DEMO_STORES);
  await supervisor.saveRecords('products', DEMO_PRODUCTS);
  await supervisor.saveRecords('survey_templates', DEMO_TEMPLATES);
}

/** The id after the end marker makes each file distinct, as real photos are. */
async function readShelfPhoto(mediaId: string): Promise<Buffer> {
  const fileName = `shelf-${1 + deriveDemoNumber(mediaId, SHELF_PHOTO_COUNT)}.jpg`;
  const bytes = await readFile(new URL(`../../../../demo-assets/${fileName}`, import.meta.url));
  return Buffer.concat([bytes, Buffer.from(mediaId)]);
}

async function seedCaptures(promoter: UserClient, visit: DemoVisit): Promise<void> {
  const { entries, photos } = buildCaptures(visit, new Date());
  const failure = (await promoter.sendEntries(entries)).find(({ status }) => status !== 200);
  if (failure) throw new Error(`A demo capture was rejected: ${failure.error?.message}`);
  for (const photo of photos) {
    const response = await promoter.uploadMedia(visit.id, photo, await readShelfPhoto(photo.id));
    if (!response.ok) throw new Error(`A demo photo was rejected: ${await response.text()}`);
  }
  if (visit.isRoutine && photos[0]) await seedVideo(promoter, visit, photos[0].capturedAt);
}

/** Fills only the dates that have no visit, from an earlier run, a weekly route or a user. */
async function seedPromoter(supervisor: UserClient, promoter: UserClient, index: number) {
  const today = toCalendarDate(new Date());
  const dates = Array.from({ length: PAST_DAY_COUNT + 1 + FUTURE_DAY_COUNT }, (_, dayIndex) =>
    addCalendarDays(today, dayIndex - PAST_DAY_COUNT),
  );
  const endDate = addCalendarDays(today, -PAST_DAY_COUNT - 1);
  await seedHistory(supervisor, { ...promoter, index }, { endDate, today });

  const plan = await promoter.getJson<Plan>(`/plan?startDate=${dates[0]}&endDate=${dates.at(-1)}`);
  const newVisits = dates
    .filter((date) => !plan.visits.some(({ planDate }) => planDate === date))
    .flatMap((date) => buildDayVisits({ id: promoter.id, index }, date, today))
    .filter((visit) => !plan.visits.some(({ id }) => id === visit.id));
  // An entry for a visit that was since moved out of the date range is a no-op.
  await supervisor.sendEntries(
    newVisits.map((record) => ({ table: 'visits', record, sequenceNumber: 1 })),
  );

  const recurrenceStartDate = addCalendarDays(today, FUTURE_DAY_COUNT + 1);
  await seedRecurringAssignments(supervisor, { id: promoter.id, index }, recurrenceStartDate);

  const isDemoPromoter = promoter.username === DEMO_PROMOTER.username;
  const lastWorkedDate = isDemoPromoter ? addCalendarDays(today, -1) : today;
  for (const visit of newVisits) {
    if (visit.planDate <= lastWorkedDate) await seedCaptures(promoter, visit);
  }
  await seedExceptions(promoter, newVisits, lastWorkedDate);
  if (index === 1) {
    const pastVisits = newVisits.filter((visit) => visit.planDate < today);
    await seedFlaggedEvidence(promoter, pastVisits, readShelfPhoto);
  }
}

export async function seedDemoData(database: Database, endpoint: Endpoint): Promise<void> {
  if (!(await findCredentials(database, DEMO_SUPERVISOR.username))) {
    await seedOrganization(database, endpoint);
  }
  const supervisor = await signInUser(endpoint, DEMO_SUPERVISOR.username, DEMO_PASSWORD);
  await Promise.all(
    DEMO_PROMOTERS.map(async ({ username }, index) => {
      await seedPromoter(supervisor, await signInUser(endpoint, username, DEMO_PASSWORD), index);
    }),
  );
}
