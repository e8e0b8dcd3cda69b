// Records a voice message in a browser. No channel takes the WebM that it makes, so that is repacked.
import type { ChannelKind } from '@team-inbox/contract';
import { useEffect, useRef, useState } from 'react';
import { t } from '../../locales';
import { requireGranted } from '../../services/permissions';
import type * as Native from './useRecorder';

const RECORDED = 'audio/webm;codecs=opus';
const REPORT_MS = 250;

async function openMicrophone(): Promise<MediaStream> {
  // Browsers offer a microphone only on https and localhost.
  if (!navigator.mediaDevices || !('AudioDecoder' in window)) throw new Error(t('chat.voice.unsupported'));
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } }).catch((error) => {
    requireGranted('microphone', { granted: error.name !== 'NotAllowedError' });
    throw new Error(t('chat.voice.noMicrophone'));
  });
  requireGranted('microphone', { granted: true });
  return stream;
}

async function repack(webm: Blob, channel: ChannelKind): Promise<Native.Recording> {
  const media = await import('mediabunny');
  const [format, mime_type, audio] =
    channel === 'instagram'
      ? ([new media.WavOutputFormat(), 'audio/wav', { codec: 'pcm-s16', sampleRate: 24_000 }] as const)
      : ([new media.OggOutputFormat(), 'audio/ogg', { codec: 'opus' }] as const);
  const target = new media.BufferTarget();
  const conversion = await media.Conversion.init({
    input: new media.Input({ source: new media.BlobSource(webm), formats: [media.WEBM] }),
    output: new media.Output({ format, target }),
    audio: { ...audio, numberOfChannels: 1 },
  });
  await conversion.execute();
  const file = new Blob([target.buffer ?? ''], { type: mime_type });
  return { uri: URL.createObjectURL(file), mime_type, extension: format.fileExtension, size: file.size };
}

export const useRecorder: typeof Native.useRecorder = (channel, onFailure) => {
  const [seconds, setSeconds] = useState(0);
  const stop = useRef(async () => new Blob());

  useEffect(() => {
    let wanted = true;
    const microphone = openMicrophone();
    async function start(): Promise<void> {
      // The repacking code is fetched first, so that nothing said is lost for want of it.
      const [stream] = await Promise.all([microphone, import('mediabunny')]);
      if (!wanted) return;
      const recorder = new MediaRecorder(stream, { mimeType: RECORDED, audioBitsPerSecond: 32_000 });
      const pieces: Blob[] = [];
      const startedAt = performance.now();
      const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
      recorder.addEventListener('dataavailable', ({ data }) => {
        pieces.push(data);
        setSeconds((performance.now() - startedAt) / 1000);
      });
      recorder.start(REPORT_MS);
      stop.current = async () => {
        recorder.stop();
        await stopped;
        return new Blob(pieces);
      };
    }
    start().catch((error) => wanted && onFailure(error));
    return () => {
      wanted = false;
      microphone.then(
        (stream) => stream.getAudioTracks()[0]?.stop(),
        () => {},
      );
    };
  }, [onFailure]);

  return { seconds, finish: async () => repack(await stop.current(), channel) };
};
