// One channel: its status, its health, and what can be changed.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type Channel, connectChannelBody } from '@team-inbox/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChannelRow } from '../../components/channels/ChannelRow';
import {
  ActionSheet,
  Card,
  ControlledField,
  Divider,
  EditorSheet,
  IconButton,
  RenameSheet,
  SECRET_INPUT,
} from '../../components/ui';
import { useMe } from '../../hooks/selectors';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { emptyAsAbsent } from '../../utils/emptyAsAbsent';
import { ChannelHealth } from './ChannelHealth';

const { credential, app_secret } = connectChannelBody.shape;
const credentialSchema = z.object({ credential, app_secret: emptyAsAbsent(app_secret) });

function CredentialSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(credentialSchema),
    defaultValues: { credential: '', app_secret: '' },
  });
  const submit = useSubmit(form, async (body) => {
    await call(api.updateChannel, { params: { id }, body });
    onClose();
    toast.success(t('settings.channels.replaced'));
  });
  const shared = { ...SECRET_INPUT, control: form.control, onSubmitEditing: submit.onSave };
  return (
    <EditorSheet title={t('settings.channels.replace')} onClose={onClose} {...submit}>
      <ControlledField
        {...shared}
        autoFocus
        name="credential"
        label={t('settings.channels.credential')}
        hint={t('settings.channels.credentialHint')}
      />
      <ControlledField
        {...shared}
        name="app_secret"
        label={t('settings.channels.appSecret')}
        hint={t('settings.channels.appSecretKeep')}
      />
    </EditorSheet>
  );
}

async function removeChannel({ id, label }: Channel): Promise<void> {
  const sure = await confirm({
    title: t('settings.channels.removeTitle', { name: label }),
    message: t('settings.channels.removeMessage'),
    confirmLabel: t('common.remove'),
    destructive: true,
  });
  if (sure) await call(api.removeChannel, { params: { id } }).catch(toast.failure);
}

export function ChannelCard({ channel }: { channel: Channel }): ReactNode {
  const isOwner = useMe()?.role === 'owner';
  const [sheet, setSheet] = useState<'actions' | 'rename' | 'credential' | null>(null);
  const close = (): void => setSheet(null);
  const { id, label } = channel;
  return (
    <Card flush>
      <ChannelRow
        channel={channel}
        actions={
          <IconButton
            icon={Ellipsis}
            label={t('settings.channels.actions', { name: label })}
            onPress={() => setSheet('actions')}
          />
        }
      />
      <Divider />
      <ChannelHealth channel={channel} onReplaceCredential={() => setSheet('credential')} />
      <ActionSheet
        open={sheet === 'actions'}
        title={label}
        onClose={close}
        actions={[
          { icon: Pencil, label: t('settings.channels.rename'), onPress: () => setSheet('rename') },
          { icon: KeyRound, label: t('settings.channels.replace'), onPress: () => setSheet('credential') },
          isOwner && {
            icon: Trash,
            label: t('settings.channels.remove'),
            destructive: true,
            onPress: () => removeChannel(channel),
          },
        ]}
      />
      {sheet === 'rename' && (
        <RenameSheet
          title={t('settings.channels.rename')}
          label={t('settings.channels.label')}
          name={label}
          onSave={(typed) => call(api.updateChannel, { params: { id }, body: { label: typed } })}
          onClose={close}
        />
      )}
      {sheet === 'credential' && <CredentialSheet id={id} onClose={close} />}
    </Card>
  );
}
