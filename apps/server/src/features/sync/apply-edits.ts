import type { SyncEntry } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { notifyVisitChanges, type VisitChange } from '../../notifications/visit-changes';
import type { EditContext } from '../edits/edit-handler';
import type { EntryFailures } from './entry-failures';
import { getEditHandler } from './tables';

/** Applies the edits in order in one transaction. A failed edit rolls back to its savepoint. */
export async function applyEdits(
  database: Database,
  request: Omit<EditContext, 'transaction' | 'runAfterCommit' | 'reportVisitChange'>,
  entries: SyncEntry[],
): Promise<EntryFailures> {
  const failures: EntryFailures = new Map();
  if (entries.length === 0) return failures;

  const afterCommitActions: (() => Promise<void>)[] = [];
  await database.transaction().execute(async (transaction) => {
    const visitChanges: VisitChange[] = [];
    const context: EditContext = {
      ...request,
      transaction,
      runAfterCommit: (action) => afterCommitActions.push(action),
      reportVisitChange: (change) => visitChanges.push(change),
    };
    for (const entry of entries) {
      const earlierChangeCount = visitChanges.length;
      await sql`SAVEPOINT entry`.execute(transaction);
      try {
        await getEditHandler(entry)(context, entry);
      } catch (error) {
        failures.set(entry, error);
        visitChanges.splice(earlierChangeCount);
        await sql`ROLLBACK TO SAVEPOINT entry`.execute(transaction);
      }
      await sql`RELEASE SAVEPOINT entry`.execute(transaction);
    }
    await notifyVisitChanges(transaction, request.actor.id, visitChanges);
  });
  for (const action of afterCommitActions) await action();
  return failures;
}
