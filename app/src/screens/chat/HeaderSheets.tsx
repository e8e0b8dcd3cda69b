// Whichever of the header's sheets is open.
import type { Conversation } from '@team-inbox/contract';
import Ban from 'lucide-react-native/icons/ban';
import History from 'lucide-react-native/icons/history';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { AssignSheet } from '../../components/assignment/AssignSheet';
import { HistorySheet } from '../../components/assignment/HistorySheet';
import { RunWorkflowSheet } from '../../components/bots/RunWorkflowSheet';
import { ContactTags } from '../../components/contacts/ContactTags';
import { waitActions } from '../../components/inbox/rowActions';
import { ShortcutsSheet } from '../../components/keys/ShortcutsSheet';
import { SnoozeSheet } from '../../components/snooze/SnoozeSheet';
import { ActionSheet, Button, Sheet } from '../../components/ui';
import { setBlocked } from '../../hooks/inbox/chatCommands';
import { goOnFrom } from '../../hooks/inbox/goOn';
import { t } from '../../locales';
import { chats } from '../../services/client';
import { closeChat, navigate } from '../../services/navigate';
import { toast } from '../../services/toast';
import { useIsWide } from '../../theme';
import { CustomerSheet } from './customer/CustomerPanel';

export type HeaderSheet =
  'assign' | 'snooze' | 'tags' | 'workflow' | 'history' | 'customer' | 'keys' | 'more';

interface HeaderSheetsProps {
  sheet: HeaderSheet;
  chat: Conversation;
  onOpen: (sheet: HeaderSheet | null) => void;
}

export function HeaderSheets({ sheet, chat, onOpen }: HeaderSheetsProps): ReactNode {
  const onClose = (): void => onOpen(null);
  const hasKeys = useIsWide() && Platform.OS === 'web';
  async function block(): Promise<void> {
    if (await setBlocked(chat.contact, true)) await goOnFrom(chat);
  }
  switch (sheet) {
    case 'assign':
      return (
        <AssignSheet
          conversationIds={[chat.id]}
          onClose={onClose}
          onHandedOn={(seen) => goOnFrom(seen, { stay: true })}
        />
      );
    case 'snooze':
      return <SnoozeSheet conversationIds={[chat.id]} onClose={onClose} onSnoozed={() => goOnFrom(chat)} />;
    case 'history':
      return <HistorySheet conversationId={chat.id} onClose={onClose} />;
    case 'workflow':
      return <RunWorkflowSheet conversationId={chat.id} onClose={onClose} />;
    case 'tags':
      return (
        <Sheet
          title={chat.contact.name}
          onClose={onClose}
          footer={<Button label={t('common.done')} onPress={onClose} />}
        >
          <ContactTags contact={chat.contact} hint={t('chat.header.tagsHint')} />
        </Sheet>
      );
    case 'customer':
      return <CustomerSheet chat={chat} onClose={onClose} />;
    case 'keys':
      return <ShortcutsSheet onClose={onClose} />;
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
            hasKeys && { label: t('triage.keys.title'), icon: Keyboard, onPress: () => onOpen('keys') },
            !chat.blocked && {
              label: t('triage.block.action'),
              hint: t('triage.block.hint'),
              icon: Ban,
              destructive: true,
              onPress: block,
            },
          ]}
        />
      );
  }
}
