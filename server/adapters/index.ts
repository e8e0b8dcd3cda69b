// Builds the real adapters from the operator's settings.
import { type AiSettings, createFaqAnswerer } from './ai';
import { createFileStore } from './files';
import { createGraph } from './graph/client';
import { createMailer } from './mail';
import { createMessenger } from './messenger/provider';
import { createPushGateway } from './push';
import type { Adapters } from './types';
import { createWhatsApp } from './whatsapp/provider';
import { createWhatsAppTemplates } from './whatsapp/templates';

export interface AdapterSettings {
  metaGraphUrl: string;
  smtpUrl: string;
  mailFrom: string;
  filesDir: string;
  pushGatewayUrl: string | null;
  pushGatewaySync?: boolean;
  /** Apple delivers a push only to the app that it names. */
  iosBundleId?: string;
  ai: AiSettings | null;
  /** How long an outside service may stay silent. */
  timeoutMs?: number;
}

export function createAdapters(settings: AdapterSettings): Adapters {
  const { pushGatewayUrl, ai, iosBundleId = 'app.teaminbox.mobile', timeoutMs = 20_000 } = settings;
  const graph = createGraph(settings.metaGraphUrl, timeoutMs);
  const messenger = createMessenger(graph);
  return {
    messaging: { whatsapp: createWhatsApp(graph), facebook: messenger, instagram: messenger },
    templates: createWhatsAppTemplates(graph),
    mail: createMailer(settings.smtpUrl, settings.mailFrom, settings.timeoutMs),
    files: createFileStore(settings.filesDir),
    push: pushGatewayUrl
      ? createPushGateway({
          url: pushGatewayUrl,
          sync: settings.pushGatewaySync ?? false,
          iosBundleId,
          timeoutMs,
        })
      : null,
    ai: ai && createFaqAnswerer(ai, timeoutMs),
  };
}
