// A full disk gives errors, never a false success, and the server carries on once there is room.
import { spawnSync } from 'node:child_process';
import {
  closeSync,
  cpSync,
  mkdtempSync,
  openSync,
  readdirSync,
  rmSync,
  statfsSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { uploadForm } from '../../server/guards/testing/furnish';
import { createTestDatabase } from '../../server/testing/databases';
import { startSite } from './site';

const run = (command, ...args) => spawnSync(command, args).status === 0;

/** A small disk of its own where mounting is allowed. Elsewhere, a limit on the size of the server's files. */
async function smallDisk() {
  const dataDir = mkdtempSync(join(tmpdir(), 'team-inbox-disk-'));
  const mounted = run('mount', '-t', 'tmpfs', '-o', 'size=128m', 'tmpfs', dataDir);
  onTestFinished(() => {
    if (mounted) run('umount', '--lazy', dataDir);
    rmSync(dataDir, { recursive: true });
  });
  const empty = await createTestDatabase('embedded');
  cpSync(empty.dataDir, dataDir, { recursive: true });
  await empty.drop();
  const ballast = join(dataDir, 'ballast');
  const limit = ({ child }, bytes) =>
    expect(run('prlimit', `--pid=${child.pid}`, `--fsize=${bytes}:`)).toBe(true);
  function fill() {
    const { bavail, bsize } = statfsSync(dataDir);
    expect(() => writeFileSync(ballast, Buffer.alloc((bavail + 4096) * bsize))).toThrow('ENOSPC');
  }
  const leave = (bytes) => truncateSync(ballast, statSync(ballast).size - bytes);
  return mounted
    ? { dataDir, fill, leave, free: () => rmSync(ballast) }
    : { dataDir, fill: (server) => limit(server, 1), free: (server) => limit(server, 'unlimited') };
}

test.skipIf(process.platform !== 'linux')(
  'a full disk loses nothing that was accepted',
  { timeout: 4 * MINUTE },
  async () => {
    const disk = await smallDisk();
    // The log has no room either.
    const stdout = openSync('/dev/full', 'w');
    onTestFinished(() => closeSync(stdout));
    const { servers, front, meta, number, owner, skipTime, command } = await startSite({ ...disk, stdout });
    const [server] = servers;
    const customer = { name: 'Maya', phone: '+15555550101' };
    await meta.write(number, customer, 'Before');
    const params = { id: (await owner.call(api.listConversations)).items[0].id };

    disk.fill(server);
    const accepted = [];
    const refusals = [];
    for (let index = 0; index < 3000 && refusals.length < 3; index += 1) {
      const body = Array.from({ length: 100 }, () => crypto.randomUUID()).join(' ');
      await owner.call(api.sendMessage, { params, body: { body } }).then(
        ({ id }) => accepted.push(id),
        ({ status }) => refusals.push(status),
      );
    }
    expect(refusals).toEqual([500, 500, 500]);
    const headers = { authorization: `Bearer ${owner.token}` };
    const upload = await fetch(`${front.url}/media`, {
      method: 'POST',
      headers,
      body: uploadForm('a'.repeat(2 ** 22)),
    });
    expect(upload.status).toBe(500);
    await meta.write(number, customer, 'During');
    if (disk.leave) {
      const backup = join(disk.dataDir, 'backup');
      disk.leave(16 * 2 ** 20);
      expect(await command(['backup', backup])).toEqual({
        code: 1,
        output: expect.stringContaining('not enough room'),
      });
      expect(readdirSync(backup)).toEqual([]);
    }

    disk.free(server);
    await vi.waitFor(() => owner.call(api.addNote, { params, body: { body: 'Room again' } }), 60_000);
    await meta.settled();
    await server.stop('SIGKILL');
    skipTime(MINUTE);
    await server.start();
    await vi.waitFor(
      async () => {
        skipTime(MINUTE);
        const stored = [];
        for (let cursor = undefined; cursor !== null; ) {
          const page = await owner.call(api.listMessages, { params, query: { limit: 200, cursor } });
          stored.push(...page.items);
          cursor = page.next_cursor;
        }
        expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(accepted));
        expect(stored.filter(({ direction }) => direction === 'in').map(({ body }) => body)).toEqual([
          'During',
          'Before',
        ]);
      },
      { timeout: 60_000, interval: 500 },
    );
    const received = meta.received(number, customer).map(({ body }) => body);
    expect(received).toEqual([...new Set(received)]);
  },
);
