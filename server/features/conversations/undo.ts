// Takes back a member's own last move or snooze, with the reason for each refusal.
import { LIMITS } from '@team-inbox/contract';
import { conflict, forbidden } from '../../core/errors';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from './chatRow';
import { applyEvent } from './lifecycle/applyEvent';
import type { Occasion } from './lifecycle/journal';
import type { Undo } from './lifecycle/state';

/** Allows for the time that the answer and the tap spend on the network. */
const UNDO_GRACE_MS = 5000;

export function undoLast(
  write: Write,
  chat: ChatRow,
  of: Undo['of'],
  by: string,
  occasion?: Occasion,
): ChatRow {
  const { undo } = chat;
  if (undo?.of !== of)
    throw conflict('undo_expired', 'The chat has changed since, so this cannot be undone.');
  if (undo.by !== by) throw forbidden('Only the person who did it can undo it.');
  if (write.now - Date.parse(undo.at) > LIMITS.undoMs + UNDO_GRACE_MS) {
    throw conflict('undo_expired', 'It is too late to undo.');
  }
  return applyEvent(write, chat, { type: 'undone', by }, occasion);
}
