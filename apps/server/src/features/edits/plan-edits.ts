import { ApiError, type SyncEntry, type Timestamp } from '@field-visit/domain';
import { sql } from 'kysely';
import type { EditContext } from './edit-handler';

interface Versioned {
  updatedAt: Timestamp;
}

interface PlanEdit<Stored extends Versioned> {
  recordId: string;
  /** Locks and authorizes the stored record. Resolves to undefined for a new one. */
  load: () => Promise<Stored | undefined>;
  write: (stored: Stored | undefined) => Promise<Versioned>;
}

function isSameInstant(first: Timestamp | null | undefined, second: Timestamp): boolean {
  return Date.parse(first ?? '') === Date.parse(second);
}

/**
 * Applies an edit to a plan record under optimistic concurrency:
 * an entry at or below the device's last `sequenceNumber` for the record is a successful no-op,
 * and an entry that would overwrite an edit its device has not seen is an `edit_conflict`.
 */
export async function applyPlanEdit<Stored extends Versioned>(
  { transaction, actor, deviceId }: EditContext,
  { sequenceNumber = null, baseUpdatedAt }: SyncEntry,
  { recordId, load, write }: PlanEdit<Stored>,
): Promise<void> {
  // A row lock cannot serialize two requests that both create the record.
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${recordId}, 0))`.execute(transaction);
  const stored = await load();
  const editKey = { recordId, userId: actor.id, deviceId };

  if (stored) {
    const lastEdit = await transaction
      .selectFrom('planEdits')
      .selectAll()
      .where((where) => where.and(editKey))
      .executeTakeFirst();
    if (sequenceNumber !== null && sequenceNumber <= (lastEdit?.sequenceNumber ?? -1)) return;

    const hasSeenStoredRecord =
      isSameInstant(baseUpdatedAt, stored.updatedAt) ||
      isSameInstant(lastEdit?.recordUpdatedAt, stored.updatedAt);
    if (!hasSeenStoredRecord) {
      throw new ApiError(
        'edit_conflict',
        `baseUpdatedAt must be ${stored.updatedAt}, received ${baseUpdatedAt}`,
        { field: 'baseUpdatedAt', updatedAt: stored.updatedAt },
      );
    }
  }

  const { updatedAt } = await write(stored);
  const edit = { sequenceNumber, recordUpdatedAt: updatedAt };
  await transaction
    .insertInto('planEdits')
    .values({ ...editKey, ...edit })
    .onConflict((conflict) =>
      conflict.columns(['recordId', 'userId', 'deviceId']).doUpdateSet(edit),
    )
    .execute();
}
