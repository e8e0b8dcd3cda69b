// The workspace's name, which opens the person's other workspaces and the way to a new one.
import { api } from '@team-inbox/contract';
import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { newId } from '../../api/network';
import { useCall } from '../../hooks/data/useCall';
import { useMe, useWorkspace } from '../../hooks/selectors';
import { t } from '../../locales';
import { account, goToStep } from '../../services/client';
import { toast } from '../../services/toast';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { membershipLine } from '../membershipLine';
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

interface WorkspaceListProps {
  currentId: string;
  onNew: () => void;
  onClose: () => void;
}

function WorkspaceList({ currentId, onNew, onClose }: WorkspaceListProps): ReactNode {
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
  return (
    <>
      {data.items.map((one) => (
        <ListRow
          key={one.id}
          role="radio"
          aria-checked={one.id === currentId}
          leading={<Avatar id={one.id} name={one.name} size={36} />}
          title={one.name}
          subtitle={membershipLine(one)}
          trailing={
            one.id === openingId ? <Spinner /> : one.id === currentId && <Icon icon={Check} color="accent" />
          }
          disabled={openingId !== null}
          onPress={() => open(one.id)}
        />
      ))}
      {data.may_create && <ListRow icon={Plus} title={t('account.drawer.newWorkspace')} onPress={onNew} />}
    </>
  );
}

function NewWorkspaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const me = useMe();
  const [client_id] = useState(() => newId());

  async function create(name: string): Promise<void> {
    await account.createWorkspace({
      name,
      display_name: me?.has_name ? me.display_name : undefined,
      client_id,
    });
    goToStep('channel');
  }

  return (
    <RenameSheet
      title={t('account.drawer.newWorkspace')}
      label={t('account.onboarding.workspaceName')}
      saveLabel={t('account.drawer.create')}
      onSave={create}
      onClose={onClose}
    />
  );
}

export function WorkspaceSwitcher(): ReactNode {
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'list' | 'new' | null>(null);
  const close = (): void => setSheet(null);
  if (!workspace) return null;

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
          gap: SPACE.medium,
          minHeight: TARGET,
          paddingHorizontal: SPACE.small,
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
        <WorkspaceList currentId={workspace.id} onNew={() => setSheet('new')} onClose={close} />
      </Sheet>
      {sheet === 'new' && <NewWorkspaceSheet onClose={close} />}
    </>
  );
}
