// Turns any photo that the device can read, HEIC too, into one that the provider takes.
import { type ChannelKind, mediaProblem } from '@team-inbox/contract';
import type { Attachment } from '../stores/slices/outbox';
import { toJpeg } from './jpeg';

/** Tried in turn. Even noise fits 5 MB at the last. */
const LONG_EDGES = [2560, 1600];
const JPEG_QUALITY = 0.8;

export async function fitPhoto(photo: Attachment, channel: ChannelKind): Promise<Attachment> {
  let fitted = photo;
  for (const edge of LONG_EDGES) {
    const problem = mediaProblem(channel, { kind: 'image', ...fitted });
    if (problem === null || problem === 'empty') break;
    const name = `${photo.name.replace(/\.\w+$/, '')}.jpg`;
    fitted = { ...(await toJpeg(photo.uri, edge, JPEG_QUALITY)), name, mime_type: 'image/jpeg' };
  }
  return fitted;
}
