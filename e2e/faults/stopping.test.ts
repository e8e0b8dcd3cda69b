// SIGTERM answers what is under way, and waits for no connection that is merely open.
import { once } from 'node:events';
import { connect } from 'node:net';
import { MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createTestDatabase } from '../../server/testing/databases';
import { startSite } from './site';

test('a stop is clean with silent, kept-alive and dead connections', { timeout: 3 * MINUTE }, async () => {
  const home = await createTestDatabase('embedded');
  onTestFinished(() => home.drop());
  const { servers, owner, log } = await startSite({ dataDir: home.dataDir, agents: 0 });
  const [server] = servers;
  async function open(sent) {
    const connection = connect(server.port, '127.0.0.1').on('error', () => {});
    onTestFinished(() => void connection.destroy());
    await once(connection, 'connect');
    connection.write(sent);
    return connection;
  }

  await open('');
  await open('GET /health HTTP/1.1\r\nHost');
  const body = JSON.stringify({ name: 'Last word' });
  const head = [
    'POST /workspaces HTTP/1.1',
    'Host: localhost',
    `Authorization: Bearer ${owner.token}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Expect: 100-continue',
  ];
  const slow = await open(`${head.join('\r\n')}\r\n\r\n`);
  await once(slow, 'data');
  const inPocket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`).on('error', () => {});
  onTestFinished(() => inPocket.terminate());
  await once(inPocket, 'open');
  inPocket.send(JSON.stringify({ token: owner.token }));
  await once(inPocket, 'message');
  inPocket.pause();

  const stopped = server.stop('SIGTERM');
  await vi.waitUntil(() => log().includes('Stopping'), 30_000);
  slow.write(body);
  expect(String(await once(slow, 'data'))).toMatch(/^HTTP\/1.1 200/);
  expect(await stopped).toBe(0);
});
