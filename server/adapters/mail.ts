// Mail over SMTP.
import { createTransport } from 'nodemailer';
import type { Mailer } from './types';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function createMailer(smtpUrl: string, from: string): Mailer {
  // Sign-in codes must not cross a network in the clear. Options in the URL win over these.
  const url = new URL(smtpUrl);
  const defaults = {
    pool: 'true',
    maxConnections: '8',
    connectionTimeout: '10000',
    greetingTimeout: '10000',
    socketTimeout: '30000',
    [LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    close: () => transport.close(),
  };
}
