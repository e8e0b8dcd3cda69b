// Who can be given a chat or a contact, and what the history calls a person's move.
import type { AssignmentReason } from '@team-inbox/contract';
import { invalid } from '../../core/errors';
import type { Write } from '../../core/writes/write';

export function checkAssignable(
  write: Write,
  memberId: string | null | undefined,
  field = 'member_id',
): void {
  if (!memberId) return;
  const member = write.members.get(memberId);
  if (member?.status === 'active') return;
  const why = {
    invited: `${member?.display_name} has not joined yet, so cannot be assigned.`,
    removed: `${member?.display_name} has been removed from the team.`,
    unknown: 'That person is not a member of this workspace.',
  };
  throw invalid(why[member?.status ?? 'unknown'], field, 'not_assignable');
}

export function reasonFor(to: string | null, by: string | null): AssignmentReason {
  if (to === null) return 'released';
  return to === by ? 'taken' : 'manual';
}
