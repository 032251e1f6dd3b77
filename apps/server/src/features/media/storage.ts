import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { ApiError, type MediaKind } from '@field-visit/domain';
import sharp from 'sharp';
import { createFileMover } from './file-mover';
import { writeTemporaryFile, type TemporaryFile } from './temporary-file';

const THUMBNAIL_SIDE_PX = 320;
const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' } as const;

/** The hash is part of the file name, so different bytes under one id never overwrite a file. */
export interface MediaFileKey {
  id: string;
  kind: MediaKind;
  sha256: string;
}

export type MediaStorage = Awaited<ReturnType<typeof openMediaStorage>>;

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

  const fileMover = createFileMover();

  function getFilePath({ id, kind, sha256 }: MediaFileKey): string {
    const fileName = `${id}-${sha256.slice(0, 16)}.${FILE_EXTENSIONS[kind]}`;
    return path.join(rootDirectory, id.slice(0, 2), fileName);
  }

  function getThumbnailPath(key: MediaFileKey): string {
    return `${getFilePath(key)}.thumbnail.jpg`;
  }

  return {
    rootDirectory,
    temporaryDirectory,
    getFilePath,
    close: fileMover.closeDirectories,

    /** Resolves once the file would survive a power loss. */
    commitFile(file: TemporaryFile, key: MediaFileKey): Promise<void> {
      return fileMover.moveFile(file.path, getFilePath(key));
    },

    async removeFile(key: MediaFileKey): Promise<void> {
      await rm(getFilePath(key), { force: true });
      await rm(getThumbnailPath(key), { force: true });
    },

    /** Returns the path of a photo's upright, square thumbnail, which is made on first use. */
    async prepareThumbnail(key: MediaFileKey): Promise<string> {
      const thumbnailPath = getThumbnailPath(key);
      if (!existsSync(thumbnailPath)) {
        const thumbnail = await renderThumbnail(getFilePath(key), key.id);
        const file = await writeTemporaryFile(temporaryDirectory, [thumbnail]);
        await rename(file.path, thumbnailPath);
      }
      return thumbnailPath;
    },
  };
}
