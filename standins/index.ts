// Local stand-ins for Meta, mail, the push gateway, an AI endpoint and a checkout, on loopback only.
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { type AiStandin, serveAi } from './ai';
import { type CheckoutStandin, serveCheckout } from './checkout';
import { type Mail, type Mailbox, startMailbox } from './mailbox';
import { MetaStandin } from './meta/handles';
import { serveMeta, type Traffic } from './meta/routes';
import { Store } from './meta/store';
import type { MetaSettings } from './meta/types';
import { Webhooks } from './meta/webhooks';
import type { World } from './meta/world';
import { servePage } from './page/routes';
import { type PushStandin, servePush } from './push';

export type { Mail } from './mailbox';
export type { MetaStandin } from './meta/handles';
export type {
  Account,
  Customer,
  CustomerContent,
  Fault,
  Group,
  PhoneMessage,
  RecordedCall,
} from './meta/types';

const MAX_UPLOAD_BYTES = 101 * 1024 * 1024;
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost|\[::1\])$/;

export interface StandinOptions extends Partial<MetaSettings> {
  port?: number;
  smtpPort?: number;
  /** Signs the webhooks. */
  appSecret: string;
  /** Keeps accounts, templates, files and chats across restarts. */
  stateFile?: string;
  onMail?(mail: Mail): void;
  now?(): number;
}

export interface Standins {
  /** The customer's phone page. */
  url: string;
  graphUrl: string;
  smtpUrl: string;
  pushUrl: string;
  aiUrl: string;
  meta: MetaStandin;
  mailbox: Mailbox;
  push: PushStandin;
  ai: AiStandin;
  checkout: CheckoutStandin;
  /** The whole address, ending in /webhooks/meta. */
  setWebhookUrl(url: string): void;
  close(): Promise<void>;
}

export async function startStandins(options: StandinOptions): Promise<Standins> {
  const { autoStatuses = true, autoReview = true, enforceWindow = true } = options;
  const app = Fastify({ forceCloseConnections: true });
  const world: World = {
    store: new Store(options.stateFile),
    webhooks: new Webhooks(options.appSecret),
    settings: { autoStatuses, autoReview, enforceWindow },
    now: options.now ?? Date.now,
    origin: () => app.listeningOrigin,
  };
  const traffic: Traffic = { calls: [], faults: [] };
  const meta = new MetaStandin(world, traffic);
  const mail = await startMailbox(options.smtpPort ?? 0, options.onMail);

  // The mailbox shows sign-in codes, so no other site may reach it, even under a name that points here.
  app.addHook('onRequest', async ({ hostname, host, headers: { origin } }, reply) => {
    if (!LOOPBACK_HOST.test(hostname) || (origin && origin !== `http://${host}`))
      return reply.code(403).send();
  });
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES } });
  serveMeta(app, world, traffic);
  const push = servePush(app);
  const ai = serveAi(app);
  const checkout = serveCheckout(app, { seed: options.appSecret, serverUrl: () => world.webhooks.url ?? '' });
  servePage(app, world, mail.mailbox, push);

  async function close(): Promise<void> {
    world.webhooks.close();
    await Promise.all([app.close(), mail.close()]);
    world.store.close();
  }

  const url = await app.listen({ host: '127.0.0.1', port: options.port ?? 0 }).catch(async (error) => {
    await close();
    throw error;
  });
  return {
    url,
    graphUrl: url,
    smtpUrl: mail.smtpUrl,
    pushUrl: `${url}/push`,
    aiUrl: `${url}/ai/v1`,
    meta,
    mailbox: mail.mailbox,
    push,
    ai,
    checkout,
    setWebhookUrl(webhookUrl) {
      world.webhooks.url = webhookUrl;
    },
    close,
  };
}
