// The input fields that calls share. Each accepts what people really type and yields the clean form.
import { z } from 'zod';
import { LIMITS } from './limits';
import { plainDigits } from './rules/digits';

export const idField = z.guid('Not a valid id').toLowerCase();

export function textField(max: number): z.ZodString {
  return z.string().trim().min(1, 'This cannot be empty').max(max, `Use at most ${max} characters`);
}

/** For a create that is safe to repeat: the same `client_id` makes no second record. */
export const repeatable = { client_id: idField.optional() };

/** People pass blank characters off as a name: zero-width spaces, the Hangul filler, empty Braille. */
export function hasVisibleText(text: string): boolean {
  return /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);
}

export const nameField = textField(LIMITS.nameChars).refine(hasVisibleText, 'This cannot be empty');

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an e-mail address such as ana@example.com' }));

export const timeField = z.iso
  .datetime({ offset: true, error: 'Give a date and time with its zone, such as 2030-01-31T09:00:00Z' })
  .refine((time) => /^[12]/.test(time), 'That year is out of range')
  .transform((time) => new Date(time).toISOString());

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneField = textField(60).refine(isTimeZone, 'Give a time zone such as Europe/London');

export const timeOfDayField = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3])[:.][0-5]\d|24[:.]00)$/, 'Give a time such as 09:00')
  .overwrite((time) => time.replace('.', ':').padStart(5, '0'));

const tagField = z
  .string()
  .normalize('NFC')
  .trim()
  .toLowerCase()
  .refine(hasVisibleText, 'A tag cannot be empty')
  .max(LIMITS.tagChars, `A tag has at most ${LIMITS.tagChars} characters`);

export const tagsField = z
  .array(tagField)
  .max(LIMITS.tagsPerContact, `Use at most ${LIMITS.tagsPerContact} tags`)
  .transform((tags) => [...new Set(tags)]);

export const phoneField = z
  .string()
  .max(60)
  .transform((typed) =>
    plainDigits(typed)
      .replace(/\(0\)|[\s\p{Pd}\p{Cf}()./]/gu, '')
      .replace(/^00/, '+'),
  )
  .pipe(
    z
      .string()
      .regex(/^\+?\d+$/, { error: 'A phone number has only digits after the +', abort: true })
      .regex(/^\+/, { error: 'Start with the country code, such as +44', abort: true })
      .regex(/^\+[1-9]\d{6,14}$/, 'A phone number has a country code and 7 to 15 digits in all'),
  );

/** A query string carries booleans as words, and a list as a repeated key. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
export const queryTags = z.union([tagField.transform((tag) => [tag]), tagsField]);

export const formatField = z.enum(['json', 'csv']).optional();

export const byId = z.object({ id: idField });

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.maxPageSize).default(LIMITS.pageSize),
});

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const done = z.object({ ok: z.literal(true) });

/** `seq` is the number of a record's last change: of two copies, the higher is the newer. */
export const recordBase = z.object({ id: z.string(), seq: z.number() });

/** "Café menu" becomes "cafe_menu". Text with no Latin letters or digits becomes empty. */
export function slugOf(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9_]+/g, '_')
    .replace(/^_+|_+$/g, '');
}
