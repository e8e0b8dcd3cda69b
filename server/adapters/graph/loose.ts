// Readers for JSON from Meta, where any key may be missing or of another type. None throws.
import { createHash } from 'node:crypto';
import { hasVisibleText, LIMITS } from '@team-inbox/contract';

export type Fields = Readonly<Record<string, unknown>>;

const NO_FIELDS: Fields = {};
const MAX_ID_BYTES = 512;
const EARLIEST = Date.UTC(2005, 0);
const LATEST = Date.UTC(2100, 0);

export function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? (value as Fields) : NO_FIELDS;
}

export function itemsOf(value: unknown): Fields[] {
  return Array.isArray(value) ? value.map(fieldsOf) : [];
}

/** PostgreSQL refuses NUL and lone surrogates, so both become U+FFFD. */
export function textOf(value: unknown): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.toWellFormed().replaceAll('\0', '\uFFFD') : '';
}

export function labelOf(value: unknown, maxChars: number = LIMITS.nameChars): string | null {
  const label = textOf(value).trim().slice(0, maxChars).toWellFormed();
  return hasVisibleText(label) ? label : null;
}

/** An id too long to index becomes its digest, which still matches itself. */
export function idOf(value: unknown): string | null {
  const id = textOf(value);
  if (Buffer.byteLength(id) <= MAX_ID_BYTES) return id || null;
  return `sha256:${createHash('sha256').update(id).digest('hex')}`;
}

export function phoneOf(value: unknown): string | null {
  const digits = /^\+?(\d{5,20})$/.exec(textOf(value))?.[1];
  return digits ? `+${digits}` : null;
}

export function numberOf(value: unknown): number | null {
  const number = typeof value === 'string' && value.trim() ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function webLinkOf(value: unknown): string | undefined {
  const link = textOf(value);
  return /^https?:\/\//i.test(link) ? link : undefined;
}

/** Meta counts in seconds or in milliseconds, by product. Null for a time that cannot be true. */
export function timeOf(value: unknown): number | null {
  const count = numberOf(value) ?? 0;
  const time = Math.round(count < EARLIEST ? count * 1000 : count);
  return time >= EARLIEST && time < LATEST ? time : null;
}

export function jsonFieldsOf(json: string): Fields {
  try {
    return fieldsOf(JSON.parse(json));
  } catch {
    return NO_FIELDS;
  }
}

export function mimeTypeOf(value: unknown): string {
  return (
    /^[\w.+-]{1,60}\/[\w.+-]{1,120}/.exec(textOf(value))?.[0].toLowerCase() ?? 'application/octet-stream'
  );
}
