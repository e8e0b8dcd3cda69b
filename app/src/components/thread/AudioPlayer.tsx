// Plays audio in its bubble. It starts when drawn, and starting one pauses any other.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { create } from 'zustand';
import type { ShownFile } from '../../hooks/chat/fileLinks';
import { useFileUrl } from '../../hooks/chat/fileLinks';
import { useSound } from '../../hooks/chat/useSound';
import { t } from '../../locales';
import { RADIUS, SPACE, TARGET } from '../../theme';
import { formatNumber, formatSeconds } from '../../utils/format';
import { Tappable, Text, YStack } from '../ui';
import { Disc, TILE, Tile } from './Tile';
import { UnplayableActions, useUnplayableReason } from './Unplayable';
import { fileTitle } from './wording';

const STEP_SECONDS = 10;
const RATES = [1, 1.5, 2];

/** The chosen speed holds for the next voice message too. */
const useRate = create<number>(() => 1);
const nextRate = (): void => useRate.setState((rate) => RATES[RATES.indexOf(rate) + 1] ?? 1, true);

export function AudioControls({
  url,
  name,
  onError,
}: {
  url: string;
  name: string;
  onError: () => void;
}): ReactNode {
  const rate = useRate();
  const sound = useSound(url, rate, onError);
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
        tooltip={t(playing ? 'chat.file.pause' : 'chat.file.play', { name })}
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
          style={{ flex: 1, justifyContent: 'flex-end', gap: SPACE.snug, height: TARGET }}
        >
          <YStack height={4} borderRadius={2} overflow="hidden" backgroundColor="track">
            <YStack
              height={4}
              width={duration ? (position / duration) * width : 0}
              backgroundColor="accent"
            />
          </YStack>
          <Text
            variant="caption"
            color="muted"
          >{`${formatSeconds(position)} / ${formatSeconds(duration)}`}</Text>
        </View>
      </GestureDetector>
      <Tappable
        aria-label={t('chat.file.speed', { rate: formatNumber(rate) })}
        onPress={nextRate}
        style={{ minWidth: TARGET, height: TARGET, justifyContent: 'center', borderRadius: RADIUS.pill }}
      >
        <Text variant="small" weight={600} color="accent" center>{`${formatNumber(rate)}×`}</Text>
      </Tappable>
    </View>
  );
}

export function AudioPlayer(shown: ShownFile): ReactNode {
  const { url, failed, retry, onError } = useFileUrl(shown);
  const reason = useUnplayableReason(shown);
  const title = fileTitle(shown.file);
  if (url) return <AudioControls url={url} name={title} onError={onError} />;
  if (!failed) return <Tile icon={Hourglass} title={title} detail={t('common.loading')} />;
  return (
    <>
      <Tile icon={CircleAlert} title={title} detail={reason} />
      <UnplayableActions {...shown} onRetry={retry} />
    </>
  );
}
