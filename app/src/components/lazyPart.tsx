// A part of a screen that loads on first use. The screen stays as it is meanwhile, and if the download fails.
import { type ComponentType, Suspense } from 'react';
import { lazyScreen } from '../utils/lazyScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { Skeleton } from './ui';

export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Part = lazyScreen(load);
  return (props) => (
    <ErrorBoundary>
      <Suspense fallback={<Skeleton rows={3} />}>
        <Part {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
