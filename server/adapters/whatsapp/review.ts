// Meta's many template states, reduced to the product's three and a reason.
import type { Template } from '@team-inbox/contract';
import { wordsOf } from '../graph/notices';

export type Review = Pick<Template, 'approval' | 'rejection_reason'>;

const UNUSABLE = new Map([
  ['REJECTED', 'Meta rejected this template.'],
  ['PAUSED', 'Meta has paused this template.'],
  ['DISABLED', 'Meta has disabled this template.'],
  ['PENDING_DELETION', 'This template is being deleted at Meta.'],
  ['DELETED', 'This template was deleted at Meta.'],
  ['LIMIT_EXCEEDED', 'The account has reached its limit of templates.'],
  ['ARCHIVED', 'Meta has archived this template.'],
]);

/** Null for a state that does not say whether the template can be sent. */
export function reviewOf(state: string, explanation: string, reasonCode: string): Review | null {
  if (state === 'APPROVED') return { approval: 'approved', rejection_reason: null };
  if (state === 'PENDING' || state === 'IN_APPEAL') return { approval: 'pending', rejection_reason: null };
  const summary = UNUSABLE.get(state);
  if (!summary) return null;
  const coded = reasonCode && reasonCode !== 'NONE' && `Reason: ${wordsOf(reasonCode)}.`;
  return { approval: 'rejected', rejection_reason: `${summary} ${explanation || coded || ''}`.trim() };
}
