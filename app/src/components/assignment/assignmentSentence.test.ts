// Every reason reads as a sentence, here to Ana.
import { AssignmentReason } from '@team-inbox/contract';
import { aMember, byId } from '../../stores/testing/records';
import { assignmentSentence } from './assignmentSentence';

const members = byId(aMember('Ana'), aMember('Ben'), aMember('Cy'));
const NOBODY_PASSED = { at_limit: 0, on_break: 0, off: 0, had_it: 0 };

const say = (reason, by_id, from_member_id, member_id, rest = {}) =>
  assignmentSentence(
    { conversation_id: 'chat', reason, by_id, from_member_id, member_id, ...rest },
    members,
    'Ana',
    [{ id: 'billing', name: 'Billing' }],
  );

const MOVES = [
  ['manual', 'Ben', null, 'Ana', 'Ben assigned this chat to you'],
  ['manual', 'Ana', 'Ana', 'Ben', 'You handed this chat to Ben'],
  ['manual', 'Cy', 'Ana', 'Ben', 'Cy moved this chat from you to Ben'],
  ['taken', 'Ana', null, 'Ana', 'You took this chat'],
  ['taken', 'Ben', 'Ana', 'Ben', 'Ben took this chat over from you'],
  ['replied', 'Ben', null, 'Ben', 'Ben took this chat by replying'],
  ['released', 'Ben', 'Ben', null, 'Ben returned this chat to the queue'],
  ['released', 'Cy', 'Ben', null, 'Cy moved this chat from Ben back to the queue'],
  ['undone', 'Ana', 'Ben', null, 'You undid the move, so this chat went back to the queue'],
  ['round_robin', null, null, 'Ben', 'Routing assigned this chat to Ben'],
  ['contact_assignee', null, null, 'Ana', 'Routing assigned this chat to you'],
  ['assignee_off', null, 'Cy', 'Ben', 'This chat went to Ben because Cy was off'],
  ['assignee_off', null, 'Ana', 'Ben', 'This chat went to Ben because you were off'],
  ['assignee_busy', null, 'Cy', 'Ben', 'The customer came back and went to Ben because Cy was busy'],
  [
    'unanswered',
    null,
    'Cy',
    'Ben',
    'Routing moved this chat from Cy to Ben because it was not answered in time',
  ],
  ['member_removed', 'Ana', 'unknown', null, 'A former member left the team, so this chat went to the queue'],
  ['bot_handoff', null, 'Ben', null, 'The bot handed this chat to the team'],
];

test.each(MOVES)('%s by %s, from %s to %s', (reason, by, from, to, sentence) => {
  expect(say(reason, by, from, to)).toBe(sentence);
});

test('no reason is left out above', () => {
  expect(new Set(MOVES.map(([reason]) => reason))).toEqual(new Set(AssignmentReason.options));
});

test('a routed move says why, naming only the causes that passed someone over', () => {
  const explanation = {
    why: 'oldest_turn',
    passed_over: { ...NOBODY_PASSED, at_limit: 3, off: 7, not_responding: 1 },
  };
  expect(say('round_robin', null, null, 'Ben', { explanation })).toBe(
    'Routing assigned this chat to Ben. Next in turn. Passed over: 3 at their limit, 7 off, 1 not responding.',
  );
});

test.each([
  ['manual', 'Ana', 'Ana', null, 'billing', 'You handed this chat to Billing'],
  ['manual', 'Ana', null, null, 'deleted', 'You handed this chat to a former department'],
  ['bot_handoff', null, null, null, 'billing', 'The bot handed this chat to Billing'],
  ['bot_handoff', null, null, null, null, 'The bot handed this chat to the team'],
  ['round_robin', null, null, 'Ben', 'billing', 'Routing assigned this chat to Ben in Billing'],
  ['manual', 'Cy', 'Ben', 'Ben', 'billing', 'Cy put this chat in Billing'],
  ['taken', 'Ben', 'Ben', 'Ben', null, 'Ben took this chat out of its department'],
])('%s by %s, from %s to %s in %s', (reason, by, from, to, department_id, sentence) => {
  expect(say(reason, by, from, to, { department_id })).toBe(sentence);
});

test('a contact’s move speaks of the usual person', () => {
  const ofContact = { conversation_id: null };
  expect(say('manual', 'Ben', null, 'Ana', ofContact)).toBe('Ben made you the usual person');
  expect(say('released', 'Ben', 'Cy', null, ofContact)).toBe('Ben cleared the usual person');
});

test('a name is shown as it was typed', () => {
  const odd = byId(aMember('x', { display_name: '{{to}} $t(common.save) <b>' }), aMember('Ben'));
  const move = {
    conversation_id: 'chat',
    reason: 'manual',
    by_id: 'x',
    from_member_id: null,
    member_id: 'Ben',
  };
  expect(assignmentSentence(move, odd, 'Ana')).toBe('{{to}} $t(common.save) <b> assigned this chat to Ben');
});
