import { api } from '@team-inbox/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startSystem } from '../../../e2e/support/system';
import { allPages, customer, openShop, times } from '../../testing/shop';

const system = await startSystem();
afterAll(() => system.close());

const TAGS = ['a', 'b', 'c'];
const change = fc.record({
  who: fc.nat(7),
  what: fc.constantFrom('write', 'tag', 'tag', 'consent', 'stop', 'delete'),
  tags: fc.shuffledSubarray(TAGS),
  flag: fc.boolean(),
});

test('tag counts, the audience and the inbox’s tag filter follow every change to contacts', async () => {
  const shop = await openShop(system);
  const { admin } = shop;
  const everyone = () => allPages(admin, api.listContacts);
  await shop.writeMany(times(8, customer));

  for (const round of fc.sample(fc.array(change, { minLength: 6, maxLength: 6 }), { seed: 6, numRuns: 12 })) {
    const known = await everyone();
    const attempts = round.map(async ({ who, what, tags, flag }) => {
      const id = known.find(({ phone }) => phone === customer(who).phone)?.id;
      if (!id || what === 'write') return shop.writeMany([customer(who)]);
      if (what === 'stop') return shop.write(customer(who), flag ? 'STOP' : 'START');
      if (what === 'delete') return admin.call(api.deleteContact, { params: { id } });
      return admin.call(api.updateContact, {
        params: { id },
        body: what === 'tag' ? { tags } : { opted_in: flag },
      });
    });
    // Some find their contact deleted.
    await Promise.allSettled(attempts);

    const contacts = await everyone();
    const { items: counts } = await admin.call(api.listTags);
    for (const tag of TAGS) {
      const holders = contacts.filter(({ tags }) => tags.includes(tag));
      expect(counts.find((row) => row.tag === tag)?.contacts).toBe(holders.length || undefined);
      const chats = await shop.chats({ tags: [tag] });
      expect(chats.map((chat) => chat.contact_id).sort()).toEqual(holders.map(({ id }) => id).sort());
      const query = { channel_id: shop.channel.id, include_tags: [tag] };
      expect((await admin.call(api.countAudience, { query })).recipients).toBe(
        holders.filter((contact) => contact.opted_in && !contact.marketing_stopped).length,
      );
    }
  }
});
