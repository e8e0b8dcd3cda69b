// `team-inbox serve`: the production server. Nothing here may import a stand-in.
import { type AdapterSettings, createAdapters } from '../adapters';
import type { Config } from '../core/config';
import { hasWorkspace } from '../core/records';
import { buildServer } from '../server';
import { startDailyBackups } from './backup/daily';
import { markAsMoved } from './moved';
import { checkPort, findWebApp, stopRequested } from './running';
import type { ServeSettings } from './settings';
import { filesFolder, withDatabase } from './storage';

function configFrom(settings: ServeSettings): Config {
  return {
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    metaAppSecret: settings.META_APP_SECRET ?? null,
    metaVerifyToken: settings.META_VERIFY_TOKEN ?? null,
    trustProxy: settings.TRUST_PROXY?.join(',') || false,
    workspaceCreators: settings.WORKSPACE_CREATORS ?? null,
    webRoot: findWebApp(),
    logLevel: settings.LOG_LEVEL,
  };
}

function adapterSettingsFrom(settings: ServeSettings): AdapterSettings {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model = 'default', AI_API_KEY: apiKey } = settings;
  return {
    metaGraphUrl: settings.META_GRAPH_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Team Inbox <no-reply@${new URL(settings.PUBLIC_URL).hostname}>`,
    filesDir: filesFolder(settings.DATA_DIR),
    pushGatewayUrl: settings.PUSH_GATEWAY_URL ?? null,
    pushGatewaySync: settings.PUSH_GATEWAY_SYNC,
    iosBundleId: settings.APP_IDENTIFIER,
    ai: baseUrl ? { baseUrl, model, apiKey } : null,
  };
}

export async function serve(settings: ServeSettings): Promise<void> {
  const { HOST: host, PORT: port } = settings;
  await checkPort(host, port, 'set PORT to another');
  const stopping = stopRequested();

  await withDatabase(settings, async (database) => {
    const config = configFrom(settings);
    const adapters = createAdapters(adapterSettingsFrom(settings));
    const { http, context, close } = await buildServer({ config, database, clock: Date, adapters });
    const stopBackups = startDailyBackups(context, settings);
    try {
      if (settings.DATABASE_URL && (await hasWorkspace(context.db))) await markAsMoved(settings.DATA_DIR);
      await http.listen({ host, port });
      if (!config.webRoot) http.log.warn('The web app is not built, so only the API is served');
      const kind = settings.DATABASE_URL ? 'postgres' : 'embedded';
      http.log.info(
        { url: config.publicUrl, database: kind, dataDir: settings.DATA_DIR },
        'Team Inbox is ready',
      );
      await stopping;
      http.log.info('Stopping: finishing the work under way');
    } finally {
      await Promise.all([close(), stopBackups()]);
      adapters.mail.close();
    }
  });
}
