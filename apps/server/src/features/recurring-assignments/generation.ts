import type { CalendarDate } from '@field-visit/domain';
import { getCurrentDate } from '../../current-date';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';
import { getHorizonDate, insertMissingVisits } from './occurrences';
import { selectActiveAssignments } from './queries';

const GENERATION_INTERVAL_MS = 60 * 60_000;

/**
 * Extends every active assignment to the horizon, without notifications. It skips an assignment
 * that is locked, because the other process or the edit that holds the lock generates its visits.
 */
export function generateVisits(database: Database, today: CalendarDate): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const assignments = await selectActiveAssignments(transaction, today)
      .select('id')
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const assignmentIds = assignments.map(({ id }) => id);
    const range = { startDate: today, endDate: getHorizonDate(today) };
    await insertMissingVisits(transaction, assignmentIds, range);
  });
}

/** Generates when the server starts and then hourly. The next run makes up for a failed one. */
export function scheduleVisitGeneration(server: Server, { config, database }: Dependencies): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun = generateVisits(database, getCurrentDate(config.timeZone)).catch((error: unknown) =>
      server.log.error(error, 'Generating the visits of recurring assignments failed'),
    );
  }

  server.addHook('onListen', (done) => {
    startRun();
    timer = setInterval(startRun, GENERATION_INTERVAL_MS);
    done();
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
