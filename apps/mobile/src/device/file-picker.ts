import { Directory, File, Paths } from 'expo-file-system';
import type { FilePicker } from '@/services/file-picker';

const DIRECTORY_NAME = 'import';

// Android's document providers give a CSV file any of the text and Excel types.
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const deviceFilePicker: FilePicker = {
  async pickSpreadsheet() {
    const picked = await File.pickFileAsync({ mimeTypes: SPREADSHEET_MIME_TYPES });
    if (picked.canceled) return undefined;

    // A copy cannot change between the preview and the import. Copying into a directory also
    // gives it the document's display name, which an Android content URI does not contain.
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    await picked.result.copy(directory);
    const [copy] = directory.list();
    if (!(copy instanceof File)) throw new Error(`${directory.uri} has no copy of the picked file`);
    return { uri: copy.uri, name: copy.name, sizeBytes: copy.size };
  },
};
