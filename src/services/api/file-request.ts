import type { Files, LocalFile } from '../files';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Returns the options that send `file` to a multipart operation, such as createUpload. */
export async function createFileRequest(files: Files, file: LocalFile) {
  const body = { file: await files.createFormFile(file) };
  // The generated serializer would turn React Native's file descriptor into JSON.
  function bodySerializer() {
    const form = new FormData();
    form.append('file', body.file);
    return form;
  }
  return { body, bodySerializer, headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS };
}
