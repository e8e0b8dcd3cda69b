// Exports the app for the web, with compressed copies so that the server never compresses on request.
import { createHash } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildIfStale } from './freshness.js';
import { addOfflineCopy } from './offlineCopy.js';
import { root, step, tool } from './shell.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|wasm|ttf|ico)$/;
/** Quality 11 takes twenty times as long, for a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 } };

export const EXPO_OPTIONS = {
  cwd: join(root, 'app'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

async function precompress(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const content = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
    }),
  );
}

/** Metro's cache keeps the settings it was filled with, so each crash-report address gets its own. */
async function cacheSettings(sentryDsn) {
  if (!sentryDsn) return {};
  const folder = join(
    tmpdir(),
    `team-inbox-${createHash('sha256').update(sentryDsn).digest('hex').slice(0, 12)}`,
  );
  await mkdir(folder, { recursive: true });
  return { TMPDIR: folder, TEMP: folder };
}

export function buildWeb(sentryDsn) {
  return buildIfStale({ name: 'web', sources: ['app', 'contract'], settings: sentryDsn }, async (folder) => {
    const env = {
      ...EXPO_OPTIONS.env,
      ...(await cacheSettings(sentryDsn)),
      SENTRY_DSN: sentryDsn,
      // The web app talks to the server that serves it.
      EXPO_PUBLIC_SERVER_URL: undefined,
    };
    const command = [...tool('expo'), 'export', '--platform', 'web', '--output-dir', folder];
    await step('Building the web app (a minute or two the first time)', command, { ...EXPO_OPTIONS, env });
    await rm(join(folder, 'metadata.json'), { force: true });
    // These are under the LGPL and the MPL, which must go with them.
    for (const name of ['heic-to', 'mediabunny']) {
      await copyFile(join(root, 'node_modules', name, 'LICENSE'), join(folder, `LICENSE-${name}.txt`));
    }
    await addOfflineCopy(folder);
    await precompress(folder);
  });
}
