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

/** Returns a file:// copy of the chosen file, whose own URI may be content://, or undefined if the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedDocument | undefined> {
  const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  // Android reports an unknown type or size as null.
  const { uri, name, mimeType, size } = asset;
  return { uri, name, mimeType: mimeType ?? 'application/octet-stream', byteCount: size ?? undefined };
}

export const documentPicker: DocumentPicker = { pickDocument: () => pickFile(MIME_TYPES) };
