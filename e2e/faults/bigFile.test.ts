// Files stream: the largest document passes through a real server process without filling its memory.
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { api, LIMITS } from '@team-inbox/contract';
import { expect, test } from 'vitest';
import { startSite } from './site';

const MB = 1024 * 1024;
const SLOWLY = { timeout: 60_000 };
const maya = { name: 'Maya Lind', phone: '+15555550101' };

test.runIf(process.platform === 'linux')(
  'a 100 MB document adds under 50 MB of server memory, going out and coming in',
  async () => {
    const { servers, meta, number, owner } = await startSite({ agents: 0 });
    const [{ url, child }] = servers;
    function resetPeak() {
      writeFileSync(`/proc/${child.pid}/clear_refs`, '5');
    }
    const peakMb = () =>
      Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1]) / 1024;
    await meta.write(number, maya, 'Hello');
    const [{ id }] = (await owner.call(api.listConversations)).items;
    const newestFile = async () =>
      (await owner.call(api.listMessages, { params: { id } })).items[0].meta.files[0];

    async function send(bytes) {
      const form = new FormData();
      form.append('kind', 'document');
      form.append('file', new Blob([bytes], { type: 'application/pdf' }), 'manual.pdf');
      const headers = { authorization: `Bearer ${owner.token}` };
      const upload = await (await fetch(`${url}/media`, { method: 'POST', headers, body: form })).json();
      const body = { client_id: randomUUID(), kind: 'document', media_id: upload.id };
      await owner.call(api.sendMessage, { params: { id }, body });
      await expect.poll(() => meta.received(number, maya).at(-1)?.media.size, SLOWLY).toBe(bytes.length);
    }

    async function receive(bytes) {
      await meta.write(number, maya, { kind: 'document', bytes, mimeType: 'application/pdf' });
      await expect.poll(newestFile, SLOWLY).toMatchObject({ state: 'ready', size: bytes.length });
      const link = await owner.call(api.mediaLink, { params: { id: (await newestFile()).id } });
      expect(bytes.equals(Buffer.from(await (await fetch(url + link.url)).arrayBuffer()))).toBe(true);
    }

    const manual = randomBytes(LIMITS.mediaBytes.document);
    manual.write('%PDF-1.4\n');
    for (const way of [send, receive]) {
      // A small one first, so that loading the code is not counted.
      await way(manual.subarray(0, MB));
      resetPeak();
      const before = peakMb();
      await way(manual);
      console.info(`${way.name}: ${Math.round(peakMb() - before)} MB over ${Math.round(before)} MB`);
      expect(peakMb() - before).toBeLessThan(50);
    }
  },
  240_000,
);
