import type { SyncEntry } from '@field-visit/domain';

/** The error that each failed entry threw. An entry that is absent has been stored. */
export type EntryFailures = Map<SyncEntry, unknown>;
