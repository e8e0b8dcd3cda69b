// The workspace's name, which opens the person's other workspaces and the way to a new one.
import { api } from '@team-inbox/contract';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { useMe, useWorkspace } from '../../hooks/selectors';
import { t } from '../../locales';
import { account } from '../../services/client';
import { toast } from '../../services/toast';
import { goToStep } from '../../stores/onboardingProgress';
import { RADIUS, TARGET } from '../../theme';
import {
  Avatar,
  ErrorState,
  Icon,
  ListRow,
  RenameSheet,
  Sheet,
  Skeleton,
  Spinner,
  Tappable,
  Text,
} from '../ui';

function WorkspaceList({ currentId, onClose }: { currentId: string; onClose: () => void }): ReactNode {
  const { data, error, refetch } = useCall(api.listWorkspaces, {});
  const [openingId, setOpeningId] = useState<string | null>(null);

  async function open(id: string): Promise<void> {
    if (id !== currentId) {
      setOpeningId(id);
      await account.switchWorkspace(id).catch(toast.failure);
    }
    onClose();
  }

  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={1} />;
  return data.items.map(({ id, name, role }) => (
    <ListRow
      key={id}
      role="radio"
      aria-checked={id === currentId}
      leading={<Avatar id={id} name={name} size={36} />}
      title={name}
      subtitle={t(`common.role.${role}`)}
      trailing={id === openingId ? <Spinner /> : id === currentId && <Icon icon={Check} color="accent" />}
      disabled={openingId !== null}
      onPress={() => open(id)}
    />
  ));
}

export function WorkspaceSwitcher(): ReactNode {
  const workspace = useWorkspace();
  const me = useMe();
  const [sheet, setSheet] = useState<'list' | 'new' | null>(null);
  const close = (): void => setSheet(null);
  if (!workspace) return null;

  async function create(name: string): Promise<void> {
    await account.createWorkspace({ name, display_name: me?.has_name ? me.display_name : undefined });
    goToStep('channel');
  }

  return (
    <>
      <Tappable
        testID="workspace-switcher"
        aria-haspopup="dialog"
        accessibilityHint={t('account.drawer.switchWorkspace')}
        onPress={() => setSheet('list')}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: TARGET,
          paddingHorizontal: 8,
          borderRadius: RADIUS.small,
        }}
      >
        <Avatar id={workspace.id} name={workspace.name} size={28} />
        <Text variant="label" weight={600} grow numberOfLines={1}>
          {workspace.name}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} color="muted" />
      </Tappable>
      <Sheet open={sheet === 'list'} title={t('account.drawer.workspaces')} body="rows" onClose={close}>
        <WorkspaceList currentId={workspace.id} onClose={close} />
        <ListRow icon={Plus} title={t('account.drawer.newWorkspace')} onPress={() => setSheet('new')} />
      </Sheet>
      {sheet === 'new' && (
        <RenameSheet
          title={t('account.drawer.newWorkspace')}
          label={t('account.onboarding.workspaceName')}
          saveLabel={t('account.drawer.create')}
          onSave={create}
          onClose={close}
        />
      )}
    </>
  );
}
