// A local SMTP server that keeps what it is sent.
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const KEPT_MAILS = 5000;
const WAIT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code, if it holds one. */
  code: string | null;
  at: number;
}

export interface Mailbox {
  /** Oldest first. */
  mails: Mail[];
  /** The newest code for this address that no earlier call returned. Waits for one to arrive. */
  latestCode(email: string): Promise<string>;
}

export async function startMailbox(
  port: number,
  onMail?: (mail: Mail) => void,
): Promise<{ mailbox: Mailbox; smtpUrl: string; close(): Promise<void> }> {
  const mails: Mail[] = [];
  const unusedCodes = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(raw: Buffer, recipients: string[]): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(raw);
    const code = /(?<![\w:/-])\d{6}(?![\w/-])/.exec(`${subject}\n${text}`)?.[0] ?? null;
    for (const to of recipients) {
      const mail = { to, subject, text, code, at: Date.now() };
      if (mails.push(mail) > KEPT_MAILS) mails.shift();
      if (code) unusedCodes.set(to, code);
      onMail?.(mail);
      arrivals.emit(to);
    }
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      buffer(stream)
        .then((raw) => receive(raw, recipients))
        .then(() => done(), done);
    },
  });
  await new Promise<void>((resolve, reject) => {
    // Stays on after the start, so that a client that hangs up cannot end the process.
    server.on('error', reject);
    server.listen(port, '127.0.0.1', resolve);
  });

  async function latestCode(email: string): Promise<string> {
    const to = email.trim().toLowerCase();
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const code = unusedCodes.get(to);
      if (code && unusedCodes.delete(to)) return code;
      await once(arrivals, to, { signal }).catch(() =>
        Promise.reject(new Error(`No code arrived for ${to}`)),
      );
    }
  }

  return {
    mailbox: { mails, latestCode },
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
