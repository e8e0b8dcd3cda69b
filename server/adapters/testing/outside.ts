// The real adapters, joined to the stand-ins and to a receiver that keeps the events of their webhooks.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { startStandins } from '../../../standins';
import { createAdapters } from '../index';
import { isSignedWith, parseMetaWebhook } from '../metaWebhook';

export async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}

export async function startOutside(options = {}) {
  const standins = await startStandins({ appSecret: 'secret', ...options });
  const filesDir = await mkdtemp(join(tmpdir(), 'team-inbox-files-'));
  const receiver = { events: [], refusals: 0 };
  const server = await listen(async (request, response) => {
    if (request.method === 'GET') return response.setHeader('content-type', 'image/png').end('linked file');
    const raw = await buffer(request);
    const isSigned = isSignedWith(raw, request.headers['x-hub-signature-256'], 'secret');
    if (!isSigned || receiver.refusals-- > 0) return response.writeHead(500).end();
    receiver.events.push(...parseMetaWebhook(JSON.parse(raw.toString())));
    response.end();
  });
  standins.setWebhookUrl(server.url);
  const adaptersWith = (settings) =>
    createAdapters({
      metaGraphUrl: standins.graphUrl,
      smtpUrl: standins.smtpUrl,
      mailFrom: 'inbox@example.com',
      filesDir,
      pushGatewayUrl: standins.pushUrl,
      ai: { baseUrl: standins.aiUrl, model: 'stand-in', apiKey: null },
      ...settings,
    });
  const adapters = adaptersWith({});
  return {
    ...standins,
    adapters,
    adaptersWith,
    receiver,
    receiverUrl: server.url,
    filesDir,
    async connect({ kind, id, credential }) {
      const given = { kind, externalId: id, credential };
      return { ...given, id, ...(await adapters.messaging[kind].connect(given)) };
    },
    async close() {
      adapters.mail.close();
      await Promise.all([standins.close(), server.close(), rm(filesDir, { recursive: true })]);
    },
  };
}
