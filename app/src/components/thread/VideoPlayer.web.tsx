// A video in a browser. expo-video is not used here: it leaves a refused play() unhandled.
import { type CSSProperties, type ReactNode, useEffect, useState, type VideoHTMLAttributes } from 'react';
import type { VideoProps } from './VideoPlayer';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

function Video({ url, ...rest }: VideoProps & VideoHTMLAttributes<HTMLVideoElement>): ReactNode {
  // Loading starts only once it is on the page: React drops an error that comes before that.
  const [src, setSrc] = useState<string>();
  useEffect(() => setSrc(url), [url]);
  return <video src={src} playsInline {...rest} />;
}

export function VideoPlayer(props: VideoProps): ReactNode {
  return <Video {...props} controls autoPlay style={FILL} />;
}

export function VideoPoster({ url, onError }: VideoProps): ReactNode {
  // Safari draws a frame only when given a time.
  const atStart = `${url}#t=0.001`;
  return (
    <Video
      url={atStart}
      preload="metadata"
      muted
      inert
      onError={onError}
      style={{ ...FILL, objectFit: 'cover' }}
    />
  );
}
