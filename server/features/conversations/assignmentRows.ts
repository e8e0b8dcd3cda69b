// Adds a row to the assignment history.
import { newId } from '../../core/ids';
import type { AssignmentRow } from '../../core/schema/rows';
import { assignments } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { Move } from './lifecycle/events';

export type MoveCause = Pick<Move, 'by' | 'reason' | 'note' | 'explanation'>;

export function insertAssignment(
  write: Write,
  subject: Pick<
    AssignmentRow,
    'conversation_id' | 'contact_id' | 'from_member_id' | 'member_id' | 'department_id' | 'channel_id'
  >,
  cause: MoveCause,
  position: string = write.position(),
): void {
  write.insert(assignments, {
    id: newId(),
    seq: 0,
    workspace_id: write.workspace.id,
    ...subject,
    by_id: cause.by,
    reason: cause.reason,
    note: cause.note || null,
    explanation: cause.explanation ?? null,
    position,
    at: write.nowIso,
  });
}
