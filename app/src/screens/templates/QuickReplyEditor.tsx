// The form for one quick reply.
import { zodResolver } from '@hookform/resolvers/zod';
import { api, type QuickReply } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmedButton, ControlledField, EditorSheet, VERBATIM_INPUT } from '../../components/ui';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { call } from '../../services/call';

export function QuickReplyEditor({
  reply,
  onClose,
}: {
  reply: QuickReply | undefined;
  onClose: () => void;
}): ReactNode {
  const form = useForm({
    resolver: zodResolver(api.createQuickReply.body),
    defaultValues: { shortcut: reply?.shortcut ?? '', body: reply?.body ?? '' },
  });
  const submit = useSubmit(form, async (body, once) => {
    await (reply
      ? call(api.updateQuickReply, { params: { id: reply.id }, body })
      : call(api.createQuickReply, { body: { ...body, ...once } }));
    onClose();
  });
  return (
    <EditorSheet
      title={t(reply ? 'templates.quick.edit' : 'templates.quick.add')}
      onClose={onClose}
      {...submit}
    >
      <ControlledField
        control={form.control}
        name="shortcut"
        label={t('templates.quick.shortcut')}
        hint={t('templates.quick.shortcutHint')}
        autoFocus={!reply}
        {...VERBATIM_INPUT}
      />
      <ControlledField
        control={form.control}
        name="body"
        label={t('templates.body')}
        hint={t('templates.quick.namesHint', { customer: '{{first_name}}', agent: '{{agent_name}}' })}
        multiline
      />
      {reply && (
        <ConfirmedButton
          label={t('templates.quick.delete')}
          title={t('templates.deleteTitle', { name: `/${reply.shortcut}` })}
          onConfirmed={() => call(api.deleteQuickReply, { params: { id: reply.id } }).then(onClose)}
        />
      )}
    </EditorSheet>
  );
}
