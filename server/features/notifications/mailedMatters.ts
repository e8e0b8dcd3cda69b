// Remembers what each member has been mailed about, so that a wait, an escalation or a mention goes once.
import { sql } from '../../core/database/reader';
import type { MemberRow, NotificationRow } from '../../core/schema/rows';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import type { Signal } from '../conversations/lifecycle/state';
import type { MailItem } from './alertMail';
import { inGroups } from './groupAlerts';

/** Far more than a mail lists. A larger group's other chats go unrecorded. */
const MAX_CHATS = 2000;
/** The upgrade from 0.1.0 gives this order to the news and alarms that it finds. */
const FROM_BEFORE_UPGRADE = 0;

interface Chat extends Pick<ChatRow, 'id' | 'assignment_version' | 'wait' | 'news'> {
  group_alert_ids: string[] | null;
  /** Who has been mailed, by matter. */
  mailed: Record<string, string[]>;
}

/** A chat's alert may be replaced many times in one wait, so the matter is named by the chat's state. */
function matterOf({ id, kind }: NotificationRow, chat: Chat): { matter: string; signal?: Signal | null } {
  if (kind === 'mention') return { matter: id };
  const turn = `${chat.wait?.order ?? ''} ${chat.wait?.resumed_at ?? ''} ${chat.assignment_version}`;
  if (kind !== 'unanswered' && kind !== 'unopened' && kind !== 'closing')
    return { matter: `call ${turn}`, signal: chat.news };
  const alarm = chat.wait?.alarms?.[kind];
  return { matter: `${kind} ${turn}`, signal: alarm === 'over' ? null : alarm };
}

/** Of these alerts' chats, returns those that each member has yet to be mailed about, and records them as mailed. */
export async function claimUnmailed(
  write: Write,
  readers: ReadonlyMap<NotificationRow, readonly MemberRow[]>,
): Promise<(MailItem & { memberId: string })[]> {
  const alerts = [...readers].flatMap(([alert, members]) => (members.length > 0 ? alert : []));
  if (alerts.length === 0) return [];
  const groupIds = alerts.flatMap(({ id, conversation_id }) => (conversation_id ? [] : id));
  const chats = await write.query<Chat>(sql`
    select id, assignment_version, wait, news, group_alert_ids, coalesce(
      (select json_object_agg(matter, member_ids) from mailed_matters where conversation_id = conversations.id), '{}') as mailed
    from conversations where id = any(${alerts.flatMap((alert) => alert.conversation_id ?? [])}::uuid[]
      || array(select id from conversations where ${inGroups(groupIds)} order by waiting_since limit ${MAX_CHATS}))
    order by waiting_since, wait_order`);

  const claims: { conversation_id: string; matter: string; member_ids: string[]; alertId: string }[] = [];
  for (const chat of chats) {
    for (const alert of alerts) {
      if (alert.conversation_id !== chat.id && !chat.group_alert_ids?.includes(alert.id)) continue;
      const { matter, signal } = matterOf(alert, chat);
      if (signal?.order === FROM_BEFORE_UPGRADE) continue;
      const knowing = new Set([...(chat.mailed[matter] ?? []), ...(signal?.seen_by ?? [])]);
      const member_ids = readers.get(alert)?.flatMap(({ id }) => (knowing.has(id) ? [] : id)) ?? [];
      if (member_ids.length === 0) continue;
      chat.mailed[matter] = [...knowing, ...member_ids];
      claims.push({ conversation_id: chat.id, matter, member_ids, alertId: alert.id });
    }
  }
  if (claims.length === 0) return [];
  write.alsoSave(sql`insert into mailed_matters
    select conversation_id, matter, array_agg(member_id), ${write.nowIso}::timestamptz
    from json_populate_recordset(null::mailed_matters, ${JSON.stringify(claims)}), unnest(member_ids) member_id group by 1, 2
    on conflict (conversation_id, matter) do update
      set member_ids = mailed_matters.member_ids || excluded.member_ids, at = excluded.at`);
  await write.save();
  return claims.flatMap(({ conversation_id: chatId, alertId, member_ids }) =>
    member_ids.map((memberId) => ({ memberId, alertId, chatId })),
  );
}
