// The mapping between `LocalState` and stored documents. An item of a collection is named
// `<collection>/<key>`, and a change `<outbox or acknowledged>/<partition key>/<key>`.
import { groupBy } from '@field-visit/domain';
import {
  getRecordKey,
  type AcknowledgedChange,
  type CollectionName,
  type LocalChanges,
  type LocalData,
  type OutboxEntry,
} from './local-state';
import { getPartitionKey, NO_CHANGES } from './partitions';

/** By name. An undefined document is a removal. */
export type Documents = ReadonlyMap<string, unknown>;

const CHANGE_NAME_PATTERN = /^(?:outbox|acknowledged)\/([^/]+)/;

export function getItemName(collectionName: CollectionName, key: string): string {
  return `${collectionName}/${key}`;
}

export function getEntryName(entry: OutboxEntry): string {
  return `outbox/${getPartitionKey(entry)}/${entry.id}`;
}

export function getAcknowledgedChangeName(change: AcknowledgedChange): string {
  return `acknowledged/${getPartitionKey(change)}/${getRecordKey(change)}`;
}

/** Undefined for a document that is not a change. */
export function findPartitionKey(documentName: string): string | undefined {
  return CHANGE_NAME_PATTERN.exec(documentName)?.[1];
}

/** Copies only the maps that change. `getKey` extracts an item's key from its document's name. */
function updateMaps<Maps extends object>(
  maps: Maps,
  documents: [string, unknown][],
  getKey: (documentName: string) => string,
): Maps {
  const changedMaps: Record<string, Map<string, unknown>> = {};
  for (const [documentName, item] of documents) {
    const mapName = documentName.slice(0, documentName.indexOf('/')) as keyof Maps & string;
    const map = (changedMaps[mapName] ??= new Map(maps[mapName] as Map<string, unknown>));
    if (item === undefined) map.delete(getKey(documentName));
    else map.set(getKey(documentName), item);
  }
  return { ...maps, ...changedMaps };
}

function removeFirstSegment(name: string): string {
  return name.slice(name.indexOf('/') + 1);
}

function getChangeKey(documentName: string): string {
  return removeFirstSegment(removeFirstSegment(documentName));
}

/** A collection or partition that `documents` does not touch keeps its identity. */
export function applyDocuments<Data extends LocalData>(data: Data, documents: Documents): Data {
  const groups = groupBy(documents, ([name]) => findPartitionKey(name));
  let partitions: Map<string, LocalChanges> | undefined;
  for (const [partitionKey, group] of groups) {
    if (partitionKey === undefined) continue;
    partitions ??= new Map(data.partitions);
    const changes = updateMaps(partitions.get(partitionKey) ?? NO_CHANGES, group, getChangeKey);
    if (changes.outbox.size + changes.acknowledged.size === 0) partitions.delete(partitionKey);
    else partitions.set(partitionKey, changes);
  }
  return {
    ...updateMaps(data, groups.get(undefined) ?? [], removeFirstSegment),
    partitions: partitions ?? data.partitions,
  };
}
