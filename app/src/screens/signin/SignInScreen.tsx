// Sign-in: an e-mail address, then the code that was mailed to it.
import { zodResolver } from '@hookform/resolvers/zod';
import { emailField } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { cleanServerUrl } from '../../client/account';
import { BrandMark } from '../../components/BrandMark';
import { Banner, Button, ControlledField, EMAIL_INPUT, VERBATIM_INPUT, Wizard } from '../../components/ui';
import { useServerUrl, useSignedOutReason } from '../../hooks/selectors';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { account } from '../../services/client';
import { CodeStep } from './CodeStep';

const schema = z.object({
  server: z
    .string()
    .transform(cleanServerUrl)
    .pipe(z.url(t('account.signIn.serverInvalid'))),
  email: emailField,
});
// The web app came from its server.
const ASKS_SERVER = Platform.OS !== 'web';

export function SignInScreen(): ReactNode {
  const reason = useSignedOutReason();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { server: useServerUrl(), email: '' },
  });
  const submit = useSubmit(form, async ({ server, email }) => {
    if (ASKS_SERVER) await account.setServerUrl(server);
    await account.requestCode(email);
    setSentTo(email);
  });

  if (sentTo) return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Wizard
      mark={<BrandMark />}
      title={t('account.signIn.title')}
      hint={t('account.signIn.hint')}
      error={submit.error}
      footer={
        <Button
          large
          label={t(submit.error ? 'common.retry' : 'account.signIn.send')}
          loading={submit.saving}
          onPress={submit.onSave}
        />
      }
    >
      {reason && <Banner tone="warning" message={t(`account.signIn.${reason}`)} />}
      {ASKS_SERVER && (
        <ControlledField
          {...VERBATIM_INPUT}
          control={form.control}
          name="server"
          label={t('account.signIn.server')}
          hint={t('account.signIn.serverHint')}
          inputMode="url"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <ControlledField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('account.signIn.email')}
        autoComplete="email"
        autoFocus={!ASKS_SERVER}
        returnKeyType="send"
        onSubmitEditing={submit.onSave}
      />
    </Wizard>
  );
}
