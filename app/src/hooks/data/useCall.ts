// One call's answer, for screens whose data is not kept in the store.
import type { Call, CallResult } from '@team-inbox/contract';
import { useCallback } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import type { ApiError } from '../../api/errors';
import type { Input } from '../../api/http';
import { answerAsUpdates } from '../../client/answers';
import { client, store } from '../../services/client';
import { type RefetchOptions, useRefetch } from './useRefetch';

export interface CallOptions extends RefetchOptions {
  /** Keeps showing the last answer while one for a new input loads, as a search field wants. */
  keepPrevious?: boolean;
}

export interface CallState<Data> {
  data: Data | undefined;
  error: ApiError | undefined;
  /** True only while there is no answer yet for this input. */
  loading: boolean;
  refetch(): Promise<void>;
}

/** The socket says when to fetch again, so SWR's own triggers are off. */
export const SWR_OPTIONS = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
} as const;

/** Part of every key, so that one member never sees what was fetched for another. */
export function useCallerKey(): string {
  return useStore(store, (state) => `${state.serverUrl} ${state.email} ${state.me?.id}`);
}

/** A null input asks for nothing. */
export function useCall<C extends Call>(
  spec: C,
  input: Input<C> | null,
  options: CallOptions = {},
): CallState<CallResult<C>> {
  const caller = useCallerKey();
  const { data, error, isLoading, mutate } = useSWR<CallResult<C>, ApiError>(
    input && [caller, spec.path, input],
    () => client.load(spec, input as Input<C>, (answer) => answerAsUpdates(spec, answer)),
    { ...SWR_OPTIONS, keepPreviousData: options.keepPrevious },
  );
  const refetch = useCallback(async () => void (await mutate()), [mutate]);
  useRefetch(refetch, options);
  return { data, error, loading: isLoading, refetch };
}
