import { Directory, File } from 'expo-file-system';
import { deviceFilePicker } from './file-picker';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));

const COPY = { uri: 'file:///cache/import/Stores.csv', name: 'Stores.csv', size: 120 };

/** The directory holds an earlier copy, and lists the new one only after `copy` has finished. */
function mockPicker({ isCancelled = false } = {}) {
  let files = [Object.assign(new File(), { name: 'Earlier.csv' })];
  Directory.mockImplementation(() => ({
    exists: true,
    create: jest.fn(),
    delete: () => (files = []),
    list: () => files,
  }));
  const copy = () => Promise.resolve().then(() => files.push(Object.assign(new File(), COPY)));
  File.pickFileAsync = jest.fn(async () =>
    isCancelled ? { canceled: true, result: null } : { canceled: false, result: { copy } },
  );
}

describe('deviceFilePicker', () => {
  it('returns the copy of the picked file, not an earlier one', async () => {
    mockPicker();

    const file = await deviceFilePicker.pickSpreadsheet();

    expect(file).toEqual({ uri: COPY.uri, name: COPY.name, sizeBytes: COPY.size });
  });

  it('returns undefined when the user cancels', async () => {
    mockPicker({ isCancelled: true });

    expect(await deviceFilePicker.pickSpreadsheet()).toBeUndefined();
  });

  it.each([
    'text/csv',
    'text/comma-separated-values',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ])('offers files of type %s', async (mimeType) => {
    mockPicker();

    await deviceFilePicker.pickSpreadsheet();

    expect(File.pickFileAsync.mock.lastCall[0].mimeTypes).toContain(mimeType);
  });
});
