// Photos, videos, documents and audio from the phone's own pickers, and its camera.
import { type MediaKind, SENDABLE_TYPES } from '@team-inbox/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import type { Attachment } from '../stores/slices/outbox';
import { requireGranted } from './permissions';

/** The size comes from the file itself: a picker reports the original's, not that of what it exported. */
function describe(uri: string, name: string | null | undefined, mimeType: string | undefined): Attachment {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mime_type: mimeType ?? file.type, size: file.size };
}

function picked({ assets }: ImagePickerResult): Attachment[] {
  return (assets ?? []).map((asset) => describe(asset.uri, asset.fileName, asset.mimeType));
}

/** Empty if nothing was picked. The system's pickers need no permission. */
export async function pickFiles(kind: MediaKind): Promise<Attachment[]> {
  if (kind === 'image' || kind === 'video') {
    return picked(
      await launchImageLibraryAsync({
        mediaTypes: kind === 'image' ? 'images' : 'videos',
        allowsMultipleSelection: kind === 'image',
        // An iPhone films HEVC in QuickTime files, which the provider refuses.
        videoExportPreset: VideoExportPreset.H264_1280x720,
      }),
    );
  }
  const type = kind === 'audio' ? 'audio/*' : [...SENDABLE_TYPES.document];
  const { assets } = await getDocumentAsync({ type, multiple: true });
  return (assets ?? []).map((asset) => describe(asset.uri, asset.name, asset.mimeType));
}

export const takePhoto: (() => Promise<Attachment[]>) | null = async () => {
  requireGranted('camera', await requestCameraPermissionsAsync());
  return picked(await launchCameraAsync({ mediaTypes: 'images' }));
};
