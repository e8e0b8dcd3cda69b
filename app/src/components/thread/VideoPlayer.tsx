// A video on a phone: its first frame for a bubble, and a player with the platform's own controls.
import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, type VideoThumbnail, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const POSTER_WIDTH = 720;

export interface VideoProps {
  url: string;
  onError: () => void;
}

export function VideoPlayer({ url, onError }: VideoProps): ReactNode {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => player.play(), [player]);
  return <VideoView player={player} nativeControls contentFit="contain" style={StyleSheet.absoluteFill} />;
}

function FrameTaker({
  url,
  onError,
  onFrame,
}: VideoProps & { onFrame: (frame?: VideoThumbnail) => void }): null {
  const player = useVideoPlayer(url);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status !== 'readyToPlay') return;
    player.generateThumbnailsAsync(0, { maxWidth: POSTER_WIDTH }).then(([frame]) => onFrame(frame), onError);
  });
  return null;
}

/** The player is let go once the frame is taken: a phone has only a few decoders. */
export function VideoPoster(props: VideoProps): ReactNode {
  const [frame, setFrame] = useState<VideoThumbnail>();
  if (!frame) return <FrameTaker {...props} onFrame={setFrame} />;
  return <Image source={frame} contentFit="cover" style={StyleSheet.absoluteFill} />;
}
