import { Paths } from 'expo-file-system';
import { deviceFiles } from './files';

const mockSizesByUri = new Map();

// As in the library, `move` and `delete` throw for a file that does not exist.
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: class {
    create() {}
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri) ?? 0;
    }
    delete() {
      if (!mockSizesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      const { size } = this;
      this.delete();
      mockSizesByUri.set(destination.uri, size);
    }
  },
}));

beforeEach(() => {
  mockSizesByUri.clear();
  mockSizesByUri.set('file:///cache/capture', 2048);
});

describe('deviceFiles', () => {
  it('moves a kept file under the document directory', async () => {
    await deviceFiles.keepFile('file:///cache/capture', '1.mp4');

    expect(await deviceFiles.findFileUri('1.mp4')).toBe('file:///documents/media/1.mp4');
  });

  it('returns the size again for a file that it has already moved', async () => {
    await deviceFiles.keepFile('file:///cache/capture', '1.mp4');

    expect(await deviceFiles.keepFile('file:///cache/capture', '1.mp4')).toBe(2048);
  });

  it('rejects when the system has purged the temporary file', async () => {
    await expect(deviceFiles.keepFile('file:///cache/purged', '1.mp4')).rejects.toThrow(
      'does not exist',
    );
  });

  it('no longer finds a deleted file', async () => {
    await deviceFiles.keepFile('file:///cache/capture', '1.mp4');

    await deviceFiles.deleteFile('1.mp4');

    expect(await deviceFiles.findFileUri('1.mp4')).toBeUndefined();
  });

  it('succeeds in deleting a file that does not exist', async () => {
    await expect(deviceFiles.deleteFile('1.mp4')).resolves.toBeUndefined();
  });

  it.each([1024, null])('reports availableDiskSpace %s', async (freeBytes) => {
    Paths.availableDiskSpace = freeBytes;

    expect(await deviceFiles.getFreeBytes()).toBe(freeBytes);
  });
});
