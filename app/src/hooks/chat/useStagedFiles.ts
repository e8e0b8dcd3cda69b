// The files in a chat's draft. Each is fitted and checked before it is let in.
import {
  type ChannelKind,
  canonicalMediaType,
  type MediaKind,
  maxMediaBytes,
  mediaProblem,
} from '@team-inbox/contract';
import { useState } from 'react';
import { t } from '../../locales';
import { drafts } from '../../services/client';
import { fitPhoto } from '../../services/photos';
import { toast } from '../../services/toast';
import type { Attachment, StagedFile } from '../../stores/slices/outbox';
import { formatBytes } from '../../utils/format';
import { useSelector } from '../selectors';

const MAX_FILES = 10;
const NONE: readonly StagedFile[] = [];

export interface StagedFiles {
  files: readonly StagedFile[];
  preparing: boolean;
  add(picked: readonly StagedFile[]): Promise<void>;
  set(files: readonly StagedFile[]): void;
}

function isAcceptable(channel: ChannelKind, kind: MediaKind, file: Attachment): boolean {
  const problem = mediaProblem(channel, { kind, ...file });
  const { name } = file;
  if (problem === 'empty') toast.error(t('chat.attach.empty', { name }));
  if (problem === 'too_large') {
    const sizes = { size: formatBytes(file.size), limit: formatBytes(maxMediaBytes(channel, kind)) };
    toast.error(t('chat.attach.too_large', { name }), { detail: t('chat.attach.too_largeDetail', sizes) });
  }
  if (problem === 'wrong_type') {
    const types = t(`${channel === 'instagram' ? 'common.instagram' : 'chat.attach'}.types.${kind}`);
    toast.error(t('chat.attach.wrong_type', { name, channel: t(`common.channelKind.${channel}`) }), {
      detail: t('chat.attach.wrong_typeDetail', { types }),
    });
  }
  return problem === null;
}

/** Empty, once the reason has been shown, for a file that the channel would refuse. */
export async function prepareFile(
  channel: ChannelKind,
  { kind, file: picked }: StagedFile,
): Promise<StagedFile[]> {
  const file = kind === 'image' ? await fitPhoto(picked, channel).catch(() => null) : picked;
  if (!file) toast.error(t('chat.attach.unreadable', { name: picked.name }));
  if (!file || !isAcceptable(channel, kind, file)) return [];
  return [{ kind, file: { ...file, mime_type: canonicalMediaType(file.mime_type) } }];
}

export function stagedIn(chatId: string): readonly StagedFile[] {
  return drafts.get(chatId)?.files ?? NONE;
}

export function useStagedFiles(chatId: string, channel: ChannelKind): StagedFiles {
  const files = useSelector((state) => state.drafts.get(chatId)?.files ?? NONE);
  const [underWay, setUnderWay] = useState(0);

  async function add(picked: readonly StagedFile[]): Promise<void> {
    setUnderWay((count) => count + 1);
    // One at a time: a decoded photo takes a lot of memory.
    for (const one of picked) {
      if (stagedIn(chatId).length >= MAX_FILES) {
        toast.error(t('chat.attach.tooMany', { count: MAX_FILES }));
        break;
      }
      for (const ready of await prepareFile(channel, one)) {
        const notKept = () => toast.error(t('chat.attach.notKept', { name: one.file.name }));
        await drafts.addFile(chatId, ready).catch(notKept);
      }
    }
    setUnderWay((count) => count - 1);
  }

  return { files, preparing: underWay > 0, add, set: (left) => drafts.setFiles(chatId, left) };
}
