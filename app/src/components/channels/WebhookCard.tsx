// The two values that Meta needs in order to deliver messages here.
import { api } from '@team-inbox/contract';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactNode } from 'react';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { errorText } from '../../utils/errorText';
import { CopyField } from '../CopyField';
import { Banner, Card, Spinner, Text } from '../ui';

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
