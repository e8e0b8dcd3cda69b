// The second line of a row: what was last said, or what of the member's own is not out yet.

import type { Conversation, MessageKind } from '@team-inbox/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import { t } from '../../locales';
import { holdsContent, inMode } from '../../stores/draftEdits';
import type { Draft, Outgoing } from '../../stores/slices/outbox';
import type { ColorName } from '../../theme';
import { spansOf } from '../thread/spans';
import { type Mark, STATUS_MARKS } from '../thread/statusMarks';
import type { Glyph } from '../ui';

export interface PreviewLine {
  mark?: Mark;
  /** Set apart in colour, before the text. */
  lead?: { text: string; color: ColorName };
  text: string;
}

/** More than any row has room for, and little enough to lay out quickly. */
const MAX_CHARS = 160;

const KIND_ICONS: Partial<Record<MessageKind, Glyph>> = {
  image: Image,
  video: Video,
  audio: Mic,
  document: FileText,
  location: MapPin,
  contact: User,
};

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function words(kind: MessageKind, body: string | undefined): string {
  const spans = spansOf(body?.slice(0, MAX_CHARS) ?? '', { styled: true });
  return oneLine(spans.map((span) => span.text).join('')) || t(`inbox.kind.${kind}`);
}

function draftLine(draft: Draft): PreviewLine {
  const { text, files } = inMode(draft, false);
  const isReply = text.trim() !== '' || files !== undefined;
  return {
    lead: { text: t(isReply ? 'inbox.row.draft' : 'inbox.row.noteDraft'), color: 'accent' },
    text: words(files?.[0]?.kind ?? 'text', inMode(draft, !isReply).text),
  };
}

export function previewLine(
  { preview }: Conversation,
  own: { unsent: Outgoing | undefined; draft: Draft | undefined; authorName: string | undefined },
): PreviewLine {
  const { unsent, draft, authorName } = own;
  const notSent = { text: `${t('inbox.row.notSent')}: `, color: 'danger' } as const;
  if (unsent) {
    const text =
      unsent.type === 'note' ? t('inbox.row.note') : words(unsent.input.kind ?? 'text', unsent.input.body);
    return unsent.refusal
      ? { mark: STATUS_MARKS.failed, lead: notSent, text }
      : { mark: STATUS_MARKS.queued, text };
  }
  if (draft && holdsContent(draft) && preview?.status !== 'failed') return draftLine(draft);
  if (!preview) return { text: '' };
  if (preview.deleted) return { mark: STATUS_MARKS.cancelled, text: t('inbox.row.deleted') };
  const text = words(preview.kind, preview.body);
  if (preview.direction === 'in') {
    const icon = KIND_ICONS[preview.kind];
    return { mark: icon && { icon, color: 'muted' }, text };
  }
  if (preview.status === 'failed') return { mark: STATUS_MARKS.failed, lead: notSent, text };
  const lead = authorName === undefined ? undefined : ({ text: `${authorName}: `, color: 'muted' } as const);
  return { mark: STATUS_MARKS[preview.status], lead, text };
}
