import type { KeyValueStorage } from '@/services/storage';
import { createTaskQueue } from './task-queue';

// Android cannot read back a value above about 2 MB. A character takes at most 3 bytes here.
const MAX_PART_LENGTH = 300_000;
// Before Android 12, an SQLite statement takes at most 999 parameters.
const MAX_KEYS_PER_CALL = 500;
const PART_SEPARATOR = '#';
const REMOVED = '';

/** Splits between code points, since storage would replace half of a surrogate pair. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair = (text.codePointAt(start + MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_PART_LENGTH - (endsInsidePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

function splitKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export type DocumentStore = Awaited<ReturnType<typeof openDocumentStore>>;

/**
 * JSON documents of any size under one key prefix, with atomic writes.
 * Only `setMany` is a transaction, so a removal is written as an empty value and purged later.
 */
export async function openDocumentStore(storage: KeyValueStorage, prefix: string) {
  const initialNames: string[] = [];
  // Of the documents that have ever had more than one part.
  const partCounts = new Map<string, number>();
  const enqueueTask = createTaskQueue();

  function raisePartCount(name: string, partCount: number): void {
    if (partCount > (partCounts.get(name) ?? 1)) partCounts.set(name, partCount);
  }

  for (const key of await storage.getAllKeys()) {
    if (!key.startsWith(prefix)) continue;
    const separatorIndex = key.indexOf(PART_SEPARATOR);
    if (separatorIndex === -1) {
      initialNames.push(key.slice(prefix.length));
    } else {
      const partIndex = Number(key.slice(separatorIndex + 1));
      raisePartCount(key.slice(prefix.length, separatorIndex), partIndex + 1);
    }
  }

  function listPartKeys(name: string): string[] {
    const keys = [prefix + name];
    while (keys.length < (partCounts.get(name) ?? 1)) {
      keys.push(`${prefix}${name}${PART_SEPARATOR}${keys.length}`);
    }
    return keys;
  }

  async function readDocuments(names: string[]): Promise<Map<string, unknown>> {
    const keysByName = new Map(names.map((name) => [name, listPartKeys(name)]));
    const values: Record<string, string | null> = {};
    for (const keys of splitKeys([...keysByName.values()].flat())) {
      Object.assign(values, await storage.getMany(keys));
    }
    const documents = new Map<string, unknown>();
    for (const [name, keys] of keysByName) {
      const json = keys.reduce((text, key) => text + (values[key] ?? REMOVED), '');
      if (json !== REMOVED) documents.set(name, JSON.parse(json));
    }
    return documents;
  }

  async function writeDocuments(changes: ReadonlyMap<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [name, document] of changes) {
      const parts = document === undefined ? [] : splitText(JSON.stringify(document));
      raisePartCount(name, parts.length);
      listPartKeys(name).forEach((key, partIndex) => (entries[key] = parts[partIndex] ?? REMOVED));
    }
    await storage.setMany(entries);
    const removedKeys = Object.keys(entries).filter((key) => entries[key] === REMOVED);
    for (const keys of splitKeys(removedKeys)) {
      // After a failed purge, the empty value still reads as removed.
      await storage.removeMany(keys).catch(() => undefined);
    }
  }

  return {
    /** The documents that existed when the store was opened. */
    initialNames,

    /** A name that has no document is absent from the result. A read error is thrown. */
    read: (names: string[]) => enqueueTask(() => readDocuments(names)),

    /** Applies all changes or none. An undefined document is removed. */
    write: (changes: ReadonlyMap<string, unknown>) => enqueueTask(() => writeDocuments(changes)),
  };
}
