// Gives members a signed link to a file, and serves it so that it cannot run as a page.
import { once } from 'node:events';
import { api, byId, MINUTE, SENDABLE_TYPES } from '@team-inbox/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { type Reader, sql } from '../../core/database/reader';
import { conflict, found, notFound, Refusal } from '../../core/errors';
import type { MediaRow } from '../../core/schema/rows';
import { mediaFiles } from '../../core/schema/tables';
import { isSignedFile, LINK_LIFE_MS, signedFilePath } from './links';
import { openRelayed } from './relay';

/** Links made within one step are equal, so a cache can answer the second. */
const LINK_STEP_MS = 5 * MINUTE;
const PLAYABLE = /^(image\/(jpeg|png|webp|gif)|(video|audio)\/[\w.-]+)$/;
const EXTENSIONS: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'video/3gpp': '3gp',
  'text/plain': 'txt',
};

const linkQuery = z.object({
  expires: z.coerce.number().catch(0),
  signature: z.string().catch(''),
  download: z.stringbool().catch(false),
});

export function readMedia(db: Reader, id: string): Promise<MediaRow | undefined> {
  return db.selectOne(mediaFiles, sql`id = ${id}`);
}

/** Null for no range, or for one that HTTP lets a server ignore. */
function rangeOf(header: string | undefined, size: number): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: Math.min(last ? Number(last) : size, size - 1) };
  return last ? { start: Math.max(0, size - Number(last)), end: size - 1 } : null;
}

/** The provider names only documents. */
function nameOf({ kind, mime_type, filename }: MediaRow): string {
  return filename ?? `${kind}.${EXTENSIONS[mime_type] ?? /\/(\w{1,4})$/.exec(mime_type)?.[1] ?? 'bin'}`;
}

function headersOf(file: MediaRow, download: boolean): Record<string, string> {
  const { mime_type } = file;
  const isPlayable = PLAYABLE.test(mime_type);
  const name = encodeURIComponent(nameOf(file)).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return {
    'content-type':
      isPlayable || SENDABLE_TYPES.document.includes(mime_type) ? mime_type : 'application/octet-stream',
    'content-disposition': `${isPlayable && !download ? 'inline' : 'attachment'}; filename*=UTF-8''${name}`,
    'content-security-policy': "default-src 'none'; media-src 'self'; sandbox allow-downloads",
    // The signature is the permission, and the app may be served from another origin.
    'cross-origin-resource-policy': 'cross-origin',
    'accept-ranges': 'bytes',
  };
}

async function relay(
  context: Context,
  file: MediaRow,
  { method, headers, query }: FastifyRequest<{ Querystring: z.infer<typeof linkQuery> }>,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { stream, mimeType, length, range } = await openRelayed(context, file, headers.range);
  reply.code(range ? 206 : 200).headers({
    ...headersOf({ ...file, mime_type: mimeType }, query.download),
    'cache-control': 'no-store',
    ...(length && { 'content-length': length }),
    ...(range && { 'content-range': range }),
  });
  if (method === 'GET') return reply.send(stream);
  stream.destroy();
  return reply.send();
}

export function addDownload(context: Context): void {
  const { route, http, db, clock, secrets, adapters } = context;
  route(api.mediaLink, async ({ params, workspaceId }) => {
    const stored = await readMedia(db, params.id);
    const { id, state } = found(stored?.workspace_id === workspaceId ? stored : null, 'file');
    if (state === 'copying') throw conflict('file_not_ready', 'This file is still being copied.');
    if (state === 'failed') throw conflict('file_failed', 'This file could not be copied from the provider.');
    const expiresAt = Math.floor(clock.now() / LINK_STEP_MS) * LINK_STEP_MS + LINK_LIFE_MS;
    return { url: signedFilePath(secrets, id, expiresAt), expires_at: iso(expiresAt) };
  });

  http.route<{ Params: z.infer<typeof byId>; Querystring: z.infer<typeof linkQuery> }>({
    method: ['GET', 'HEAD'],
    url: '/files/:id',
    config: { access: 'public' },
    schema: {
      summary: 'The bytes of a file, by its signed link',
      security: [],
      params: byId,
      querystring: linkQuery,
    },
    async handler(request, reply) {
      const { method, params, query, headers } = request;
      const secondsLeft = Math.floor((query.expires - clock.now()) / 1000);
      if (secondsLeft < 0 || !isSignedFile(secrets, params.id, query.expires, query.signature)) {
        throw new Refusal(
          403,
          'link_expired',
          'This link is not valid any more. Open the file from its chat again.',
        );
      }
      const file = await readMedia(db, params.id);
      if (file?.state === 'linked') return relay(context, file, request, reply);
      if (file?.state !== 'ready') throw notFound('file');
      const size = file.size ?? 0;
      const range = rangeOf(headers.range, size);
      if (range && range.start > range.end) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, 'bad_range', 'That range is outside the file.');
      }
      const content = adapters.files.open(file.workspace_id, file.id, range ?? undefined);
      await once(content, 'readable').catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? notFound('file') : error;
      });
      reply.headers({
        ...headersOf(file, query.download),
        'cache-control': `private, max-age=${secondsLeft}`,
        'content-length': range ? range.end - range.start + 1 : size,
      });
      if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
      if (method === 'GET') return reply.send(content);
      content.destroy();
      return reply.send();
    },
  });
}
