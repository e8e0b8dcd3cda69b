// Whichever of the header's sheets is open.
import { api, type Conversation } from '@team-inbox/contract';
import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { AssignSheet } from '../../components/assignment/AssignSheet';
import { HistorySheet } from '../../components/assignment/HistorySheet';
import { RunWorkflowSheet } from '../../components/bots/RunWorkflowSheet';
import { waitActions } from '../../components/inbox/rowActions';
import { SnoozeSheet } from '../../components/snooze/SnoozeSheet';
import { ActionSheet, Button, Sheet, TagInput } from '../../components/ui';
import { useCall } from '../../hooks/data/useCall';
import { t } from '../../locales';
import { chats } from '../../services/client';
import { closeChat, navigate } from '../../services/navigate';
import { toast } from '../../services/toast';

export type HeaderSheet = 'assign' | 'snooze' | 'tags' | 'workflow' | 'history' | 'more';

function TagsSheet({ chat: { contact }, onClose }: { chat: Conversation; onClose: () => void }): ReactNode {
  const { data } = useCall(api.listTags, {});
  function change(tags: string[]): void {
    const add = tags.filter((tag) => !contact.tags.includes(tag));
    const remove = contact.tags.filter((tag) => !tags.includes(tag));
    chats.changeTags(contact.id, { add, remove }).catch(toast.failure);
  }
  return (
    <Sheet
      title={contact.name}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TagInput
        label={t('chat.header.tags')}
        hint={t('chat.header.tagsHint')}
        value={contact.tags}
        suggestions={data?.items.map(({ tag }) => tag)}
        onChange={change}
      />
    </Sheet>
  );
}

interface HeaderSheetsProps {
  sheet: HeaderSheet;
  chat: Conversation;
  onOpen: (sheet: HeaderSheet | null) => void;
}

export function HeaderSheets({ sheet, chat, onOpen }: HeaderSheetsProps): ReactNode {
  const onClose = (): void => onOpen(null);
  switch (sheet) {
    case 'assign':
      return <AssignSheet conversationIds={[chat.id]} onClose={onClose} />;
    case 'snooze':
      return <SnoozeSheet conversationIds={[chat.id]} onClose={onClose} onSnoozed={closeChat} />;
    case 'history':
      return <HistorySheet conversationId={chat.id} onClose={onClose} />;
    case 'workflow':
      return <RunWorkflowSheet conversationId={chat.id} onClose={onClose} />;
    case 'tags':
      return <TagsSheet chat={chat} onClose={onClose} />;
    case 'more':
      return (
        <ActionSheet
          title={chat.contact.name}
          onClose={onClose}
          actions={[
            ...waitActions(chat).map(({ label, icon, onPress }) => ({ label, icon, onPress })),
            {
              label: t('inbox.action.markUnread'),
              icon: Mail,
              onPress: () => chats.markUnread(chat.id).then(closeChat, toast.failure),
            },
            { label: t('chat.header.history'), icon: History, onPress: () => onOpen('history') },
            {
              label: t('chat.header.profile'),
              icon: User,
              onPress: () => navigate('Contact', { contactId: chat.contact_id }),
            },
          ]}
        />
      );
  }
}
