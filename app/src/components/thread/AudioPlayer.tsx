// Plays audio in its bubble. It starts when drawn, and starting one pauses any other.
import {
  type AudioPlayer as Player,
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { saveFile, useFileUrl } from '../../hooks/chat/fileLinks';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { TARGET } from '../../theme';
import { Tappable, Text, YStack } from '../ui';
import { Disc, TILE, Tile } from './Tile';
import type { ShownFile } from './threadActions';
import { fileTitle } from './wording';

const STEP_SECONDS = 10;
let sounding: Player | null = null;

function start(player: Player): void {
  if (sounding !== player) sounding?.pause();
  sounding = player;
  player.play();
}

function clock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

function Controls({ url, file }: ShownFile & { url: string }): ReactNode {
  const player = useAudioPlayer(url, { updateInterval: 200 });
  const { playing, currentTime, error, ...status } = useAudioPlayerStatus(player);
  const [width, setWidth] = useState(1);
  const duration = Number.isFinite(status.duration) ? status.duration : 0;
  const name = fileTitle(file);
  const seek = (to: number) => player.seekTo(Math.min(duration, Math.max(0, to))).catch(toast.failure);

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true }).catch(toast.failure);
    start(player);
    return () => {
      if (sounding === player) sounding = null;
    };
  }, [player]);

  async function toggle(): Promise<void> {
    if (playing) return player.pause();
    if (currentTime >= duration - 0.1) await seek(0);
    start(player);
  }

  if (error) {
    return (
      <Tile
        icon={CircleAlert}
        title={name}
        detail={t('chat.file.unplayable')}
        onPress={() => saveFile(file)}
      />
    );
  }
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => void seek((x / width) * duration));
  return (
    <View style={TILE}>
      <Tappable
        feedback="dim"
        aria-label={t(playing ? 'chat.file.pause' : 'chat.file.play', { name })}
        onPress={toggle}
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
          aria-valuenow={Math.round(currentTime)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            seek(currentTime + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ flex: 1, justifyContent: 'flex-end', gap: 6, height: TARGET }}
        >
          <YStack height={4} borderRadius={2} overflow="hidden" backgroundColor="track">
            <YStack
              height={4}
              width={duration ? (currentTime / duration) * width : 0}
              backgroundColor="accent"
            />
          </YStack>
          <Text variant="caption" color="muted">{`${clock(currentTime)} / ${clock(duration)}`}</Text>
        </View>
      </GestureDetector>
    </View>
  );
}

export function AudioPlayer(shown: ShownFile): ReactNode {
  const { url, failed, retry } = useFileUrl(shown);
  const title = fileTitle(shown.file);
  if (failed)
    return <Tile icon={CircleAlert} title={title} detail={t('chat.file.unavailable')} onPress={retry} />;
  return url ? (
    <Controls {...shown} url={url} />
  ) : (
    <Tile icon={Hourglass} title={title} detail={t('common.loading')} />
  );
}
