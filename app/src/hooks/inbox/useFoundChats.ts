// Search: the server's hits, or with no connection the matching chats that are held here.
import { api, type FoundConversation } from '@team-inbox/contract';
import { useEffect, useMemo, useState } from 'react';
import { chatUpdate } from '../../client/answers';
import { store } from '../../services/client';
import { listSelector } from '../../stores/views';
import { filterByWords } from '../../utils/search';
import type { ListSource } from '../data/usePagedCall';
import { usePagedCall } from '../data/usePagedCall';
import { useConnection, useSelectedChannelId } from '../selectors';

const PAUSE_MS = 150;

function heldMatches(typed: string, channel_id: string | undefined): readonly FoundConversation[] {
  const held = listSelector({ channel_id, status: 'any' })(store.getState());
  const isNumber = /^[\d\s+()./-]+$/.test(typed);
  return filterByWords(
    held,
    isNumber ? typed.replace(/\D/g, '').replace(/^0+/, '') : typed,
    ({ contact, preview }) => [contact.name, contact.phone, contact.handle, preview?.body].join(' '),
  );
}

/** Searches the selected channel, archived chats too, whatever the tab and filters. `q` is what was asked for. */
export function useFoundChats(typed: string): ListSource<FoundConversation> & { q: string } {
  const channel_id = useSelectedChannelId() ?? undefined;
  const offline = useConnection() === 'offline';
  const [q, setQ] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const found = usePagedCall(api.listConversations, q && !offline ? { query: { q, channel_id } } : null, {
    keepPrevious: true,
    toUpdate: chatUpdate,
    refetchOn: ['contact.deleted', 'channel.deleted'],
  });
  const held = useMemo(() => (offline ? heldMatches(typed, channel_id) : []), [offline, typed, channel_id]);
  return offline ? { items: held, q } : { ...found, q, loading: found.loading || q !== typed };
}
