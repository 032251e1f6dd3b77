import { ApiError } from '@field-visit/domain';
import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { buildFileLimitError, buildUnreadableError } from './file-errors';
import { appendRow, type Sheet, type SheetRow } from './sheets';

const MAX_EXPANDED_BYTES = 100 * 1024 * 1024;
// Deflate expands at most about 1,000 times, so one chunk yields at most 8 MB.
const ARCHIVE_CHUNK_BYTES = 8 * 1024;
const MINUTE_MS = 60_000;

/** Counts what the archive really expands to, because its declared sizes can be false. */
function requireExpandedSize(bytes: Uint8Array): void {
  let expandedBytes = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      expandedBytes += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += ARCHIVE_CHUNK_BYTES) {
    archive.push(bytes.subarray(offset, offset + ARCHIVE_CHUNK_BYTES));
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw buildFileLimitError('too_many_cells', MAX_EXPANDED_BYTES, 'bytes when decompressed');
    }
  }
}

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String((value as string | number | boolean | null) ?? '');
  // A time of day is a fraction of a day before Excel's first date, and is not exact.
  const timestamp = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  return value.getUTCFullYear() <= 1904 ? timestamp.slice(11, 16) : timestamp.slice(0, 10);
}

export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    requireExpandedSize(bytes);
    return (await readXlsxFile(Buffer.from(bytes))).map(({ sheet: name, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => appendRow(rows, index + 1, cells.map(formatCell)));
      return { name, rows };
    });
  } catch (error) {
    throw error instanceof ApiError ? error : buildUnreadableError((error as Error).message);
  }
}
