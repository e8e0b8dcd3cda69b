// Checks that nobody waits unseen, knowing only what was done and what the API shows. It shares no rule with the server.
import { api, DAY, MINUTE } from '@team-inbox/contract';
import { allPages } from '../../../../testing/shop';

const REST_MS = 10_000;

export function watchPromise(shop, people) {
  /** By chat id: who has seen it since its last news, whether it is knowingly kept, and its history. */
  const known = new Map();
  const knownOf = ({ id }) =>
    known.get(id) ?? known.set(id, { seen: new Set(), kept: false, moves: [] }).get(id);

  async function alertedChats(person) {
    const ids = [];
    for (const alert of await shop.alerts(person)) {
      if (alert.kind === 'mention') continue;
      const about = alert.conversation_id
        ? [{ id: alert.conversation_id }]
        : await allPages(person, api.listAlertChats, { params: alert });
      if (!alert.conversation_id && about.length !== alert.count)
        throw new Error(`"${alert.title}" opens ${about.length} chats`);
      ids.push(...about.map(({ id }) => id));
    }
    return new Set(ids);
  }

  /** A move is news, and Undo brings back what held before it. */
  async function followMoves(chat, members) {
    const facts = knownOf(chat);
    if (facts.moves.length === chat.assignment_version) return;
    const history = await shop.history(chat);
    for (const move of history.slice(facts.moves.length)) {
      const isKept = move.by_id !== null && members.get(move.member_id)?.availability === 'off';
      const next =
        move.reason === 'undone'
          ? facts.beforeMove
          : { seen: new Set(move.member_id ? [move.by_id] : []), kept: isKept };
      Object.assign(facts, { beforeMove: { seen: facts.seen, kept: facts.kept } }, next);
    }
    facts.moves = history;
    const holders = [null, ...history.map((move) => move.member_id)];
    const expected = [...history.map((move) => move.from_member_id), chat.assignee_id];
    if (`${holders}` !== `${expected}`) throw new Error('The history does not replay to the assignee');
  }

  function poolOf(chat, { members, routing }) {
    const chosen =
      routing.departments.find(({ id }) => id === chat.department_id)?.member_ids ??
      routing.pools[chat.channel_id];
    return [...members.values()].filter((member) =>
      chosen ? chosen.includes(member.id) : member.role === 'agent',
    );
  }

  function faultInQueue(chat, world, quietMs) {
    const { members, routing, alerted, workload, now, isOpen } = world;
    const { seen, moves } = knownOf(chat);
    const last = moves.findLast((move) => move.reason !== 'undone');
    const isWithin = (move, ms) => now - Date.parse(move.at) <= ms;
    if (!chat.queued) return 'is with nobody, and not in the queue';
    if (moves.some((move) => !move.member_id && move.by_id && isWithin(move, REST_MS))) return null;

    const knows = ({ id }) => alerted.get(id).has(chat.id) || seen.has(id);
    const pool = poolOf(chat, world);
    const present = pool.filter((member) => member.availability === 'available' && !member.not_responding);
    const admins = [...members.values()].filter(({ role }) => role !== 'agent');
    const couldHavePutIt = new Set([
      last?.by_id,
      ...moves.slice(-3).map((move) => move.by_id),
      ...(knownOf(chat).actors ?? []),
    ]);
    const bystanders = present.filter(({ id }) => !couldHavePutIt.has(id));
    if (!bystanders.every(knows)) return 'is queued, and someone available in its pool does not know';
    if (!present.some(knows) && !admins.some(knows)) return 'is queued, and nobody who can act knows';

    const gaveItUp = ({ id }) =>
      moves.some((move) => isWithin(move, 15 * MINUTE) && [move.from_member_id, move.by_id].includes(id));
    const hasRoom = ({ id }) => {
      const { load, limit } = workload.members.find(({ member_id }) => member_id === id);
      return load < (quietMs >= DAY ? 1 : (limit ?? Infinity));
    };
    const taker = routing.enabled && isOpen && present.find((member) => hasRoom(member) && !gaveItUp(member));
    return taker ? `is queued although ${taker.display_name} could take it` : null;
  }

  function faultOf(chat, world) {
    const facts = knownOf(chat);
    const assignee = world.members.get(chat.assignee_id);
    const isWithSomeone = assignee && assignee.availability !== 'off';
    if (!chat.waiting_since || isWithSomeone) facts.kept = false;
    if (chat.contact.blocked && (chat.waiting_since || chat.bot_flow_id || chat.unread_count > 0))
      return 'is blocked, and still calls for attention';
    if (!chat.waiting_since || chat.bot_flow_id) return chat.queued ? 'is queued for no reason' : null;
    if (chat.status !== 'open' || chat.snoozed_until) return 'needs a reply, and is put away';
    const quietMs =
      world.later -
      Math.max(
        ...[
          chat.last_message_at,
          ...facts.moves
            .filter(
              (move) =>
                move.reason !== 'undone' &&
                facts.moves[facts.moves.indexOf(move) + 1]?.reason !== 'undone' &&
                move.member_id !== move.from_member_id,
            )
            .map((move) => move.at),
        ].map(Date.parse),
      );
    if (quietMs >= 7 * DAY - MINUTE) return null;
    if (!isWithSomeone)
      return facts.kept && !chat.queued ? null : faultInQueue(chat, world, quietMs + MINUTE);
    if (chat.queued) return 'is queued although its assignee is in';
    return world.alerted.get(assignee.id).has(chat.id) || facts.seen.has(assignee.id)
      ? null
      : 'is with someone who does not know';
  }

  return {
    alertedChats,
    /** `by` caused it, and so knows. */
    news(chat, by) {
      const facts = knownOf(chat);
      facts.seen = new Set(by && by.id === chat.assignee_id ? [by.id] : []);
      if (by) facts.actors = [...(facts.actors ?? []).slice(-1), by.id];
    },
    customerWrote: (chat) => Object.assign(knownOf(chat), { seen: new Set(), kept: false }),
    seen: (chat, person) => knownOf(chat).seen.add(person.id),
    kept: (chat) => Object.assign(knownOf(chat), { kept: true }),

    /** `now` is a time before the last tick, and `later` one after it. Returns the chats. */
    async check(moment) {
      const [chats, team, routing, workload, queue, counts, ...alerts] = await Promise.all([
        shop.chats({ status: 'any' }),
        allPages(shop.admin, api.listMembers),
        shop.admin.call(api.getRouting),
        shop.admin.call(api.getWorkload),
        shop.chats({ queued: true, sort: 'waiting', limit: 3 }),
        shop.admin.call(api.countConversations),
        ...people.map(alertedChats),
      ]);
      const members = new Map(team.map((member) => [member.id, member]));
      const alerted = new Map(people.map(({ id }, index) => [id, alerts[index]]));
      for (const chat of chats) {
        await followMoves(chat, members);
        const fault = faultOf(chat, { ...moment, members, routing, workload, alerted });
        if (fault) throw new Error(`${chat.contact.name} ${fault}`);
      }
      const listed = chats.filter((chat) => chat.status === 'open' && !chat.snoozed_until);
      const count = (id) => listed.filter((chat) => chat.assignee_id === id).length;
      const ids = (list) => list.map(({ id }) => id).join();
      if (
        `${[counts.mine, counts.unassigned, counts.all]}` !==
        `${[count(shop.admin.id), count(null), listed.length]}`
      ) {
        throw new Error('A tab’s count differs from its list');
      }
      if (ids(queue) !== ids(workload.queue.items))
        throw new Error('The Inbox’s queue differs from Workload’s');
      return chats;
    },
  };
}
