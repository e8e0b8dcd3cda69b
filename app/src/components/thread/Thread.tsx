// A chat's rows, with their menu and viewer, or what stands in for them.
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import type { ComposerHandle } from '../../hooks/chat/useComposer';
import type { ThreadState } from '../../hooks/data/useThread';
import { useUnseen } from '../../hooks/data/useUnread';
import { useConnection, useMyId, useOutgoing } from '../../hooks/selectors';
import { t } from '../../locales';
import { store } from '../../services/client';
import { haptic } from '../../services/haptics';
import { toast } from '../../services/toast';
import { threadRows, type Unread, unsentEntry, type Written, withUnsent } from '../../stores/threadRows';
import { Banner, EmptyState, ErrorState, Skeleton } from '../ui';
import { FileViewer } from './FileViewer';
import { MessageMenu, menuActions } from './MessageMenu';
import { ThreadList } from './ThreadList';
import { type ThreadActions, ThreadActionsContext } from './threadActions';

interface ThreadProps {
  chatId: string;
  contactName: string;
  thread: ThreadState;
  unread: Unread | undefined;
  position: string | undefined;
  composer: RefObject<ComposerHandle | null>;
  sentCount: number;
}

export function Thread({
  chatId,
  contactName,
  thread,
  unread,
  position,
  composer,
  sentCount,
}: ThreadProps): ReactNode {
  const { items, hasOlder, hasNewer, jumpTo } = thread;
  const outgoing = useOutgoing(chatId);
  const myId = useMyId() ?? null;
  const [unseen, noteInView] = useUnseen(chatId);
  const offline = useConnection() === 'offline';
  // Each jump draws a fresh list, which opens at its goal without scrolling past what lies between.
  const [jump, setJump] = useState({ count: 0, goal: position });
  const [menuFor, setMenuFor] = useState<Written | null>(null);
  const [viewed, setViewed] = useState<ShownFile | null>(null);

  const stored = useMemo(
    () => threadRows(items, { hasOlder, hasNewer, unread }),
    [items, hasOlder, hasNewer, unread],
  );
  const rows = useMemo(() => {
    const unsent = hasNewer ? [] : outgoing.map((entry) => unsentEntry(entry, myId));
    return withUnsent(stored, unsent);
  }, [stored, outgoing, myId, hasNewer]);

  const go = useCallback(
    (goal?: string) => {
      const held = store.getState().threads.get(chatId)?.range;
      const isHeld = goal && held && held.from <= goal && goal <= (held.to ?? goal);
      (isHeld ? Promise.resolve() : jumpTo(goal)).then(
        () => setJump(({ count }) => ({ count: count + 1, goal })),
        toast.failure,
      );
    },
    [chatId, jumpTo],
  );
  const lastSent = useRef(sentCount);
  useEffect(() => {
    if (lastSent.current !== sentCount && hasNewer) go();
    lastSent.current = sentCount;
  }, [sentCount, hasNewer, go]);

  const actions = useMemo<ThreadActions>(
    () => ({
      showFile: setViewed,
      quote: (messageId) => composer.current?.quote(messageId),
      goTo: (message) => go(message.position),
      showMenu(entry) {
        if (menuActions(entry, null).length === 0) return;
        haptic('medium');
        setMenuFor(entry);
      },
    }),
    [go, composer],
  );

  function body(): ReactNode {
    if (rows.length > 0 && (thread.loaded || thread.error || items.length === 0)) {
      return (
        <ThreadList
          key={`${jump.count} ${thread.loaded}`}
          rows={rows}
          thread={thread}
          goal={jump.goal}
          startsAtUnread={jump.count === 0}
          unseen={unseen}
          sentCount={sentCount}
          onInView={noteInView}
          onJump={go}
        />
      );
    }
    if (thread.error && !thread.loaded) return <ErrorState error={thread.error} onRetry={thread.retry} />;
    if (!thread.loaded) return <Skeleton rows={4} />;
    const message = t('chat.thread.emptyMessage', { name: contactName });
    return <EmptyState icon={MessageCircle} title={t('chat.thread.empty')} message={message} />;
  }

  return (
    <ThreadActionsContext value={actions}>
      {thread.error && rows.length > 0 && !offline && (
        <Banner
          strip
          tone="warning"
          message={t('chat.thread.moreFailed')}
          action={{ label: t('common.retry'), onPress: thread.retry }}
        />
      )}
      <View
        style={{ flex: 1, minHeight: '20%', overflow: 'hidden' }}
        role="region"
        aria-label={t('chat.thread.label')}
      >
        {body()}
      </View>
      {menuFor && (
        <MessageMenu entry={menuFor} composer={composer.current} onClose={() => setMenuFor(null)} />
      )}
      {viewed && <FileViewer {...viewed} onClose={() => setViewed(null)} />}
    </ThreadActionsContext>
  );
}
