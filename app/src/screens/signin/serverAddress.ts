// A server's address as people type or paste it.
import { z } from 'zod';
import { t } from '../../locales';

/** No scheme means HTTPS. A link to one of the web app's pages stands for its server. */
export const serverAddressField = z
  .string()
  .trim()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: t('account.signIn.serverInvalid') }))
  .transform((address) => new URL(address).origin);
