// Turns any photo that the device can read, HEIC too, into one that the provider takes.
import { type ChannelKind, mediaProblem } from '@team-inbox/contract';
import type { Attachment } from '../stores/slices/outbox';
import { sizeOfFile } from './filePicker';

/** Tried in turn. Even noise fits 5 MB at the last. */
const LONG_EDGES = [2560, 1600];
const JPEG_QUALITY = 0.8;

export async function fitPhoto(photo: Attachment, channel: ChannelKind): Promise<Attachment> {
  let fitted = photo;
  for (const edge of LONG_EDGES) {
    const problem = mediaProblem(channel, { kind: 'image', ...fitted });
    if (problem === null || problem === 'empty') break;
    const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
    const editing = ImageManipulator.manipulate(photo.uri);
    const { width, height } = await editing.renderAsync();
    if (Math.max(width, height) > edge) editing.resize(width > height ? { width: edge } : { height: edge });
    const image = await editing.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const name = `${photo.name.replace(/\.\w+$/, '')}.jpg`;
    fitted = { uri, name, mime_type: 'image/jpeg', size: await sizeOfFile(uri) };
  }
  return fitted;
}
