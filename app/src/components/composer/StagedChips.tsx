// The files that will go with the next message.
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { locateCopy } from '../../client/fileCopies';
import type { StagedFiles } from '../../hooks/chat/useStagedFiles';
import { t } from '../../locales';
import { client } from '../../services/client';
import { RADIUS } from '../../theme';
import { formatBytes } from '../../utils/format';
import { Disc } from '../thread/Tile';
import { IconButton, Text, XStack, YStack } from '../ui';
import { FILE_ICONS } from './AttachSheet';

function Thumbnail({ copyId }: { copyId: string | undefined }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => void locateCopy(client, copyId).then(setUri, () => {}), [copyId]);
  return (
    <Image
      source={uri}
      accessibilityLabel={t('inbox.kind.image')}
      cachePolicy="none"
      style={{ width: 44, height: 44, borderRadius: RADIUS.small }}
    />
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
      contentContainerStyle={{ gap: 8 }}
    >
      {files.map(({ kind, file }) => (
        <XStack
          key={file.copy_id}
          gap={8}
          paddingLeft={4}
          paddingVertical={4}
          borderRadius={RADIUS.medium}
          backgroundColor="bubble"
        >
          {kind === 'image' ? <Thumbnail copyId={file.copy_id} /> : <Disc icon={FILE_ICONS[kind]} />}
          <YStack maxWidth={160}>
            <Text variant="small" weight={500} numberOfLines={1}>
              {file.name}
            </Text>
            <Text variant="caption" color="muted">
              {formatBytes(file.size)}
            </Text>
          </YStack>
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
