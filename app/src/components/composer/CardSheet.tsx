// A contact card to send, typed in or brought from the address book for a last look.
import { zodResolver } from '@hookform/resolvers/zod';
import { type ContactCard, emailField, nameField, sendMessageBody } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmit } from '../../hooks/ui/useSubmit';
import { t } from '../../locales';
import { ControlledField, EditorSheet, EMAIL_INPUT } from '../ui';
import type { ComposerSheetProps } from './sheetProps';

const cardField = sendMessageBody.shape.contacts.unwrap().element;
const listed = z.string().transform((typed) => typed.split(/[,;]/).flatMap((part) => part.trim() || []));

/** A list's fault is shown beside its one field, whichever item has it. */
function listOf(rule: z.ZodType): typeof listed {
  return listed.superRefine((items, context) => {
    const message = rule.safeParse(items).error?.issues[0]?.message;
    if (message) context.addIssue(message);
  });
}

const cardForm = z
  .object({
    name: nameField,
    phones: listOf(cardField.shape.phones),
    emails: listOf(cardField.shape.emails.pipe(z.array(emailField))),
  })
  .refine(({ phones, emails }) => phones.length + emails.length > 0, {
    path: ['phones'],
    error: t('chat.card.needsOne'),
  });

export function CardSheet({
  composer,
  card,
  onClose,
}: ComposerSheetProps & { card: ContactCard | null }): ReactNode {
  const { name = '', phones = [], emails = [] } = card ?? {};
  const form = useForm({
    resolver: zodResolver(cardForm),
    defaultValues: { name, phones: phones.join(', '), emails: emails.join(', ') },
  });
  const submit = useSubmit(form, async (filled) => {
    if (await composer.sendOther({ kind: 'contact', contacts: [filled] })) onClose();
  });
  const { control } = form;
  return (
    <EditorSheet
      title={t('chat.attach.contact')}
      saveLabel={t(composer.sendAt ? 'chat.composer.sendLater' : 'chat.composer.send')}
      onClose={onClose}
      {...submit}
    >
      <ControlledField control={control} name="name" label={t('chat.card.name')} autoCapitalize="words" />
      <ControlledField control={control} name="phones" label={t('chat.card.phone')} inputMode="tel" />
      <ControlledField control={control} name="emails" label={t('chat.card.email')} {...EMAIL_INPUT} />
    </EditorSheet>
  );
}
