// A workspace that holds one record of every kind, and a way to send it any request.
import { api } from '@team-inbox/contract';
import { approvedTemplate } from '../../../e2e/support/outreach';

export const inAnHour = () => new Date(Date.now() + 3_600_000).toISOString();

export function uploadForm(text = 'Our terms') {
  const form = new FormData();
  form.append('kind', 'document');
  form.append('file', new Blob([text], { type: 'text/plain' }), 'terms.txt');
  return form;
}

/** `word` is put into the workspace's texts, so that a leak shows. */
export async function furnish(system, word = 'sample') {
  const team = await system.createTeam();
  const { owner, number, channel, workspace } = team;
  const { meta, checkout } = system.standins;
  const customer = { name: `Maya ${word}`, phone: '+15555550101' };
  const make = async (call, body, params = undefined) => (await owner.call(call, { body, params })).id;
  const settle = async () => {
    await system.server().context.jobs.idle();
    await meta.settled();
  };

  await meta.write(number, { name: `Noor ${word}`, phone: '+15555550102' }, `Queued ${word}`);
  await meta.write(number, customer, `Hello ${word}`);
  const { items } = await owner.call(api.listConversations);
  const chat = items.find(({ contact }) => contact.phone === customer.phone);
  const params = { id: chat.id };
  const failed = await make(api.sendMessage, { body: `Failed ${word}` }, params);
  await settle();
  await meta.sendStatus(meta.received(number, customer)[0].id, 'failed', 131026);
  const template = (await approvedTemplate(system, team, `Hello {{1}}, our ${word} is on.`)).id;
  const headers = { authorization: `Bearer ${owner.token}` };
  const upload = await fetch(`${system.url}/media`, { method: 'POST', headers, body: uploadForm(word) });
  await owner.call(api.updateContact, {
    params: { id: chat.contact.id },
    body: { tags: ['vip', word], opted_in: true },
  });
  const draft = { template_id: template, include_tags: ['vip'], vars: [word] };
  const sentBroadcast = await make(api.createBroadcast, draft);
  await make(api.sendBroadcast, {}, { id: sentBroadcast });
  await make(api.cancelBroadcast, undefined, { id: sentBroadcast });
  const booked = await system.database.pool.query(
    `insert into bookings values (gen_random_uuid(), $1, $2, now() + '24 hours', now() + '25 hours') returning id`,
    [workspace.id, chat.id],
  );

  const ids = {
    workspace: workspace.id,
    channel: channel.id,
    chat: chat.id,
    contact: chat.contact.id,
    member: (await system.invite(owner, `Carl ${word}`, 'agent')).id,
    colleague: team.admin.id,
    failed,
    scheduled: await make(api.sendMessage, { body: `Later ${word}`, send_at: inAnHour() }, params),
    upload: (await upload.json()).id,
    template,
    quickReply: await make(api.createQuickReply, { shortcut: 'hi', body: word }),
    field: await make(api.createCustomField, { key: 'city', label: word }),
    segment: await make(api.createSegment, { name: word }),
    broadcast: await make(api.createBroadcast, draft),
    sentBroadcast,
    booking: booked.rows[0].id,
    flow: await make(api.createBotFlow, {
      name: word,
      nodes: [{ type: 'question', text: word, field: 'city' }],
    }),
    department: await make(api.createDepartment, { name: word, member_ids: [team.agent.id] }),
    notification: await make(api.sendTestNotification, undefined),
  };
  await settle();
  const outside = { spare: meta.addWhatsAppNumber(), number, checkout: checkout.settingsFor(workspace.id) };
  return { ...team, customer, ids, outside, settle };
}

/** Takes what a typed client would refuse to send. A body that is a string goes as it is. */
export async function send(system, token, { method, path }, { params = {}, query = {}, body } = {}) {
  const escaped = (value) =>
    encodeURIComponent((typeof value === 'object' ? JSON.stringify(value) : String(value)).toWellFormed());
  const search = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => `${name}=${escaped(one)}`),
  );
  const response = await system.server().http.inject({
    method,
    url: `${path.replace(/:(\w+)/g, (_, name) => escaped(params[name]))}?${search.join('&')}`,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    payload: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const isJson = response.body && String(response.headers['content-type']).includes('json');
  const error = isJson ? response.json().error : undefined;
  return { status: response.statusCode, text: response.body, headers: response.headers, error };
}

/** The path of every value inside `value`, containers included. */
export function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((rest) => [key, ...rest]),
  ]);
}

export const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value);

export function withValueAt(value, path, replacement) {
  const copy = structuredClone(value);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = replacement;
  return copy;
}
