// Step 3, which may be skipped: invite colleagues one after another.
import { zodResolver } from '@hookform/resolvers/zod';
import { api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { call } from '../../api/call';
import {
  Badge,
  Button,
  Card,
  ControlledField,
  confirmDiscard,
  EMAIL_INPUT,
  Field,
  ListRow,
  Segmented,
  Wizard,
} from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { useMembers } from '../../stores/selectors';
import { goToStep } from './progress';

const ROLE_OPTIONS = (['agent', 'admin'] as const).map((value) => ({
  value,
  label: t(`common.role.${value}`),
}));

export function InviteStep(): ReactNode {
  const invited = useMembers().filter((member) => member.role !== 'owner');
  const form = useForm({
    resolver: zodResolver(api.inviteMember.body),
    defaultValues: { email: '', role: 'agent' },
  });
  const submit = useSubmit(form, async (body) => {
    await call(api.inviteMember, { body });
    form.resetField('email');
  });
  const role = form.watch('role') ?? 'agent';
  const anyInvited = invited.length > 0;

  async function finish(): Promise<void> {
    if (form.getValues('email').trim() === '' || (await confirmDiscard())) goToStep(null);
  }

  return (
    <Wizard
      progress={{ step: 3, steps: 3 }}
      title={t('account.onboarding.inviteTitle')}
      hint={t('account.onboarding.inviteHint')}
      error={submit.error}
      footer={
        <>
          <Button
            large
            kind={anyInvited ? 'tinted' : 'primary'}
            label={t('account.onboarding.invite')}
            loading={submit.saving}
            onPress={submit.onSave}
          />
          <Button
            large={anyInvited}
            kind={anyInvited ? 'primary' : 'plain'}
            label={t(anyInvited ? 'account.onboarding.finish' : 'account.onboarding.skip')}
            onPress={finish}
          />
        </>
      }
    >
      {anyInvited && (
        <Card flush>
          {invited.map((member) => (
            <ListRow
              key={member.id}
              title={member.email}
              subtitle={t(`common.role.${member.role}`)}
              trailing={<Badge tone="accent" label={t('account.onboarding.invited')} />}
            />
          ))}
        </Card>
      )}
      <ControlledField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('account.signIn.email')}
        returnKeyType="send"
        onSubmitEditing={submit.onSave}
      />
      <Field label={t('account.onboarding.role')} hint={t(`account.onboarding.roleHint.${role}`)}>
        <Segmented
          kind="choice"
          label={t('account.onboarding.role')}
          options={ROLE_OPTIONS}
          value={role}
          onChange={(chosen) => form.setValue('role', chosen)}
        />
      </Field>
    </Wizard>
  );
}
