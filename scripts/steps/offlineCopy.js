// Adds app/offline's service worker to an exported web app, with the list of files that it is to hold.
import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { root } from './shell.js';

const NEEDED = /\.(js|css|wasm|woff2|ico)$/;
/** The HEIC decoder is as large as the app, and few ever need it. */
const ON_DEMAND = /\/heic-to-/;

export async function addOfflineCopy(folder) {
  const source = (name) => join(root, 'app/offline', name);
  await copyFile(source('register.js'), join(folder, 'offline-register.js'));
  const exported = await readFile(join(folder, 'index.html'), 'utf8');
  const page = exported.replace('</body>', '<script src="/offline-register.js" async></script></body>');
  await writeFile(join(folder, 'index.html'), page);

  const paths = (await readdir(folder, { recursive: true })).map((name) => `/${name.replaceAll(sep, '/')}`);
  const files = paths.filter((path) => NEEDED.test(path) && !ON_DEMAND.test(path)).sort();
  const version = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);
  const worker = await readFile(source('worker.js'), 'utf8');
  await writeFile(
    join(folder, 'offline-worker.js'),
    `self.build = ${JSON.stringify({ version, files })};\n${worker}`,
  );
}
