// The sheet that "?" opens.
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { lazyPart } from '../lazyPart';
import { Sheet } from '../ui';

const ShortcutList = lazyPart(async () => (await import('./ShortcutList')).ShortcutList);

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title={t('triage.keys.title')} onClose={onClose}>
      <ShortcutList />
    </Sheet>
  );
}
