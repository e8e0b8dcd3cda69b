// What Meta's notices about an account have in common.
import { textOf } from './loose';

export const SEE_SUPPORT = 'Meta’s Business Support Home has the details and takes appeals.';

/** One of Meta's constants, such as INVALID_FORMAT, as plain words. */
export function wordsOf(constant: unknown): string {
  return textOf(constant).slice(0, 100).toLowerCase().replaceAll('_', ' ');
}
