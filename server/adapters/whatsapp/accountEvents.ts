// What Meta announces about a business account or one of its numbers.
import { type Fields, fieldsOf, itemsOf, phoneOf, timeOf } from '../graph/loose';
import { SEE_SUPPORT, wordsOf } from '../graph/notices';
import type { AccountProblem, EventDetail, HealthTopic } from '../messaging';
import { BANNED, LOW_QUALITY } from './health';

const BAN_AHEAD: AccountProblem = {
  code: 'ban_ahead',
  message: `Meta is about to disable this WhatsApp account. ${SEE_SUPPORT}`,
  stops: 'nothing',
};
const DELETED: AccountProblem = {
  code: 'deleted',
  message: 'This WhatsApp business account was deleted at Meta. Register the number again to use it.',
  stops: 'everything',
};
const OFFBOARDED: AccountProblem = {
  code: 'offboarded',
  message: 'This number was disconnected from Meta’s Cloud API. Reconnect it in the WhatsApp Business app.',
  stops: 'everything',
};

/** By event, or by ban state. */
const NOTICES = new Map<unknown, [HealthTopic, ...AccountProblem[]]>([
  ['DISABLE', ['ban', BANNED]],
  ['SCHEDULE_FOR_DISABLE', ['ban', BAN_AHEAD]],
  ['REINSTATE', ['ban']],
  ['ACCOUNT_DELETED', ['connection', DELETED]],
  ['ACCOUNT_OFFBOARDED', ['connection', OFFBOARDED]],
  ['ACCOUNT_RECONNECTED', ['connection']],
  ['FLAGGED', ['quality', LOW_QUALITY]],
  ['UNFLAGGED', ['quality']],
]);

const RESTRICTIONS = new Map<unknown, [AccountProblem['stops'], string]>([
  ['RESTRICTED_BIZ_INITIATED_MESSAGING', ['new_chats', 'it cannot start chats or send broadcasts']],
  ['RESTRICTED_CUSTOMER_INITIATED_MESSAGING', ['replies', 'it cannot reply to customers']],
]);

function restrictionOf({ restriction_type: type, expiration }: Fields): AccountProblem {
  const [stops, effect] = RESTRICTIONS.get(type) ?? ['nothing', wordsOf(type)];
  const until = timeOf(expiration);
  const end = until ? ` until ${new Date(until).toISOString().slice(0, 10)}` : '';
  const message = `Meta has restricted this account${end}: ${effect}. ${SEE_SUPPORT}`;
  return { code: 'restricted', message, stops, ...(until && { until }) };
}

function noticeOf(value: Fields): [HealthTopic, ...AccountProblem[]] | undefined {
  switch (value.event) {
    case 'DISABLED_UPDATE':
      return NOTICES.get(fieldsOf(value.ban_info).waba_ban_state);
    case 'ACCOUNT_RESTRICTION':
      return ['restriction', ...itemsOf(value.restriction_info).map(restrictionOf)];
    case 'ACCOUNT_VIOLATION': {
      const policy = wordsOf(fieldsOf(value.violation_info).violation_type);
      const message = `Meta found a policy violation on this account${policy && ` (${policy})`}. ${SEE_SUPPORT}`;
      return ['violation', { code: 'violation', message, stops: 'nothing' }];
    }
    default:
      return NOTICES.get(value.event);
  }
}

export function accountDetail(value: Fields): EventDetail {
  const [topic, ...problems] = noticeOf(value) ?? [];
  return {
    type: 'account',
    notice: topic ? { topic, problems } : null,
    phone: phoneOf(value.display_phone_number),
  };
}
