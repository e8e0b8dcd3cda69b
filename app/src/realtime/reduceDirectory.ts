// How members, channels, templates, quick replies, routing and notifications change.
import type { Channel, Member, Notification, QuickReply, Routing, Template } from '@team-inbox/contract';
import { isUnchanged, type StateDraft, supersedes } from './stateDraft';

interface Records {
  members: Member;
  channels: Channel;
  templates: Template;
  quickReplies: QuickReply;
  notifications: Notification;
}
type Name = keyof Records;
type Listed = Records[Name];

/** Whole collections as fetched, no earlier than the event numbered `asOf`. */
export type Listing = { [Key in Name]?: Records[Key][] } & { asOf: number };

const NAMES = ['members', 'channels', 'templates', 'quickReplies', 'notifications'] as const;

export function putRecord<Key extends Name>(next: StateDraft, name: Key, record: Records[Key]): void {
  const parents: Partial<Pick<Notification, 'id' | 'channel_id' | 'conversation_id'>> = record;
  if (next.isDeleted(parents.channel_id, parents.conversation_id)) return;
  if (record.seq <= (next.state.deleted.get(record.id) ?? -1)) return;
  const held = next.state[name].get(record.id);
  if (!supersedes(record, held) || isUnchanged(record, held)) return;
  (next.edit(name) as Map<string, Listed>).set(record.id, record);
}

export function putMember(next: StateDraft, member: Member): void {
  putRecord(next, 'members', member);
  const { me } = next.state;
  if (me?.id !== member.id || !supersedes(member, me)) return;
  next.state.me = { ...me, ...member };
}

export function putRouting(next: StateDraft, routing: Routing): void {
  if (!supersedes(routing, next.state.routing)) return;
  next.state.routing = routing;
}

export function putListing(next: StateDraft, listing: Listing): void {
  for (const name of NAMES) {
    const records: Listed[] | undefined = listing[name];
    if (!records) continue;
    const ids = new Set(records.map(({ id }) => id));
    next.removeWhere(name, (held) => held.seq <= listing.asOf && !ids.has(held.id));
    for (const record of records) putRecord(next, name, record);
  }
  if (!listing.channels) return;
  next.state.directoryLoaded = true;
  if (!next.state.channels.has(next.state.selectedChannelId ?? '')) next.state.selectedChannelId = null;
}

/** After a reload the old copies stay on screen, but any fetched copy beats them. */
export function outdateDirectory(next: StateDraft): void {
  const { state } = next;
  for (const name of NAMES) {
    const records = next.edit(name) as Map<string, Listed>;
    for (const [id, record] of records) records.set(id, { ...record, seq: -1 });
  }
  state.routing &&= { ...state.routing, seq: -1 };
  state.me &&= { ...state.me, seq: -1 };
}
