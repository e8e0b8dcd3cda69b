// A push gateway that speaks gorush's API and only records.
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const KEPT_PUSHES = 50_000;

const notification = z.looseObject({
  tokens: z.array(z.string().min(1)).min(1).max(500),
  platform: z.literal([1, 2]),
  title: z.string().default(''),
  message: z.string().default(''),
  data: z.record(z.string(), z.string()).default({}),
  badge: z.number().int().optional(),
});
const pushRequest = z.object({ notifications: z.array(notification).min(1).max(100) });

export type RecordedPush = z.infer<typeof notification>;

export interface PushStandin {
  /** Oldest first, and one for each token. */
  pushes: RecordedPush[];
  /** `dead` never answers; `failing` answers 500. */
  mode: 'working' | 'failing' | 'dead';
}

export function servePush(app: FastifyInstance): PushStandin {
  const gateway: PushStandin = { pushes: [], mode: 'working' };
  app.post('/push/api/push', async (request, reply) => {
    if (gateway.mode === 'dead') return reply.hijack();
    if (gateway.mode === 'failing') return reply.code(500).send({ code: 500, message: 'Failed on request' });
    const { data, error } = pushRequest.safeParse(request.body);
    if (error) return reply.code(400).send({ code: 400, message: z.prettifyError(error) });
    const perPhone = data.notifications.flatMap((sent) =>
      sent.tokens.map((token) => ({ ...sent, tokens: [token] })),
    );
    if (gateway.pushes.push(...perPhone) > KEPT_PUSHES) gateway.pushes.splice(0, KEPT_PUSHES / 2);
    return { success: 'ok', counts: perPhone.length, logs: [] };
  });
  return gateway;
}
