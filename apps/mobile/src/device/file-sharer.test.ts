import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharer } from './file-sharer';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.example.com/reports/photos.pdf',
  headers: { authorization: 'Bearer 1' },
  fileName: 'Photo report.pdf',
  signal: new AbortController().signal,
};

function mockDownload(implementation = async () => undefined) {
  const directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  Directory.mockImplementation(() => directory);
  File.mockImplementation((_directory, name) => ({ uri: `file:///cache/${name}` }));
  File.createDownloadTask = jest.fn((_url, _file, options) => ({
    downloadAsync: () => implementation(options),
  }));
  return directory;
}

describe('deviceFileSharer', () => {
  it('resolves to the URI of the named file', async () => {
    mockDownload();

    expect(await deviceFileSharer.downloadFile(DOWNLOAD)).toBe('file:///cache/Photo report.pdf');
  });

  it('downloads to that file with the headers and the signal', async () => {
    mockDownload();

    const uri = await deviceFileSharer.downloadFile(DOWNLOAD);

    expect(File.createDownloadTask).toHaveBeenCalledWith(
      DOWNLOAD.url,
      { uri },
      expect.objectContaining({ headers: DOWNLOAD.headers, signal: DOWNLOAD.signal }),
    );
  });

  it('deletes the previous download', async () => {
    const directory = mockDownload();

    await deviceFileSharer.downloadFile(DOWNLOAD);

    expect(directory.delete).toHaveBeenCalledTimes(1);
  });

  it.each([
    [200, 200],
    [-1, null],
  ])('reports a total of %i bytes as %p', async (totalBytes, expectedTotal) => {
    const onProgress = jest.fn();
    mockDownload(async (options) => options.onProgress({ bytesWritten: 50, totalBytes }));

    await deviceFileSharer.downloadFile({ ...DOWNLOAD, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 50, totalBytes: expectedTotal });
  });

  it('shares a file with its MIME type', async () => {
    await deviceFileSharer.shareFile('file:///cache/a.pdf', 'application/pdf');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.pdf', { mimeType: 'application/pdf' });
  });
});
