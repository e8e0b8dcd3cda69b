// The selection's less usual actions, and the sheets that two of them lead to.
import type { Clearing, Conversation } from '@team-inbox/contract';
import Archive from 'lucide-react-native/icons/archive';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useIsAdmin, usePreference } from '../../../hooks/selectors';
import { t } from '../../../locales';
import { toast } from '../../../services/toast';
import { useTagSuggestions } from '../../contacts/useTagSuggestions';
import { Button, ListRow, Sheet, TagInput } from '../../ui';
import { QuietChatsForm } from './QuietChatsForm';
import { clearWithUndo, markReadPrivately, tagWithUndo } from './selectionCommands';

interface SelectionMenuProps {
  /** Each chat as it was when its row was ticked. */
  ticked: readonly Conversation[];
  onClose(): void;
  /** After a failure the selection stays, for another try. */
  onDone(): void;
}

function TagForm({ ticked, onDone }: Omit<SelectionMenuProps, 'onClose'>): ReactNode {
  const [tags, setTags] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);
  const suggestions = useTagSuggestions();
  async function save(): Promise<void> {
    setSaving(true);
    await tagWithUndo(ticked, tags).then(onDone, toast.failure);
    setSaving(false);
  }
  return (
    <>
      <TagInput
        inForm
        label={t('chat.header.tags')}
        hint={t('chat.header.tagsHint')}
        value={tags}
        suggestions={suggestions}
        onChange={setTags}
      />
      <Button
        label={t('triage.selection.tag')}
        disabled={tags.length === 0}
        loading={saving}
        onPress={save}
      />
    </>
  );
}

export function SelectionMenu({ ticked, onClose, onDone }: SelectionMenuProps): ReactNode {
  const [form, setForm] = useState<'tag' | 'quiet'>();
  const isAdmin = useIsAdmin();
  const incognito = usePreference('incognito');
  function finish(): void {
    onClose();
    onDone();
  }
  function clear(action: Clearing): void {
    onClose();
    if (action !== 'mark_read' || !incognito)
      return void clearWithUndo(ticked, action).then(onDone, toast.failure);
    markReadPrivately(ticked);
    onDone();
  }

  if (form) {
    return (
      <Sheet title={t(form === 'tag' ? 'triage.selection.tag' : 'triage.quiet.title')} onClose={onClose}>
        {form === 'tag' ? <TagForm ticked={ticked} onDone={finish} /> : <QuietChatsForm onDone={finish} />}
      </Sheet>
    );
  }
  const actions = [
    { icon: Archive, title: t('inbox.action.archive'), onPress: () => clear('archive') },
    { icon: Tag, title: t('triage.selection.tag'), onPress: () => setForm('tag') },
    {
      icon: MailOpen,
      title: t(incognito ? 'inbox.action.markReadPrivately' : 'inbox.action.markRead'),
      onPress: () => clear('mark_read'),
    },
    { icon: CircleCheck, title: t('inbox.action.noReplyNeeded'), onPress: () => clear('no_reply_needed') },
  ];
  return (
    <Sheet body="rows" title={t('inbox.selection.count', { count: ticked.length })} onClose={onClose}>
      {actions.map((action) => (
        <ListRow key={action.title} {...action} disabled={ticked.length === 0} />
      ))}
      {isAdmin && (
        <ListRow
          chevron
          icon={Calendar}
          title={t('triage.quiet.title')}
          subtitle={t('triage.quiet.menuHint')}
          onPress={() => setForm('quiet')}
        />
      )}
    </Sheet>
  );
}
