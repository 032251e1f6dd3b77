import type { ChooseFile } from '../../mobile/dev/fake-file-picker';

/** Opens the browser's file dialog. */
export const chooseFile: ChooseFile = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, content: file });
    });
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
