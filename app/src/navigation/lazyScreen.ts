// Screens that are rarely opened load on first use, which keeps the web app's first load small.
import { type ComponentType, lazy } from 'react';

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({ default: await load() }));
}
