// Inviting one colleague by e-mail.
import type { ReactNode } from 'react';
import { EditorSheet } from '../../components/ui';
import { useInviteForm } from '../../components/useInviteForm';
import { t } from '../../locales';
import { toast } from '../../services/toast';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { fields, submit } = useInviteForm((email) => {
    onClose();
    toast.success(t('team.invite.sent', { email }));
  });
  return (
    <EditorSheet
      title={t('team.invite.title')}
      saveLabel={t('team.invite.send')}
      onClose={onClose}
      {...submit}
    >
      {fields}
    </EditorSheet>
  );
}
