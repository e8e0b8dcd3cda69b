// What can be done to a chat from the list. The swipe, the menu and a screen reader all draw on this.
import type { Conversation } from '@team-inbox/contract';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { isMe } from '../../hooks/assignment/names';
import {
  archiveWithUndo,
  markNeedsReply,
  markNoReplyNeeded,
  setBlocked,
  unarchive,
  wake,
} from '../../hooks/inbox/chatCommands';
import { t } from '../../locales';
import { attention, chats, store } from '../../services/client';
import { toast } from '../../services/toast';
import type { Glyph } from '../ui';

/** The screen's part in a row's actions. */
export interface RowHandlers {
  open(chatId: string, position?: string): void;
  take(chatId: string): void;
  assign(chatId: string): void;
  snooze(chatId: string): void;
  select(chatId: string): void;
  showMenu(chatId: string): void;
}

export interface RowAction {
  name: string;
  label: string;
  icon: Glyph;
  swipe?: boolean;
  onPress(): void;
}

const ACTIONS = {
  take: { icon: Hand, swipe: true },
  assign: { icon: UserPlus, swipe: true },
  noReplyNeeded: { icon: CircleCheck },
  needsReply: { icon: Hourglass },
  snooze: { icon: AlarmClock },
  wake: { icon: AlarmClockOff },
  markUrgent: { icon: Flag },
  clearUrgent: { icon: FlagOff },
  markRead: { icon: MailOpen },
  markReadPrivately: { icon: MailOpen },
  markUnread: { icon: Mail },
  archive: { icon: Archive, swipe: true },
  unarchive: { icon: ArchiveRestore, swipe: true },
  unblock: { icon: ArchiveRestore, swipe: true },
  select: { icon: ListChecks },
};

function actionsOn(chat: Conversation) {
  return (name: keyof typeof ACTIONS, run: (chatId: string) => unknown): RowAction => ({
    ...ACTIONS[name],
    name,
    // Every row lists its actions, and few are ever read.
    get label() {
      return t(`inbox.action.${name}`);
    },
    onPress: () => void run(chat.id),
  });
}

/** Whether the chat needs a reply, and how badly. The chat's own menu has these too. */
export function waitActions(chat: Conversation): RowAction[] {
  const action = actionsOn(chat);
  if (chat.blocked) return [];
  const wait =
    chat.waiting_since === null
      ? action('needsReply', markNeedsReply)
      : action('noReplyNeeded', markNoReplyNeeded);
  const urgency = action(chat.urgent ? 'clearUrgent' : 'markUrgent', (id) =>
    chats.setUrgent(id, !chat.urgent).catch(toast.failure),
  );
  return chat.status === 'open' ? [wait, urgency] : [wait];
}

export function rowActions(chat: Conversation, handlers: RowHandlers): RowAction[] {
  const action = actionsOn(chat);
  if (chat.blocked) return [action('unblock', () => setBlocked(chat.contact, false))];
  const needsCover = chat.queued && !isMe(chat.assignee_id);
  return [
    (chat.assignee_id === null || needsCover) && action('take', handlers.take),
    action('assign', handlers.assign),
    action('snooze', handlers.snooze),
    chat.snoozed_until !== null && action('wake', wake),
    ...waitActions(chat),
    chat.unread_count > 0
      ? action(store.getState().preferences.incognito ? 'markReadPrivately' : 'markRead', attention.markRead)
      : action('markUnread', (id) => chats.markUnread(id).catch(toast.failure)),
    chat.status === 'open' ? action('archive', archiveWithUndo) : action('unarchive', unarchive),
    action('select', handlers.select),
  ].filter((offered) => offered !== false);
}
