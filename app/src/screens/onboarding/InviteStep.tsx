// Step 3, which may be skipped: invite colleagues one after another.
import type { ReactNode } from 'react';
import { Badge, Button, Card, ListRow, Wizard } from '../../components/ui';
import { useInviteForm } from '../../components/useInviteForm';
import { useMembers } from '../../hooks/selectors';
import { t } from '../../locales';
import { goToStep } from '../../services/client';
import { confirmDiscard } from '../../services/confirm';

export function InviteStep(): ReactNode {
  const invited = useMembers().filter((member) => member.role !== 'owner');
  const { fields, submit } = useInviteForm();
  const anyInvited = invited.length > 0;

  async function finish(): Promise<void> {
    if (!submit.dirty || (await confirmDiscard())) goToStep(null);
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
      {fields}
    </Wizard>
  );
}
