// The HTTP server with what every route shares: headers, limits, errors, OpenAPI and the web app.
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { type ErrorBody, LIMITS } from '@team-inbox/contract';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import { Refusal } from '../errors';
import { hangUpWhenDrained } from './hangUp';
import { quietRepeats } from './quietRepeats';
import { answerHeaders } from './securityHeaders';
import { validateWithSchemas } from './validation';

const MAX_SOCKET_FRAME_BYTES = 4096;

/** A database error's other fields quote the row, which may hold a message. */
function describeError(error: FastifyError): { type: string; message: string; stack: string; code: string } {
  return { type: error.name, message: error.message, stack: error.stack ?? '', code: error.code };
}

function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const answer = (status: number, body: ErrorBody['error']): void =>
    void reply.code(status).send({ error: body });
  if (error instanceof Refusal) {
    answer(error.status, { code: error.code, message: error.message, ...error.particulars });
  } else if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    answer(error.statusCode, {
      code: error.statusCode === 413 ? 'too_large' : 'bad_request',
      message: error.message,
    });
  } else {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    answer(500, { code: 'server_error', message: 'Something went wrong on the server. Try again.' });
  }
}

export function createHttp(config: Config): FastifyInstance {
  const headers = answerHeaders(config);
  const http = Fastify({
    // The logger's own stream tries a failed write for ever, which freezes a server whose log is on a full disk.
    logger: {
      level: config.logLevel,
      serializers: { err: describeError },
      hooks: { logMethod: quietRepeats() },
      stream: process.stdout,
    },
    // Addresses hold search words and signed links.
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so none needs a logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustProxy,
    bodyLimit: LIMITS.requestBytes,
    // No hook runs before this answer. The stock one would quote the address.
    frameworkErrors: (_error, request, reply) =>
      answerError(
        new Refusal(400, 'bad_request', 'That address is not valid.'),
        request,
        reply.headers(headers),
      ),
  });
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is no such address on this server.');
  });
  validateWithSchemas(http);
  hangUpWhenDrained(http);
  return http;
}

export async function addPlugins(http: FastifyInstance): Promise<void> {
  // No cookie carries authority, so any origin may call with its own token.
  await http.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 7200 });
  await http.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await http.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES },
    // A broken or oversized frame is the client's fault. Logged as an error, anyone could fill the log.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Team Inbox', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
}
