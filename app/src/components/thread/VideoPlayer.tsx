// Plays a video with the platform's own controls.
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { t } from '../../locales';
import { Text } from '../ui';

export function VideoPlayer({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error') return <Text center>{t('chat.file.unplayable')}</Text>;
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
