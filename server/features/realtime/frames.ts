// Builds the frame that one member gets from a run of events. Members who get the same events share one buffer.
import { isAddressedTo, type Member, type Routing } from '@team-inbox/contract';
import { type Reader, sql } from '../../core/database/reader';
import { memberRemoved } from '../../core/errors';
import type { LoggedEvent, LogTail } from '../../core/eventLog';

/** What decides which notifications reach a member. */
export interface Listener {
  member: Pick<Member, 'id' | 'role' | 'status' | 'availability'>;
  routing: Routing;
}

const FRAME_END = Buffer.from(']}');

export async function readListener(db: Reader, memberId: string): Promise<Listener> {
  const row = await db.row<Listener['member'] & { routing: Routing }>(sql`
    select members.id, role, status, availability, routing from members join workspaces on workspaces.id = workspace_id
    where members.id = ${memberId}`);
  if (row?.status !== 'active') throw memberRemoved();
  return { member: row, routing: row.routing };
}

export class Frames {
  /** Each is one addressed event, or a run of those that everyone gets. All start with a comma. */
  private readonly pieces: { to: LoggedEvent['to']; bytes: Buffer }[];
  private readonly members = new Map<string, Member>();
  private readonly routing: Routing | undefined;
  private readonly built = new Map<string, Buffer>();

  constructor(
    private readonly cursor: number,
    events: LoggedEvent[],
  ) {
    const runs: Pick<LoggedEvent, 'to' | 'json'>[] = [];
    for (const { type, to, json } of events) {
      const last = runs.at(-1);
      if (last && !last.to && !to) last.json += `,${json}`;
      else runs.push({ to, json: `,${json}` });
      if (type === 'routing.updated') this.routing = JSON.parse(json).data;
      if (type !== 'member.updated') continue;
      const member: Member = JSON.parse(json).data;
      this.members.set(member.id, member);
    }
    this.pieces = runs.map(({ to, json }) => ({ to, bytes: Buffer.from(json) }));
  }

  /** Also brings `listener` up to date with these events. */
  for(listener: Listener): Buffer {
    listener.member = this.members.get(listener.member.id) ?? listener.member;
    listener.routing = this.routing ?? listener.routing;
    const theirs: Buffer[] = [];
    let key = '';
    for (const [index, { to, bytes }] of this.pieces.entries()) {
      if (to && !isAddressedTo(to, to.reach ?? 'available', listener.member, listener.routing)) continue;
      theirs.push(bytes);
      key += `${index},`;
    }
    const frame = this.built.get(key) ?? this.build(theirs);
    this.built.set(key, frame);
    return frame;
  }

  private build([first, ...rest]: Buffer[]): Buffer {
    const start = Buffer.from(`{"cursor":${this.cursor},"events":[`);
    return Buffer.concat(first ? [start, first.subarray(1), ...rest, FRAME_END] : [start, FRAME_END]);
  }
}

export function tailFrame({ cursor, events }: LogTail, listener: Listener): Buffer {
  return events
    ? new Frames(cursor, events).for(listener)
    : Buffer.from(JSON.stringify({ cursor, events: [], reload: true }));
}
