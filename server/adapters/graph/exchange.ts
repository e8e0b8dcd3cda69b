// One HTTP exchange. It uses node:http because fetch cannot tell whether a failed request ever left.
import { randomUUID } from 'node:crypto';
import { type ClientRequest, request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { pipeline } from 'node:stream';
import { type OutgoingFile, ProviderError } from '../messaging';

export interface Payload {
  type: string;
  length: number;
  content: Buffer | AsyncIterable<Buffer>;
}

interface Exchange {
  method: string;
  credential: string | null;
  payload?: Payload;
  range?: string;
  /** How long the connection may stay silent. */
  timeoutMs: number;
  /** Doing it twice would show, so an unanswered request is `uncertain`. */
  once?: boolean;
}

const MIN_BYTES_PER_PERIOD = 128 * 1024;
const MAX_PERIODS = 45;

export function unanswered(mayHaveActed: boolean): ProviderError {
  return mayHaveActed
    ? new ProviderError('uncertain', 'Meta did not answer, so this may have been sent.')
    : new ProviderError('retry', 'Meta cannot be reached at the moment.');
}

/** An answer that trickles is never silent, so it must also keep a pace, and end. */
function dropIfTrickling(request: ClientRequest, periodMs: number): void {
  let read = request.socket?.bytesRead ?? 0;
  let periods = 0;
  const timer = setInterval(() => {
    const before = read;
    read = request.socket?.bytesRead ?? 0;
    periods += 1;
    if (read - before < MIN_BYTES_PER_PERIOD || periods >= MAX_PERIODS)
      request.destroy(new Error('Too slow'));
  }, periodMs).unref();
  request.once('close', () => clearInterval(timer));
}

export function exchange(url: URL, options: Exchange): Promise<IncomingMessage> {
  const { method, credential, payload, range, timeoutMs, once = false } = options;
  const secure = url.protocol === 'https:';
  const headers = {
    'user-agent': 'team-inbox',
    ...(credential && { authorization: `Bearer ${credential}` }),
    ...(range && { range }),
    ...(payload && { 'content-type': payload.type, 'content-length': payload.length }),
  };
  return new Promise((resolve, reject) => {
    const request = (secure ? httpsRequest : httpRequest)(
      url,
      { method, headers, timeout: timeoutMs },
      resolve,
    );
    let connected = false;
    request.once('socket', (socket) => {
      connected = request.reusedSocket;
      if (connected) return;
      socket.once(secure ? 'secureConnect' : 'connect', () => {
        connected = true;
      });
    });
    request.once('timeout', () => request.destroy(new Error('Timed out')));
    request.once('finish', () => request.destroyed || dropIfTrickling(request, timeoutMs));
    request.on('error', (cause) =>
      reject(Object.assign(unanswered(once && connected && request.writableEnded), { cause })),
    );
    if (!payload || Buffer.isBuffer(payload.content)) request.end(payload?.content);
    else {
      pipeline(payload.content, request, (error) => {
        if (error) reject(error instanceof ProviderError ? error : unanswered(once && request.writableEnded));
      });
    }
  });
}

export function jsonPayload(value: unknown): Payload {
  const content = Buffer.from(JSON.stringify(value));
  return { type: 'application/json', length: content.length, content };
}

/** A form whose file is read only as fast as the connection takes it. */
export function formPayload(fields: Record<string, string>, fileField: string, file: OutgoingFile): Payload {
  const boundary = randomUUID();
  const opening = (name: string): string => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const filename = file.filename.replace(/["\\\p{Cc}]/gu, '_');
  const head = Buffer.from(
    [
      ...Object.entries(fields).map(([name, value]) => `${opening(name)}\r\n\r\n${value}\r\n`),
      `${opening(fileField)}; filename="${filename}"\r\nContent-Type: ${file.mimeType}\r\n\r\n`,
    ].join(''),
  );
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);
  async function* content(): AsyncGenerator<Buffer> {
    yield head;
    try {
      yield* file.open();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      throw new ProviderError('rejected', 'The file is no longer on the server. Attach it again.');
    }
    yield tail;
  }
  return {
    type: `multipart/form-data; boundary=${boundary}`,
    length: head.length + file.size + tail.length,
    content: content(),
  };
}
