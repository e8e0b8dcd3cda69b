// A list call, page by page.
import type { Call, CallResult, Page } from '@team-inbox/contract';
import { useCallback, useMemo } from 'react';
import useSWRInfinite from 'swr/infinite';
import type { ApiError } from '../../api/errors';
import type { AnyInput, Input } from '../../api/http';
import type { Update } from '../../realtime/reducer';
import { client } from '../../services/client';
import { type CallOptions, SWR_OPTIONS, useCallerKey } from './useCall';
import { useRefetch } from './useRefetch';

/** The shape that `usePagedCall` returns. Only `items` is needed for a list that is already whole. */
export interface ListSource<Item> {
  items: readonly Item[];
  loading?: boolean;
  loadingMore?: boolean;
  hasMore?: boolean;
  error?: unknown;
  loadMore?: () => unknown;
  refetch?: () => unknown;
}

type ItemOf<C extends Call> = CallResult<C> extends Page<infer Item> ? Item : never;

export interface PagedState<Item> {
  items: Item[];
  error: ApiError | undefined;
  loading: boolean;
  loadingMore: boolean;
  hasMore: boolean;
  loadMore(): void;
  /** Fetches every loaded page again. */
  refetch(): Promise<void>;
}

export interface PagedOptions<Item> extends CallOptions {
  /** Puts each item in the store as well. */
  toUpdate?(item: Item): Update;
}

/** A null input asks for nothing. */
export function usePagedCall<C extends Call>(
  spec: C,
  input: Input<C> | null,
  options: PagedOptions<ItemOf<C>> = {},
): PagedState<ItemOf<C>> {
  type Answer = Page<ItemOf<C>>;
  const caller = useCallerKey();

  async function fetchPage([, , paged]: [string, string, AnyInput]): Promise<Answer> {
    const { toUpdate } = options;
    const updates = (page: unknown) => (toUpdate ? (page as Answer).items.map(toUpdate) : []);
    return (await client.load(spec, paged as Input<C>, updates)) as Answer;
  }

  function keyOf(_: number, previous: Answer | null): [string, string, AnyInput] | null {
    if (!input || previous?.next_cursor === null) return null;
    const { query, ...rest } = input as AnyInput;
    return [caller, `pages ${spec.path}`, { ...rest, query: { ...query, cursor: previous?.next_cursor } }];
  }

  const { data, error, isLoading, size, setSize, mutate } = useSWRInfinite<Answer, ApiError>(
    keyOf,
    fetchPage,
    {
      ...SWR_OPTIONS,
      revalidateFirstPage: false,
      revalidateOnMount: true,
      keepPreviousData: options.keepPrevious,
    },
  );

  const items = useMemo(() => data?.flatMap((page) => page.items) ?? [], [data]);
  const pages = data?.length ?? 0;
  const hasMore = Boolean(data?.at(-1)?.next_cursor);
  const loadingMore = hasMore && size > pages && !error;
  const refetch = useCallback(async () => void (await mutate()), [mutate]);
  const loadMore = useCallback(() => {
    if (hasMore && !loadingMore) void setSize(pages + 1);
  }, [hasMore, loadingMore, pages, setSize]);
  useRefetch(refetch, options);

  return { items, error, loading: isLoading, loadingMore, hasMore, loadMore, refetch };
}
