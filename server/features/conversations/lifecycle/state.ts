// The part of a chat that only `transition` may change.
import type { Conversation, Team } from '@team-inbox/contract';

/** Something that people should hear of, and who already has. A later one has a higher `order`. */
export interface Signal {
  order: number;
  seen_by: string[];
  while_closed?: boolean;
}

export type NewsCause = 'message' | 'moved' | 'cover' | 'handoff' | 'woke' | 'flagged' | 'paid' | 'resumed';

export interface News extends Signal {
  cause: NewsCause;
  by?: string;
  /** The customer's messages since anyone last looked. */
  messages: number;
}

export type Alarm = 'unanswered' | 'unopened' | 'closing';

/** Most fields are absent most of the time, which keeps the saved row small. */
export interface Wait {
  since: string;
  /** Names the wait, and breaks ties in `since` by arrival. */
  order: number;
  /** The first unanswered customer message. A wait that the team started has none until the customer writes. */
  asked_at?: string;
  /** A new or returning customer's first wait. */
  is_first?: boolean;
  window_missed?: boolean;
  /** When it came back from a snooze or a bot, neither of which counts towards the unanswered timer. */
  resumed_at?: string;
  /** A person chose to leave it with an assignee who is off. */
  kept?: boolean;
  from_bot?: boolean;
  /** Whoever put it in the queue. */
  put_by?: string;
  rest_until?: string;
  /** Those who gave it up, and until when each is skipped. Null makes them the last choice. */
  skips?: Record<string, string | null>;
  held_by?: string[];
  timer_moves?: number;
  unopened_since?: string;
  /** Each goes off once. It is `over` when its alert is no longer wanted. */
  alarms?: Partial<Record<Alarm, Signal | 'over'>>;
}

export type WaitOutcome = 'replied' | 'bot' | 'no_reply_needed' | 'archived' | 'snoozed' | 'blocked';

/** Kept so that a failed reply, unarchiving, waking or unblocking gives the customer their place back. */
export interface EndedWait extends Wait {
  outcome: WaitOutcome;
  /** Replies that ended the wait. If all fail, it resumes. */
  reply_ids: string[];
}

/** A person's move, until its receiver has seen it. */
export interface HandOver {
  by: string;
  note?: string;
  /** One of many, so its alert need not outlast the wait. */
  in_bulk?: boolean;
}

export type Unread = Pick<Conversation, 'unread_count' | 'unread_from'>;

export interface Undo {
  of: 'move' | 'snooze' | 'clearing' | 'block';
  by: string;
  at: string;
  earlier: Partial<ChatState>;
  unread?: Unread;
}

type PublicState = Pick<
  Conversation,
  | 'status'
  | 'blocked'
  | 'snoozed_until'
  | 'urgent'
  | 'department_id'
  | 'assignee_id'
  | 'assignment_version'
  | 'new_to_assignee'
  | 'handed_over_by'
  | 'last_inbound_at'
  | 'bot_flow_id'
  | 'bot_node_id'
  | 'waiting_since'
  | 'wait_order'
  | 'wait_stage'
  | 'queued'
  | 'is_load'
>;

export interface ChatState extends PublicState {
  assigned_at: string | null;
  /** It is still the router's, so the unanswered timer may move it. */
  routed: boolean;
  /** The router gave it to someone other than the contact's usual person. */
  with_stand_in: boolean;
  /** When a person last answered. */
  last_reply_at: string | null;
  /** Until when that answer makes the chat count as load. */
  busy_until: string | null;
  /** The last message, move or waking. */
  active_at: string | null;
  wait: Wait | null;
  ended_wait: EndedWait | null;
  hand_over: HandOver | null;
  news: News | null;
  undo: Undo | null;
  bot_state: unknown;
}

/** All that a transition may know besides the chat's state and the event. */
export interface Moment {
  now: string;
  /** Higher for every event in the workspace. */
  order: number;
  team: Team;
  isClosed: boolean;
  contactTags: readonly string[];
}

export const NO_BOT = { bot_flow_id: null, bot_node_id: null, bot_state: null } as const;

export const NEW_CHAT_STATE: ChatState = {
  status: 'open',
  blocked: false,
  snoozed_until: null,
  urgent: false,
  department_id: null,
  assignee_id: null,
  assignment_version: 0,
  new_to_assignee: false,
  handed_over_by: [],
  last_inbound_at: null,
  waiting_since: null,
  wait_order: 0,
  wait_stage: null,
  queued: false,
  is_load: false,
  assigned_at: null,
  routed: false,
  with_stand_in: false,
  last_reply_at: null,
  busy_until: null,
  active_at: null,
  wait: null,
  ended_wait: null,
  hand_over: null,
  news: null,
  undo: null,
  ...NO_BOT,
};

export const STATE_FIELDS = Object.keys(NEW_CHAT_STATE) as (keyof ChatState)[];

/** A copy with some fields replaced. An event makes about ten, and naming each field is many times quicker than a spread. */
export function changed(state: ChatState, ...patches: (Partial<ChatState> | undefined)[]): ChatState {
  const copy: ChatState = {
    status: state.status,
    blocked: state.blocked,
    snoozed_until: state.snoozed_until,
    urgent: state.urgent,
    department_id: state.department_id,
    assignee_id: state.assignee_id,
    assignment_version: state.assignment_version,
    new_to_assignee: state.new_to_assignee,
    handed_over_by: state.handed_over_by,
    last_inbound_at: state.last_inbound_at,
    waiting_since: state.waiting_since,
    wait_order: state.wait_order,
    wait_stage: state.wait_stage,
    queued: state.queued,
    is_load: state.is_load,
    assigned_at: state.assigned_at,
    routed: state.routed,
    with_stand_in: state.with_stand_in,
    last_reply_at: state.last_reply_at,
    busy_until: state.busy_until,
    active_at: state.active_at,
    wait: state.wait,
    ended_wait: state.ended_wait,
    hand_over: state.hand_over,
    news: state.news,
    undo: state.undo,
    bot_flow_id: state.bot_flow_id,
    bot_node_id: state.bot_node_id,
    bot_state: state.bot_state,
  };
  return Object.assign(copy, ...patches);
}

/** The values that `state` has where `other` differs from it. */
export function differences(state: ChatState, other: ChatState): Partial<ChatState> {
  const differing: Record<string, unknown> = {};
  for (const field of STATE_FIELDS) if (state[field] !== other[field]) differing[field] = state[field];
  return differing;
}

/** Someone who has been removed counts as off for as long as chats still name them. */
export function isOff(memberId: string | null, { members }: Team): boolean {
  const member = members.get(memberId ?? '');
  return member !== undefined && (member.availability === 'off' || member.status !== 'active');
}

export function awaitsPerson({ wait, bot_flow_id, wait_stage }: ChatState): boolean {
  return wait !== null && bot_flow_id === null && wait_stage !== 'lapsed';
}

export function isStale({ wait_stage }: Pick<ChatState, 'wait_stage'>): boolean {
  return wait_stage === 'stale' || wait_stage === 'lapsed';
}
