// The Inbox's tab and filters, which are remembered, and the chips that stand for them.
import type { InboxFilter } from '@team-inbox/contract';
import { useMemo } from 'react';
import { t } from '../../locales';
import { setInboxFilter, store } from '../../services/client';
import { useMember, useSelectedChannelId, useSelector } from '../selectors';

export interface ActiveFilter {
  label: string;
  /** The change that takes it off. */
  off: InboxFilter;
}

const isTab = (assignee: string | undefined) => assignee === 'me' || assignee === 'unassigned';

/** With the selected channel. Stable between renders. */
export function useInboxFilter(): InboxFilter {
  const filter = useSelector((state) => state.inboxFilter);
  const channelId = useSelectedChannelId();
  return useMemo(() => ({ ...filter, channel_id: channelId ?? undefined }), [filter, channelId]);
}

export function changeFilter(change: InboxFilter): void {
  setInboxFilter({ ...store.getState().inboxFilter, ...change });
}

/** The tab stays. */
export function clearFilters(): void {
  const { assignee } = store.getState().inboxFilter;
  setInboxFilter(isTab(assignee) ? { assignee } : {});
}

/** Every filter in force, apart from the tab, the channel and "Needs reply", which have controls of their own. */
export function useActiveFilters(): ActiveFilter[] {
  const { assignee, status, unread, is_group, tags = [] } = useInboxFilter();
  const member = useMember(assignee);
  const active: (ActiveFilter | false)[] = [
    status === 'archived' && { label: t('inbox.filter.archived'), off: { status: undefined } },
    member !== undefined && { label: member.display_name, off: { assignee: undefined } },
    unread !== undefined && {
      label: t(unread ? 'inbox.filter.unread' : 'inbox.filter.read'),
      off: { unread: undefined },
    },
    is_group !== undefined && {
      label: t(is_group ? 'inbox.filter.groups' : 'inbox.filter.oneToOne'),
      off: { is_group: undefined },
    },
    ...tags.map((tag) => ({ label: tag, off: { tags: tags.filter((other) => other !== tag) } })),
  ];
  return active.filter((filter) => filter !== false);
}
