// Step 2: connect the first channel, then show what to give Meta.
import type { Channel } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { ChannelRow } from '../../components/channels/ChannelRow';
import { useConnectForm } from '../../components/channels/useConnectForm';
import { WebhookCard } from '../../components/channels/WebhookCard';
import { Button, Card, Wizard } from '../../components/ui';
import { useChannels } from '../../hooks/selectors';
import { t } from '../../locales';
import { goToStep } from '../../services/client';
import { confirmDiscard } from '../../services/confirm';

const PROGRESS = { step: 2, steps: 3 };

export function ChannelStep(): ReactNode {
  const [connected, setConnected] = useState<Channel>();
  const { fields, submit } = useConnectForm(setConnected);
  // The store has it also after a reload, or a lost answer.
  const [channel = connected] = useChannels();

  // Inbox then shows only "Connect a channel".
  async function leave(): Promise<void> {
    if (!submit.dirty || (await confirmDiscard())) goToStep(null);
  }

  if (channel) {
    return (
      <Wizard
        key="connected"
        progress={PROGRESS}
        title={t('account.onboarding.connectedTitle')}
        hint={t('account.onboarding.connectedHint')}
        footer={<Button large label={t('common.continue')} onPress={() => goToStep('invite')} />}
      >
        <Card flush>
          <ChannelRow channel={channel} />
        </Card>
        <WebhookCard />
      </Wizard>
    );
  }
  return (
    <Wizard
      progress={PROGRESS}
      title={t('account.onboarding.channelTitle')}
      hint={t('account.onboarding.channelHint')}
      corner={<Button kind="quiet" label={t('account.onboarding.later')} onPress={leave} />}
      error={submit.error}
      footer={
        <Button
          large
          label={t('settings.channels.testAndConnect')}
          loading={submit.saving}
          onPress={submit.onSave}
        />
      }
    >
      {fields}
    </Wizard>
  );
}
