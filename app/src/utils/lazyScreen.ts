// Screens that are rarely opened load on first use, which keeps the web app's first load small.
import { type ComponentType, createElement, lazy } from 'react';

/** Long enough for the failure to be drawn, since a fresh attempt at once would retry without end. */
const RETRY_AFTER_MS = 500;

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  // React remembers a failed load for good, so "Try again" needs a fresh attempt.
  const attempt = (): ComponentType<Props> =>
    lazy(async () => {
      try {
        return { default: await load() };
      } catch (error) {
        setTimeout(() => {
          current = attempt();
        }, RETRY_AFTER_MS);
        throw error;
      }
    });
  let current = attempt();
  return (props) => createElement(current, props);
}
