// Meta's warning to a Page, its block, and the lifting of either.
import { type Fields, labelOf } from '../graph/loose';
import { SEE_SUPPORT } from '../graph/notices';
import type { AccountProblem, EventDetail } from '../messaging';

const ACTIONS = new Map<unknown, AccountProblem[]>([
  [
    'warning',
    [{ code: 'violation', message: 'Meta has warned this Page about its policies.', stops: 'nothing' }],
  ],
  ['block', [{ code: 'banned', message: 'Meta has blocked this Page’s messages.', stops: 'everything' }]],
  ['unblock', []],
]);

export function enforcementDetails({ action, reason }: Fields): EventDetail[] {
  const problems = ACTIONS.get(action)?.map((problem) => ({
    ...problem,
    message: [problem.message, labelOf(reason, 500), SEE_SUPPORT].filter(Boolean).join(' '),
  }));
  return problems ? [{ type: 'account', notice: { topic: 'ban', problems }, phone: null }] : [];
}
