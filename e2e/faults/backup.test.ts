// Backups beside a running server, by command and by itself.
import { chmodSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api, DAY, HOUR, MINUTE } from '@team-inbox/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { withDatabase } from '../../server/cli/storage';
import { crackedMugPng } from '../../server/demo/sampleTeamFiles';
import { createTestDatabase } from '../../server/testing/databases';
import { customer } from '../../server/testing/shop';
import { startSite } from './site';

const KINDS = process.env.TEST_DATABASE_URL ? ['embedded', 'postgres'] : ['embedded'];
const PATIENCE = { timeout: 3 * MINUTE, interval: 200 };

const openToOthers = (folder) =>
  readdirSync(folder, { recursive: true }).filter((name) => statSync(join(folder, name)).mode & 0o077);

function plainFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'team-inbox-plain-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  chmodSync(folder, 0o755);
  return folder;
}

test.each(KINDS)(
  'a running server on %s is backed up, by command and daily',
  { timeout: 10 * MINUTE },
  async (kind) => {
    const home = await createTestDatabase(kind);
    onTestFinished(() => home.drop());
    const site = await startSite({ dataDir: home.dataDir, databaseUrl: home.url ?? '', agents: 1 });
    const {
      servers: [server],
      meta,
      number,
      owner,
      command,
      skipTime,
      log,
    } = site;
    await meta.write(number, customer(0), { kind: 'image', bytes: crackedMugPng(), mimeType: 'image/png' });
    const [chat] = (await owner.call(api.listConversations)).items;
    const copied = async () => {
      const [file] = (await owner.call(api.listMessages, { params: { id: chat.id } })).items[0].meta.files;
      return file.state === 'ready' && file.id;
    };
    const photo = join(
      'files',
      (await owner.call(api.me)).workspace.id,
      await vi.waitUntil(copied, PATIENCE),
    );

    const backup = plainFolder();
    const backingUp = command(['backup', backup]);
    let customers = 0;
    const writing = setInterval(
      () => customers < 300 && meta.write(number, customer(++customers), 'Hello'),
      50,
    );
    expect(await backingUp.finally(() => clearInterval(writing))).toMatchObject({ code: 0 });
    expect(readdirSync(backup).sort()).toEqual(['files', 'manifest.json', 'tables']);
    expect(openToOthers(backup)).toEqual([]);

    if (kind === 'embedded') {
      server.child.kill('SIGSTOP');
      skipTime(MINUTE);
      const second = await command(['serve'], { PORT: '0' });
      expect(second).toEqual({
        code: 1,
        output: expect.stringContaining('Another Team Inbox process is using'),
      });
      server.child.kill('SIGCONT');

      const DATA_DIR = plainFolder();
      expect(await command(['restore', backup], { DATA_DIR })).toMatchObject({ code: 0 });
      expect(openToOthers(DATA_DIR)).toEqual([]);
      expect(existsSync(join(DATA_DIR, photo))).toBe(true);
      const { rows: counts } = await withDatabase({ DATA_DIR }, ({ pool }) =>
        pool.query(
          'select count(*) from contacts union select count(*) from conversations union select count(*) from messages',
        ),
      );
      expect(counts).toHaveLength(1);
      expect(counts[0].count).toBeGreaterThan(0);
    }

    const daily = join(home.dataDir, 'backups');
    const kept = () =>
      readdirSync(daily)
        .filter((name) => !name.startsWith('.'))
        .sort();
    // The last is what a kill in the middle of a backup leaves.
    for (const name of [
      'by-hand',
      'daily-2020-01-01',
      'daily-2020-01-02',
      'daily-2020-01-03',
      'daily-unfinished',
    ])
      mkdirSync(join(daily, name), { recursive: true });
    skipTime(HOUR);
    const alerts = async ({ call }) =>
      (await call(api.listNotifications)).items.filter(({ kind }) => kind === 'server');
    const mails = () =>
      site.mailbox.mails.filter(({ subject }) => subject.includes('The daily backup failed'));
    await vi.waitUntil(() => mails().length > 0, PATIENCE);
    expect([await alerts(owner), await alerts(site.agents[0])]).toMatchObject([
      [{ title: 'The daily backup failed' }],
      [],
    ]);
    expect(kept()).toEqual(['by-hand', 'daily-2020-01-01', 'daily-2020-01-02', 'daily-2020-01-03']);

    skipTime(HOUR);
    await vi.waitUntil(() => log().includes('Made the daily backup'), PATIENCE);
    expect(kept()).toEqual([
      'by-hand',
      'daily-2020-01-02',
      'daily-2020-01-03',
      expect.stringMatching(/^daily-\d/),
    ]);
    const today = join(daily, kept()[3]);
    expect(existsSync(join(today, 'manifest.json'))).toBe(true);
    expect(statSync(join(today, photo)).ino).toBe(statSync(join(home.dataDir, photo)).ino);

    await expect.poll(() => alerts(owner)).toEqual([]);
    expect(mails()).toMatchObject([{ to: 'olivia@example.com' }]);

    skipTime(2 * DAY);
    await vi.waitUntil(() => join(daily, kept().at(-1)) !== today, { ...PATIENCE, interval: 20 });
    expect(await server.stop('SIGTERM')).toBe(0);
    expect(kept()).not.toContain('daily-unfinished');
  },
);
