// Installs the package outside the checkout and tries each command. It installs `npm pack`'s tarball, or what
// its argument names, such as git+file:///path/to/clone.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { npm, run, start, step } from './steps/shell.js';

/** The demo's first start also makes the sample team's history. */
const START_LIMIT_MS = 360_000;

const folder = mkdtempSync(join(tmpdir(), 'team-inbox-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const program = join(folder, 'node_modules', '.bin', 'team-inbox');

async function pack() {
  await step('Packing', [...npm, 'pack', '--pack-destination', folder]);
  return join(folder, readdirSync(folder)[0]);
}

async function checkWebApp(url) {
  assert.equal((await fetch(`${url}/health`)).status, 200);
  const page = await (await fetch(`${url}/app/inbox`)).text();
  const script = await fetch(new URL(page.match(/<script src="([^"]+)"/)[1], url), {
    headers: { 'accept-encoding': 'br' },
  });
  assert.equal(script.headers.get('content-encoding'), 'br');
  assert.match(await script.text(), /function/);
}

/** Starts a command, checks the first address that it prints, and expects SIGTERM to end it cleanly. */
async function checkServer(args) {
  const stdio = ['ignore', 'pipe', 'inherit'];
  const server = start([program, ...args], { cwd: folder, stdio, timeout: START_LIMIT_MS });
  const ended = once(server, 'exit');
  try {
    let url;
    for await (const line of createInterface(server.stdout)) {
      url = line.match(/http:\/\/(localhost|127\.0\.0\.1):\d+/)?.[0];
      if (url) break;
    }
    server.stdout.resume();
    assert.ok(url, `team-inbox ${args[0]} did not start`);
    await checkWebApp(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
  console.log(`team-inbox ${args[0]} works`);
}

const source = process.argv[2] ?? (await pack());
writeFileSync(join(folder, 'package.json'), '{}');
await step('Installing the package', [...npm, 'install', '--no-audit', '--no-fund', source], { cwd: folder });

await checkServer(['demo', '--port', '0', '--data-dir', 'demo']);
await run([program, 'backup', 'backup'], { cwd: folder, env: { DATA_DIR: 'demo' } });

const settings = [
  'PORT=0',
  'PUBLIC_URL=https://inbox.example.com',
  `SECRET_KEY=${'k'.repeat(32)}`,
  'SMTP_URL=smtp://127.0.0.1:1',
  'META_GRAPH_URL=http://127.0.0.1:1',
];
writeFileSync(join(folder, '.env'), settings.join('\n'));
await run([program, 'restore', 'backup'], { cwd: folder });
await checkServer(['serve']);
