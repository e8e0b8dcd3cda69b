// The Inbox's tab and filters, which are remembered, and the chips that stand for them.
import type { InboxFilter } from '@team-inbox/contract';
import { useMemo } from 'react';
import { t } from '../../locales';
import { selectChannel, setInboxFilter, store } from '../../services/client';
import { openSection } from '../../services/navigate';
import { useDepartment } from '../assignment/useDepartments';
import { useMember, useSelectedChannelId, useSelector } from '../selectors';

export interface ActiveFilter {
  label: string;
  /** The change that takes it off. */
  off: InboxFilter;
}

export const QUEUE: InboxFilter = { queued: true, sort: 'waiting' };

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

/** Opens the Inbox on exactly these chats, from every channel. */
export function showChats(filter: InboxFilter): void {
  const isMine = filter.assignee === store.getState().me?.id;
  selectChannel(null);
  setInboxFilter({ ...filter, assignee: isMine ? 'me' : filter.assignee });
  openSection('Inbox');
}

/** The tab stays. */
export function clearFilters(): void {
  const { assignee } = store.getState().inboxFilter;
  setInboxFilter(isTab(assignee) ? { assignee } : {});
}

/** Every filter in force, apart from the tab, the channel, "Needs reply" and "Queue", which have controls of their own. */
export function useActiveFilters(): ActiveFilter[] {
  const filter = useInboxFilter();
  const {
    assignee,
    status,
    unread,
    is_group,
    snoozed,
    queued,
    is_load,
    wait_stage,
    sort,
    tags = [],
  } = filter;
  const department = useDepartment(filter.department_id);
  const member = useMember(assignee);
  const active: (ActiveFilter | false)[] = [
    status === 'archived' && { label: t('inbox.filter.archived'), off: { status: undefined } },
    member !== undefined && { label: member.display_name, off: { assignee: undefined } },
    snoozed === true && { label: t('inbox.filter.snoozed'), off: { snoozed: undefined } },
    filter.scheduled === true && {
      label: t('triage.scheduled'),
      off: { scheduled: undefined, status: undefined },
    },
    filter.blocked === true && {
      label: t('triage.block.mark'),
      off: { blocked: undefined, status: undefined },
    },
    filter.department_id !== undefined && {
      label: department?.name ?? t('departments.deleted'),
      off: { department_id: undefined },
    },
    is_load === true && { label: t('inbox.filter.load'), off: { is_load: undefined } },
    (wait_stage === 'closing' || wait_stage === 'lapsed') && {
      label: t(`inbox.filter.${wait_stage}`),
      off: { wait_stage: undefined },
    },
    sort === 'waiting' && !queued && { label: t('inbox.filter.longestWait'), off: { sort: undefined } },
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
