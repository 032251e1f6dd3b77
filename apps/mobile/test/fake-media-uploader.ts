/** A `MediaUploader` that records each file in memory, and answers with its id as the API does. */
function createFakeMediaUploader(readFile) {
  const uploads = [];
  return {
    uploads,
    async uploadFile({ fields, fileUri, mimeType, onProgress }) {
      uploads.push({ ...fields, mimeType, content: await readFile(fileUri) });
      onProgress(1);
      return { status: 200, body: JSON.stringify({ id: fields.id }) };
    },
  };
}

/** Replaces the device's uploader. Returns the list that each upload is appended to. */
export function installFakeMediaUploader(device) {
  const uploader = createFakeMediaUploader(device.readFile);
  device.services.mediaUploader = uploader;
  return uploader.uploads;
}
