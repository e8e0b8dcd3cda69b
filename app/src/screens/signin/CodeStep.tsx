// The second half of Sign-in. Six digits, typed or pasted, send themselves.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, codeField } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../api/errors';
import { BrandMark } from '../../components/BrandMark';
import { Button, ControlledField, Wizard } from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { account } from '../../services/client';
import { toast } from '../../services/toast';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const [resending, setResending] = useState(false);
  const form = useForm({ resolver: zodResolver(api.verifyCode.body), defaultValues: { email, code: '' } });
  const submit = useSubmit(form, async ({ code }) => {
    try {
      await account.verifyCode(email, code);
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind !== 'refused') throw error;
      form.setError('code', { message: error.message }, { shouldFocus: true });
    }
  });

  async function resend(): Promise<void> {
    setResending(true);
    try {
      await account.requestCode(email);
      form.reset();
      toast.success(t('account.signIn.resent'));
    } catch (error) {
      toast.failure(error);
    }
    setResending(false);
  }

  return (
    <Wizard
      mark={<BrandMark />}
      title={t('account.signIn.codeTitle')}
      hint={t('account.signIn.codeHint', { email })}
      onBack={onBack}
      error={submit.error}
      footer={
        <>
          <Button
            large
            label={t(submit.error ? 'common.retry' : 'account.signIn.verify')}
            loading={submit.saving}
            onPress={submit.onSave}
          />
          <Button kind="plain" label={t('account.signIn.resend')} loading={resending} onPress={resend} />
        </>
      }
    >
      <ControlledField
        control={form.control}
        name="code"
        label={t('account.signIn.code')}
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ textAlign: 'center', fontSize: 22, letterSpacing: 6 }}
        onChangeText={(typed) => {
          if (codeField.safeParse(typed).success) submit.onSave();
        }}
        onSubmitEditing={submit.onSave}
      />
    </Wizard>
  );
}
