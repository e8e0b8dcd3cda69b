// A team with customers who talk to its bot. Each move resolves once the server has finished acting on it.
import { api } from '@team-inbox/contract';
import type { System } from './system';

export async function botTeam(system: System) {
  const team = await system.createTeam();
  const { admin, number, workspace } = team;
  const { meta, checkout } = system.standins;
  let customers = 0;

  async function settle() {
    await system.server().context.jobs.idle();
    await meta.settled();
  }

  function customer(name = 'Maya Chen') {
    customers += 1;
    const who = { name, phone: `+1555555${1000 + customers}` };
    const heard = () => meta.received(number, who);
    async function chat() {
      const { items } = await admin.call(api.listConversations, { query: { status: 'any', limit: 200 } });
      return items.find(({ contact }) => contact.phone === who.phone);
    }
    const params = async () => ({ id: (await chat()).id });
    const write = (content, options?) => meta.write(number, who, content, options);
    /** Returns what the business wrote back. */
    async function say(content, options?) {
      const before = heard().length;
      await write(content, options);
      await settle();
      return heard()
        .slice(before)
        .map(({ body }) => body);
    }
    async function thread(keep) {
      const { items } = await admin.call(api.getThread, { params: await params() });
      return items
        .filter(keep)
        .map(({ data }) => data.body)
        .reverse();
    }
    return {
      heard,
      chat,
      params,
      write,
      say,
      choices: () => heard().at(-1).choices,
      tap: (index) => say({ kind: 'choice', ...heard().at(-1).choices.at(index) }),
      link: () =>
        heard()
          .findLast(({ body }) => body.includes('http'))
          .body.match(/http\S+/)[0],
      notes: () => thread(({ type }) => type === 'note'),
      notices: () => thread(({ data }) => data.kind === 'notice'),
    };
  }

  return {
    ...team,
    settle,
    customer,
    addFlow: (nodes, more = {}) =>
      admin.call(api.createBotFlow, {
        body: { name: 'Front desk', trigger: { type: 'keyword', keywords: ['menu'] }, nodes, ...more },
      }),
    addField: (key, type, options = undefined) =>
      admin.call(api.createCustomField, { body: { key, type, options } }),
    connectCheckout: () =>
      admin.call(api.updatePaymentSettings, { body: checkout.settingsFor(workspace.id) }),
  };
}
