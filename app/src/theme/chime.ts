// The sound of an alert: two soft bell notes, rising by a fourth. assets/chime.mts saves it as a file for phones.

export const CHIME_RATE = 22_050;

const SECONDS = 0.6;
const NOTES = [
  { hertz: 880, start: 0 },
  { hertz: 1174.66, start: 0.11 },
];
/** A note that started at full strength would click. */
const ATTACK_SECONDS = 0.005;

function bell(hertz: number, time: number): number {
  if (time < 0) return 0;
  const phase = 2 * Math.PI * hertz * time;
  const strength = 0.3 * Math.min(1, time / ATTACK_SECONDS) * Math.exp(-11 * time);
  return strength * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

export function chimeSamples(): Float32Array {
  return Float32Array.from({ length: SECONDS * CHIME_RATE }, (_, index) =>
    NOTES.reduce((sum, { hertz, start }) => sum + bell(hertz, index / CHIME_RATE - start), 0),
  );
}
