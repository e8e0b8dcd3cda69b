// The long-press menu of a message or note.
import { MediaKind } from '@team-inbox/contract';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { copyIdOf } from '../../client/fileCopies';
import { saveFile } from '../../hooks/chat/fileLinks';
import {
  cancelSending,
  copyText,
  failureOf,
  retryLabel,
  retrySending,
} from '../../hooks/chat/messageCommands';
import type { ComposerHandle } from '../../hooks/chat/useComposer';
import { t } from '../../locales';
import { outbox } from '../../services/client';
import type { Returned } from '../../stores/draftEdits';
import type { Outgoing, StagedFile } from '../../stores/slices/outbox';
import { timeOf, type Written } from '../../stores/threadRows';
import { formatDateTime } from '../../utils/format';
import { ActionSheet, type SheetAction } from '../ui';
import { isQuotable } from './useSwipeToQuote';

function filesOf(unsent: Outgoing): StagedFile[] {
  if (unsent.type === 'note' || !unsent.file) return [];
  return [{ kind: MediaKind.parse(unsent.input.kind), file: { ...unsent.file, copy_id: copyIdOf(unsent) } }];
}

function returnedFrom({ type, data }: Written): Returned {
  if (type === 'note') return { text: data.body, note: true, mention_ids: data.mention_ids };
  return { text: data.body, send_at: data.send_at ?? undefined, reply_to_id: data.meta.reply_to_id };
}

export function menuActions(entry: Written, composer: ComposerHandle | null): SheetAction[] {
  const { unsent } = entry;
  const { body } = entry.data;
  const message = entry.type === 'message' && !entry.data.meta.deleted ? entry.data : undefined;
  const file = unsent ? undefined : message?.meta.files?.find(({ state }) => state === 'ready');
  const waits = message?.status === 'scheduled' || message?.status === 'queued';
  const isText = entry.type === 'note' || message?.kind === 'text';
  const files = unsent ? filesOf(unsent) : [];
  const editable = (isText || files.length > 0) && (unsent?.refusal || message?.status === 'cancelled');

  function edit(): void {
    // The draft takes a file before the outbox lets go, or its copy would be removed.
    composer?.restore({ ...returnedFrom(entry), files });
    if (composer && unsent) outbox.discard(unsent.client_id);
  }
  return [
    isQuotable(entry) && {
      label: t('chat.menu.reply'),
      icon: Reply,
      onPress: () => composer?.quote(entry.data.id),
    },
    body && { label: t('chat.menu.copy'), icon: Copy, onPress: () => copyText(body) },
    file && { label: t('chat.file.save'), icon: Download, onPress: () => saveFile(file) },
    failureOf(entry) && { label: retryLabel(entry), icon: RotateCw, onPress: () => retrySending(entry) },
    editable && { label: t('chat.menu.edit'), icon: Pencil, onPress: edit },
    (unsent || waits) && {
      label: t(unsent ? 'chat.menu.discard' : 'chat.menu.cancel'),
      icon: X,
      destructive: true,
      onPress: () => cancelSending(entry),
    },
  ].flatMap((action) => action || []);
}

interface MessageMenuProps {
  entry: Written;
  composer: ComposerHandle | null;
  onClose: () => void;
}

export function MessageMenu({ entry, composer, onClose }: MessageMenuProps): ReactNode {
  const title = formatDateTime(timeOf(entry));
  return <ActionSheet title={title} actions={menuActions(entry, composer)} onClose={onClose} />;
}
