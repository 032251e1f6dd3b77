import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError, type MediaKind } from '@field-visit/domain';
import sharp from 'sharp';

const THUMBNAIL_SIDE_PX = 320;
/** Holds a usual photo whole. */
const BUFFER_BYTES = 1024 * 1024;
// `flush` calls fsync before closing. The large buffer joins a photo's chunks into few writes.
const WRITE_OPTIONS = { flags: 'wx', flush: true, highWaterMark: BUFFER_BYTES };
const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' } as const;

/** The hash is part of the file name, so different bytes under one id never overwrite a file. */
export interface MediaFileKey {
  id: string;
  kind: MediaKind;
  sha256: string;
}

export interface TemporaryFile {
  path: string;
  sizeBytes: number;
  sha256: string;
  /** Reads the disk only for a file above `BUFFER_BYTES`. */
  readBytes: () => Promise<Buffer>;
}

export type MediaStorage = Awaited<ReturnType<typeof openMediaStorage>>;

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** An upload's check reads only the JPEG's header, so its pixel data may still be unreadable. */
async function renderThumbnail(photoPath: string, mediaId: string): Promise<Buffer> {
  try {
    return await sharp(photoPath, { failOn: 'none' })
      .autoOrient()
      .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { withoutEnlargement: true })
      .jpeg()
      .toBuffer();
  } catch {
    throw new ApiError('not_found', `Media item ${mediaId} cannot be decoded and has no thumbnail`);
  }
}

/** Files are written under `temporary/` and renamed into place, so none is ever seen partial. */
export async function openMediaStorage(rootDirectory: string) {
  const temporaryDirectory = path.join(rootDirectory, 'temporary');
  await mkdir(temporaryDirectory, { recursive: true });

  function getFilePath({ id, kind, sha256 }: MediaFileKey): string {
    const fileName = `${id}-${sha256.slice(0, 16)}.${FILE_EXTENSIONS[kind]}`;
    return path.join(rootDirectory, id.slice(0, 2), fileName);
  }

  function getThumbnailPath(key: MediaFileKey): string {
    return `${getFilePath(key)}.thumbnail.jpg`;
  }

  async function writeTemporaryFile(content: AsyncIterable<Buffer>): Promise<TemporaryFile> {
    const filePath = path.join(temporaryDirectory, randomUUID());
    const hash = createHash('sha256');
    const bufferedChunks: Buffer[] = [];
    let sizeBytes = 0;
    async function* measureChunks() {
      for await (const chunk of content) {
        hash.update(chunk);
        sizeBytes += chunk.length;
        if (sizeBytes <= BUFFER_BYTES) bufferedChunks.push(chunk);
        yield chunk;
      }
    }
    const output = createWriteStream(filePath, WRITE_OPTIONS);
    const closed = new Promise<void>((resolve) => output.once('close', resolve));
    try {
      await pipeline(measureChunks, output);
    } catch (error) {
      // After an early error the stream may still be creating the file.
      await closed;
      await rm(filePath, { force: true });
      throw error;
    }
    return {
      path: filePath,
      sizeBytes,
      sha256: hash.digest('hex'),
      readBytes: async () =>
        sizeBytes <= BUFFER_BYTES ? Buffer.concat(bufferedChunks) : readFile(filePath),
    };
  }

  return {
    rootDirectory,
    temporaryDirectory,
    getFilePath,
    writeTemporaryFile,

    removeTemporaryFile(file: TemporaryFile): Promise<void> {
      return rm(file.path, { force: true });
    },

    /** Resolves once the file would survive a power loss. */
    async commitFile(file: TemporaryFile, key: MediaFileKey): Promise<void> {
      const filePath = getFilePath(key);
      const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true });
      if (createdDirectory) await syncDirectory(rootDirectory);
      await rename(file.path, filePath);
      await syncDirectory(path.dirname(filePath));
    },

    async removeFile(key: MediaFileKey): Promise<void> {
      await rm(getFilePath(key), { force: true });
      await rm(getThumbnailPath(key), { force: true });
    },

    /** Returns the path of a photo's upright, square thumbnail, which is made on first use. */
    async prepareThumbnail(key: MediaFileKey): Promise<string> {
      const thumbnailPath = getThumbnailPath(key);
      if (!existsSync(thumbnailPath)) {
        const thumbnail = Readable.from(await renderThumbnail(getFilePath(key), key.id));
        await rename((await writeTemporaryFile(thumbnail)).path, thumbnailPath);
      }
      return thumbnailPath;
    },
  };
}
