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

/**
 * JSON documents of any size under one key prefix, with atomic writes.
 * Only `setMany` is a transaction, so a removal is written as an empty value and purged later.
 */
export async function openDocumentStore(storage: KeyValueStorage, prefix: string) {
  const storedKeys = new Set((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  const enqueueTask = createTaskQueue();

  function getPartKey(name: string, partIndex: number): string {
    return partIndex === 0 ? prefix + name : `${prefix}${name}${PART_SEPARATOR}${partIndex}`;
  }

  function listPartKeys(name: string): string[] {
    const keys: string[] = [];
    for (let key = getPartKey(name, 0); storedKeys.has(key); key = getPartKey(name, keys.length)) {
      keys.push(key);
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

  async function purgeKeys(keys: string[]): Promise<void> {
    try {
      await storage.removeMany(keys);
      for (const key of keys) storedKeys.delete(key);
    } catch {
      // An empty value already reads as removed.
    }
  }

  async function writeDocuments(changes: ReadonlyMap<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [name, document] of changes) {
      for (const key of listPartKeys(name)) entries[key] = REMOVED;
      const parts = document === undefined ? [] : splitText(JSON.stringify(document));
      parts.forEach((part, partIndex) => (entries[getPartKey(name, partIndex)] = part));
    }
    await storage.setMany(entries);
    const keys = Object.keys(entries);
    for (const key of keys) storedKeys.add(key);
    const removedKeys = keys.filter((key) => entries[key] === REMOVED);
    for (const keysOfCall of splitKeys(removedKeys)) await purgeKeys(keysOfCall);
  }

  return {
    listNames: () =>
      [...storedKeys]
        .filter((key) => !key.includes(PART_SEPARATOR))
        .map((key) => key.slice(prefix.length)),

    /** A name that has no document is absent from the result. A read error is thrown. */
    read: (names: string[]) => enqueueTask(() => readDocuments(names)),

    /** Applies all changes or none. An undefined document is removed. */
    write: (changes: ReadonlyMap<string, unknown>) => enqueueTask(() => writeDocuments(changes)),
  };
}
