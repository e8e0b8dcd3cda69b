// Turns a contract call into a route, and closes every route to those whom it does not name.
import { normalizeIP } from '@fastify/rate-limit';
import { type Access, type Call, type CallResult, type CheckedInput, roleAllows } from '@team-inbox/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller, Callers, Membership } from '../callers';
import { forbidden, Refusal } from '../errors';
import { CsvFile } from './csvFile';
import type { WrittenJson } from './writtenJson';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyInstance {
    routeTable: { method: string; url: string; access: Access }[];
  }
}

type Identified<Level extends Access> = Level extends 'public'
  ? { client: string }
  : Level extends 'user'
    ? { caller: Caller }
    : { caller: Caller; member: Membership; workspaceId: string };

type Handler<C extends Call> = (
  input: CheckedInput<C> & Identified<C['access']>,
) => Promise<CallResult<C> | WrittenJson | CsvFile>;

/** `perMinute` counts by workspace for a member's call, and otherwise by client address. */
export type AddRoute = <C extends Call>(call: C, handler: Handler<C>, limits?: { perMinute: number }) => void;

export const OK = { ok: true } as const;

const ROLE_NEEDED: Partial<Record<Access, string>> = {
  admin: 'Only admins can do this.',
  owner: 'Only the workspace’s owner can do this.',
};

export function guardRoutes(http: FastifyInstance, callers: Callers): void {
  http.decorateRequest('caller', null);
  http.decorate('routeTable', []);

  http.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not declare who may call it`);
    http.routeTable.push({ method: String(method), url, access: config.access });
  });

  // Before the body is read, so a role's refusal comes ahead of any other.
  http.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public' || access === undefined) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new Refusal(401, 'unauthorized', 'Sign in to continue.');
    request.caller = await callers.identify(token);
    if (access === 'user') return;
    const { member } = request.caller;
    if (!member) throw new Refusal(403, 'no_workspace', 'Create or join a workspace first.');
    if (!roleAllows(member.role, access)) throw forbidden(ROLE_NEEDED[access] ?? '');
  });
}

/** The network address. One IPv6 client holds a whole /64, so that counts as one. */
function clientOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function routeAdder(http: FastifyInstance): AddRoute {
  return (call, handler, limits) => {
    const rateLimit = limits && {
      max: limits.perMinute,
      timeWindow: 60_000,
      keyGenerator: (request: FastifyRequest) => request.caller?.member?.workspace_id ?? clientOf(request),
    };
    http.route({
      method: call.method,
      url: call.path,
      config: { access: call.access, rateLimit },
      schema: {
        summary: call.summary,
        description: `Access: ${call.access}`,
        ...(call.access === 'public' && { security: [] }),
        ...(call.params && { params: call.params }),
        ...(call.query && { querystring: call.query }),
        ...(call.body && { body: call.body }),
        response: { 200: call.response },
      },
      handler: async (request, reply) => {
        // A copy in a device's own HTTP cache would outlast erasure and signing out.
        reply.header('cache-control', 'no-store');
        const { params, query, body, caller } = request;
        if (!caller) return handler({ params, query, body, client: clientOf(request) } as never);
        const member = caller?.member;
        const answer = await handler({
          params,
          query,
          body,
          caller,
          member,
          workspaceId: member?.workspace_id,
        } as never);
        if (!(answer instanceof CsvFile)) return answer;
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${answer.name}"`);
        return answer.content();
      },
    });
  };
}
