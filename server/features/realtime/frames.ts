// Builds the frame that one member gets from a run of events. Members who get the same events share one buffer.
import { isAddressedTo, type Member, type Routing } from '@team-inbox/contract';
import { type Reader, sql } from '../../core/database/reader';
import { memberRemoved } from '../../core/errors';
import type { LoggedEvent, LogTail } from '../../core/eventLog';
import { groupBy } from '../../core/groupBy';

/** What decides which notifications reach a member. */
export interface Listener {
  member: Pick<Member, 'id' | 'role' | 'status' | 'availability'>;
  routing: Routing;
}

const COMMA = Buffer.from(',');
const FRAME_END = Buffer.from(']}');

export async function readListener(db: Reader, memberId: string): Promise<Listener> {
  const row = await db.row<Listener['member'] & { routing: Routing }>(sql`
    select members.id, role, status, availability, routing from members join workspaces on workspaces.id = workspace_id
    where members.id = ${memberId}`);
  if (row?.status !== 'active') throw memberRemoved();
  return { member: row, routing: row.routing };
}

/** An event that only some members get. */
interface Addressed {
  seq: number;
  to: NonNullable<LoggedEvent['to']>;
  json: Buffer;
  /** Its place among the bytes that everyone gets. */
  offset: number;
}

export class Frames {
  private readonly start: Buffer;
  /** The events that everyone gets, each after a comma. */
  private readonly common: Buffer;
  /** By the one member whom they are for, or under null if they have an audience. */
  private readonly addressed: Map<string | null, Addressed[]>;
  private readonly members = new Map<string, Member>();
  private readonly routing: Routing | undefined;
  private readonly built = new Map<string, Buffer>();

  constructor(cursor: number, events: LoggedEvent[]) {
    const common: Buffer[] = [];
    const addressed: Addressed[] = [];
    let offset = 0;
    for (const { seq, type, to, json } of events) {
      if (to) addressed.push({ seq, to, json, offset });
      else {
        common.push(COMMA, json);
        offset += COMMA.length + json.length;
      }
      if (type === 'routing.updated') this.routing = JSON.parse(String(json)).data;
      if (type !== 'member.updated') continue;
      const member: Member = JSON.parse(String(json)).data;
      this.members.set(member.id, member);
    }
    this.start = Buffer.from(`{"cursor":${cursor},"events":[`);
    this.common = Buffer.concat(common);
    this.addressed = groupBy(addressed, ({ to }) => (to.audience ? null : to.member_id));
  }

  /** Also brings `listener` up to date with these events. */
  for(listener: Listener): Buffer {
    const member = this.members.get(listener.member.id) ?? listener.member;
    const routing = this.routing ?? listener.routing;
    Object.assign(listener, { member, routing });
    const theirs = [...(this.addressed.get(null) ?? []), ...(this.addressed.get(member.id) ?? [])]
      .filter(({ to }) => isAddressedTo(to, to.reach ?? 'available', member, routing))
      .sort((a, b) => a.seq - b.seq);
    const key = theirs.map(({ seq }) => seq).join();
    const frame = this.built.get(key) ?? this.build(theirs);
    this.built.set(key, frame);
    return frame;
  }

  private build(theirs: Addressed[]): Buffer {
    const parts: Buffer[] = [];
    let copied = 0;
    for (const { json, offset } of theirs) {
      if (offset > copied) parts.push(this.common.subarray(copied, offset));
      parts.push(COMMA, json);
      copied = offset;
    }
    const [first, ...rest] = [...parts, this.common.subarray(copied)];
    return Buffer.concat([this.start, first.subarray(1), ...rest, FRAME_END]);
  }
}

export function tailFrame({ cursor, events }: LogTail, listener: Listener): Buffer {
  return events
    ? new Frames(cursor, events).for(listener)
    : Buffer.from(JSON.stringify({ cursor, events: [], reload: true }));
}
