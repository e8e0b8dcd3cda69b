// Plays one audio file in a browser. expo-audio is not used here: it leaves a refused play() unhandled.
import { useEffect, useState } from 'react';
import type * as Native from './useSound';

let sounding: HTMLAudioElement | null = null;

function start(audio: HTMLAudioElement): void {
  if (sounding !== audio) sounding?.pause();
  sounding = audio;
  // A file that cannot be played also raises `error`. Any other refusal leaves it paused.
  audio.play().catch(() => {});
}

export const useSound: typeof Native.useSound = (url, rate, onError) => {
  const [audio] = useState(() => new Audio());
  const [status, setStatus] = useState({ playing: false, position: 0, duration: 0 });

  useEffect(() => {
    audio.onerror = onError;
  }, [audio, onError]);
  useEffect(() => {
    // Loading a file puts the speed back to its default.
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  }, [audio, rate]);
  useEffect(() => {
    const listening = new AbortController();
    function report(): void {
      const duration = Number.isFinite(audio.duration) ? audio.duration : 0;
      setStatus({ playing: !audio.paused, position: audio.currentTime, duration });
    }
    for (const event of ['play', 'pause', 'timeupdate', 'durationchange'])
      audio.addEventListener(event, report, listening);
    audio.src = url;
    start(audio);
    return () => {
      listening.abort();
      audio.pause();
    };
  }, [audio, url]);

  return {
    ...status,
    play: () => start(audio),
    pause: () => audio.pause(),
    seek(seconds) {
      audio.currentTime = seconds;
    },
  };
};
