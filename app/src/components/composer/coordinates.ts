// Reads a point from what people type or paste: two decimal numbers, or a map link that holds them.
import { Place } from '@team-inbox/contract';

const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)°? ?`;
const TYPED = new RegExp(`^${DEGREES}([NS])?(?:, |; ?| )${DEGREES}([EW])?$`, 'i');
/** The pin of a Google Maps link, OpenStreetMap's marker, then any pair such as a view's centre. */
const EMBEDDED = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /(?:^|[@=:/])(-?\d+\.\d+)(?:,|%2C|\/)(-?\d+\.\d+)/i,
];

function degrees(digits: string | undefined, side?: string): number {
  const value = Number(digits?.replace(',', '.'));
  return /[SW]/i.test(side ?? '') ? -Math.abs(value) : value;
}

export function readCoordinates(text: string): Place | null {
  const clean = text.trim().replace(/\s+/g, ' ').replaceAll('−', '-');
  const typed = TYPED.exec(clean);
  const embedded = EMBEDDED.map((pattern) => pattern.exec(clean)).find(Boolean);
  const point = typed
    ? { latitude: degrees(typed[1], typed[2]), longitude: degrees(typed[3], typed[4]) }
    : { latitude: degrees(embedded?.[1]), longitude: degrees(embedded?.[2]) };
  return Place.safeParse(point).data ?? null;
}
