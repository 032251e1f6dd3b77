import { randomUUID } from 'node:crypto';

export const STORE_HEADER = 'Code,Name,Address,Latitude,Longitude';

/** Codes and names that no other test uses, because all teams share the stores. */
export function createUniqueText() {
  return randomUUID().slice(-12);
}

/** `content` is text or bytes. `path` follows `/imports/`. */
export function postImportFile(user, path, content, options = {}) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([content]), 'import');
  return user.request(`/imports/${path}`, { method: 'POST', body: form });
}

export async function importLines(user, path, lines, options = {}) {
  return (await postImportFile(user, path, lines.join('\n'), options)).json();
}
