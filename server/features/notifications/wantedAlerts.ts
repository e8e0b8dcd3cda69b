// The alerts that a chat should have, worked out from its state alone. It is pure.
import type { Addressing, Routing } from '@team-inbox/contract';
import type { Alarm, ChatState, NewsCause, Signal } from '../conversations/lifecycle/state';
import type { Topic } from './wording';

export type Address = Required<Addressing>;

export interface Wanted extends Signal {
  to: Address;
  topic: Topic;
  actor_id: string | null;
  /** Whom the title names besides the actor. */
  about_id: string | null;
  note: string | undefined;
}

type Chat = ChatState & { channel_id: string };

const TOPICS: Record<NewsCause, { held: Topic; queued: Topic }> = {
  message: { held: 'message', queued: 'message' },
  moved: { held: 'assigned', queued: 'returned' },
  cover: { held: 'waiting', queued: 'cover' },
  handoff: { held: 'handoff', queued: 'handoff' },
  woke: { held: 'woke', queued: 'woke' },
  flagged: { held: 'waiting', queued: 'waiting' },
  paid: { held: 'paid', queued: 'paid' },
  resumed: { held: 'waiting', queued: 'returned' },
};

export function toMember(member_id: string | null, audience: 'admins' | null = null): Address {
  return { member_id, audience, channel_id: null, department_id: null, except_id: null };
}

function toPool({ channel_id, department_id }: Chat, except_id: string | null): Address {
  return {
    member_id: null,
    audience: 'pool',
    channel_id: department_id ? null : channel_id,
    department_id,
    except_id,
  };
}

export function addressKey({ member_id, audience, channel_id, department_id, except_id }: Address): string {
  const pool = audience === null || audience === 'admins' ? '' : (department_id ?? channel_id);
  return `${member_id} ${audience} ${pool} ${except_id}`;
}

function about(chat: Chat, { order, seen_by }: Signal, to: Address, topic: Topic): Wanted {
  const { hand_over, assignee_id } = chat;
  const actor_id = hand_over?.note ? hand_over.by : null;
  return { order, seen_by, to, topic, actor_id, about_id: assignee_id, note: hand_over?.note };
}

/** The one that asks for an answer: of the pool if the chat is queued, and otherwise of its assignee. */
function call(chat: Chat, routing: Routing): Wanted | undefined {
  const { news, wait, hand_over, assignee_id, queued, routed } = chat;
  if (!news) return undefined;
  // The router is about to place a resting chat, and will tell whoever gets it.
  if (queued ? routing.enabled && wait?.rest_until : !assignee_id || news.seen_by.includes(assignee_id))
    return undefined;
  const to = queued ? toPool(chat, wait?.put_by ?? null) : toMember(assignee_id);
  const wanted = about(chat, news, to, TOPICS[news.cause][queued ? 'queued' : 'held']);
  const isLasting = hand_over && (!hand_over.in_bulk || hand_over.note) && !(queued && assignee_id);
  if (!isLasting) return { ...wanted, actor_id: wanted.actor_id ?? news.by ?? null };
  return { ...wanted, actor_id: hand_over.by, topic: queued ? 'returned' : routed ? 'passedOn' : 'assigned' };
}

function alarm(chat: Chat, which: Alarm): Wanted | undefined {
  const signal = chat.wait?.alarms?.[which];
  if (!signal || signal === 'over' || chat.wait_stage === 'lapsed') return undefined;
  if (which === 'unopened') return about(chat, signal, toPool(chat, chat.assignee_id), which);
  const isPools = which === 'closing' && chat.queued;
  const to: Address = isPools
    ? { ...toPool(chat, null), audience: 'pool_and_admins' }
    : toMember(chat.assignee_id, 'admins');
  return about(chat, signal, to, which);
}

/** Someone whom a later alert about the chat reaches has no need of this one. */
function unlessReplaced(wanted: Wanted | undefined, others: (Wanted | undefined)[]): Wanted | undefined {
  if (!wanted) return undefined;
  const { member_id, audience } = wanted.to;
  const later = others.flatMap((other) => (other && other.order > wanted.order ? other.to : []));
  const hasMember = later.some((to) => to.member_id === member_id);
  const hasAudience = later.some((to) => to.audience === audience || to.audience === 'pool_and_admins');
  if ((!member_id || hasMember) && (!audience || hasAudience)) return undefined;
  return member_id && hasMember
    ? { ...wanted, seen_by: [...new Set([...wanted.seen_by, member_id])] }
    : wanted;
}

export function wantedAlerts(chat: Chat, routing: Routing): Partial<Record<'call' | Alarm, Wanted>> {
  if (!chat.wait?.alarms) return { call: call(chat, routing) };
  const all = [call(chat, routing), alarm(chat, 'unanswered'), alarm(chat, 'closing')];
  const [first, unanswered, closing] = all.map((wanted) => unlessReplaced(wanted, all));
  return { call: first, unanswered, closing, unopened: alarm(chat, 'unopened') };
}
