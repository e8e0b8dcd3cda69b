// Lets the server stop once its requests are answered, whatever connections are left open.
import type { FastifyInstance } from 'fastify';

const CHECK_MS = 100;

/**
 * Node closes only the connections that are idle when stopping begins. It would wait for one kept alive after its
 * last answer, one that has sent nothing yet, and a socket whose phone never answers the goodbye.
 */
export function hangUpWhenDrained(http: FastifyInstance): void {
  let underWay = 0;
  const answered = (): void => {
    underWay -= 1;
  };
  http.server.on('request', (_request, response) => {
    underWay += 1;
    response.on('close', answered);
  });

  let timer: NodeJS.Timeout | undefined;
  http.addHook('preClose', async () => {
    timer = setInterval(() => {
      if (underWay > 0) return;
      http.server.closeAllConnections();
      for (const socket of http.websocketServer.clients) socket.terminate();
    }, CHECK_MS);
  });
  http.addHook('onClose', async () => clearInterval(timer));
}
