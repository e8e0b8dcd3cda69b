// Saves the theme's chime as a 16-bit mono WAV file: `npx tsx app/assets/chime.mts`.
import { writeFile } from 'node:fs/promises';
import { CHIME_RATE, chimeSamples } from '../src/theme/chime.ts';

const sound = Int16Array.from(chimeSamples(), (sample) => sample * 0x7fff);
const format = [
  Uint32Array.of(16),
  Uint16Array.of(1, 1),
  Uint32Array.of(CHIME_RATE, CHIME_RATE * 2),
  Uint16Array.of(2, 16),
];
const size = (more: number) => Uint32Array.of(sound.byteLength + more);
await writeFile(new URL('chime.wav', import.meta.url), [
  'RIFF',
  size(36),
  'WAVEfmt ',
  ...format,
  'data',
  size(0),
  sound,
]);
