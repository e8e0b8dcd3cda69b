// A photo or video over the whole window. A photo zooms by pinch or double tap.
import { Image } from 'expo-image';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import { saveFile, useFileUrl } from '../../hooks/chat/fileLinks';
import { t } from '../../locales';
import { AlwaysDark, SPACE } from '../../theme';
import { Button, IconButton, Overlay, Spinner, Text, XStack } from '../ui';
import { Moving, springTo, useMotionValue } from '../ui/motion';
import { UnplayableActions, useUnplayableReason } from './Unplayable';
import { VideoPlayer } from './VideoPlayer';
import { fileTitle } from './wording';

const MAX_ZOOM = 5;
const TAP_ZOOM = 2.5;
const DISMISS_DRAG = 120;

function ZoomablePhoto({
  url,
  label,
  onClose,
}: {
  url: string;
  label: string;
  onClose: () => void;
}): ReactNode {
  const scale = useMotionValue(1);
  const x = useMotionValue(0);
  const y = useMotionValue(0);
  function zoomTo(zoom: number): void {
    springTo(scale, zoom);
    springTo(x, 0);
    springTo(y, 0);
  }
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scale.set(Math.min(MAX_ZOOM, Math.max(1, scale.get() * scaleChange))));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() > 1) return;
      if (translationY > DISMISS_DRAG) onClose();
      else zoomTo(1);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => zoomTo(scale.get() > 1 ? 1 : TAP_ZOOM));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <Moving x={x} y={y} scale={scale} style={StyleSheet.absoluteFill}>
        <Image
          source={{ uri: url }}
          accessibilityLabel={label}
          cachePolicy="memory"
          contentFit="contain"
          draggable={false}
          style={{ flex: 1 }}
        />
      </Moving>
    </GestureDetector>
  );
}

export function FileViewer({ onClose, ...shown }: ShownFile & { onClose: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { url, failed, retry, onError } = useFileUrl(shown);
  const unplayable = useUnplayableReason(shown);
  const { file, local } = shown;
  const title = fileTitle(file);
  return (
    <Overlay label={title} onClose={onClose}>
      <AlwaysDark>
        <View style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: 'black' }}>
          <XStack gap={SPACE.small} padding={SPACE.tiny}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <Text variant="label" grow numberOfLines={1}>
              {file.filename ?? title}
            </Text>
            {!local && (
              <IconButton icon={Download} label={t('chat.file.save')} onPress={() => saveFile(file)} />
            )}
          </XStack>
          <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}>
            {failed && file.kind === 'video' && (
              <View style={{ alignItems: 'center', gap: SPACE.small, padding: SPACE.wide }}>
                <Text center>{unplayable}</Text>
                <UnplayableActions {...shown} onRetry={retry} />
              </View>
            )}
            {failed && file.kind !== 'video' && (
              <Button kind="plain" label={t('chat.file.unavailable')} onPress={retry} />
            )}
            {!failed && !url && <Spinner />}
            {url && file.kind !== 'video' && <ZoomablePhoto url={url} label={title} onClose={onClose} />}
            {url && file.kind === 'video' && <VideoPlayer url={url} onError={onError} />}
          </View>
        </View>
      </AlwaysDark>
    </Overlay>
  );
}
