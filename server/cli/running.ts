// What `serve` and `demo` share: finding the web app, listening, and stopping cleanly.
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const DRAIN_LIMIT_MS = 25_000;

/** The source of this file and its bundle both lie two folders below the package's root. */
const BUILT_WEB_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));

export function findWebApp(folder: string = BUILT_WEB_APP): string | null {
  return existsSync(join(folder, 'index.html')) ? folder : null;
}

/** Fails before the slow part of starting if the port cannot be had. For port 0, picks a free one. */
export function checkPort(host: string, port: number, howToChange: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const probe = createServer()
      .on('error', (error: NodeJS.ErrnoException) => {
        const problem =
          error.code === 'EADDRINUSE'
            ? `Port ${port} is taken, perhaps by another Team Inbox. Stop that program, or ${howToChange}.`
            : `Cannot listen on ${host}, port ${port} (${error.code}).`;
        reject(new Error(problem));
      })
      .listen(port, host, () => {
        const { port: free } = probe.address() as AddressInfo;
        probe.close(() => resolve(free));
      });
  });
}

/**
 * Resolves on SIGTERM or SIGINT. A repeated signal changes nothing, because npm passes on the Ctrl-C that the
 * terminal has already sent.
 */
export function stopRequested(): Promise<void> {
  const requested = new Promise<void>((resolve) => {
    process.on('SIGTERM', () => resolve()).on('SIGINT', () => resolve());
  });
  return requested.then(() => {
    setTimeout(() => {
      console.error('Stopping took too long. Unfinished work resumes at the next start.');
      process.exit(1);
    }, DRAIN_LIMIT_MS).unref();
  });
}
