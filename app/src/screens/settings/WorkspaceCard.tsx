// The workspace's settings, for admins. Only the owner can delete it.
import { api } from '@team-inbox/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { Badge, Banner, Card, ListRow, RenameSheet } from '../../components/ui';
import { useChannels, useWorkspace } from '../../hooks/selectors';
import { useOpenRoutes } from '../../hooks/ui/useOpenRoutes';
import { t } from '../../locales';
import { billing, type Plan } from '../../services/billing';
import { call } from '../../services/call';
import { account } from '../../services/client';
import { navigate } from '../../services/navigate';
import { toast } from '../../services/toast';

function PlanRow(): ReactNode {
  const [plan, setPlan] = useState<Plan>();
  useEffect(() => {
    billing.getPlan().then(setPlan, toast.failure);
  }, []);
  return (
    plan && (
      <ListRow
        icon={BadgeCheck}
        title={t('settings.plan.title', { name: plan.name })}
        subtitle={plan.summary}
      />
    )
  );
}

async function deleteWorkspace(name: string): Promise<void> {
  await account.deleteWorkspace(name);
  toast.success(t('settings.workspace.deleted'));
}

export function WorkspaceCard({ isOwner }: { isOwner: boolean }): ReactNode {
  const name = useWorkspace()?.name ?? '';
  const openRoutes = useOpenRoutes();
  const channels = useChannels();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Card flush title={t('settings.workspace.title')} icon={Building}>
      <ListRow
        chevron
        icon={Plug}
        title={t('common.screens.Channels')}
        subtitle={t('settings.workspace.channels', { count: channels.length })}
        trailing={
          channels.some(({ status }) => status === 'error') && (
            <Badge tone="danger" label={t('common.channelStatus.error')} />
          )
        }
        onPress={() => navigate('Channels')}
      />
      {openRoutes.includes('CustomFields') && (
        <ListRow
          chevron
          icon={ListPlus}
          title={t('common.screens.CustomFields')}
          subtitle={t('settings.workspace.customFieldsHint')}
          onPress={() => navigate('CustomFields')}
        />
      )}
      <ListRow
        chevron
        icon={Pencil}
        title={t('settings.workspace.rename')}
        subtitle={name}
        onPress={() => setSheet('rename')}
      />
      <PlanRow />
      {isOwner && (
        <ListRow
          destructive
          icon={Trash}
          title={t('settings.workspace.delete')}
          onPress={() => setSheet('delete')}
        />
      )}
      {sheet === 'rename' && (
        <RenameSheet
          title={t('settings.workspace.rename')}
          label={t('account.onboarding.workspaceName')}
          name={name}
          onSave={(typed) => call(api.renameWorkspace, { body: { name: typed } })}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <RenameSheet
          title={t('settings.workspace.delete')}
          label={t('settings.workspace.deleteLabel')}
          saveLabel={t('common.delete')}
          destructive
          onSave={deleteWorkspace}
          onClose={close}
        >
          <Banner tone="danger" message={t('settings.workspace.deleteWarning', { name })} />
        </RenameSheet>
      )}
    </Card>
  );
}
