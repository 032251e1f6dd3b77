export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Kept captures, addressed by name because iOS changes the container path on update. */
export interface FileStorage {
  /** Moves a temporary file into durable storage, and returns its size in bytes. Repeatable. */
  keepFile(temporaryUri: string, fileName: string): Promise<number>;
  /** Resolves to undefined if there is no such file. */
  findFileUri(fileName: string): Promise<string | undefined>;
  /** Succeeds if there is no such file. */
  deleteFile(fileName: string): Promise<void>;
  /** Resolves to null if the system does not report it. */
  getFreeBytes(): Promise<number | null>;
}
