// One workspace's sockets on this process. Each gets every committed event once and in order.
import type { WebSocket } from 'ws';
import type { Reader } from '../../core/database/reader';
import { type Commit, type LoggedEvent, readLog } from '../../core/eventLog';
import { Frames, type Listener, readListener, tailFrame } from './frames';

export interface Client extends Listener {
  id: string;
  socket: WebSocket;
  token: string;
  sessionId: string;
  cursor: number;
  /** The chat on its screen, and whether colleagues are told. */
  watching: { chatId: string; typing: boolean; hidden: boolean } | null;
}

/** A client this far behind is dropped. It catches up from the log when it reconnects. */
const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/** While commits follow each other, they share a frame: writing to every socket is the dearest part of one. */
const SHARED_FRAME_MS = 100;
/** What a read mark, archiving or a timer makes. Whoever asked has the answer already, and nobody else is waiting. */
const UNHURRIED_EVENTS = ['conversation.updated', 'notification.updated', 'notification.deleted'];

export function send(socket: WebSocket, frame: Buffer | string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export class Room {
  readonly clients = new Set<Client>();
  private reading: Promise<void> | null = null;
  private readAgain = false;
  private held: Commit | null = null;
  private sentAt = -Infinity;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Reader,
    private readonly workspaceId: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** The client has been sent everything up to its cursor, but more may have been committed since. */
  join(client: Client): void {
    this.clients.add(client);
    this.catchUp();
  }

  publish(commit: Commit, moreFollow: boolean): void {
    if (this.held?.lastSeq !== commit.firstSeq - 1) this.release();
    const { held } = this;
    this.held = held
      ? { ...held, lastSeq: commit.lastSeq, events: held.events.concat(commit.events) }
      : commit;
    const mayWait = moreFollow || this.held.events.every(({ type }) => UNHURRIED_EVENTS.includes(type));
    const waitMs = mayWait ? this.sentAt + SHARED_FRAME_MS - performance.now() : 0;
    // The callers' answers leave first. Near its time, now is a better moment than the timer's, since the database
    // is busy with the next commit.
    if (waitMs < SHARED_FRAME_MS / 4) setImmediate(() => this.release());
    else if (!held) this.timer = setTimeout(() => this.release(), waitMs);
  }

  /** Another process has committed, or may have. */
  catchUp(): void {
    this.readAgain = true;
    this.reading ??= this.readWhileBehind();
  }

  private release(): void {
    if (!this.held) return;
    const { firstSeq, lastSeq, events } = this.held;
    this.held = null;
    this.sentAt = performance.now();
    clearTimeout(this.timer);
    const upToDate = [...this.clients].filter((client) => client.cursor === firstSeq - 1);
    this.deliver(upToDate, lastSeq, events);
    if ([...this.clients].some((client) => client.cursor < lastSeq)) this.catchUp();
  }

  private deliver(clients: Client[], cursor: number, events: LoggedEvent[]): void {
    if (clients.length === 0) return;
    const frames = new Frames(cursor, events);
    for (const client of clients) {
      client.cursor = cursor;
      send(client.socket, frames.for(client));
    }
  }

  private async readWhileBehind(): Promise<void> {
    do {
      this.readAgain = false;
      await this.readOnce().catch((error: unknown) => {
        this.onError(error);
        // They reconnect and catch up, where staying would leave them silently behind.
        for (const client of this.clients) client.socket.terminate();
      });
    } while (this.readAgain);
    this.reading = null;
  }

  private async readOnce(): Promise<void> {
    for (const since of new Set(Array.from(this.clients, (client) => client.cursor))) {
      const tail = await readLog(this.db, this.workspaceId, since);
      const behind = [...this.clients].filter((client) => client.cursor === since && since !== tail.cursor);
      if (tail.events) {
        this.deliver(behind, tail.cursor, tail.events);
        continue;
      }
      for (const client of behind) {
        client.cursor = tail.cursor;
        send(client.socket, tailFrame(tail, client));
        Object.assign(client, await readListener(this.db, client.member.id));
      }
    }
  }
}
