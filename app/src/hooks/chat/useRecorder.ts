// Records a voice message on a phone, from the moment it is drawn. Every channel takes its AAC.
import type { ChannelKind } from '@team-inbox/contract';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { useEffect } from 'react';
import { requireGranted } from '../../services/permissions';

export interface Recording {
  uri: string;
  mime_type: string;
  extension: string;
  size: number;
}

export interface Recorder {
  /** Recorded so far. 0 until the microphone is on. */
  seconds: number;
  finish(): Promise<Recording>;
}

const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

/** Keep `onFailure` stable. */
export function useRecorder(_channel: ChannelKind, onFailure: (error: unknown) => void): Recorder {
  const recorder = useAudioRecorder(SPEECH);
  const { durationMillis } = useAudioRecorderState(recorder, 250);

  useEffect(() => {
    let wanted = true;
    async function start(): Promise<void> {
      requireGranted('microphone', await requestRecordingPermissionsAsync());
      if (!wanted) return;
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    }
    start().catch((error) => wanted && onFailure(error));
    return () => {
      wanted = false;
      // While recording is allowed, an iPhone plays through its earpiece.
      setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(onFailure);
    };
  }, [recorder, onFailure]);

  return {
    seconds: durationMillis / 1000,
    async finish() {
      await recorder.stop();
      const { uri, size } = new File(recorder.uri ?? '');
      return { uri, size, mime_type: 'audio/mp4', extension: SPEECH.extension };
    },
  };
}
