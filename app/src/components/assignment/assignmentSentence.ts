// A row of assignment history as a plain sentence, with the router's explanation.
import type { Assignment, Department, Member, PassedOver } from '@team-inbox/contract';
import { t } from '../../locales';
import { formatNumber } from '../../utils/format';

type Members = ReadonlyMap<string, Pick<Member, 'display_name'>>;

const CAUSES = ['at_limit', 'on_break', 'off', 'not_responding', 'had_it'] as const;

/** "3 at their limit, 2 on break, 7 off", or nothing. */
export function passedOverText(passedOver: PassedOver): string {
  return CAUSES.filter((cause) => passedOver[cause])
    .map((cause) => t(`assignment.passedOver.${cause}`, { number: formatNumber(passedOver[cause] ?? 0) }))
    .join(', ');
}

function contactWording({ reason, member_id, by_id }: Assignment) {
  if (reason === 'member_removed') return member_id ? 'usualRemoved' : 'usualRemovedToNobody';
  if (member_id === null) return 'usualCleared';
  return member_id === by_id ? 'usualTaken' : 'usualSet';
}

/** For a move that is about a department rather than a person. */
function departmentWording({ reason, from_member_id, member_id, department_id }: Assignment) {
  if (reason === 'bot_handoff') return department_id ? 'botHandoffTo' : undefined;
  if (reason === 'manual' && member_id === null) return 'toDepartment';
  if (reason === 'round_robin' && department_id) return 'routedIn';
  if (from_member_id !== member_id || reason === 'undone') return undefined;
  return department_id ? 'intoDepartment' : 'outOfDepartment';
}

function chatWording({ reason, from_member_id: from, by_id }: Assignment, myId: string | undefined) {
  switch (reason) {
    case 'manual':
      if (from === null) return 'assigned';
      return from === by_id ? 'handed' : 'moved';
    case 'taken':
      return from === null ? 'taken' : 'takenOver';
    case 'released':
      return from === by_id ? 'released' : 'releasedFrom';
    case 'round_robin':
    case 'contact_assignee':
      return 'routed';
    case 'assignee_off':
      return from === myId ? 'coveredForYou' : 'covered';
    case 'member_removed':
      return 'removed';
    case 'bot_handoff':
      return 'botHandoff';
    case 'assignee_busy':
      return from === myId ? 'busyYou' : 'busy';
    case 'replied':
    case 'undone':
    case 'unanswered':
      return reason;
  }
}

/** What happened, in one sentence with no full stop. */
export function moveText(
  assignment: Assignment,
  members: Members,
  myId: string | undefined,
  departments: readonly Department[] = [],
): string {
  const named = (id: string | null, place: '' | 'First' = ''): string =>
    id === myId
      ? t(`assignment.sentence.you${place}`)
      : (members.get(id ?? '')?.display_name ?? t(`assignment.sentence.someone${place}`));
  const { by_id, from_member_id, member_id, conversation_id, department_id } = assignment;
  const wording =
    conversation_id === null
      ? contactWording(assignment)
      : (departmentWording(assignment) ?? chatWording(assignment, myId));
  // Capitalised values open a sentence.
  return t(`assignment.sentence.${wording}`, {
    By: named(by_id, 'First'),
    From: named(from_member_id, 'First'),
    To: named(member_id, 'First'),
    from: named(from_member_id),
    department: departments.find(({ id }) => id === department_id)?.name ?? t('departments.deleted'),
    to: member_id === null ? t('assignment.sentence.queue') : named(member_id),
  });
}

/** Why the router chose this person. Nothing for a move that a person made. */
export function explanationText({ explanation }: Assignment): string | undefined {
  if (!explanation) return undefined;
  const why = t(`assignment.why.${explanation.why}`);
  const causes = passedOverText(explanation.passed_over);
  return causes ? `${why} ${t('assignment.why.passedOver', { causes })}` : why;
}

/** The hand-over note is not part of it. */
export function assignmentSentence(
  assignment: Assignment,
  members: Members,
  myId: string | undefined,
  departments?: readonly Department[],
): string {
  return [moveText(assignment, members, myId, departments), explanationText(assignment)]
    .filter(Boolean)
    .join('. ');
}
