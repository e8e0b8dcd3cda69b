// What stands in for audio or a video that did not play. A player cannot tell a bad format from a bad link.
import type { ReactNode } from 'react';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import { saveFile } from '../../hooks/chat/fileLinks';
import { useConnection } from '../../hooks/selectors';
import { t } from '../../locales';
import { Button, XStack } from '../ui';

export function useUnplayableReason({ local }: ShownFile): string {
  const offline = useConnection() === 'offline';
  if (local) return t('chat.file.unplayableUnsent');
  return t(offline ? 'chat.file.needsConnection' : 'chat.file.unplayable');
}

export function UnplayableActions({ file, local, onRetry }: ShownFile & { onRetry: () => void }): ReactNode {
  return (
    <XStack>
      {!local && <Button kind="plain" label={t('chat.file.save')} onPress={() => saveFile(file)} />}
      <Button kind="quiet" label={t('common.retry')} onPress={onRetry} />
    </XStack>
  );
}
