// Realtime is the event log: pushed over a socket, or fetched from a cursor.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { readLog } from '../../core/eventLog';
import { readListener, tailFrame } from './frames';
import { Sockets } from './sockets';

export function realtimeFeature(context: Context): void {
  const { http, route, db } = context;
  const sockets = new Sockets(context);

  // Open to connect, because the token comes in the first frame: it must never appear in a URL.
  http.get('/realtime', { websocket: true, config: { access: 'public' }, schema: { hide: true } }, (socket) =>
    sockets.accept(socket),
  );

  route(api.changes, async ({ workspaceId, member, query }) => {
    const tail = await readLog(db, workspaceId, query.since ?? null);
    return JSON.parse(tailFrame(tail, await readListener(db, member.id)).toString());
  });
}
