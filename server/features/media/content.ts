// What a file really is, and how large it may be.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { canonicalMediaType, type MediaKind } from '@team-inbox/contract';
import { fileTypeFromBuffer } from 'file-type';
import { isBinaryFile } from 'isbinaryfile';
import type { FileStore } from '../../adapters/types';

const OPENING_BYTES = 64 * 1024;

/** Containers that several formats share, where only the sender can say which one it is. */
const SHARED_CONTAINERS: [detected: RegExp, declared: RegExp][] = [
  [/^application\/zip$/, /^application\/vnd\.openxmlformats-/],
  [/^application\/x-cfb$/, /^application\/(msword|vnd\.ms-)/],
  [/^(|text\/.*|application\/xml)$/, /^text\/plain$/],
];

export async function realType(
  files: FileStore,
  file: { workspace_id: string; id: string; kind: MediaKind; mime_type: string },
): Promise<string> {
  const opening = await buffer(files.open(file.workspace_id, file.id, { start: 0, end: OPENING_BYTES - 1 }));
  const found = await fileTypeFromBuffer(opening).catch(() => undefined);
  const detected = canonicalMediaType(found?.mime ?? '');
  const declared = canonicalMediaType(file.mime_type);
  // Some signatures are ordinary words: BM opens a bitmap, and GIF a picture.
  if (declared === 'text/plain' && !(await isBinaryFile(opening))) return declared;
  // Recorders write sound into the same MP4 container as video.
  if (file.kind === 'audio' && detected === 'video/mp4') return 'audio/mp4';
  const isShared = SHARED_CONTAINERS.some(
    ([container, format]) => container.test(detected) && format.test(declared),
  );
  return isShared ? declared : detected;
}

/** Fails with `tooLarge` as soon as the content passes `maxBytes`. */
export function limited(content: Readable, maxBytes: number, tooLarge: Error): Readable {
  // The content may fail before anything reads it; reading then reports the failure.
  content.on('error', () => {});
  async function* chunks(): AsyncGenerator<Buffer> {
    let size = 0;
    for await (const chunk of content) {
      size += chunk.length;
      if (size > maxBytes) throw tooLarge;
      yield chunk;
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
