// Who has had a chat, why, and for how long.
import { api } from '@team-inbox/contract';
import { type ReactNode, useEffect } from 'react';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { t } from '../../locales';
import { Sheet } from '../ui';
import { Timeline } from './Timeline';

interface HistorySheetProps {
  conversationId: string;
  open?: boolean;
  onClose: () => void;
}

export function HistorySheet({ conversationId, ...sheet }: HistorySheetProps): ReactNode {
  return (
    <Sheet {...sheet} title={t('assignment.history.title')}>
      <ChatHistory conversationId={conversationId} />
    </Sheet>
  );
}

function ChatHistory({ conversationId }: { conversationId: string }): ReactNode {
  const history = usePagedCall(
    api.listChatAssignments,
    { params: { id: conversationId }, query: {} },
    { refetchOn: ['assignment.created'] },
  );
  const { items, hasMore, loadMore, loading, error } = history;
  // The server lists the oldest first, so the newest is known only with the last page.
  useEffect(() => {
    if (!error) loadMore();
  }, [error, loadMore]);
  return (
    <Timeline
      source={{
        ...history,
        items: [...items].reverse(),
        loading: loading || (hasMore && !error),
        hasMore: false,
      }}
    />
  );
}
