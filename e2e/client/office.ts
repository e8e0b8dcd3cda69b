// Teams on the real server, whose members use the app's data layer with no browser.
import { api } from '@team-inbox/contract';
import { onTestFinished, vi } from 'vitest';
import { startSystem } from '../support/system';
import { createDevice, emptyDisk } from './device';

const customer = (number) => ({ name: `Customer ${number}`, phone: `+1555020000${number}` });

export async function startOffice() {
  const system = await startSystem();
  const { meta, mailbox } = system.standins;

  async function restart(disk) {
    const device = createDevice(system.url, disk);
    onTestFinished(() => void device.kill());
    await device.account.restore();
    await vi.waitUntil(
      () => device.state().connection === 'online' && device.state().directoryLoaded,
      10_000,
    );
    return device;
  }

  async function newTeam() {
    const { owner, agent: ana, number } = await system.createTeam();
    return {
      owner,
      ana,
      ben: await system.invite(owner, 'Ben Bell', 'agent'),
      restart,
      deviceOf: ({ token }) => restart({ ...emptyDisk(), secrets: new Map([['token', token]]) }),
      /** Returns that customer's chat. */
      async customerWrites(which, text) {
        await meta.write(number, customer(which), text);
        const { items } = await owner.call(api.listConversations);
        return items.find(({ contact }) => contact.phone === customer(which).phone);
      },
      customerGot: (which) => meta.received(number, customer(which)).map(({ body }) => body),
    };
  }

  return { url: system.url, newTeam, codeFor: (email) => mailbox.latestCode(email), stop: system.close };
}
