// The history of a contact's usual person and of their chats, as a card for the profile.
import { type Assignment, api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { usePagedCall } from '../../hooks/data/usePagedCall';
import { useChannels, useSelector } from '../../hooks/selectors';
import { t } from '../../locales';
import { Card } from '../ui';
import { Timeline } from './Timeline';

const PAGE_SIZE = 10;

export function ContactHistory({ contactId }: { contactId: string }): ReactNode {
  const channels = useChannels();
  const chats = useSelector((state) => state.chats);
  const history = usePagedCall(
    api.listContactAssignments,
    { params: { id: contactId }, query: { limit: PAGE_SIZE } },
    { refetchOn: ['assignment.created'] },
  );
  const channelOf = (move: Assignment): string | undefined =>
    channels.find(({ id }) => id === chats.get(move.conversation_id ?? '')?.channel_id)?.label;
  return (
    <Card title={t('assignment.history.title')}>
      <Timeline source={history} placeOf={channels.length > 1 ? channelOf : undefined} />
    </Card>
  );
}
