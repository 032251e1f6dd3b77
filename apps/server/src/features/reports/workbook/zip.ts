import { Zip, ZipDeflate } from 'fflate';

const COMPRESSION_LEVEL = 1;

export interface ZipEntry {
  path: string;
  /** Not iterated until every earlier entry is complete. */
  content: Iterable<string> | AsyncIterable<string>;
}

/** Yields a ZIP archive, and reads the entries' content only as fast as it is consumed. */
export async function* generateZip(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const { path, content } of entries) {
    const file = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    archive.add(file);
    for await (const text of content) {
      file.push(Buffer.from(text));
      yield* pendingChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  archive.end();
  yield* pendingChunks;
}
