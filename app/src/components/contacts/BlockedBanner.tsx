// Says that a contact is blocked, and offers to end that.
import type { Contact } from '@team-inbox/contract';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { setBlocked } from '../../hooks/inbox/chatCommands';
import { t } from '../../locales';
import { Banner } from '../ui';

export function BlockedBanner({ contact, strip }: { contact: Contact; strip?: boolean }): ReactNode {
  if (!contact.blocked) return null;
  const action = { label: t('inbox.action.unblock'), onPress: () => setBlocked(contact, false) };
  return <Banner strip={strip} icon={Ban} message={t('triage.block.banner')} action={action} />;
}
