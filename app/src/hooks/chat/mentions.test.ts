import { withMentions } from './mentions';

const names = { a: 'Ann', b: 'Ann Lee', c: 'Zoë Müller', d: 'Sam Ito', e: 'Sam Ito', f: '田中' };
const team = Object.entries(names).map(([id, display_name]) => ({ id, display_name }));

test.each([
  ['Ask @Ann Lee, then @Ann.', 'Ask @Ann Lee, then @Ann.', 'ba'],
  ['(@zoe  muller) knows', '(@Zoë Müller) knows', 'c'],
  ['@zoë please', '@Zoë Müller please', 'c'],
  ['＠田中さん', '@田中さん', 'f'],
  ['@Sam Ito', '@Sam Ito', 'de'],
  ['@Sam or @Anna, at bob@ann.example', '@Sam or @Anna, at bob@ann.example', ''],
])('%s', (typed, body, ids) => expect(withMentions(typed, team)).toEqual({ body, mention_ids: [...ids] }));

test('of namesakes, only the one picked is told', () => {
  expect(withMentions('@Sam Ito', team, ['e', 'a']).mention_ids).toEqual(['e']);
});
