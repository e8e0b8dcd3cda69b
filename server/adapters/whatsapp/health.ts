// A number's health and limits, as Meta gives them when asked.
import { type Graph, ignoreRefusal } from '../graph/client';
import { type Fields, fieldsOf, itemsOf, labelOf, numberOf, textOf } from '../graph/loose';
import { SEE_SUPPORT } from '../graph/notices';
import type { AccountProblem, AccountState, ProviderAccount } from '../messaging';

const PAYMENT_CODE = 141006;
const BAN_CODE = 141014;
const NEW_ACCOUNT_LIMIT = 250;

export const BANNED: AccountProblem = {
  code: 'banned',
  message: `Meta has disabled this WhatsApp account. ${SEE_SUPPORT}`,
  stops: 'everything',
};
export const LOW_QUALITY: AccountProblem = {
  code: 'low_quality',
  message:
    'Meta rates this number’s quality as low, because people block or report it. Send fewer marketing messages, or Meta may limit it.',
  stops: 'nothing',
};
const UNPAID: AccountProblem = {
  code: 'payment',
  message:
    'Meta cannot charge this account, so it cannot start chats or send broadcasts. Correct the payment method in WhatsApp Manager.',
  stops: 'new_chats',
};

function sentences(...parts: unknown[]): string {
  return parts.flatMap((part) => labelOf(part, 500) ?? []).join(' ');
}

function blockOf({ error_code, error_description, possible_solution }: Fields): AccountProblem {
  const code = numberOf(error_code);
  if (code === PAYMENT_CODE) return UNPAID;
  if (code === BAN_CODE) return BANNED;
  const message = sentences(
    'Meta has blocked this number.',
    error_description,
    possible_solution ?? SEE_SUPPORT,
  );
  return { code: 'blocked', message, stops: 'everything' };
}

/** An entity that can send may still list errors, which are about calls. */
function problemsOf(entity: Fields): AccountProblem[] {
  const errors = itemsOf(entity.errors);
  if (entity.can_send_message === 'BLOCKED') return (errors.length > 0 ? errors : [{}]).map(blockOf);
  if (entity.can_send_message !== 'LIMITED') return [];
  const reasons = errors.flatMap((error) => [error.error_description, error.possible_solution]);
  const message = sentences('Meta limits this number.', ...[entity.additional_info].flat(), ...reasons);
  return [{ code: 'limited', message, stops: 'nothing' }];
}

function dailyLimitOf(tier: string): number | null | undefined {
  if (tier.endsWith('UNLIMITED')) return null;
  if (tier === 'TIER_NOT_SET') return NEW_ACCOUNT_LIMIT;
  const [, count, thousands] = /^TIER_(\d{1,6})(K?)$/.exec(tier) ?? [];
  return count ? Number(count) * (thousands ? 1000 : 1) : undefined;
}

export async function inspectNumber(graph: Graph, account: ProviderAccount): Promise<AccountState> {
  const read = (fields: string): Promise<Fields> =>
    graph.call(account, { path: [account.externalId], query: { fields } });
  // One field that the credential may not read fails its whole call.
  const [number, { health_status }, limit, sharing, { throughput }] = await Promise.all([
    read('quality_rating'),
    read('health_status').catch(ignoreRefusal),
    read('whatsapp_business_manager_messaging_limit').catch(ignoreRefusal),
    read('is_on_biz_app').catch(ignoreRefusal),
    read('throughput').catch(ignoreRefusal),
  ]);
  const health = fieldsOf(health_status);
  const ofEntities = itemsOf(health.entities).flatMap(problemsOf);
  const unshared = fieldsOf(throughput).level === 'HIGH' ? 1000 : 80;
  return {
    problems: [
      ...(ofEntities.length > 0 ? ofEntities : problemsOf(health)),
      ...(number.quality_rating === 'RED' ? [LOW_QUALITY] : []),
    ],
    daily_limit: dailyLimitOf(textOf(limit.whatsapp_business_manager_messaging_limit)),
    messages_per_second: sharing.is_on_biz_app === true ? 20 : unshared,
  };
}
