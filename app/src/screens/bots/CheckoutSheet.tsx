// The workspace's checkout address and webhook secret.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type PaymentSettings, webhookSecretField } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CopyField } from '../../components/CopyField';
import {
  ControlledField,
  EditorSheet,
  ErrorState,
  SECRET_INPUT,
  Sheet,
  Skeleton,
  VERBATIM_INPUT,
} from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { emptyAsAbsent } from '../../utils/emptyAsAbsent';

const checkoutForm = api.updatePaymentSettings.body.extend({
  webhook_secret: emptyAsAbsent(webhookSecretField.optional()),
});

interface CheckoutFormProps {
  settings: PaymentSettings;
  onSaved: () => Promise<void>;
  onClose: () => void;
}

function CheckoutForm({ settings, onSaved, onClose }: CheckoutFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(checkoutForm),
    values: { checkout_url: settings.checkout_url ?? '', webhook_secret: '' },
  });
  const submit = useSubmit(form, async (body) => {
    await call(api.updatePaymentSettings, { body });
    await onSaved();
    toast.success(t('common.saved'));
    onClose();
  });
  const savedHint = settings.secret_lost ? 'bots.payments.secretLost' : 'bots.payments.secretKept';
  return (
    <EditorSheet title={t('bots.payments.title')} onClose={onClose} {...submit}>
      <ControlledField
        {...VERBATIM_INPUT}
        inputMode="url"
        control={form.control}
        name="checkout_url"
        label={t('bots.payments.checkoutUrl')}
        hint={t('bots.payments.checkoutHint')}
      />
      <ControlledField
        {...SECRET_INPUT}
        control={form.control}
        name="webhook_secret"
        label={t('bots.payments.secret')}
        hint={t(settings.checkout_url ? savedHint : 'bots.payments.secretHint')}
      />
      <CopyField label={t('bots.payments.webhookUrl')} value={settings.webhook_url} />
    </EditorSheet>
  );
}

export function CheckoutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { data, error, refetch } = useCall(api.getPaymentSettings, {});
  if (data) return <CheckoutForm settings={data} onSaved={refetch} onClose={onClose} />;
  return (
    <Sheet title={t('bots.payments.title')} onClose={onClose}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={3} />}
    </Sheet>
  );
}
