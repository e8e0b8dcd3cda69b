// When a message may go out, what it may hold, and how its state moves.
import { LIMITS } from '../limits';
import type { ChannelKind } from '../records/channels';
import type { MediaKind, Message, MessageStatus } from '../records/messages';

export function windowClosesAt(lastInboundAt: string | null): number {
  return lastInboundAt === null ? 0 : Date.parse(lastInboundAt) + LIMITS.windowMs;
}

export function isWindowOpen(lastInboundAt: string | null, now: number): boolean {
  return now < windowClosesAt(lastInboundAt);
}

export function scheduleProblem(sendAt: number, now: number): 'too_soon' | 'too_far' | null {
  if (sendAt - now < LIMITS.scheduleMinMs) return 'too_soon';
  return sendAt - now > LIMITS.scheduleMaxMs ? 'too_far' : null;
}

type Delivery = Pick<Message, 'status' | 'reached'>;
export type ReportedStatus = 'sent' | 'delivered' | 'read' | 'failed';

const PROGRESS: readonly MessageStatus[] = ['scheduled', 'queued', 'sent', 'delivered', 'read'];

export function hasReached(message: Pick<Message, 'reached'>, status: MessageStatus): boolean {
  return PROGRESS.indexOf(message.reached) >= PROGRESS.indexOf(status);
}

/** Never backwards. A failure may follow anything, and only word of arrival replaces it. */
export function advanceDelivery(current: Delivery, reported: ReportedStatus): Delivery {
  if (reported === 'failed') return { status: 'failed', reached: current.reached };
  const reached = hasReached(current, reported) ? current.reached : reported;
  return { status: current.status === 'failed' && reported === 'sent' ? 'failed' : reached, reached };
}

/** The channel's limit if `body` is over it. Instagram counts bytes, the others characters. */
export function exceededTextLimit(
  channel: ChannelKind,
  body: string,
  isCaption: boolean,
): { max: number; unit: 'characters' | 'bytes' } | null {
  if (channel === 'instagram') {
    return new TextEncoder().encode(body).length > 1000 ? { max: 1000, unit: 'bytes' } : null;
  }
  const whatsappMax = isCaption ? LIMITS.captionChars : LIMITS.messageChars;
  const max = channel === 'facebook' ? 1999 : whatsappMax;
  return body.length > max ? { max, unit: 'characters' } : null;
}

export const SENDABLE_TYPES: Record<MediaKind, readonly string[]> = {
  image: ['image/jpeg', 'image/png'],
  video: ['video/mp4', 'video/3gpp'],
  audio: ['audio/aac', 'audio/amr', 'audio/mpeg', 'audio/mp4', 'audio/ogg'],
  document: [
    'application/pdf',
    'text/plain',
    'application/msword',
    'application/vnd.ms-excel',
    'application/vnd.ms-powerpoint',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  ],
};

const INSTAGRAM_TYPES: typeof SENDABLE_TYPES = {
  image: SENDABLE_TYPES.image,
  video: ['video/mp4'],
  audio: ['audio/aac', 'audio/mp4', 'audio/wav'],
  document: ['application/pdf'],
};

export function mediaKindOf(mimeType: string): MediaKind {
  return (['image', 'video', 'audio'] as const).find((kind) => mimeType.startsWith(`${kind}/`)) ?? 'document';
}

const TYPE_ALIASES: Record<string, string> = {
  'image/jpg': 'image/jpeg',
  'audio/mp3': 'audio/mpeg',
  'audio/m4a': 'audio/mp4',
  'audio/x-m4a': 'audio/mp4',
  'audio/x-aac': 'audio/aac',
  'audio/x-wav': 'audio/wav',
  'audio/opus': 'audio/ogg',
};

/** Pickers name one format in several ways; this is the name that the provider knows. */
export function canonicalMediaType(mimeType: string): string {
  const bare = mimeType.replace(/;.*/s, '').trim().toLowerCase();
  return Object.hasOwn(TYPE_ALIASES, bare) ? (TYPE_ALIASES[bare] ?? bare) : bare;
}

const MESSENGER_MAX_BYTES = 25 * 1024 * 1024;

export function maxMediaBytes(channel: ChannelKind, kind: MediaKind): number {
  return Math.min(LIMITS.mediaBytes[kind], channel === 'whatsapp' ? Infinity : MESSENGER_MAX_BYTES);
}

export function mediaProblem(
  channel: ChannelKind,
  file: { kind: MediaKind; mime_type: string; size: number },
): 'too_large' | 'wrong_type' | 'empty' | null {
  const types = (channel === 'instagram' ? INSTAGRAM_TYPES : SENDABLE_TYPES)[file.kind];
  if (!types.includes(canonicalMediaType(file.mime_type))) return 'wrong_type';
  if (file.size === 0) return 'empty';
  return file.size > maxMediaBytes(channel, file.kind) ? 'too_large' : null;
}

/** Whether the channel shows words with a file of this kind. */
export function takesCaption(channel: ChannelKind, kind: Message['kind'] | undefined): boolean {
  return channel === 'whatsapp' && kind !== 'audio';
}
