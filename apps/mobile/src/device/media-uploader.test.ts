import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { deviceMediaUploader } from './media-uploader';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 'multipart' } }));

const UPLOAD = {
  url: 'https://api.example.com/visits/1/media',
  headers: { authorization: 'Bearer 1' },
  fields: { id: '2', kind: 'video' },
  fileUri: 'file:///documents/media/2.mp4',
  mimeType: 'video/mp4',
  signal: new AbortController().signal,
};

function mockUpload(implementation) {
  const upload = jest.fn(implementation);
  File.mockImplementation(() => ({ upload }));
  return upload;
}

describe('deviceMediaUploader', () => {
  it('sends the file as the multipart field named file', async () => {
    const upload = mockUpload();

    await deviceMediaUploader.uploadFile(UPLOAD);

    expect(File).toHaveBeenLastCalledWith(UPLOAD.fileUri);
    expect(upload).toHaveBeenCalledWith(UPLOAD.url, {
      uploadType: 'multipart',
      fieldName: 'file',
      parameters: UPLOAD.fields,
      mimeType: 'video/mp4',
      headers: UPLOAD.headers,
      signal: UPLOAD.signal,
      sessionType: expect.any(String),
      onProgress: expect.any(Function),
    });
  });

  it.each([
    ['active', 'background'],
    ['background', 'foreground'],
  ])('in the app state %s, uses a %s session', async (appState, expectedSessionType) => {
    AppState.currentState = appState;
    const upload = mockUpload();

    await deviceMediaUploader.uploadFile(UPLOAD);

    expect(upload.mock.lastCall[1].sessionType).toBe(expectedSessionType);
  });

  it('resolves with the status and body of a 4xx response', async () => {
    mockUpload(async () => ({ status: 409, body: '{}' }));

    expect(await deviceMediaUploader.uploadFile(UPLOAD)).toEqual({ status: 409, body: '{}' });
  });

  it.each([
    [50, 200, 0.25],
    [210, 200, 1],
    [50, -1, 0],
  ])('reports %i of %i bytes as %d', async (bytesSent, totalBytes, expectedFraction) => {
    const onProgress = jest.fn();
    mockUpload((_url, options) => options.onProgress({ bytesSent, totalBytes }));

    await deviceMediaUploader.uploadFile({ ...UPLOAD, onProgress });

    expect(onProgress).toHaveBeenCalledWith(expectedFraction);
  });
});
