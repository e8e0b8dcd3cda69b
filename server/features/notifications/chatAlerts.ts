// Makes the stored alerts of one chat match those that its state calls for.
import { isListedFor, type NotificationKind } from '@team-inbox/contract';
import type { NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { AlertSlot } from '../conversations/chatRow';
import {
  type ChatJournal,
  type Occasion,
  unansweredArrivals,
  wasOpenedBy,
} from '../conversations/lifecycle/journal';
import { isStale } from '../conversations/lifecycle/state';
import { excerpt } from '../conversations/messageRows';
import { groupsOf, setGroups } from './groupAlerts';
import { markSeen, raiseAgain, returnedMembers } from './raise';
import { addressKey, toMember, type Wanted, wantedAlerts } from './wantedAlerts';
import { previewOf, worded } from './wording';

/** An alert that has no row yet. */
export interface Raising {
  journal: ChatJournal;
  slot: AlertSlot;
  wanted: Wanted;
  occasion: Occasion | undefined;
  silent: boolean;
}

const STATE_SLOTS = ['call', 'unanswered', 'unopened', 'closing'] as const;

export const SLOT_OF_KIND: Partial<Record<NotificationKind, AlertSlot>> = {
  message: 'call',
  assignment: 'call',
  handoff: 'call',
  payment: 'call',
  unanswered: 'unanswered',
  unopened: 'unopened',
  closing: 'closing',
  summary: 'summary',
};

/** The queue can wait for opening time. */
function waitsForOpening(write: Write, { to, topic }: Wanted): boolean {
  return write.workspace.closed_since !== null && (to.audience === 'pool' || topic === 'closing');
}

/** A hand-over's note, or else what the customer last wrote. */
function previewFor(
  journal: ChatJournal,
  slot: AlertSlot,
  note: string | undefined,
): Partial<NotificationRow> {
  if (note || slot !== 'call') return { body: excerpt(note ?? ''), message_id: null };
  const arrived = unansweredArrivals(journal).at(-1)?.message;
  if (arrived)
    return { body: previewOf({ ...arrived, deleted: arrived.meta.deleted }), message_id: arrived.id };
  const { preview } = journal.chat;
  return preview?.direction === 'in' ? { body: previewOf(preview), message_id: preview.message_id } : {};
}

export function singleAlertFields(write: Write, { journal, slot, wanted, silent }: Raising) {
  const { chat } = journal;
  const { to, topic, actor_id, about_id, seen_by, note } = wanted;
  const { member_id, audience, department_id, except_id } = to;
  const count = (slot === 'call' && chat.news?.messages) || 1;
  const { kind, title } = worded(
    write,
    { topic, actor_id, about_id, department_id, count },
    chat.contact.name,
  );
  return {
    member_id,
    audience,
    department_id,
    except_id,
    channel_id: chat.channel_id,
    topic,
    kind,
    title,
    actor_id,
    about_id,
    count,
    seen_by: audience ? seen_by : [],
    silent,
    ...previewFor(journal, slot, note),
  } satisfies Partial<NotificationRow>;
}

function matchSlot(
  write: Write,
  journal: ChatJournal,
  slot: (typeof STATE_SLOTS)[number],
  wanted: Wanted | undefined,
  rows: NotificationRow[],
): Raising[] {
  const { chat, before, entries } = journal;
  const key = wanted && addressKey(wanted.to);
  const isNews = wanted !== undefined && entries.some(({ order }) => order === wanted.order);
  if (wanted && !isNews && chat.group_alerts?.[slot]) {
    const was = wantedAlerts({ ...before, channel_id: chat.channel_id }, write.workspace.routing)[slot];
    if (was?.order === wanted.order && addressKey(was.to) === key) return [];
  }
  setGroups(write, chat, slot, []);

  const occasion = entries.findLast((entry) => entry.occasion || entry.order === wanted?.order)?.occasion;
  const isSummarised = slot === 'call' && returnedMembers(write).has(wanted?.to.member_id ?? '');
  const joinsSummary = isSummarised && !chat.hand_over?.note && (!chat.hand_over || chat.hand_over.in_bulk);
  const kept = joinsSummary ? undefined : rows.find((row) => addressKey(row) === key);
  for (const row of rows) if (row !== kept) write.delete(notifications, row);
  if (!wanted) return [];
  if (joinsSummary) return [{ ...summary(journal), slot }];

  const isOld = !isNews && (isStale(chat) || entries.some(({ event }) => event.type === 'undone'));
  const raising = {
    journal,
    slot,
    wanted,
    occasion,
    silent: isOld || isSummarised || waitsForOpening(write, wanted),
  };
  if (!kept) return [isSummarised ? { ...raising, occasion: undefined } : raising];
  if (isNews && !isSummarised) raiseAgain(write, kept, singleAlertFields(write, raising));
  else if (kept.audience && `${kept.seen_by}` !== `${wanted.seen_by}`) {
    write.update(notifications, kept, { seen_by: wanted.seen_by });
  }
  return [];
}

const RETURN: Occasion = { continuing: false };
const UNSIGNED = { order: 0, seen_by: [], actor_id: null, about_id: null, note: undefined };

function summary(journal: ChatJournal): Raising {
  const wanted: Wanted = { ...UNSIGNED, to: toMember(journal.chat.assignee_id), topic: 'summary' };
  return { journal, slot: 'summary', wanted, occasion: RETURN, silent: false };
}

/** The summary on return says how many need a reply, which neither looking nor another message changes. */
function matchSummary(write: Write, journal: ChatJournal): Raising[] {
  const { chat, before } = journal;
  const isBack = returnedMembers(write).has(chat.assignee_id ?? '');
  if (isBack || !chat.wait || chat.assignee_id !== before.assignee_id) setGroups(write, chat, 'summary', []);
  return isBack && chat.wait ? [summary(journal)] : [];
}

/** Only where a chat ends up counts: someone who held it for part of one write is not told. */
function matchMovedAway(write: Write, journal: ChatJournal, rows: NotificationRow[]): Raising[] {
  const { chat, before, entries } = journal;
  const isOver = ({ member_id }: NotificationRow): boolean =>
    member_id === chat.assignee_id || wasOpenedBy(journal, member_id);
  for (const row of rows) if (row.kind === 'moved_away' && isOver(row)) write.delete(notifications, row);
  if (groupsOf(write, chat, 'moved_away').some(isOver)) setGroups(write, chat, 'moved_away', []);

  const loser = write.members.get(before.assignee_id ?? '');
  if (loser?.status !== 'active' || loser.id === chat.assignee_id) return [];
  const { event, occasion } = entries.findLast((entry) => entry.before.assignee_id === loser.id) ?? {};
  if (event?.type === 'undone' || (event?.type === 'moved' && event.by === loser.id)) return [];
  setGroups(write, chat, 'moved_away', []);
  const wanted: Wanted = {
    ...UNSIGNED,
    ...(event?.type === 'moved' && { actor_id: event.by, note: event.note ?? undefined }),
    to: toMember(loser.id),
    topic: 'movedAway',
    about_id: chat.assignee_id,
  };
  return [{ journal, slot: 'moved_away', wanted, occasion, silent: false }];
}

/** `rows` are the chat's own. Returns the alerts that are still to be raised. */
export function matchChatAlerts(write: Write, journal: ChatJournal, rows: NotificationRow[]): Raising[] {
  const wanted = wantedAlerts(journal.chat, write.workspace.routing);
  for (const row of rows) {
    const clearsOnOpening =
      !SLOT_OF_KIND[row.kind] && row.kind !== 'send_failed' && row.kind !== 'moved_away';
    if (clearsOnOpening) clearForOpeners(write, journal, row);
  }
  return [
    ...STATE_SLOTS.flatMap((slot) => {
      const stored = rows.filter(({ kind }) => SLOT_OF_KIND[kind] === slot);
      const isIdle = !wanted[slot] && stored.length === 0 && !journal.chat.group_alerts;
      return isIdle ? [] : matchSlot(write, journal, slot, wanted[slot], stored);
    }),
    ...matchSummary(write, journal),
    ...matchMovedAway(write, journal, rows),
  ];
}

function clearForOpeners(write: Write, { entries }: ChatJournal, row: NotificationRow): void {
  for (const { event } of entries) {
    const opener = event.type === 'seen' && event.opened && write.members.get(event.by);
    if (opener && isListedFor(row, opener, write.team)) markSeen(write, row, opener.id);
  }
}
