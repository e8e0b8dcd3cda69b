// Keeps the store level with the server. Launch, foreground and reconnect all take this one path.
import type { ChangesFrame, ClientFrame, ServerFrame, WorkspaceEvent } from '@team-inbox/contract';
import type { Update } from '../realtime/reducer';
import { keepSocket, type LiveSocket } from '../realtime/socket';
import { backoffMs, createSignal, type Signal, throttle } from '../realtime/timing';
import type { AppState } from '../stores/state';
import type { Context } from './context';
import { refreshDirectory, refreshNotifications } from './directory';
import { trimChats } from './trim';

/** A lone event shows at once; a stream of them redraws the screen only this often. */
const APPLY_EVERY_MS = 125;
/** In a flood, every row of the Inbox changes each time, far faster than anyone could read or tap one. */
const FLOOD = { events: 12, applyEveryMs: 500 };
const MEMORY = { maxChats: 30_000, chatsPerList: 12_000 };

export interface Sync extends LiveSocket {
  start(): void;
  /** Events, once the store reflects them, with the state that they met. */
  events: Signal<[events: WorkspaceEvent[], before: AppState]>;
}

/** No events came for an alert while it was not this member's. */
function bringsAlerts(event: WorkspaceEvent, { me }: AppState): boolean {
  return event.type === 'notifications.inherited' && (me?.id ?? '') in event.data.chats;
}

/** Work that is owed until it has once succeeded since it was last asked for. */
function owedWork(work: () => Promise<void>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let round = 0;
  function attempt(mine: number, failures: number): void {
    work().catch(() => {
      if (mine === round) timer = setTimeout(() => attempt(mine, failures + 1), backoffMs(failures + 1));
    });
  }
  function cancel(): void {
    clearTimeout(timer);
    round += 1;
  }
  return {
    cancel,
    run(): void {
      cancel();
      attempt(round, 0);
    },
  };
}

export function createSync(context: Context): Sync {
  const { store } = context;
  const events: Sync['events'] = createSignal();
  const directory = owedWork(() => refreshDirectory(context));
  const notifications = owedWork(() => refreshNotifications(context));
  const applySoon = throttle(applyFrames, () =>
    frames.flatMap((frame) => frame.events).length >= FLOOD.events ? FLOOD.applyEveryMs : APPLY_EVERY_MS,
  );
  let socket: LiveSocket | null = null;
  let frames: ChangesFrame[] = [];
  let directoryAsked = false;

  function applyFrames(): void {
    const before = store.getState();
    const batch = frames;
    frames = [];
    context.dispatch(
      batch.flatMap(({ reload, events, cursor }): Update[] => [
        ...(reload ? [{ type: 'reload' } as const] : []),
        ...events,
        { type: 'cursor', cursor },
      ]),
    );
    if (store.getState().chats.size > MEMORY.maxChats) {
      store.setState((state) => trimChats(state, MEMORY.chatsPerList, 2));
    }
    const applied = batch.flatMap((frame) => frame.events);
    if (applied.some((event) => bringsAlerts(event, before))) notifications.run();
    if (applied.length > 0) events.emit(applied, before);
  }

  function onFrame(frame: ServerFrame, first: boolean): void {
    if ('presence' in frame) store.setState({ presence: frame.presence });
    if (!('cursor' in frame)) return;
    // Records fetched before there was any cursor may have missed events, so they go too.
    const reload = frame.reload || store.getState().cursor === null;
    frames.push(reload ? { ...frame, reload: true } : frame);
    if (!first && !reload) {
      // Behind other apps or tabs the throttle's timer may never fire, and an alert would wait with it.
      if (store.getState().inFront) applySoon();
      else applyFrames();
      return;
    }
    applyFrames();
    if (reload || !directoryAsked) directory.run();
    directoryAsked = true;
    notifications.run();
    store.setState((state) => ({ syncCount: state.syncCount + 1 }));
  }

  store.subscribe((state, previous) => {
    if (previous.inFront && !state.inFront) applyFrames();
  });

  function stop(): void {
    socket?.stop();
    socket = null;
    frames = [];
    directoryAsked = false;
    for (const work of [applySoon, directory, notifications]) work.cancel();
  }

  function start(): void {
    stop();
    socket = keepSocket({
      url: `${store.getState().serverUrl.replace(/^http/, 'ws')}/realtime`,
      open: context.platform.openSocket,
      hello() {
        applyFrames();
        return { token: context.auth.token ?? '', since: store.getState().cursor ?? undefined };
      },
      onFrame,
      onConnection: (connection) => store.setState({ connection, presence: null }),
      onUnauthorized: context.unauthorized.emit,
    });
  }

  return {
    start,
    stop,
    events,
    send: (frame: ClientFrame) => socket?.send(frame),
    check: () => socket?.check(),
    drop: () => socket?.drop(),
  };
}
