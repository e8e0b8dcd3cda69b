// The life of a socket: its first frame, presence, heartbeats, and its end when the token stops working.
import { ClientFrame, HelloFrame, type ServerFrame, SOCKET_UNAUTHORIZED } from '@team-inbox/contract';
import type { RawData, WebSocket } from 'ws';
import type { z } from 'zod';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import { readLog } from '../../core/eventLog';
import { newId } from '../../core/ids';
import { readListener, tailFrame } from './frames';
import { saveTimes } from './reach';
import { type Client, Room, send } from './room';

const HELLO_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 10_000;
const SAVE_REACHED_MS = 2000;
const MAX_MISSED_HEARTBEATS = 4;
const MAX_FRAMES_PER_HEARTBEAT = 300;
const POLICY_VIOLATION = 1008;
const SERVER_ERROR = 1011;

function parseFrame<Frame>(schema: z.ZodType<Frame>, data: RawData): Frame {
  try {
    return schema.parse(JSON.parse(data.toString()));
  } catch {
    throw new Refusal(422, 'bad_frame', 'That frame is not valid.');
  }
}

export class Sockets {
  private readonly rooms = new Map<string, Room>();
  /** Since the last heartbeat that the client answered, and frames since the last heartbeat. */
  private readonly activity = new WeakMap<Client, { missed: number; frames: number }>();
  /** When each member's app last said that it showed an alert, until that is saved. */
  private reached = new Map<string, string>();

  constructor(private readonly context: Context) {
    const { writes, bus, presence, chores } = context;
    writes.onCommit((commit, moreFollow) => this.rooms.get(commit.workspaceId)?.publish(commit, moreFollow));
    bus.on('committed', ({ workspaceId }) => this.rooms.get(workspaceId)?.catchUp());
    bus.on('callers', ({ memberId, sessionId }) => this.recheck(memberId, sessionId));
    bus.on('gap', () => {
      this.recheck();
      for (const room of this.rooms.values()) room.catchUp();
    });
    presence.onChange((workspaceId, chatId) => {
      const watchers = [...(this.rooms.get(workspaceId)?.clients ?? [])].filter(
        (client) => client.watching?.chatId === chatId,
      );
      this.sendViewers(watchers, workspaceId, chatId);
    });
    chores.every(HEARTBEAT_MS, 'socket heartbeat', () => this.heartbeat());
    chores.every(SAVE_REACHED_MS, 'save who was reached', () => this.saveReached());
  }

  accept(socket: WebSocket): void {
    const timer = setTimeout(() => socket.close(POLICY_VIOLATION, 'no_hello'), HELLO_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', (data) => {
      clearTimeout(timer);
      const joining = this.join(socket, data);
      joining.catch((error: unknown) => this.close(socket, error));
      // Frames that follow the first one closely wait for it.
      socket.on('message', (next) => {
        joining
          .then((joined) => this.hear(...joined, next))
          .catch((error: unknown) => this.close(socket, error));
      });
    });
  }

  private async join(socket: WebSocket, data: RawData): Promise<[string, Client]> {
    const { callers, db, log } = this.context;
    const { token, since = null } = parseFrame(HelloFrame, data);
    const { member, sessionId } = await callers.identify(token);
    if (!member) throw new Refusal(401, 'no_workspace', 'Create or join a workspace first.');
    const workspaceId = member.workspace_id;
    const tail = await readLog(db, workspaceId, since);
    const listener = await readListener(db, member.id);
    const client: Client = {
      ...listener,
      id: newId(),
      socket,
      token,
      sessionId,
      cursor: tail.cursor,
      watching: null,
    };
    // Signing out meanwhile would have found no socket to close.
    await callers.identify(token);
    if (socket.readyState !== socket.OPEN) return [workspaceId, client];

    send(socket, tailFrame(tail, client));
    const room =
      this.rooms.get(workspaceId) ??
      new Room(db, workspaceId, (err) => log.error({ err }, 'Could not read the event log'));
    this.rooms.set(workspaceId, room);
    room.join(client);
    const activity = { missed: 0, frames: 0 };
    this.activity.set(client, activity);
    socket.on('pong', () => {
      activity.missed = 0;
    });
    socket.on('close', () => {
      room.clients.delete(client);
      if (room.clients.size === 0) this.rooms.delete(workspaceId);
      if (client.watching) this.announce(workspaceId, { ...client, watching: null });
    });
    return [workspaceId, client];
  }

  private hear(workspaceId: string, client: Client, data: RawData): void {
    const activity = this.activity.get(client);
    if (!activity || client.socket.readyState !== client.socket.OPEN) return;
    if (++activity.frames > MAX_FRAMES_PER_HEARTBEAT)
      throw new Refusal(429, 'rate_limited', 'Too many frames.');
    const frame = parseFrame(ClientFrame, data);
    if (frame.type === 'ping') {
      send(client.socket, JSON.stringify({ pong: true } satisfies ServerFrame));
      return;
    }
    if (frame.type === 'shown') {
      this.reached.set(client.member.id, iso(this.context.clock.now()));
      return;
    }
    const { conversation_id: chatId, typing, hidden } = frame;
    const isNewChat = chatId !== null && chatId !== client.watching?.chatId;
    client.watching = chatId ? { chatId, typing, hidden } : null;
    this.announce(workspaceId, client);
    if (isNewChat && hidden) this.sendViewers([client], workspaceId, chatId);
  }

  private announce(workspaceId: string, { id, member, watching }: Client): void {
    const shown = watching && (!watching.hidden || watching.typing) ? watching : null;
    const sighting = {
      socketId: id,
      memberId: member.id,
      chatId: shown?.chatId ?? null,
      typing: shown?.typing ?? false,
    };
    this.context.bus
      .publish({ topic: 'presence', workspaceId, ...sighting })
      .catch((err: unknown) => this.context.log.warn({ err }, 'Could not share presence'));
  }

  private sendViewers(clients: Client[], workspaceId: string, chatId: string): void {
    const viewers = this.context.presence.viewers(workspaceId, chatId);
    const frame = JSON.stringify({ presence: { conversation_id: chatId, viewers } } satisfies ServerFrame);
    for (const client of clients) send(client.socket, frame);
  }

  private close(socket: WebSocket, error: unknown): void {
    if (error instanceof Refusal) {
      socket.close(error.status === 401 ? SOCKET_UNAUTHORIZED : POLICY_VIOLATION, error.code);
      return;
    }
    this.context.log.error({ err: error }, 'A socket failed');
    socket.close(SERVER_ERROR);
  }

  private recheck(memberId?: string, sessionId?: string): void {
    for (const { clients } of this.rooms.values()) {
      for (const { member, socket, token, sessionId: theirs } of clients) {
        const isNamed = (!memberId && !sessionId) || member.id === memberId || theirs === sessionId;
        if (isNamed)
          this.context.callers.identify(token).catch((error: unknown) => this.close(socket, error));
      }
    }
  }

  private saveReached(): Promise<void> {
    const { reached } = this;
    this.reached = new Map();
    return saveTimes(this.context.db, 'reached_at', reached);
  }

  /** Drops dead sockets, repeats presence, and saves who is connected. */
  private async heartbeat(): Promise<void> {
    const { presence, db, clock } = this.context;
    const now = iso(clock.now());
    const connected = new Map<string, string>();
    for (const [workspaceId, { clients }] of this.rooms) {
      for (const client of clients) {
        const activity = this.activity.get(client);
        if (!activity) continue;
        activity.frames = 0;
        if (++activity.missed > MAX_MISSED_HEARTBEATS) client.socket.terminate();
        else client.socket.ping();
        if (client.watching) this.announce(workspaceId, client);
        connected.set(client.member.id, now);
      }
    }
    presence.fade();
    await saveTimes(db, 'connected_at', connected);
  }
}
