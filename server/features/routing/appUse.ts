// When each member last used the app, which tells someone who is slow from someone who is not there.
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { SKIP_DISK_SYNC, sql } from '../../core/database/reader';
import { members } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';

/** A call only notes the time in memory. It is stored once a minute, and before a timer asks. */
export class AppUse {
  private unsaved = new Map<string, number>();
  private recent = new Set<string>();

  constructor(private readonly context: Context) {
    context.http.addHook('preHandler', ({ method, caller }, _reply, done) => {
      if (method !== 'GET' && caller?.member) {
        this.unsaved.set(caller.member.id, context.clock.now());
        this.recent.add(caller.member.id);
      }
      done();
    });
  }

  /** Who has used the app since this was last asked. */
  takeRecent(): string[] {
    const recent = [...this.recent];
    this.recent.clear();
    return recent;
  }

  async save(): Promise<void> {
    const uses = [...this.unsaved];
    if (uses.length === 0) return;
    this.unsaved.clear();
    await this.context.db.rows(sql`insert into member_use
      select id, at from unnest(${uses.map(([id]) => id)}::uuid[], ${uses.map(([, at]) => iso(at))}::timestamptz[]) used(id, at)
        join members using (id)
      where ${SKIP_DISK_SYNC} order by id
      on conflict (member_id) do update set at = greatest(member_use.at, excluded.at)`);
  }
}

/** For chats whose unanswered timer has just run out. */
export async function markNotResponding(write: Write, timedOut: ChatRow[]): Promise<void> {
  const unopened = timedOut.filter((chat) => chat.routed && chat.new_to_assignee);
  if (unopened.length === 0) return;
  const uses = await write.stored.rows<{ member_id: string; at: string }>(
    sql`select member_id, at from member_use where member_id = any(${unopened.map((chat) => chat.assignee_id)})`,
  );
  const usedAt = new Map(uses.map(({ member_id, at }) => [member_id, at]));
  for (const { assignee_id, assigned_at } of unopened) {
    const member = write.members.get(assignee_id ?? '');
    if (!member || member.availability === 'off' || (usedAt.get(member.id) ?? '') > (assigned_at ?? ''))
      continue;
    write.update(members, member, { not_responding: true });
  }
}

export function markResponding(write: Write, memberIds: string[]): void {
  for (const member of memberIds.flatMap((id) => write.members.get(id) ?? [])) {
    write.update(members, member, { not_responding: false });
  }
}
