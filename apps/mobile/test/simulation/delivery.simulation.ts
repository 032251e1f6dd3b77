// The app's real store and outbox against the real server, under random schedules of faults.
import fc from 'fast-check';
import { inject, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../server/test/start-test-server';
import { runStep, scheduleArbitrary } from './commands';
import * as invariants from './invariants';
import { createWorld } from './world';

// Each seed has its own database, so that the lists which all users share stay short.
const SCHEDULES_PER_SEED = 50;
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 2);

async function runSchedule(api, steps) {
  const world = await createWorld(api);
  for (const step of steps) {
    await runStep(world, step);
    invariants.expectSavedAttendancesShown(world);
    invariants.expectDerivedStateIsCurrent(world);
  }
  const rejectedEntryIds = await invariants.stopFaults(world);

  const reviews = await invariants.listReviews(world);
  invariants.expectCapturesStoredOnce(world, reviews);
  await invariants.expectSubmissionsStoredOnce(world, reviews);
  await invariants.expectFilesIntact(world, reviews);
  invariants.expectOneAlertPerZero(reviews);
  invariants.expectNoEditOverwritten(world, reviews, rejectedEntryIds);
  await invariants.expectPhonesMatchServer(world, reviews);
}

it.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  `delivers everything exactly once in ${SCHEDULES_PER_SEED} schedules from seed %d`,
  async (seed) => {
    const api = await startTestServer({ templateName: inject('templateDatabaseName') });
    onTestFinished(api.stop);

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, (steps) => runSchedule(api, steps)),
      { seed, numRuns: SCHEDULES_PER_SEED },
    );
  },
);
