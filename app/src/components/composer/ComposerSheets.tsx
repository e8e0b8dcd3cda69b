// Whichever of the composer's sheets is open.
import type { ReactNode } from 'react';
import { knownNames, withNames } from '../../hooks/chat/knownNames';
import type { ComposerState } from '../../hooks/chat/useComposer';
import { useQuickReplies } from '../../hooks/selectors';
import { t } from '../../locales';
import { PickerSheet } from '../ui';
import { AttachSheet } from './AttachSheet';
import { CardSheet } from './CardSheet';
import { PlaceSheet } from './PlaceSheet';
import { ScheduleSheet } from './ScheduleSheet';
import type { ComposerSheet, ComposerSheetProps } from './sheetProps';
import { TemplatePicker, TemplateSheet } from './TemplateSheet';

function QuickReplySheet({ composer: { chat, draft, change }, onClose }: ComposerSheetProps): ReactNode {
  const names = knownNames(chat.contact);
  const replies = useQuickReplies().map((reply) => ({ ...reply, body: withNames(reply.body, names) }));
  function insert(id: string): void {
    const body = replies.find((reply) => reply.id === id)?.body;
    change({ text: [draft.text.trimEnd(), body].filter(Boolean).join(' ') });
  }
  return (
    <PickerSheet
      title={t('chat.composer.quickReplies')}
      emptyText={t('chat.composer.noQuickReplies')}
      options={replies.map(({ id, shortcut, body }) => ({ value: id, label: `/${shortcut}`, hint: body }))}
      onPick={insert}
      onClose={onClose}
    />
  );
}

interface ComposerSheetsProps {
  sheet: ComposerSheet;
  composer: ComposerState;
  onOpen: (sheet: ComposerSheet | null) => void;
}

export function ComposerSheets({ sheet, composer, onOpen }: ComposerSheetsProps): ReactNode {
  const props = { composer, onClose: () => onOpen(null) };
  switch (sheet) {
    case 'attach':
      return <AttachSheet {...props} onOpen={onOpen} />;
    case 'quickReplies':
      return <QuickReplySheet {...props} />;
    case 'templates':
      return <TemplatePicker {...props} onPick={(template) => onOpen({ template })} />;
    case 'schedule':
      return <ScheduleSheet {...props} />;
    case 'place':
      return <PlaceSheet {...props} />;
    default:
      return 'card' in sheet ? <CardSheet {...props} {...sheet} /> : <TemplateSheet {...props} {...sheet} />;
  }
}
