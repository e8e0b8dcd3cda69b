// A form's optional field holds an empty string where a call wants nothing at all.
import { z } from 'zod';

export function emptyAsAbsent<Output>(
  field: z.ZodType<Output, string | undefined>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? undefined : typed))
    .pipe(field);
}
