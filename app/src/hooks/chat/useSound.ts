// Plays one audio file on a phone, from the moment it is drawn. Starting one pauses any other.
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { toast } from '../../services/toast';

export interface Sound {
  playing: boolean;
  /** In seconds, like `duration`, which is 0 until it is known. */
  position: number;
  duration: number;
  play(): void;
  pause(): void;
  seek(seconds: number): void;
}

let sounding: AudioPlayer | null = null;

function start(player: AudioPlayer): void {
  if (sounding !== player) sounding?.pause();
  sounding = player;
  player.play();
}

export function useSound(url: string, rate: number, onError: () => void): Sound {
  const player = useAudioPlayer(url, { updateInterval: 200 });
  const { playing, currentTime, error, ...status } = useAudioPlayerStatus(player);
  const duration = Number.isFinite(status.duration) ? status.duration : 0;
  const seek = (seconds: number) => player.seekTo(seconds).catch(toast.failure);

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true }).catch(toast.failure);
    start(player);
    return () => {
      if (sounding === player) sounding = null;
    };
  }, [player]);
  useEffect(() => player.setPlaybackRate(rate, 'high'), [player, rate]);
  useEffect(() => {
    if (error) onError();
  }, [error, onError]);

  return {
    playing,
    duration,
    seek,
    position: currentTime,
    pause: () => player.pause(),
    async play() {
      if (currentTime >= duration - 0.1) await seek(0);
      start(player);
    },
  };
}
