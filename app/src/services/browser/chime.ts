// Plays the chime through Web Audio, which unlike an audio element also starts in a hidden tab.
import { CHIME_RATE, chimeSamples } from '../../theme/chime';
import { afterPaint } from '../../utils/afterPaint';

/** A browser that allows no sound yet never answers. */
const PERMISSION_WAIT_MS = 300;

let context: AudioContext | undefined;
let samples: Float32Array | undefined;

function wake(): Promise<void> {
  context ??= new AudioContext();
  return context.resume().catch(() => {});
}

/** Safari allows sound only from a context that a tap or a key has started. */
export function prepareChime(): void {
  for (const gesture of ['pointerup', 'keydown'])
    addEventListener(gesture, () => afterPaint(wake), { once: true, capture: true });
}

/** False if the browser allows no sound, as before the first tap on the page. */
export async function playChime(): Promise<boolean> {
  await Promise.race([wake(), new Promise((resolve) => setTimeout(resolve, PERMISSION_WAIT_MS))]);
  if (context?.state !== 'running') return false;
  samples ??= chimeSamples();
  const source = context.createBufferSource();
  const buffer = context.createBuffer(1, samples.length, CHIME_RATE);
  buffer.getChannelData(0).set(samples);
  source.buffer = buffer;
  source.connect(context.destination);
  source.start();
  return true;
}
