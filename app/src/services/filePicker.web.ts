// Files from the browser's file dialog.
import { type MediaKind, SENDABLE_TYPES } from '@team-inbox/contract';
import { getDocumentAsync } from 'expo-document-picker';
import type { Attachment } from '../stores/slices/outbox';

const TYPES: Record<MediaKind, string[]> = {
  image: ['image/*', '.heic', '.heif'],
  video: ['video/*'],
  audio: ['audio/*'],
  document: [...SENDABLE_TYPES.document],
};

export async function pickFiles(kind: MediaKind): Promise<Attachment[]> {
  const { assets } = await getDocumentAsync({ type: TYPES[kind], multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType = '', size = 0 }) => ({
    uri,
    name,
    mime_type: mimeType,
    size,
  }));
}

/** A phone's browser offers the camera in its own dialog for photos. */
export const takePhoto: (() => Promise<Attachment[]>) | null = null;
