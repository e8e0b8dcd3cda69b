// The Meta stand-in over HTTP: it records each call and applies the faults that it was told to have.
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accountsOf, answerCall } from './graph';
import { Refusal, unknownObject } from './refusal';
import type { Fault, RecordedCall, StoredMedia } from './types';
import type { World } from './world';

/** A demo left running must not grow without end. */
const KEPT_CALLS = 200_000;

interface PlannedFault {
  fault: Fault;
  action: RecordedCall['action'] | 'any';
  times: number;
}

export interface Traffic {
  calls: RecordedCall[];
  faults: PlannedFault[];
}

function actionOf(
  world: World,
  method: string,
  path: string,
  body: Record<string, unknown>,
): RecordedCall['action'] {
  if (path.startsWith('/cdn/')) return 'download';
  if (path.endsWith('/message_templates') || body.components) return 'template';
  const isAboutAccount =
    /^\/(me|app|.+\/subscribed_apps)$/.test(path) || world.store.accounts.has(path.slice(1));
  if (method === 'GET') return isAboutAccount ? 'check' : 'lookup';
  if (path.endsWith('/media')) return 'upload';
  if (path.endsWith('/subscribed_apps')) return 'subscribe';
  return body.status === 'read' || body.sender_action ? 'read' : 'send';
}

async function readBody(
  world: World,
  request: FastifyRequest,
): Promise<{ body: Record<string, unknown>; upload?: StoredMedia }> {
  if (!request.isMultipart()) return { body: { ...(request.body as object) } };
  const body: Record<string, unknown> = {};
  let upload: StoredMedia | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'file')
      upload = await world.store.addMedia({ mimeType: part.mimetype, filename: part.filename }, part.file);
    else body[part.fieldname] = /^\{/.test(`${part.value}`) ? JSON.parse(`${part.value}`) : part.value;
  }
  return { body, upload };
}

function takeFault({ faults }: Traffic, call: RecordedCall): Fault | undefined {
  const planned = faults.find(({ action }) => action === 'any' || action === call.action);
  if (planned && --planned.times <= 0) faults.splice(faults.indexOf(planned), 1);
  return planned?.fault;
}

/** The sandbox keeps a customer's file from running as a page. */
export function mediaBody(world: World, reply: FastifyReply, media: StoredMedia): Readable {
  reply.headers({
    'content-type': media.mimeType,
    'content-length': media.size,
    'content-security-policy': 'sandbox',
    'x-content-type-options': 'nosniff',
  });
  return world.store.openMedia(media);
}

export function serveMeta(app: FastifyInstance, world: World, traffic: Traffic): void {
  async function handle(
    request: FastifyRequest,
    reply: FastifyReply,
    act: (call: RecordedCall, upload: StoredMedia | undefined) => Promise<unknown>,
  ): Promise<unknown> {
    const url = new URL(request.url, world.origin());
    const path = decodeURIComponent(url.pathname).replace(/^\/v[\d.]+/, '');
    const { body, upload } = await readBody(world, request);
    const call = {
      action: actionOf(world, request.method, path, body),
      method: request.method,
      path,
      query: Object.fromEntries(url.searchParams),
      body,
      credential: request.headers.authorization?.replace(/^Bearer /, '') ?? null,
    };
    if (traffic.calls.push(call) > KEPT_CALLS) traffic.calls.splice(0, KEPT_CALLS / 2);

    const fault = takeFault(traffic, call);
    if (fault === 'hang') return reply.hijack();
    if (typeof fault === 'object' && !('code' in fault))
      return reply.code(fault.status).send('Failed on request');
    try {
      if (typeof fault === 'object') {
        if (fault.acts) await act(call, upload);
        throw new Refusal(fault.code, 'Failed on request', fault.subcode, fault.status);
      }
      const answer = await act(call, upload);
      if (fault !== 'drop') return answer;
      request.socket.destroy();
      return reply.hijack();
    } catch (error) {
      const refusal = error instanceof z.ZodError ? new Refusal(100, z.prettifyError(error)) : error;
      if (!(refusal instanceof Refusal)) throw error;
      return reply.code(refusal.status).send(refusal.toBody());
    }
  }

  app.route({
    method: ['GET', 'POST', 'DELETE'],
    url: '/:version(^v\\d+\\.\\d+$)/*',
    handler: (request, reply) => handle(request, reply, (call, upload) => answerCall(world, call, upload)),
  });

  app.get<{ Params: { access: string; id: string } }>('/cdn/:access/:id/*', (request, reply) =>
    handle(request, reply, async ({ credential }) => {
      if (request.params.access !== 'open') accountsOf(world, credential);
      const media = world.store.media.get(request.params.id);
      if (!media) throw unknownObject(request.params.id);
      const [, first, last] = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '') ?? [];
      if (!last) return mediaBody(world, reply, media);
      const part = (await buffer(world.store.openMedia(media))).subarray(Number(first), Number(last) + 1);
      const range = `bytes ${first}-${Number(first) + part.length - 1}/${media.size}`;
      reply.code(206).type(media.mimeType).header('content-range', range);
      return part;
    }),
  );
}
