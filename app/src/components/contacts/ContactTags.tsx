// A contact's tags, saved as they are changed.
import type { Contact } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { chats } from '../../services/client';
import { toast } from '../../services/toast';
import { TagInput } from '../ui';
import { useTagSuggestions } from './useTagSuggestions';

export function ContactTags({ contact, hint }: { contact: Contact; hint?: string }): ReactNode {
  const suggestions = useTagSuggestions();
  function change(tags: string[]): void {
    const add = tags.filter((tag) => !contact.tags.includes(tag));
    const remove = contact.tags.filter((tag) => !tags.includes(tag));
    chats.changeTags(contact.id, { add, remove }).catch(toast.failure);
  }
  return (
    <TagInput
      label={t('chat.header.tags')}
      hint={hint}
      value={contact.tags}
      suggestions={suggestions}
      onChange={change}
    />
  );
}
