// A load balancer with a bad network: it loses answers, repeats and reorders webhooks, and cuts sockets.
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export async function startFront(upPorts, random) {
  const sockets = new Set();
  const front = { url: '', trouble: 0, lostAnswers: 0, webhooksTo: new Map(), cutSockets, close };
  const anyPort = () => upPorts()[Math.floor(random() * upPorts().length)];

  async function forward({ method, url: path, headers }, body) {
    const port = anyPort();
    if (!port) throw new Error('No server is up.');
    if (path.startsWith('/webhooks')) front.webhooksTo.set(port, (front.webhooksTo.get(port) ?? 0) + 1);
    const sent = request({ host: '127.0.0.1', port, method, path, headers, agent: false }).end(body);
    const [answer] = await once(
      sent.on('error', () => {}),
      'response',
    );
    return { status: answer.statusCode, type: answer.headers['content-type'], body: await buffer(answer) };
  }

  const server = createServer(async (incoming, outgoing) => {
    try {
      const body = await buffer(incoming);
      if (incoming.url.startsWith('/webhooks') && random() < front.trouble * 2) {
        sleep(random() * 300).then(() => forward(incoming, body).catch(() => {}));
        await sleep(random() * 300);
      }
      const answer = await forward(incoming, body);
      if (random() < front.trouble) throw new Error(`Lost answer ${++front.lostAnswers}`);
      outgoing.writeHead(answer.status, { 'content-type': answer.type }).end(answer.body);
    } catch {
      outgoing.destroy();
    }
  });

  server.on('upgrade', ({ url, headers }, client) => {
    const port = anyPort();
    if (!port) return client.destroy();
    const upstream = connect(port, '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    for (const [one, other] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(one);
      one.pipe(other);
      one.on('error', () => other.destroy()).on('close', () => sockets.delete(one) && other.destroy());
    }
  });

  function cutSockets() {
    for (const socket of sockets) socket.destroy();
  }
  function close() {
    cutSockets();
    server.close().closeAllConnections();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  front.url = `http://127.0.0.1:${server.address().port}`;
  return front;
}
