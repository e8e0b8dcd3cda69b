// Brings node_modules and dist up to date, doing only what is missing or stale.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { buildServer } from './buildServer.js';
import { buildWeb } from './buildWeb.js';
import { ensureInstalled } from './install.js';

/** The one setting that is built into the app rather than read by the server. */
export function configuredSentryDsn() {
  const fromFile = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  return (process.env.SENTRY_DSN ?? fromFile.SENTRY_DSN) || undefined;
}

export async function ensureBuilt({ sentryDsn } = {}) {
  await ensureInstalled();
  await buildServer();
  await buildWeb(sentryDsn);
}
