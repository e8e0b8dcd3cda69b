// Step 1: the workspace's name, and the newcomer's own.
import { zodResolver } from '@hookform/resolvers/zod';
import { api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ControlledField, Wizard } from '../../components/ui';
import { useEmail } from '../../hooks/selectors';
import { useSignOut } from '../../hooks/ui/useSignOut';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { account } from '../../services/client';
import { goToStep } from '../../stores/onboardingProgress';

export function WorkspaceStep(): ReactNode {
  const email = useEmail();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(api.createWorkspace.body),
    defaultValues: { name: '', display_name: '' },
  });
  const submit = useSubmit(form, async (body) => {
    // Holds Onboarding open while the account turns from newcomer to member.
    goToStep('workspace');
    await account.createWorkspace(body);
    goToStep('channel');
  });
  return (
    <Wizard
      progress={{ step: 1, steps: 3 }}
      title={t('account.onboarding.workspaceTitle')}
      hint={t('account.onboarding.workspaceHint', { email })}
      corner={<Button kind="quiet" label={t('account.signOut.label')} onPress={signOut} />}
      error={submit.error}
      footer={<Button large label={t('common.continue')} loading={submit.saving} onPress={submit.onSave} />}
    >
      <ControlledField
        control={form.control}
        name="name"
        label={t('account.onboarding.workspaceName')}
        hint={t('account.onboarding.workspaceNameHint')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('display_name')}
      />
      <ControlledField
        control={form.control}
        name="display_name"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit.onSave}
      />
    </Wizard>
  );
}
