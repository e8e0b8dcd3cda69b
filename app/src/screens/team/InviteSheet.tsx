// Inviting one colleague by e-mail.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, nameField } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { call } from '../../api/call';
import { ControlledField, EditorSheet, EMAIL_INPUT, Field, Segmented } from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { emptyAsAbsent } from '../../utils/emptyAsAbsent';

const schema = api.inviteMember.body.extend({ display_name: emptyAsAbsent(nameField.optional()) });
const ROLE_OPTIONS = (['agent', 'admin'] as const).map((value) => ({
  value,
  label: t(`common.role.${value}`),
}));

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', display_name: '', role: 'agent' },
  });
  const submit = useSubmit(form, async (body) => {
    await call(api.inviteMember, { body });
    onClose();
    toast.success(t('team.invite.sent', { email: body.email }));
  });
  const role = form.watch('role') ?? 'agent';
  return (
    <EditorSheet
      title={t('team.invite.title')}
      saveLabel={t('team.invite.send')}
      onClose={onClose}
      {...submit}
    >
      <ControlledField
        {...EMAIL_INPUT}
        autoFocus
        control={form.control}
        name="email"
        label={t('account.signIn.email')}
        onSubmitEditing={submit.onSave}
      />
      <ControlledField
        control={form.control}
        name="display_name"
        label={t('team.invite.name')}
        autoCapitalize="words"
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
    </EditorSheet>
  );
}
