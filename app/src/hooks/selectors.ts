// Narrow hooks over the store: a component redraws only when what it asked for changes.
import {
  type Channel,
  type Contact,
  type Conversation,
  isAdmin,
  type Member,
  type Message,
  type Notification,
  type OwnMember,
  type QuickReply,
  type Routing,
  type Template,
  type Viewer,
  type Workspace,
} from '@team-inbox/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { store } from '../services/client';
import type { Connection } from '../stores/slices/connection';
import type { Preferences, PushPermission } from '../stores/slices/device';
import type { Outgoing } from '../stores/slices/outbox';
import { quotedMessage } from '../stores/slices/threads';
import type { AppState } from '../stores/state';
import { derived, listedNotifications, shownChat } from '../stores/views';

export { useCounts } from './data/useCounts';

type Id = string | null | undefined;

export function useSelector<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(store, selector);
}

const collator = new Intl.Collator();

function sortedBy<Item>(
  records: (state: AppState) => ReadonlyMap<string, Item>,
  name: (item: Item) => string,
) {
  return derived(
    (state) => [records(state)],
    (held) => [...held.values()].sort((a, b) => collator.compare(name(a), name(b))),
  );
}

const allMembers = sortedBy(
  (state) => state.members,
  (member) => member.display_name,
);
const members = derived(
  (state) => [allMembers(state)],
  (all) => all.filter((member) => member.status !== 'removed'),
);
const channels = sortedBy(
  (state) => state.channels,
  (channel) => channel.created_at,
);
const templates = sortedBy(
  (state) => state.templates,
  (template) => template.name,
);
const quickReplies = sortedBy(
  (state) => state.quickReplies,
  (reply) => reply.shortcut,
);

export const useAccountStatus = (): AppState['accountStatus'] => useSelector((state) => state.accountStatus);
export const useSignedOutReason = (): AppState['signedOutReason'] =>
  useSelector((state) => state.signedOutReason);
export const useEmail = (): string => useSelector((state) => state.email);
export const useServerUrl = (): string => useSelector((state) => state.serverUrl);
export const useMe = (): OwnMember | null => useSelector((state) => state.me);
export const useMyId = (): string | undefined => useSelector((state) => state.me?.id);
export const useIsAdmin = (): boolean => useSelector(({ me }) => me !== null && isAdmin(me));
export const useWorkspace = (): Workspace | null => useSelector((state) => state.workspace);
export const usePushPermission = (): PushPermission => useSelector((state) => state.pushPermission);
export const useConnection = (): Connection => useSelector((state) => state.connection);

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useSelector((state) => state.preferences[name]);
}

export const useDirectoryLoaded = (): boolean => useSelector((state) => state.directoryLoaded);
export const useChannels = (): Channel[] => useSelector(channels);
export const useChannel = (id: Id): Channel | undefined =>
  useSelector((state) => state.channels.get(id ?? ''));
export const useSelectedChannelId = (): string | null => useSelector((state) => state.selectedChannelId);
/** Active and invited members, by name. */
export const useMembers = (): Member[] => useSelector(members);
/** Removed members too. */
export const useMembersById = (): ReadonlyMap<string, Member> => useSelector((state) => state.members);
export const useMember = (id: Id): Member | undefined => useSelector((state) => state.members.get(id ?? ''));
export const useRouting = (): Routing | null => useSelector((state) => state.routing);
export const useTemplates = (): Template[] => useSelector(templates);
export const useQuickReplies = (): QuickReply[] => useSelector(quickReplies);
export const useNotifications = (): Notification[] => useSelector(listedNotifications);
export const useNotificationCount = (): number => useSelector((state) => listedNotifications(state).length);

/** The chat as the member should see it, with changes that are still on their way. */
export function useChat(id: Id): Conversation | undefined {
  return useSelector(useShallow((state) => shownChat(state, id ?? '')));
}

export const useContact = (id: Id): Contact | undefined =>
  useSelector((state) => state.contacts.get(id ?? ''));
/** Whether this contact, chat or channel was deleted while the app was open. */
export const useIsDeleted = (id: Id): boolean => useSelector((state) => state.deleted.has(id ?? ''));

export function useQuotedMessage(chatId: string, messageId: Id): Message | undefined {
  return useSelector((state) => {
    const thread = state.threads.get(chatId);
    return thread && messageId ? quotedMessage(thread, messageId) : undefined;
  });
}

/** Colleagues who have the chat open. */
export function useViewers(chatId: string): Viewer[] {
  return useSelector(
    useShallow(({ presence, me }) =>
      presence?.conversation_id === chatId ? presence.viewers.filter((one) => one.member_id !== me?.id) : [],
    ),
  );
}

export function useOutgoing(chatId: string): Outgoing[] {
  return useSelector(useShallow((state) => state.outbox.filter((entry) => entry.conversation_id === chatId)));
}

/** From 0 to 1 while its file is being uploaded. */
export function useUploadProgress(clientId: string): number | undefined {
  return useSelector((state) => state.uploadProgress.get(clientId));
}
