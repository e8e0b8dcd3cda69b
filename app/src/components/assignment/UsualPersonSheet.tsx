// Choosing a contact's usual person, whom routing prefers for their chats.
import { api } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useContact } from '../../hooks/selectors';
import { t } from '../../locales';
import { call } from '../../services/call';
import { toast } from '../../services/toast';
import { Text } from '../ui';
import { type Choice, PersonSheet } from './PersonSheet';

interface UsualPersonSheetProps {
  contactId: string;
  open?: boolean;
  onClose: () => void;
}

export function UsualPersonSheet({ contactId, open = true, onClose }: UsualPersonSheetProps): ReactNode {
  const contact = useContact(contactId);
  if (!open) return null;
  const choose = ({ memberId, note }: Choice): Promise<void> =>
    call(api.assignContact, { params: { id: contactId }, body: { member_id: memberId, note } }).then(
      () => onClose(),
      toast.failure,
    );
  return (
    <PersonSheet
      withNote
      title={t('assignment.usual.title')}
      notice={
        <Text variant="small" color="muted">
          {t('assignment.usual.hint')}
        </Text>
      }
      currentId={contact?.assignee_id}
      nobody={{ label: t('assignment.usual.nobody'), hint: t('assignment.usual.nobodyHint') }}
      onChoose={choose}
      onClose={onClose}
    />
  );
}
