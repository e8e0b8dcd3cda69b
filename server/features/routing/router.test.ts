import fc from 'fast-check';
import { expect, test } from 'vitest';
import { choose, inQueueOrder, poolOf, roomOf, routeChats } from './router';

const SEEDED = { seed: 20270106, numRuns: 300 };
const EVERYONE = { pools: {}, serving_admin_ids: [], departments: [] };
const memberId = fc.integer({ min: 0, max: 7 }).map((index) => `m${index}`);

const rosters = fc
  .array(
    fc.record({
      role: fc.constantFrom('agent', 'agent', 'admin'),
      status: fc.constantFrom('active', 'active', 'active', 'invited', 'removed'),
      availability: fc.constantFrom('available', 'available', 'break', 'off'),
      limit: fc.option(fc.integer({ min: 1, max: 5 })),
      load: fc.nat(6),
      lastTurn: fc.nat(50),
    }),
    { maxLength: 8 },
  )
  .map((seats) => seats.map((seat, index) => ({ ...seat, id: `m${index}` })));

const queues = fc
  .array(
    fc.record({
      poolId: fc.constantFrom('a', 'b'),
      waitingSince: fc.nat(5).map((second) => new Date(second * 1000).toISOString()),
      contactAssigneeId: fc.option(memberId, { freq: 2 }),
      rank: fc.constantFrom(0, 1, 1),
      skip: fc.array(memberId, { maxLength: 2 }),
      lastChoice: fc.array(memberId, { maxLength: 2 }),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((chats) =>
    chats.map((chat, index) => ({ ...chat, id: `c${index}`, waitOrder: index, cause: 'unassigned' })),
  );

const plain = (chats) =>
  chats.map((chat) => ({ ...chat, contactAssigneeId: null, skip: [], lastChoice: [] }));
const isWorking = (seat) =>
  seat.role === 'agent' && seat.status === 'active' && seat.availability === 'available';
const given = (decisions, seat) => decisions.filter((decision) => decision.memberId === seat.id).length;

test('chats go only to available pool members with room, and none waits while someone could take it', () => {
  fc.assert(
    fc.property(queues, rosters, fc.array(memberId), (chats, seats, chosen) => {
      const decisions = routeChats(chats, seats, { ...EVERYONE, pools: { b: chosen } });
      const mayTake = (seat, chat) =>
        !chat.skip.includes(seat.id) &&
        (chat.poolId === 'a'
          ? isWorking(seat)
          : isWorking({ ...seat, role: 'agent' }) && chosen.includes(seat.id));
      for (const seat of seats) expect(given(decisions, seat)).toBeLessThanOrEqual(roomOf(seat));
      for (const chat of chats) {
        const takers = seats.filter((seat) => mayTake(seat, chat));
        const decision = decisions.find(({ chatId }) => chatId === chat.id);
        if (decision) expect(takers.map((seat) => seat.id)).toContain(decision.memberId);
        else expect(takers.filter((seat) => given(decisions, seat) < roomOf(seat))).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test('turns are fair: shares differ by at most one, however long ago someone’s last turn was', () => {
  fc.assert(
    fc.property(queues, rosters, (chats, limited) => {
      const seats = limited.map((seat) => ({ ...seat, limit: null }));
      const decisions = routeChats(plain(chats), seats, EVERYONE);
      const shares = seats.filter(isWorking).map((seat) => given(decisions, seat));
      expect(Math.max(0, ...shares) - Math.min(40, ...shares)).toBeLessThanOrEqual(1);
    }),
    SEEDED,
  );
});

test('the longest waits go first, ties by arrival', () => {
  fc.assert(
    fc.property(queues, rosters, (chats, seats) => {
      const routed = routeChats(plain(chats).reverse(), seats, EVERYONE).map((decision) => decision.chatId);
      expect(routed).toEqual(
        chats
          .toSorted(inQueueOrder)
          .slice(0, routed.length)
          .map((chat) => chat.id),
      );
    }),
    SEEDED,
  );
});

test('a few chats in a large team are decided and explained as if every seat were asked', () => {
  const teams = fc
    .array(rosters, { minLength: 8 })
    .map((some) => some.flat().map((seat, index) => ({ ...seat, id: `m${index}` })));
  fc.assert(
    fc.property(queues, teams, fc.nat(2), (many, seats, rank) => {
      const chats = many.slice(0, 4).map((chat, index) => (index ? chat : { ...chat, rank }));
      const settings = {
        ...EVERYONE,
        pools: { b: seats.filter((_, index) => index % 2).map(({ id }) => id) },
      };
      const decisions = routeChats(chats, seats, settings);
      const oneByOne = chats.toSorted(inQueueOrder).flatMap((chat, index) => {
        const { seat, explanation } = choose(poolOf(seats, chat.poolId, settings), chat);
        if (!seat) return [];
        seat.load += 1;
        if (explanation.why === 'oldest_turn') seat.lastTurn = 100 + index;
        return { chatId: chat.id, memberId: seat.id, explanation };
      });
      expect(decisions).toMatchObject(oneByOne);
    }),
    SEEDED,
  );
});
