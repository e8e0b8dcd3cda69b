// The sheet that "?" opens.
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { Sheet } from '../ui';
import { ShortcutList } from './ShortcutList';

export function ShortcutsSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title={t('triage.keys.title')} onClose={onClose}>
      <ShortcutList />
    </Sheet>
  );
}
