// Keeps one socket alive: it is pinged, dropped when silent and reopened with backoff.
import {
  type ClientFrame,
  type HelloFrame,
  type ServerFrame,
  SOCKET_UNAUTHORIZED,
} from '@team-inbox/contract';
import type { Connection } from '../stores/slices/connection';
import { backoffMs } from './timing';

export interface Wire {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (
  url: string,
  on: { open(): void; message(text: string): void; close(code: number, reason: string): void },
) => Wire;

export interface SocketOptions {
  url: string;
  open: OpenSocket;
  hello(): HelloFrame;
  /** `first` marks the answer to the hello. */
  onFrame(frame: ServerFrame, first: boolean): void;
  onConnection(connection: Connection): void;
  onUnauthorized(code: string): void;
}

export interface LiveSocket {
  /** Dropped when there is no connection. */
  send(frame: ClientFrame): void;
  /** Something suggests that the link has changed: test it, or reopen it without waiting. */
  check(): void;
  /** The network is gone, which an open socket can take minutes to notice. */
  drop(): void;
  stop(): void;
}

const QUIET_MS = 20_000;
const PONG_MS = 5000;
const HELLO_MS = 15_000;
const OFFLINE_AFTER_MS = 2500;

export function keepSocket(options: SocketOptions): LiveSocket {
  let wire: Wire | null = null;
  let answered = false;
  let failures = 0;
  let connection: Connection = 'connecting';
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let grace: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, step: () => void): void {
    clearTimeout(nextStep);
    nextStep = setTimeout(step, ms);
  }

  function report(now: Connection): void {
    clearTimeout(grace);
    if (now === 'connecting') grace = setTimeout(() => report('offline'), OFFLINE_AFTER_MS);
    connection = now;
    options.onConnection(now);
  }

  function close(): void {
    const closing = wire;
    wire = null;
    answered = false;
    closing?.close();
  }

  function drop(): void {
    close();
    after(backoffMs(failures++), connect);
    if (connection === 'online') report('connecting');
  }

  function ping(): void {
    send({ type: 'ping' });
    after(PONG_MS, drop);
  }

  function send(frame: ClientFrame): void {
    if (answered) wire?.send(JSON.stringify(frame));
  }

  function connect(): void {
    close();
    after(HELLO_MS, drop);
    const mine: Wire = options.open(options.url, {
      open() {
        if (wire === mine) mine.send(JSON.stringify(options.hello()));
      },
      message(text) {
        if (wire !== mine) return;
        const first = !answered;
        answered = true;
        failures = 0;
        after(QUIET_MS, ping);
        options.onFrame(JSON.parse(text) as ServerFrame, first);
        if (first && wire === mine) report('online');
      },
      close(code, reason) {
        if (wire !== mine) return;
        drop();
        if (code === SOCKET_UNAUTHORIZED) options.onUnauthorized(reason);
      },
    });
    wire = mine;
  }

  report('connecting');
  connect();

  return {
    send,
    drop,
    check() {
      if (answered) return ping();
      failures = 0;
      if (connection === 'connecting') report('connecting');
      connect();
    },
    stop() {
      clearTimeout(nextStep);
      clearTimeout(grace);
      close();
    },
  };
}

/** Phones, browsers and the `ws` package all have this class. */
export function socketsOf(Socket: typeof WebSocket): OpenSocket {
  return (url, on) => {
    const socket = new Socket(url);
    socket.onopen = () => on.open();
    socket.onmessage = ({ data }) => on.message(String(data));
    socket.onclose = ({ code, reason }) => on.close(code ?? 0, reason ?? '');
    // A close always follows.
    socket.onerror = () => {};
    return socket;
  };
}
