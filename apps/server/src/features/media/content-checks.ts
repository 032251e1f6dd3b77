import { open } from 'node:fs/promises';
import {
  ApiError,
  MAX_MEDIA_BYTES,
  MAX_PHOTO_PIXEL_COUNT,
  type MediaKind,
} from '@field-visit/domain';
import sharp from 'sharp';
import { readBytes, type TemporaryFile } from './temporary-file';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_START_OF_SCAN = Buffer.from([0xff, 0xda]);
const JPEG_END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MP4_BOX_HEADER_BYTES = 16;
const MAX_MP4_BOX_COUNT = 10_000;

/** A small file can declare an image whose decoding needs gigabytes. */
function requireDecodableSize({ width, height }: { width: number; height: number }): void {
  const limit = MAX_PHOTO_PIXEL_COUNT;
  if (width * height > limit) {
    const message = `file must have at most ${limit} pixels, received ${width} x ${height}`;
    throw new ApiError('limit_exceeded', message, { field: 'file', limit });
  }
}

/** A truncated JPEG has a readable header, but no end marker after its last scan. */
async function isCompleteJpeg(file: TemporaryFile): Promise<boolean> {
  const bytes = await readBytes(file);
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) return false;
  const endOffset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  if (endOffset < 0 || bytes.includes(JPEG_START_OF_SCAN, endOffset)) return false;
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (metadata) requireDecodableSize(metadata);
  return metadata !== undefined;
}

/** In a box header, size 1 means that a 64-bit size follows, and 0 means "to the end". */
function readBoxSize(header: Buffer, remainingBytes: number): number {
  const size = header.readUInt32BE(0);
  if (size === 1) return Number(header.readBigUInt64BE(8));
  return size === 0 ? remainingBytes : size;
}

/** The top-level boxes of a complete MP4 fill the file exactly and include its index and data. */
async function isCompleteMp4(file: TemporaryFile): Promise<boolean> {
  const boxTypes: string[] = [];
  let offset = 0;
  const handle = await open(file.path, 'r');
  try {
    while (offset < file.sizeBytes && boxTypes.length < MAX_MP4_BOX_COUNT) {
      const header = Buffer.alloc(MP4_BOX_HEADER_BYTES);
      await handle.read(header, 0, header.length, offset);
      boxTypes.push(header.toString('latin1', 4, 8));
      offset += readBoxSize(header, file.sizeBytes - offset);
    }
  } finally {
    await handle.close();
  }
  return (
    offset === file.sizeBytes &&
    boxTypes[0] === 'ftyp' &&
    boxTypes.includes('moov') &&
    boxTypes.includes('mdat')
  );
}

export function buildSizeLimitError(kind: MediaKind): ApiError {
  const limit = MAX_MEDIA_BYTES[kind];
  const message = `file must have at most ${limit} bytes for kind ${kind}`;
  return new ApiError('limit_exceeded', message, { field: 'file', limit });
}

/** Checks the bytes themselves. The declared content type and file name are ignored. */
export async function requireValidContent(file: TemporaryFile, kind: MediaKind): Promise<void> {
  if (file.sizeBytes > MAX_MEDIA_BYTES[kind]) throw buildSizeLimitError(kind);
  const isComplete = kind === 'photo' ? await isCompleteJpeg(file) : await isCompleteMp4(file);
  if (!isComplete) {
    const format = kind === 'photo' ? 'JPEG' : 'MP4';
    const message = `file must be a complete ${format} for kind ${kind}, received ${file.sizeBytes} bytes that are not`;
    throw new ApiError('invalid_media', message, { field: 'file' });
  }
}
