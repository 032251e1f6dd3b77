// The mapping between `LocalData` and stored documents:
//   <collection>/<key>            one item of a collection
//   changes/<visit id>            the changes to one visit's captures
//   changes/<table>/<record id>   the changes to one other record
import { groupBy } from '@field-visit/domain';
import {
  findVisitId,
  getRecordKey,
  type AcknowledgedChange,
  type CollectionName,
  type Collections,
  type LocalChanges,
  type LocalData,
  type OutboxEntry,
  type RecordChange,
} from './local-state';
import { getPartitionKey } from './partitions';

/** By name. An undefined document is a removal. */
export type Documents = ReadonlyMap<string, unknown>;

type StoredChange = OutboxEntry | AcknowledgedChange;

const CHANGES_PREFIX = 'changes/';

export function getItemName(collectionName: CollectionName, key: string): string {
  return `${collectionName}/${key}`;
}

export function getVisitChangesName(visitId: string): string {
  return CHANGES_PREFIX + visitId;
}

export function getChangesName(change: RecordChange): string {
  return CHANGES_PREFIX + (findVisitId(change) ?? getRecordKey(change));
}

export function isChangesName(documentName: string): boolean {
  return documentName.startsWith(CHANGES_PREFIX);
}

/** Copies only the collections that change. */
export function applyItemDocuments<Data extends Collections>(
  data: Data,
  documents: Documents,
): Data {
  const changedCollections: Partial<Record<CollectionName, Map<string, unknown>>> = {};
  for (const [documentName, item] of documents) {
    const separatorIndex = documentName.indexOf('/');
    const name = documentName.slice(0, separatorIndex) as CollectionName;
    const key = documentName.slice(separatorIndex + 1);
    const collection = (changedCollections[name] ??= new Map<string, unknown>(data[name]));
    if (item === undefined) collection.delete(key);
    else collection.set(key, item);
  }
  return { ...data, ...changedCollections };
}

/** The documents `names`, with the changes that `partitions` holds for them. */
export function buildChangesDocuments(partitions: LocalChanges[], names: string[]): Documents {
  const changes = partitions.flatMap<StoredChange>(({ outbox, acknowledged }) => [
    ...outbox.values(),
    ...acknowledged.values(),
  ]);
  const changesByName = groupBy(changes, getChangesName);
  return new Map(names.map((name) => [name, changesByName.get(name)]));
}

function buildPartition(changes: StoredChange[]): LocalChanges {
  const outbox = new Map<string, OutboxEntry>();
  const acknowledged = new Map<string, AcknowledgedChange>();
  for (const change of changes) {
    if ('delivery' in change) outbox.set(change.id, change);
    else acknowledged.set(getRecordKey(change), change);
  }
  return { outbox, acknowledged };
}

export function buildPartitions(changesDocuments: Documents): LocalData['partitions'] {
  const changes = [...changesDocuments.values()].flat() as StoredChange[];
  return new Map(
    [...groupBy(changes, getPartitionKey)].map(([key, group]) => [key, buildPartition(group)]),
  );
}
