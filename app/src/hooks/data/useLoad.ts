// The progress and failure of a fetch whose result goes to the store.
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ApiError } from '../../api/errors';

export interface Load {
  busy: boolean;
  /** It has finished at least once, well or badly. */
  settled: boolean;
  error: ApiError | undefined;
  /** Never rejects: a failure becomes `error`. */
  run(): Promise<void>;
}

const IDLE = { busy: false, settled: false, error: undefined };

/** The outcome is forgotten when `work` changes, so keep it stable with `useCallback`. */
export function useLoad(work: () => Promise<unknown>): Load {
  const [outcome, setOutcome] = useState<Omit<Load, 'run'> & { work?: unknown }>(IDLE);
  const current = useRef(work);
  useEffect(() => {
    current.current = work;
  }, [work]);

  const run = useCallback(async () => {
    setOutcome((last) => ({
      work,
      busy: true,
      settled: last.work === work && last.settled,
      error: undefined,
    }));
    const error = await work().then(
      () => undefined,
      (failure: ApiError) => failure,
    );
    if (current.current === work) setOutcome({ work, busy: false, settled: true, error });
  }, [work]);

  const { busy, settled, error } = outcome.work === work ? outcome : IDLE;
  return { busy, settled, error, run };
}
