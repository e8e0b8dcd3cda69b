// The two values that Meta needs in order to deliver messages here.
import { api } from '@team-inbox/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { RADIUS } from '../../theme';
import { errorText } from '../../utils/errorText';
import { Banner, Card, Field, IconButton, Spinner, Text, XStack } from '../ui';

function CopyField({ label, value }: { label: string; value: string }): ReactNode {
  const copy = (): Promise<void> =>
    setStringAsync(value).then(() => toast.success(t('common.copied')), toast.failure);
  return (
    <Field label={label}>
      <XStack paddingLeft={12} borderRadius={RADIUS.medium} backgroundColor="hovered">
        <Text selectable variant="small" grow style={{ paddingVertical: 8 }}>
          {value}
        </Text>
        <IconButton icon={Copy} color="muted" label={t('common.copyNamed', { name: label })} onPress={copy} />
      </XStack>
    </Field>
  );
}

export function WebhookCard(): ReactNode {
  const { data, error, refetch } = useCall(api.channelSetup, {});
  return (
    <Card title={t('settings.channels.webhook')} icon={Webhook}>
      <Text variant="small" color="muted">
        {t('settings.channels.webhookHint')}
      </Text>
      {data ? (
        <>
          <CopyField label={t('settings.channels.webhookUrl')} value={data.webhook_url} />
          <CopyField label={t('settings.channels.verifyToken')} value={data.verify_token} />
        </>
      ) : error ? (
        <Banner
          tone="danger"
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      ) : (
        <Spinner />
      )}
    </Card>
  );
}
