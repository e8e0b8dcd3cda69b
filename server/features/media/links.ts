// A record holds a file's stable path. A link to its bytes is signed, for that one file and for a short time.
import { MINUTE } from '@team-inbox/contract';
import type { Secrets } from '../../core/secrets';

export const LINK_LIFE_MS = 15 * MINUTE;

export function mediaPath(mediaId: string): string {
  return `/media/${mediaId}`;
}

export function signedFilePath(secrets: Secrets, mediaId: string, expiresAt: number): string {
  return `/files/${mediaId}?expires=${expiresAt}&signature=${secrets.sign('file', `${mediaId}:${expiresAt}`)}`;
}

export function isSignedFile(
  secrets: Secrets,
  mediaId: string,
  expiresAt: number,
  signature: string,
): boolean {
  return secrets.isSignature('file', `${mediaId}:${expiresAt}`, signature);
}
