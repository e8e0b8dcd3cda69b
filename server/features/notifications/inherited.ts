// A pool's alert names no members, so a change in the team rewrites none. This tells those who now answer for them.
import { isAddressedTo, reachOf, type Team } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import type { MemberRow } from '../../core/schema/rows';
import { members } from '../../core/schema/tables';
import { perWrite, type Write } from '../../core/writes/write';
import { returnedMembers, toPush } from './raise';
import type { Address } from './wantedAlerts';

/** How many chats to announce to each such member, in one push. */
export const inheritedChats = perWrite(() => new Map<string, number>());

const DECIDING: (keyof MemberRow)[] = ['role', 'status', 'availability', 'not_responding'];

/** Null when nothing that decides who hears an alert has changed. */
function teamBefore(write: Write): Team | null {
  const changed = write
    .changes(members)
    .flatMap(({ row, before }) =>
      before && DECIDING.some((field) => row[field] !== before[field]) ? before : [],
    );
  const { routing } = write.workspaceBefore;
  if (changed.length === 0 && routing === write.workspace.routing) return null;
  return { routing, members: new Map([...write.members, ...changed.map((row) => [row.id, row] as const)]) };
}

export async function announceInherited(write: Write): Promise<void> {
  const { team, workspace } = write;
  const hasOpened = write.workspaceBefore.closed_since !== null && workspace.closed_since === null;
  const before = teamBefore(write) ?? (hasOpened ? team : null);
  if (!before) return;
  const returned = returnedMembers(write);
  const standing = await write.query<Address & { seen_by: string[]; chats: number }>(sql`
    select member_id, audience, channel_id, department_id, except_id, seen_by,
      sum(case when conversation_id is null then count else 1 end) as chats
    from notifications
    where workspace_id = ${workspace.id} and audience is not null or member_id = any(${[...returned]}::uuid[])
    group by 1, 2, 3, 4, 5, 6`);

  const counts = inheritedChats(write);
  for (const alerts of standing) {
    const [reach, reachBefore] = [reachOf(alerts, team), reachOf(alerts, before)];
    const isAudible = alerts.audience === null || workspace.closed_since === null;
    for (const member of alerts.audience
      ? team.members.values()
      : [write.members.get(alerts.member_id ?? '')]) {
      if (!member || !isAddressedTo(alerts, reach, member, team.routing)) continue;
      const wasSilenced = returned.has(member.id) || (hasOpened && alerts.audience !== null);
      const had = isAddressedTo(alerts, reachBefore, before.members.get(member.id) ?? member, before.routing);
      if (had && !wasSilenced) continue;
      const isUnheard = isAudible && !alerts.seen_by.includes(member.id);
      counts.set(member.id, (counts.get(member.id) ?? 0) + (isUnheard ? alerts.chats : 0));
    }
  }
  if (counts.size === 0) return;
  spareThoseAlerted(write, counts);
  write.announce(() => ({ type: 'notifications.inherited', data: { chats: Object.fromEntries(counts) } }));
}

/** One sound is enough to make someone look at their bell. */
function spareThoseAlerted(write: Write, counts: Map<string, number>): void {
  for (const alert of [...toPush(write)].filter(({ silent }) => !silent)) {
    const reach = reachOf(alert, write.team);
    for (const id of alert.audience ? counts.keys() : [alert.member_id ?? '']) {
      const member = counts.has(id) && write.members.get(id);
      if (member && isAddressedTo(alert, reach, member, write.workspace.routing)) counts.set(id, 0);
    }
  }
}
