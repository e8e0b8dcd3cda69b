// Throttle, backoff and signals.

export interface Throttled {
  (): void;
  cancel(): void;
}

/** Runs at once, then at most once per interval; a request made in between is never dropped. */
export function throttle(work: () => void, intervalMs: number | (() => number)): Throttled {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted = false;
  function request(): void {
    wanted = timer !== undefined;
    if (wanted) return;
    timer = setTimeout(
      () => {
        timer = undefined;
        if (wanted) request();
      },
      typeof intervalMs === 'number' ? intervalMs : intervalMs(),
    );
    work();
  }
  request.cancel = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };
  return request;
}

/** Doubles up to 15 s, with jitter so that a restarted server is not met by everyone at once. */
export function backoffMs(failures: number): number {
  return Math.min(15_000, 400 * 2 ** failures) * (0.5 + Math.random() / 2);
}

export interface Signal<Args extends unknown[]> {
  listen(listener: (...args: Args) => void): () => void;
  emit(...args: Args): void;
}

export function createSignal<Args extends unknown[]>(): Signal<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
}
