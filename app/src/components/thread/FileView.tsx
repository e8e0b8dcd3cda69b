// A message's file: a photo, a video, audio or a document, with its upload's progress.
import type { MediaFile } from '@team-inbox/contract';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ShownFile, saveFile, useFileUrl } from '../../hooks/chat/fileLinks';
import { useConnection, useUploadProgress } from '../../hooks/selectors';
import { t } from '../../locales';
import type { Written } from '../../stores/threadRows';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { formatBytes } from '../../utils/format';
import { Spinner, Tappable, Text } from '../ui';
import { AudioPlayer } from './AudioPlayer';
import { LONG_PRESS_MS } from './Bubble';
import { CARD_WIDTH, Tile } from './Tile';
import { useThreadActions } from './threadActions';
import { VideoPoster } from './VideoPlayer';
import { fileTitle } from './wording';

const STICKER_SIZE = 128;

interface PartProps extends ShownFile {
  onLongPress: () => void;
}

/** Its size is fixed, so that the thread does not shift as pictures arrive. */
function Frame({
  file,
  local,
  onLongPress,
  onPress,
  children,
}: PartProps & { onPress?: () => void; children: ReactNode }): ReactNode {
  const { showFile } = useThreadActions();
  const { hovered } = usePalette();
  const size =
    file.kind === 'sticker'
      ? { width: STICKER_SIZE, height: STICKER_SIZE }
      : { width: CARD_WIDTH, height: file.kind === 'video' ? 160 : 200, backgroundColor: hovered };
  return (
    <Tappable
      aria-label={t(file.kind === 'video' ? 'chat.file.play' : 'chat.file.view', { name: fileTitle(file) })}
      feedback="dim"
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      onPress={onPress ?? (() => showFile({ file, local }))}
      style={[styles.frame, size]}
    >
      {children}
    </Tappable>
  );
}

function Photo(props: PartProps): ReactNode {
  const { url, failed, retry, onError } = useFileUrl(props);
  const offline = useConnection() === 'offline';
  return (
    <Frame {...props} onPress={failed ? retry : undefined}>
      {failed ? (
        <Text variant="small" color="muted" center>
          {t(offline ? 'chat.file.needsConnection' : 'chat.file.unavailable')}
        </Text>
      ) : (
        url && (
          <Image
            source={{ uri: url }}
            accessibilityLabel={fileTitle(props.file)}
            // expo-image's own copy on disk would outlive signing out, and the customer's unsending.
            cachePolicy="memory"
            contentFit={props.file.kind === 'sticker' ? 'contain' : 'cover'}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </Frame>
  );
}

function Video(props: PartProps): ReactNode {
  const { url, onError } = useFileUrl(props);
  return (
    <Frame {...props}>
      {url && <VideoPoster url={url} onError={onError} />}
      <View style={styles.play}>
        <Play size={22} color="white" fill="white" />
      </View>
    </Frame>
  );
}

/** The player is made at the first press: a thread may hold hundreds of voice messages. */
function Audio({ onLongPress, ...shown }: PartProps): ReactNode {
  const [started, setStarted] = useState(false);
  const title = fileTitle(shown.file);
  if (started) return <AudioPlayer {...shown} />;
  return (
    <Tile
      icon={Play}
      title={title}
      detail={sizeOf(shown.file)}
      hint={t('chat.file.play', { name: title })}
      onPress={() => setStarted(true)}
      onLongPress={onLongPress}
    />
  );
}

function sizeOf({ size }: MediaFile): string | undefined {
  return size === undefined ? undefined : formatBytes(size);
}

function Content(props: PartProps): ReactNode {
  const { file, onLongPress } = props;
  const title = fileTitle(file);
  if (file.state === 'failed')
    return (
      <Tile
        icon={FileX}
        title={title}
        detail={t(file.linked ? 'common.instagram.fileExpired' : 'chat.file.lost')}
      />
    );
  if (file.state === 'copying')
    return <Tile icon={Hourglass} title={title} detail={t('chat.file.copying')} />;
  switch (file.kind) {
    case 'image':
    case 'sticker':
      return <Photo {...props} />;
    case 'audio':
      return <Audio {...props} />;
    case 'video':
      return <Video {...props} />;
    case 'document':
      return (
        <Tile
          icon={FileText}
          title={title}
          detail={sizeOf(file)}
          hint={t('chat.file.save')}
          onPress={props.local ? undefined : () => saveFile(file)}
          onLongPress={onLongPress}
        />
      );
  }
}

function Progress({ clientId }: { clientId: string }): ReactNode {
  const share = useUploadProgress(clientId);
  if (share === undefined) return null;
  return (
    <View style={styles.progress}>
      <Spinner />
      <Text variant="caption" color="muted">
        {t('chat.file.uploading', { percent: Math.round(share * 100) })}
      </Text>
    </View>
  );
}

export function FileView({ file, entry }: { file: MediaFile; entry: Written }): ReactNode {
  const { showMenu } = useThreadActions();
  return (
    <>
      <Content file={file} local={entry.unsent !== undefined} onLongPress={() => showMenu(entry)} />
      {entry.unsent && <Progress clientId={entry.unsent.client_id} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tiny,
    maxWidth: '100%',
    marginTop: SPACE.tiny,
    overflow: 'hidden',
    borderRadius: RADIUS.medium,
  },
  // The same in both themes, as it lies on the video's own picture.
  play: { padding: 14, borderRadius: RADIUS.pill, backgroundColor: 'rgba(0, 0, 0, 0.65)' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
});
