// A phone's code is compiled when the app is built, so there is nothing to warm up.
import type { ReactNode } from 'react';

export function WarmChat(): ReactNode {
  return null;
}
