// A removal of several steps, with a kill between them.
import { api, MINUTE } from '@team-inbox/contract';
import { expect, vi } from 'vitest';
import { customer, textWebhook, times } from '../../server/testing/shop';

/** It removes the site's channel, so it comes last. */
export async function killDuringRemoval({ servers, owner, meta, number, now, skipTime }) {
  await owner.call(api.updateRouting, { body: { enabled: false } });
  const crowd = textWebhook(
    number,
    times(650, (index) => ({ from: customer(5000 + index) })),
    now(),
  );
  await vi.waitUntil(async () => (await meta.postWebhook(crowd)) === 200, 90_000);
  const [{ id }] = (await owner.call(api.listChannels)).items;
  const underWay = async () => (await owner.call(api.listRemovals)).items;

  // The kill takes its answer.
  owner.call(api.removeChannel, { params: { id } }).catch(() => {});
  await vi.waitUntil(async () => (await owner.call(api.listChannels)).items.length === 0, {
    timeout: 90_000,
    interval: 1,
  });
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  skipTime(MINUTE);
  await servers[0].start();

  await expect.poll(underWay, { timeout: 90_000 }).toEqual([]);
  expect(await owner.call(api.countConversations)).toMatchObject({ all: 0 });
}
