// Decides whether a build is stale from the content of its sources, since a checkout does not keep file times.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { root } from './shell.js';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|__tests__|fixtures|.*\.test\.tsx?)$/;

function addToHash(hash, path) {
  const fullPath = join(root, path);
  if (!statSync(fullPath).isDirectory()) return void hash.update(`${path}\0`).update(readFileSync(fullPath));
  for (const name of readdirSync(fullPath).sort())
    if (!NOT_SOURCE.test(name)) addToHash(hash, `${path}/${name}`);
}

/** Calls `build(folder)` if dist/<name> is missing or stale. A build that fails leaves the last one in place. */
export async function buildIfStale({ name, sources, settings = '' }, build) {
  const hash = createHash('sha256').update(settings);
  for (const path of [...sources, 'package-lock.json', 'scripts/steps']) addToHash(hash, path);
  const fingerprint = hash.digest('hex');

  const folder = join(root, 'dist', name);
  const stamp = `${folder}.fingerprint`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  const draft = `${folder}.draft`;
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });
  await build(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
  writeFileSync(stamp, fingerprint);
}
