// Tells people about chats that came to them or left them: one notification a person for each group of moves.
import { MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import { sql } from '../../core/database/reader';
import type { AssignmentRow, NotificationRow } from '../../core/schema/rows';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { excerpt } from '../conversations/messageRows';
import type { ChatNews, MoveGroup } from '../conversations/news';
import { raise, raiseAgain, returnedMembers } from './raise';
import { recount, setSharedAlert } from './sharedAlerts';
import { chats, previewOf, TITLES } from './wording';

/** A notification older than this belongs to an earlier run, and adding to it would hide the new one. */
const RUN_MS = MINUTE;

interface Telling {
  kind: 'assignment' | 'moved_away';
  memberId: string;
  assignment: AssignmentRow;
  group: MoveGroup | undefined;
  about: ChatNews[];
}

/** Only where a chat ends up counts: someone who held it for part of one write is not told. */
function gather(write: Write, moved: ChatNews[]): Telling[] {
  const groups = new Map<object, Map<string, Telling>>();
  for (const news of moved) {
    const [first, last] = [news.moves[0], news.moves.at(-1)];
    if (!first || !last) continue;
    const { from_member_id: previous } = first.assignment;
    const { member_id: next } = last.assignment;
    const told = [
      { kind: 'assignment', memberId: next, move: last },
      { kind: 'moved_away', memberId: previous === next ? null : previous, move: first },
    ] as const;
    for (const { kind, memberId, move } of told) {
      if (!memberId || memberId === move.assignment.by_id || write.members.get(memberId)?.status !== 'active')
        continue;
      const tellings = groups.get(move.group ?? news) ?? new Map<string, Telling>();
      const telling = tellings.get(kind + memberId) ?? { kind, memberId, ...move, about: [] };
      telling.about.push(news);
      groups.set(move.group ?? news, tellings.set(kind + memberId, telling));
    }
  }
  return [...groups.values()].flatMap((tellings) => [...tellings.values()]);
}

function titleOf(write: Write, { kind, assignment }: Telling, what: string, chat: ChatRow | null): string {
  const nameOf = (id: string | null | undefined): string | null =>
    write.members.get(id ?? '')?.display_name ?? null;
  const by = nameOf(assignment.by_id);
  return kind === 'assignment'
    ? TITLES.assigned(what, by)
    : TITLES.movedAway(what, by, nameOf(chat?.assignee_id));
}

/** Returns the chats whose new assignee was told, and so needs no second alert for the message that brought it. */
export async function alertAboutMoves(write: Write, allNews: ChatNews[]): Promise<Set<ChatNews>> {
  const tellings = gather(write, allNews);
  const continuing = tellings
    .filter((telling) => telling.group?.continuing)
    .map((telling) => telling.memberId);
  const running = continuing.length
    ? write.adopt(
        notifications,
        await write.stored.rows<NotificationRow>(sql`select ${notifications.all} from notifications
          where member_id = any(${continuing}) and conversation_id is null and actor_id is null
            and at > ${iso(write.now - RUN_MS)}`),
      )
    : [];

  for (const telling of tellings) {
    const { kind, memberId, assignment, about, group } = telling;
    const isSystem = assignment.by_id === null;
    const summary = running.find((row) => row.member_id === memberId && row.kind === 'summary');
    if (isSystem && returnedMembers(write).has(memberId)) continue;
    if (group?.continuing && kind === 'assignment' && summary) {
      recount(write, summary, summary.count + about.length);
      for (const { chat } of about) setSharedAlert(write, chat, summary);
      continue;
    }

    const note = excerpt(assignment.note ?? '');
    const common = { kind, member_id: memberId, actor_id: assignment.by_id };
    const only = about.length === 1 && !group?.continuing ? about[0] : undefined;
    if (only) {
      const message = note || kind !== 'assignment' ? undefined : only.arrivals.at(-1)?.message;
      raise(write, only.chat, {
        ...common,
        title: titleOf(write, telling, only.chat.contact.name, only.chat),
        body: message ? previewOf(message) : note,
        message_id: message?.id ?? null,
      });
      continue;
    }
    const earlier =
      group?.continuing && running.find((row) => row.member_id === memberId && row.kind === kind);
    const count = about.length + (earlier ? earlier.count : 0);
    const fields = { ...common, count, title: titleOf(write, telling, chats(count), null), body: note };
    if (earlier) raiseAgain(write, earlier, fields);
    const alert = earlier || raise(write, null, fields);
    if (kind === 'assignment') for (const { chat } of about) setSharedAlert(write, chat, alert);
  }
  const heard = tellings.filter(
    ({ kind, memberId }) => kind === 'assignment' && write.members.get(memberId)?.availability !== 'off',
  );
  return new Set(heard.flatMap((telling) => telling.about));
}
