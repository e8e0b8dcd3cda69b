// The kinds of attachment. One whose permission was refused says so in its place.
import { type MediaKind, maxMediaBytes } from '@team-inbox/contract';
import BookUser from 'lucide-react-native/icons/book-user';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Headphones from 'lucide-react-native/icons/headphones';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { t } from '../../locales';
import { hasAddressBook, pickAddressBookContact } from '../../services/addressBook';
import { pickFiles, takePhoto } from '../../services/filePicker';
import {
  explainFailure,
  howToAllow,
  type Permission,
  useDeniedPermissions,
} from '../../services/permissions';
import type { Attachment } from '../../stores/slices/outbox';
import { formatBytes } from '../../utils/format';
import { ActionSheet, type Glyph, type SheetAction } from '../ui';
import type { ComposerSheet, ComposerSheetProps } from './sheetProps';

export const FILE_ICONS: Record<MediaKind, Glyph> = {
  image: Image,
  video: Video,
  document: FileText,
  audio: Headphones,
};

export function AttachSheet({
  composer,
  onClose,
  onOpen,
}: ComposerSheetProps & { onOpen: (sheet: ComposerSheet) => void }): ReactNode {
  const denied = useDeniedPermissions();
  const hintUnlessDenied = (permission: Permission, hint: string): string =>
    denied[permission] ? `${t(`chat.permission.${permission}`)}. ${howToAllow()}` : hint;

  function stage(kind: MediaKind, pick: (kind: MediaKind) => Promise<Attachment[]>): () => void {
    return () =>
      pick(kind)
        .then((files) => composer.staged.add(files.map((file) => ({ kind, file }))))
        .catch(explainFailure);
  }

  function fileAction(kind: MediaKind): SheetAction {
    const limit = t('chat.attach.upTo', { size: formatBytes(maxMediaBytes(composer.channel, kind)) });
    return {
      label: t(`chat.attach.${kind}`),
      hint: kind === 'image' ? t('chat.attach.imageHint') : limit,
      icon: FILE_ICONS[kind],
      onPress: stage(kind, pickFiles),
    };
  }

  const actions = [
    fileAction('image'),
    takePhoto && {
      label: t('chat.attach.camera'),
      hint: hintUnlessDenied('camera', t('chat.attach.cameraHint')),
      icon: Camera,
      onPress: stage('image', takePhoto),
    },
    fileAction('video'),
    fileAction('document'),
    fileAction('audio'),
    {
      label: t('chat.attach.location'),
      hint: hintUnlessDenied('location', t('chat.attach.locationHint')),
      icon: MapPin,
      onPress: () => onOpen('place'),
    },
    {
      label: t('chat.attach.contact'),
      hint: t('chat.attach.contactHint'),
      icon: User,
      onPress: () => onOpen({ card: null }),
    },
    hasAddressBook && {
      label: t('chat.attach.addressBook'),
      hint: hintUnlessDenied('contacts', t('chat.attach.addressBookHint')),
      icon: BookUser,
      onPress: () => pickAddressBookContact().then((card) => card && onOpen({ card }), explainFailure),
    },
  ];
  return <ActionSheet title={t('chat.composer.attach')} actions={actions} onClose={onClose} />;
}
