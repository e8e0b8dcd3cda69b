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

const COMMA = Buffer.from(',');
const FRAME_END = Buffer.from(']}');

export async function readListener(db: Reader, memberId: string): Promise<Listener> {
  const row = await db.row<Listener['member'] & { routing: Routing }>(sql`
    select members.id, role, status, availability, routing from members join workspaces on workspaces.id = workspace_id
    where members.id = ${memberId}`);
  if (row?.status !== 'active') throw memberRemoved();
  return { member: row, routing: row.routing };
}

export class Frames {
  private readonly encoded: Buffer[];
  private readonly personal: { index: number; to: NonNullable<LoggedEvent['to']> }[];
  private readonly members = new Map<string, Member>();
  private readonly routing: Routing | undefined;
  private readonly built = new Map<string, Buffer>();

  constructor(
    private readonly cursor: number,
    private readonly events: LoggedEvent[],
  ) {
    this.encoded = events.map((event) => Buffer.from(event.json));
    this.personal = events.flatMap(({ to }, index) => (to ? { index, to } : []));
    for (const { type, json } of events) {
      if (type === 'routing.updated') this.routing = JSON.parse(json).data;
      if (type !== 'member.updated') continue;
      const member: Member = JSON.parse(json).data;
      this.members.set(member.id, member);
    }
  }

  /** Also brings `listener` up to date with these events. */
  for(listener: Listener): Buffer {
    listener.member = this.members.get(listener.member.id) ?? listener.member;
    listener.routing = this.routing ?? listener.routing;
    const theirs = this.personal
      .filter(({ to }) => isAddressedTo(to, listener.member, listener.routing))
      .map(({ index }) => index);
    const key = theirs.join();
    const frame = this.built.get(key) ?? this.build(new Set(theirs));
    this.built.set(key, frame);
    return frame;
  }

  private build(theirs: Set<number>): Buffer {
    const parts: Buffer[] = [Buffer.from(`{"cursor":${this.cursor},"events":[`)];
    for (const [index, encoded] of this.encoded.entries()) {
      if (this.events[index]?.to && !theirs.has(index)) continue;
      if (parts.length > 1) parts.push(COMMA);
      parts.push(encoded);
    }
    return Buffer.concat([...parts, FRAME_END]);
  }
}

export function tailFrame({ cursor, events }: LogTail, listener: Listener): Buffer {
  return events
    ? new Frames(cursor, events).for(listener)
    : Buffer.from(JSON.stringify({ cursor, events: [], reload: true }));
}
