// Says when the chosen channel hides chats that a search would find.
import { api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { useSelectedChannelId } from '../../hooks/selectors';
import { t } from '../../locales';
import { selectChannel } from '../../services/client';
import { Banner } from '../ui';

export function HiddenMatches({ q }: { q: string }): ReactNode {
  const except_channel_id = useSelectedChannelId();
  const { data } = useCall(
    api.listConversations,
    q && except_channel_id ? { query: { q, except_channel_id, limit: 1 } } : null,
  );
  if (!data?.items.length) return null;
  return (
    <Banner
      strip
      message={t('inbox.hiddenMatches')}
      action={{ label: t('inbox.searchEverywhere'), onPress: () => selectChannel(null) }}
    />
  );
}
