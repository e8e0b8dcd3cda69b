// The files that will go with the next message.
import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { locateCopy } from '../../client/fileCopies';
import type { StagedFiles } from '../../hooks/chat/useStagedFiles';
import { t } from '../../locales';
import { client } from '../../services/client';
import { toast } from '../../services/toast';
import type { Attachment, StagedFile } from '../../stores/slices/outbox';
import { RADIUS, SPACE } from '../../theme';
import { formatBytes } from '../../utils/format';
import { AudioControls } from '../thread/AudioPlayer';
import { Disc } from '../thread/Tile';
import { IconButton, Tappable, Text, XStack, YStack } from '../ui';
import { FILE_ICONS } from './AttachSheet';

function useCopyUri({ copy_id }: Attachment): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => void locateCopy(client, copy_id).then(setUri, () => {}), [copy_id]);
  return uri;
}

function Thumbnail({ uri }: { uri: string | undefined }): ReactNode {
  return (
    <Image
      source={uri}
      accessibilityLabel={t('inbox.kind.image')}
      cachePolicy="none"
      style={{ width: 44, height: 44, borderRadius: RADIUS.small }}
    />
  );
}

function Preview({ kind, file }: StagedFile): ReactNode {
  const uri = useCopyUri(file);
  const [listening, setListening] = useState(false);
  const name = file.voice ? t('chat.file.voice') : file.name;
  function giveUp(): void {
    setListening(false);
    toast.info(t('chat.file.unplayableUnsent'));
  }
  if (listening && uri) return <AudioControls url={uri} name={name} onError={giveUp} />;
  return (
    <>
      {kind === 'image' && <Thumbnail uri={uri} />}
      {kind === 'audio' && (
        <Tappable
          feedback="dim"
          aria-label={t('chat.file.play', { name })}
          tooltip={t('chat.file.play', { name })}
          onPress={() => setListening(true)}
        >
          <Disc icon={Play} />
        </Tappable>
      )}
      {(kind === 'video' || kind === 'document') && <Disc icon={FILE_ICONS[kind]} />}
      <YStack maxWidth={160}>
        <Text variant="small" weight={500} numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {formatBytes(file.size)}
        </Text>
      </YStack>
    </>
  );
}

export function StagedChips({ staged: { files, set } }: { staged: StagedFiles }): ReactNode {
  const strip = useRef<ScrollView>(null);
  if (files.length === 0) return null;
  return (
    <ScrollView
      ref={strip}
      onContentSizeChange={() => strip.current?.scrollToEnd()}
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACE.small }}
    >
      {files.map(({ kind, file }) => (
        <XStack
          key={file.copy_id}
          gap={SPACE.small}
          paddingLeft={SPACE.tiny}
          paddingVertical={SPACE.tiny}
          borderRadius={RADIUS.medium}
          backgroundColor="bubble"
        >
          <Preview kind={kind} file={file} />
          <IconButton
            icon={X}
            color="muted"
            label={t('common.removeNamed', { name: file.name })}
            onPress={() => set(files.filter((other) => other.file !== file))}
          />
        </XStack>
      ))}
    </ScrollView>
  );
}
