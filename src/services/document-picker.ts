import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './files';

/** The legacy Office types are offered so that choosing one explains how to convert it. */
const MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'text/*',
];

export interface PickedDocument extends LocalFile {
  byteCount?: number;
}

export interface DocumentPicker {
  /** Resolves to undefined if the user cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const asset = (await getDocumentAsync({ type: MIME_TYPES })).assets?.[0];
    if (!asset) return undefined;
    const { uri, name, mimeType = 'application/octet-stream', size } = asset;
    return { uri, name, mimeType, byteCount: size };
  },
};
