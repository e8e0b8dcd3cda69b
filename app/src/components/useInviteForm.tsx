// The form that invites one colleague, for Onboarding and for Team.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, nameField } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../hooks/ui/useSubmit';
import { t } from '../locales';
import { call } from '../services/call';
import { emptyAsAbsent } from '../utils/emptyAsAbsent';
import { ControlledField, EMAIL_INPUT, Field, Segmented } from './ui';

const schema = api.inviteMember.body.extend({ display_name: emptyAsAbsent(nameField.optional()) });
const ROLE_OPTIONS = (['agent', 'admin'] as const).map((value) => ({
  value,
  label: t(`common.role.${value}`),
}));

interface InviteForm {
  fields: ReactNode;
  submit: ReturnType<typeof useSubmit>;
}

/** After each invitation the form is empty again, with the role kept. */
export function useInviteForm(onSent?: (email: string) => void): InviteForm {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', display_name: '', role: 'agent' },
  });
  const submit = useSubmit(form, async (body) => {
    await call(api.inviteMember, { body });
    form.reset({ email: '', display_name: '', role: body.role });
    onSent?.(body.email);
  });
  const role = form.watch('role') ?? 'agent';
  const shared = { control: form.control, onSubmitEditing: submit.onSave };
  const fields = (
    <>
      <ControlledField
        {...EMAIL_INPUT}
        {...shared}
        autoFocus
        name="email"
        label={t('account.signIn.email')}
      />
      <ControlledField {...shared} name="display_name" label={t('team.invite.name')} autoCapitalize="words" />
      <Field label={t('account.onboarding.role')} hint={t(`account.onboarding.roleHint.${role}`)}>
        <Segmented
          kind="choice"
          label={t('account.onboarding.role')}
          options={ROLE_OPTIONS}
          value={role}
          onChange={(chosen) => form.setValue('role', chosen)}
        />
      </Field>
    </>
  );
  return { fields, submit };
}
