// Step 1: the workspace's name, and the newcomer's own.
import { zodResolver } from '@hookform/resolvers/zod';
import { api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ControlledField, Wizard } from '../../components/ui';
import { useEmail } from '../../hooks/selectors';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { account, goToStep } from '../../services/client';

export function WorkspaceStep({ corner, onBack }: { corner: ReactNode; onBack?: () => void }): ReactNode {
  const email = useEmail();
  const form = useForm({
    resolver: zodResolver(api.createWorkspace.body),
    defaultValues: { name: '', display_name: '' },
  });
  const submit = useSubmit(form, async (body, once) => {
    // Set first, so that it follows even if the answer is lost and the app is reloaded.
    goToStep('channel');
    await account.createWorkspace({ ...body, ...once });
  });
  return (
    <Wizard
      progress={{ step: 1, steps: 3 }}
      title={t('account.onboarding.workspaceTitle')}
      hint={onBack ? undefined : t('account.onboarding.workspaceHint', { email })}
      corner={corner}
      onBack={onBack}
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
