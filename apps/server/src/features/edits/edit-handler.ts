import type { CalendarDate, SyncEntry } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import type { VisitChange } from '../../notifications/visit-changes';
import type { MediaStorage } from '../media/storage';

export interface EditContext {
  /** Shared by all edits of one request. Each handler runs under its own savepoint. */
  transaction: Database;
  mediaStorage: MediaStorage;
  actor: Actor;
  deviceId: string;
  /** The date in the server's time zone. */
  today: CalendarDate;
  /** Registers work that must not happen unless the transaction commits. */
  runAfterCommit: (action: () => Promise<void>) => void;
  /** Adds a change to the one notification that its promoter gets for this request. */
  reportVisitChange: (change: VisitChange) => void;
}

/** Applies one `/sync` entry that is not an insert-only capture, or throws an `ApiError`. */
export type EditHandler = (context: EditContext, entry: SyncEntry) => Promise<void>;
