// Fetches pages of lists and threads, and tab counts, into the store.
import { api, type CallResult, type InboxFilter, LIMITS } from '@team-inbox/contract';
import type { Update } from '../realtime/reducer';
import { filterKey } from '../stores/slices/inbox';
import type { Range } from '../stores/slices/threads';
import type { Context } from './context';

const THREAD_PAGE = 50;
/** Further pages are larger: whoever scrolls that far keeps going. */
const NEXT_LIST_PAGE = 100;

type ThreadAnswer = CallResult<typeof api.getThread>;

export interface Loaders {
  firstListPage(filter: InboxFilter): Promise<void>;
  nextListPage(filter: InboxFilter): Promise<void>;
  counts(filter: InboxFilter): Promise<void>;
  /** The newest page, or the rows around a position. */
  thread(chatId: string, position?: string): Promise<void>;
  olderRows(chatId: string): Promise<void>;
  newerRows(chatId: string): Promise<void>;
}

/** Where a newest-first page starts. */
function startOf(page: ThreadAnswer): string {
  return page.next_cursor === null ? '' : (page.items.at(-1)?.data.position ?? '');
}

/** Where an oldest-first page ends. */
function endOf(page: ThreadAnswer): string | null {
  return page.next_cursor === null ? null : (page.items.at(-1)?.data.position ?? null);
}

export function createLoaders({ store, call, load, dispatch }: Context): Loaders {
  const underWay = new Map<string, Promise<void>>();

  /** Scrolling asks for the same page many times before it arrives. */
  function once(parts: unknown[], work: () => Promise<unknown>): Promise<void> {
    const { epoch, syncCount } = store.getState();
    const key = JSON.stringify([epoch, syncCount, ...parts]);
    const running =
      underWay.get(key) ??
      work()
        .finally(() => underWay.delete(key))
        .then(() => {});
    underWay.set(key, running);
    return running;
  }

  function listPage(filter: InboxFilter, after: string | undefined, limit: number): Promise<void> {
    return once(['list', filterKey(filter), after], () =>
      load(api.listConversations, { query: { ...filter, cursor: after, limit } }, (page) => [
        { type: 'list.page', filter, after, page },
      ]),
    );
  }

  function threadUpdate(chatId: string, pages: ThreadAnswer[], covers: Range, jump: boolean): Update[] {
    const items = pages.flatMap((page) => page.items);
    const quoted = pages.flatMap((page) => page.quoted);
    return [{ type: 'thread.page', page: { chatId, items, quoted, covers, jump } }];
  }

  function threadQuery(chatId: string, query: { cursor?: string; from?: string }) {
    return { params: { id: chatId }, query: { ...query, limit: THREAD_PAGE } };
  }

  async function around(chatId: string, position: string): Promise<void> {
    const { epoch } = store.getState();
    const pages = await Promise.all([
      call(api.getThread, threadQuery(chatId, { cursor: position })),
      call(api.getThread, threadQuery(chatId, { from: position })),
    ]);
    if (store.getState().epoch !== epoch) return;
    dispatch(threadUpdate(chatId, pages, { from: startOf(pages[0]), to: endOf(pages[1]) }, true));
  }

  return {
    firstListPage: (filter) => listPage(filter, undefined, LIMITS.pageSize),

    async nextListPage(filter) {
      const floor = store.getState().lists.get(filterKey(filter))?.floor;
      if (floor) await listPage(filter, floor, NEXT_LIST_PAGE);
    },

    async counts({ assignee: _, ...filter }) {
      await load(api.countConversations, { query: filter }, (counts) => [{ type: 'counts', filter, counts }]);
    },

    thread(chatId, position) {
      dispatch([{ type: 'thread.tracked', chatId }]);
      return once(['thread', chatId, position], () =>
        position
          ? around(chatId, position)
          : load(api.getThread, threadQuery(chatId, {}), (page) =>
              threadUpdate(chatId, [page], { from: startOf(page), to: null }, true),
            ),
      );
    },

    async olderRows(chatId) {
      const cursor = store.getState().threads.get(chatId)?.range?.from;
      if (!cursor) return;
      await once(['older', chatId, cursor], () =>
        load(api.getThread, threadQuery(chatId, { cursor }), (page) =>
          threadUpdate(chatId, [page], { from: startOf(page), to: cursor }, false),
        ),
      );
    },

    async newerRows(chatId) {
      const from = store.getState().threads.get(chatId)?.range?.to;
      if (!from) return;
      await once(['newer', chatId, from], () =>
        load(api.getThread, threadQuery(chatId, { from }), (page) =>
          threadUpdate(chatId, [page], { from, to: endOf(page) }, false),
        ),
      );
    },
  };
}
