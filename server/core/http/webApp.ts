// Serves the exported web app at /, with its own pages under /app/, and the API's description.
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { pageHeaders } from './securityHeaders';

const PUBLIC_PAGE = { config: { access: 'public' }, schema: { hide: true } } as const;
/** Exported under names that hold their content's hash. */
const HASHED_FILE = /^(_expo|assets)\//;

export async function servePages(http: FastifyInstance, config: Config): Promise<void> {
  const { webRoot } = config;
  const headers = pageHeaders(config);
  http.get('/openapi.json', PUBLIC_PAGE, () => http.swagger());
  if (!webRoot) return;
  await http.register(fastifyStatic, { root: webRoot, serve: false, preCompressed: true, dotfiles: 'allow' });
  http.get<{ Params: { '*': string } }>('/*', PUBLIC_PAGE, (request, reply) => {
    const path = request.params['*'];
    reply.headers(headers);
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '365d', immutable: true });
    return reply.sendFile(/^(app(\/.*)?)?$/.test(path) ? 'index.html' : path);
  });
}
