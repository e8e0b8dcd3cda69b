// Mail over SMTP.
import { createTransport } from 'nodemailer';
import type { Mailer } from './types';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** For the whole of one mail, since a server that trickles is never silent. The app waits 15 seconds for a code. */
const DEADLINE_MS = 14_000;

export function createMailer(smtpUrl: string, from: string, deadlineMs = DEADLINE_MS): Mailer {
  // Sign-in codes must not cross a network in the clear. Options in the URL win over these.
  const url = new URL(smtpUrl);
  const defaults = {
    pool: 'true',
    // More than the jobs that mail can hold together, so that a sign-in code never waits behind them.
    maxConnections: '32',
    socketTimeout: '30000',
    [LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, subject, text }) {
      const signal = AbortSignal.timeout(deadlineMs);
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text, signal })
        .catch((error: Error) => {
          throw signal.aborted ? new Error('The mail server took too long.') : error;
        });
    },
    close: () => transport.close(),
  };
}
