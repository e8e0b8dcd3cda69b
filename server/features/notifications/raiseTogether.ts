// Raises a write's new alerts. Those of one occasion that say the same to the same people become one.
import { isAdmin, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import { groupBy } from '../../core/groupBy';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { ALARMS } from '../conversations/lifecycle/signals';
import { excerpt } from '../conversations/messageRows';
import { type Raising, singleAlertFields } from './chatAlerts';
import { setGroups } from './groupAlerts';
import { raise } from './raise';
import { type Address, addressKey, toMember } from './wantedAlerts';
import { worded } from './wording';

/** An alert older than this belongs to an earlier run, and adding to it would hide the new one. */
const RUN_MS = MINUTE;

type Alike = [Raising, ...Raising[]];

/** Chats routed to someone who has just come back add to their summary. */
function runKey(topic: string | null, actorId: string | null, to: Address): string {
  return `${topic === 'summary' ? 'assigned' : topic} ${actorId} ${addressKey(to)}`;
}

async function loadRunning(write: Write, raisings: Raising[]): Promise<Map<string, NotificationRow>> {
  const continuing = raisings.filter(({ occasion }) => occasion?.continuing);
  if (continuing.length === 0) return new Map();
  const rows = await write.stored.select(
    notifications,
    sql`(member_id = any(${[...new Set(continuing.map(({ wanted }) => wanted.to.member_id))]}::uuid[])
        or audience is not null and workspace_id = ${write.workspace.id})
      and conversation_id is null and at > ${iso(write.now - RUN_MS)} order by at`,
  );
  return new Map(write.adopt(notifications, rows).map((row) => [runKey(row.topic, row.actor_id, row), row]));
}

function raiseGroup(write: Write, alike: Alike, running: Map<string, NotificationRow>): void {
  const [{ wanted, occasion, silent }] = alike;
  const { to, topic, actor_id, note } = wanted;
  const about_id = alike.every((other) => other.wanted.about_id === wanted.about_id) ? wanted.about_id : null;
  const seen_by = wanted.seen_by.filter((id) => alike.every((other) => other.wanted.seen_by.includes(id)));
  const facts = { ...to, topic, actor_id, about_id, count: 0 };
  const earlier = occasion?.continuing ? running.get(runKey(topic, actor_id, to)) : undefined;
  const alert = earlier
    ? write.update(notifications, earlier, {
        seen_by,
        about_id: earlier.about_id === about_id ? about_id : null,
      })
    : raise(write, null, { ...facts, ...worded(write, facts), body: excerpt(note ?? ''), seen_by, silent });
  for (const {
    journal: { chat },
    slot,
  } of alike) {
    setGroups(write, chat, slot, [...(chat.group_alerts?.[slot] ?? []), alert.id]);
  }
}

/** Escalations about several people's chats: the admins get one for them all, and each assignee or pool its own. */
function shares(write: Write, raising: Raising): Raising[] {
  const { to } = raising.wanted;
  const assignee = write.members.get(to.member_id ?? '');
  const addresses: Address[] = [
    ...(to.audience === 'pool' ? [] : [toMember(null, 'admins')]),
    ...(to.audience === 'admins' ? [] : [{ ...to, audience: 'pool' as const, except_id: null }]),
    ...(assignee && !isAdmin(assignee) ? [toMember(assignee.id)] : []),
  ];
  return addresses.map((share) => ({ ...raising, wanted: { ...raising.wanted, to: share } }));
}

function byAddress(raisings: Raising[]): Alike[] {
  return [...groupBy(raisings, ({ wanted }) => addressKey(wanted.to)).values()];
}

function raiseAlike(write: Write, alike: Alike, running: Map<string, NotificationRow>): void {
  const [{ slot, wanted, occasion }] = alike;
  const groups = byAddress(alike);
  const isShared = groups.length > 1 && ALARMS.some((alarm) => alarm === slot);
  for (const group of isShared ? byAddress(alike.flatMap((raising) => shares(write, raising))) : groups) {
    const [first] = group;
    const isAlone = group.length === 1 && !isShared && !occasion?.continuing && wanted.topic !== 'summary';
    if (isAlone) raise(write, first.journal.chat, singleAlertFields(write, first));
    else raiseGroup(write, group, running);
  }
}

export async function raiseTogether(write: Write, raisings: Raising[]): Promise<void> {
  const running = await loadRunning(write, raisings);
  for (const [occasion, together] of groupBy(raisings, (raising) => raising.occasion)) {
    const alikes = groupBy(together, (raising) => {
      const { topic, actor_id, note } = raising.wanted;
      return occasion ? `${topic} ${actor_id} ${raising.silent} ${note}` : raising;
    });
    for (const alike of alikes.values()) raiseAlike(write, alike, running);
  }
}
