// What someone with no workspace sees: their invitations, the way to a new workspace, or how to get invited.
import { api, type OwnWorkspace } from '@team-inbox/contract';
import { type ReactNode, useState } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { membershipLine } from '../../components/membershipLine';
import { Avatar, Button, Card, ErrorState, ListRow, Skeleton, Spinner, Wizard } from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { useEmail } from '../../hooks/selectors';
import { useSignOut } from '../../hooks/ui/useSignOut';
import { t } from '../../locales';
import { account } from '../../services/client';
import { toast } from '../../services/toast';
import { WorkspaceStep } from './WorkspaceStep';

function Invitations({
  invitations,
  onFailure,
}: {
  invitations: OwnWorkspace[];
  onFailure: () => void;
}): ReactNode {
  const [joiningId, setJoiningId] = useState<string | null>(null);

  async function join(id: string): Promise<void> {
    setJoiningId(id);
    try {
      await account.switchWorkspace(id);
    } catch (error) {
      toast.failure(error);
      setJoiningId(null);
      onFailure();
    }
  }

  return (
    <Card flush>
      {invitations.map((invitation) => (
        <ListRow
          key={invitation.id}
          leading={<Avatar id={invitation.id} name={invitation.name} size={40} />}
          title={invitation.name}
          subtitle={membershipLine(invitation)}
          trailing={invitation.id === joiningId && <Spinner />}
          chevron={invitation.id !== joiningId}
          disabled={joiningId !== null}
          onPress={() => join(invitation.id)}
        />
      ))}
    </Card>
  );
}

export function WelcomeStep(): ReactNode {
  const email = useEmail();
  const signOut = useSignOut();
  const { data, error, refetch } = useCall(api.listWorkspaces, {});
  const [creating, setCreating] = useState(false);
  const [checking, setChecking] = useState(false);
  const corner = <Button kind="quiet" label={t('account.signOut.label')} onPress={signOut} />;
  const frame = { mark: <BrandMark />, corner };

  function check(): void {
    setChecking(true);
    refetch().finally(() => setChecking(false));
  }

  if (!data || error) {
    return (
      <Wizard {...frame} title={t('account.welcome.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={2} />}
      </Wizard>
    );
  }
  const isInvited = data.items.length > 0;
  if (creating || (data.may_create && !isInvited)) {
    return <WorkspaceStep corner={corner} onBack={creating ? () => setCreating(false) : undefined} />;
  }
  if (!isInvited) {
    return (
      <Wizard
        {...frame}
        title={t('account.welcome.uninvitedTitle')}
        hint={t('account.welcome.uninvitedHint', { email })}
        footer={<Button large label={t('account.welcome.check')} loading={checking} onPress={check} />}
      />
    );
  }
  return (
    <Wizard
      {...frame}
      title={t('account.welcome.chooseTitle')}
      hint={t('account.welcome.chooseHint')}
      footer={
        data.may_create && (
          <Button kind="plain" label={t('account.welcome.create')} onPress={() => setCreating(true)} />
        )
      }
    >
      <Invitations invitations={data.items} onFailure={refetch} />
    </Wizard>
  );
}
