// Plays audio in its bubble. It starts when drawn, and starting one pauses any other.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import { useFileUrl } from '../../hooks/chat/fileLinks';
import { useSound } from '../../hooks/chat/useSound';
import { t } from '../../locales';
import { TARGET } from '../../theme';
import { Tappable, Text, YStack } from '../ui';
import { Disc, TILE, Tile } from './Tile';
import { UnplayableActions, useUnplayableReason } from './Unplayable';
import { fileTitle } from './wording';

const STEP_SECONDS = 10;

function clock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

function Controls({ url, name, onError }: { url: string; name: string; onError: () => void }): ReactNode {
  const sound = useSound(url, onError);
  const { playing, position, duration } = sound;
  const [width, setWidth] = useState(1);
  const seek = (to: number) => sound.seek(Math.min(duration, Math.max(0, to)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => seek((x / width) * duration));
  return (
    <View style={TILE}>
      <Tappable
        feedback="dim"
        aria-label={t(playing ? 'chat.file.pause' : 'chat.file.play', { name })}
        onPress={playing ? sound.pause : sound.play}
      >
        <Disc icon={playing ? Pause : Play} />
      </Tappable>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="slider"
          aria-label={t('chat.file.seek', { name })}
          aria-valuemin={0}
          aria-valuemax={Math.round(duration)}
          aria-valuenow={Math.round(position)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(position + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ flex: 1, justifyContent: 'flex-end', gap: 6, height: TARGET }}
        >
          <YStack height={4} borderRadius={2} overflow="hidden" backgroundColor="track">
            <YStack
              height={4}
              width={duration ? (position / duration) * width : 0}
              backgroundColor="accent"
            />
          </YStack>
          <Text variant="caption" color="muted">{`${clock(position)} / ${clock(duration)}`}</Text>
        </View>
      </GestureDetector>
    </View>
  );
}

export function AudioPlayer(shown: ShownFile): ReactNode {
  const { url, failed, retry, onError } = useFileUrl(shown);
  const reason = useUnplayableReason(shown);
  const title = fileTitle(shown.file);
  if (url) return <Controls url={url} name={title} onError={onError} />;
  if (!failed) return <Tile icon={Hourglass} title={title} detail={t('common.loading')} />;
  return (
    <>
      <Tile icon={CircleAlert} title={title} detail={reason} />
      <UnplayableActions {...shown} onRetry={retry} />
    </>
  );
}
