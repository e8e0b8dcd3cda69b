// The bars above and below the list while chats are being selected.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Selection } from '../../hooks/inbox/useSelection';
import { t } from '../../locales';
import { SPACE } from '../../theme';
import { Button, Header, IconButton, XStack } from '../ui';

export function SelectionHeader({
  selection,
  offerAll,
}: {
  selection: Selection;
  offerAll: boolean;
}): ReactNode {
  return (
    <Header
      leading="none"
      title={t('inbox.selection.count', { count: selection.ids?.length ?? 0 })}
      actions={
        <>
          {offerAll && <Button kind="plain" label={t('inbox.selection.all')} onPress={selection.selectAll} />}
          <IconButton icon={X} label={t('inbox.selection.cancel')} onPress={selection.stop} />
        </>
      }
    />
  );
}

export const SELECTION_FOOTER_HEIGHT = 80;

interface SelectionFooterProps {
  count: number;
  onAssign(): void;
  onSnooze(): void;
  onMore(): void;
}

export function SelectionFooter({ count, onAssign, onSnooze, onMore }: SelectionFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <XStack
      gap={SPACE.small}
      padding={SPACE.large}
      paddingTop={SPACE.medium}
      paddingBottom={Math.max(16, bottom)}
      borderTopWidth={1}
      borderColor="divider"
    >
      <Button large kind="secondary" label={t('snooze.action')} disabled={count === 0} onPress={onSnooze} />
      <Button
        grow
        large
        icon={UserPlus}
        label={t('inbox.selection.assign', { count })}
        disabled={count === 0}
        onPress={onAssign}
      />
      <IconButton icon={Ellipsis} label={t('triage.selection.more')} onPress={onMore} />
    </XStack>
  );
}
