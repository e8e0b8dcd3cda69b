// Fetches the collections that the app holds whole.
import { api, LIMITS, type Page } from '@team-inbox/contract';
import type { Update } from '../realtime/reducer';
import type { Context } from './context';

const MAX_NOTIFICATIONS = 1000;

async function everyPage<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
  max = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: LIMITS.maxPageSize });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor && items.length < max);
  return items;
}

async function refresh(context: Context, fetchUpdates: (asOf: number) => Promise<Update[]>): Promise<void> {
  const { epoch, cursor } = context.store.getState();
  const updates = await fetchUpdates(cursor ?? 0);
  if (context.store.getState().epoch === epoch) context.dispatch(updates);
}

export function refreshDirectory(context: Context): Promise<void> {
  const { call } = context;
  return refresh(context, async (asOf) => {
    const [{ member, workspace }, members, channels, templates, quickReplies] = await Promise.all([
      call(api.me),
      everyPage(({ cursor }) => call(api.listMembers, { query: { cursor, include_removed: true } })),
      everyPage(() => call(api.listChannels)),
      everyPage((query) => call(api.listTemplates, { query })),
      everyPage((query) => call(api.listQuickReplies, { query })),
      call(api.getRouting),
    ]);
    if (!member || !workspace) return [];
    return [
      { type: 'member.updated', data: member },
      { type: 'workspace.updated', data: workspace },
      { type: 'listing', listing: { asOf, members, channels, templates, quickReplies } },
    ];
  });
}

export function refreshNotifications(context: Context): Promise<void> {
  return refresh(context, async (asOf) => {
    const notifications = await everyPage(
      (query) => context.call(api.listNotifications, { query }),
      MAX_NOTIFICATIONS,
    );
    return [{ type: 'listing', listing: { asOf, notifications } }];
  });
}
