import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@team-inbox/contract';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { callerFor } from './support/person';

let dataDir: string;
beforeEach(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'team-inbox-demo-'));
});
afterEach(() => rm(dataDir, { recursive: true, force: true, maxRetries: 3 }));

function startDemo(port = '0') {
  const args = ['--import', 'tsx', 'server/main.ts', 'demo', '--port', port, '--data-dir', dataDir];
  // Production's settings must be ignored.
  const child = spawn(process.execPath, args, { env: { ...process.env, DATABASE_URL: 'nonsense' } });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
    });
  }
  const ended = once(child, 'close').then(([code]) => code);
  const printed = (pattern) =>
    vi.waitFor(() => output.match(pattern)?.[1] ?? expect.unreachable(output), 180_000);
  return { ended, printed, stop: () => child.kill() && ended };
}

async function signInFromTerminal(demo) {
  const url = await demo.printed(/App +(\S+)/);
  const email = await demo.printed(/(\S+@\S+) .*, owner/);
  await callerFor(url)(api.requestCode, { body: { email } });
  const code = await demo.printed(/Sign-in code for \S+ (\d{6})/);
  return { url, token: (await callerFor(url)(api.verifyCode, { body: { email, code } })).token };
}

const chatIds = async (url, token) =>
  (await callerFor(url, token)(api.listConversations)).items.map(({ id }) => id);

test('the demo keeps its data, names a taken port, and seeds again after an unfinished first start', async () => {
  const first = startDemo();
  const { url, token } = await signInFromTerminal(first);
  const chats = await chatIds(url, token);
  expect(chats.length).toBeGreaterThan(5);
  const rival = startDemo(new URL(url).port);
  await rival.printed(/Port \d+ is (taken)/);
  expect(await rival.ended).toBe(1);
  expect(await first.stop()).toBe(0);

  const second = startDemo();
  expect(await chatIds(await second.printed(/App +(\S+)/), token)).toEqual(chats);
  await second.stop();

  const stateFile = join(dataDir, 'demo.json');
  await writeFile(
    stateFile,
    JSON.stringify({ ...JSON.parse(await readFile(stateFile, 'utf8')), sample: null }),
  );
  const third = startDemo();
  const again = await signInFromTerminal(third);
  expect(await chatIds(again.url, again.token)).toHaveLength(chats.length);
  await third.stop();
});

test("the demo leaves someone else's folder alone", async () => {
  await writeFile(join(dataDir, 'precious'), '');
  const demo = startDemo();
  await demo.printed(/holds data that is (not the demo's)/);
  expect(await demo.ended).toBe(1);
});
