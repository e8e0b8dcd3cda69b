// Installs the packages, unless node_modules already matches the lockfile.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root, step } from './shell.js';

/** npm writes this last, so an interrupted install has none. */
const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = (file) => JSON.parse(readFileSync(join(root, file), 'utf8')).packages;

function matchesLockfile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' || optional || (path in installed && installed[path].version === version),
  );
}

export async function ensureInstalled() {
  const isFirst = !existsSync(join(root, INSTALLED));
  if (!isFirst && matchesLockfile()) return;
  // The flags undo what NODE_ENV=production or an outer `npm install --global` would pass down.
  const flags = [
    '--include=dev',
    '--global=false',
    '--dry-run=false',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
  ];
  await step('Installing packages', [...npm, ...(isFirst ? ['ci'] : ['install', '--no-save']), ...flags]);
}
