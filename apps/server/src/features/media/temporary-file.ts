import { createHash, randomUUID, subtle } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** A usual photo fits in one block. */
const BLOCK_BYTES = 1024 * 1024;

type Content = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface TemporaryFile {
  path: string;
  sizeBytes: number;
  /** The whole content, if it fits in one block. */
  cachedBytes?: Buffer;
}

/** Each write is a thread pool call, so network chunks are joined into blocks first. */
async function* joinChunks(chunks: Content): AsyncGenerator<Buffer> {
  const pendingChunks: Buffer[] = [];
  let pendingBytes = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingBytes += chunk.length;
    if (pendingBytes >= BLOCK_BYTES) {
      yield Buffer.concat(pendingChunks.splice(0));
      pendingBytes = 0;
    }
  }
  yield Buffer.concat(pendingChunks);
}

export function removeTemporaryFile(file: TemporaryFile): Promise<void> {
  return rm(file.path, { force: true });
}

/** Resolves once the content is flushed to disk. Leaves no file after an error. */
export async function writeTemporaryFile(directory: string, content: Content) {
  const file: TemporaryFile = { path: path.join(directory, randomUUID()), sizeBytes: 0 };
  async function* measureBlocks() {
    for await (const block of joinChunks(content)) {
      file.cachedBytes = file.sizeBytes === 0 ? block : undefined;
      file.sizeBytes += block.length;
      yield block;
    }
  }
  try {
    // Flag `s` is O_SYNC: a write returns once it is durable, which saves a call to fsync.
    await writeFile(file.path, measureBlocks(), { flag: 'as' });
    return file;
  } catch (error) {
    await removeTemporaryFile(file);
    throw error;
  }
}

export async function readBytes(file: TemporaryFile): Promise<Buffer> {
  return file.cachedBytes ?? readFile(file.path);
}

/** Web Crypto hashes off the main thread, but only content that is whole in memory. */
export async function calculateSha256({ path: filePath, cachedBytes }: TemporaryFile) {
  if (cachedBytes) return Buffer.from(await subtle.digest('SHA-256', cachedBytes)).toString('hex');
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath, { highWaterMark: BLOCK_BYTES }), hash);
  return hash.digest('hex');
}
