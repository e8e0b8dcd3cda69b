import { api, DAY, HOUR } from '@team-inbox/contract';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { botTeam } from '../../../e2e/support/botTeam';
import { startSystem } from '../../../e2e/support/system';
import { Reader } from '../../core/database/reader';

const system = await startSystem();
const { ai, meta } = system.standins;
afterEach(() => {
  ai.mode = 'working';
  vi.restoreAllMocks();
});
afterAll(() => system.close());

const message = (text, more = {}) => ({ type: 'message', text, ...more });
const MENU = [
  {
    type: 'buttons',
    text: 'How can we help?',
    options: [{ title: 'Hours' }, { title: 'A person', next: 'person' }],
  },
  message('Nine to five.', { next: 'end' }),
  { id: 'person', type: 'handoff' },
];
const FAQ = [{ type: 'ai_answer', text: 'Ask away.', faq: 'When are you open? From nine to five.' }];

async function expectHandedOff(customer) {
  expect(await customer.chat()).toMatchObject({
    bot_flow_id: null,
    bot_node_id: null,
    assignee_id: null,
    waiting_since: expect.any(String),
  });
  expect(await customer.notes()).toEqual(['Bot handoff']);
}

test('a keyword starts a flow, which survives a restart and ends the wait when it finishes', async () => {
  const team = await botTeam(system);
  const flow = await team.addFlow(MENU);
  const maya = team.customer();
  expect(await team.customer('Noor').say('Any menus?')).toEqual([]);
  expect(await maya.say('The MÉNU, please!')).toEqual(['How can we help?']);
  expect(await maya.chat()).toMatchObject({ bot_flow_id: flow.id, bot_node_id: 'step1' });

  await system.stopServer();
  await system.startServer();
  expect(await maya.tap(0)).toEqual(['Nine to five.']);
  expect(await maya.chat()).toMatchObject({ bot_flow_id: null, waiting_since: null });
  expect(await maya.say('menu')).toEqual(['How can we help?']);
  expect(await maya.say('1.')).toEqual(['Nine to five.']);
});

test('case 13: a handoff leaves the chat unassigned with its note, tells the pool, and is routed', async () => {
  const team = await botTeam(system);
  await team.addFlow(MENU);
  const maya = team.customer();
  await maya.say('menu');
  await team.admin.call(api.assign, { params: await maya.params(), body: { member_id: team.admin.id } });
  await maya.say('a person');
  await expectHandedOff(maya);
  expect((await team.agent.call(api.listNotifications)).items).toMatchObject([{ kind: 'handoff' }]);
  expect(await maya.say('menu')).toEqual([]);

  await team.admin.call(api.updateRouting, { body: { enabled: true } });
  const noor = team.customer('Noor');
  await noor.say('menu');
  expect((await noor.chat()).assignee_id).toBeNull();
  await noor.tap(1);
  expect(await noor.chat()).toMatchObject({ assignee_id: team.agent.id, bot_flow_id: null });
  expect(await noor.notes()).toEqual(['Bot handoff']);
});

test('questions check and save answers, conditions branch, and a second unusable answer hands off', async () => {
  const team = await botTeam(system);
  await team.addField('seats', 'number');
  await team.addField('plan', 'select', ['Basic', 'Pro']);
  await team.addFlow(
    [
      { type: 'question', text: 'Which plan?', field: 'plan' },
      { type: 'question', text: 'How many seats?', field: 'seats' },
      { type: 'condition', field: 'seats', operator: 'greater_than', value: '9,5', otherwise: 'small' },
      message('Sales will call.', { next: 'end' }),
      message('Sign up online.', { id: 'small' }),
    ],
    { trigger: { type: 'first_message' } },
  );
  const [maya, noor, omar] = [team.customer(), team.customer('Noor'), team.customer('Omar')];
  for (const one of [maya, noor, omar]) {
    await one.say('Hello');
    expect(await one.say('pro')).toEqual(['How many seats?']);
  }
  expect(await maya.say('lots')).toEqual(['Enter a number, such as 42 or 3.5.']);
  expect(await maya.say('100')).toEqual(['Sales will call.']);
  expect((await maya.chat()).contact.custom).toEqual({ plan: 'Pro', seats: 100 });
  expect(await maya.say('Hello')).toEqual([]);
  expect(await noor.say('9')).toEqual(['Sign up online.']);
  await omar.say('lots');
  expect(await omar.say('heaps')).toEqual([]);
  await expectHandedOff(omar);
});

test('a flow that ends without a word leaves the customer waiting', async () => {
  const team = await botTeam(system);
  await team.addField('plan', 'text');
  await team.addFlow([
    { type: 'condition', field: 'plan', operator: 'is_set', otherwise: 'end' },
    message('Hi'),
  ]);
  const maya = team.customer();
  expect(await maya.say('menu')).toEqual([]);
  expect(await maya.chat()).toMatchObject({ bot_flow_id: null, waiting_since: expect.any(String) });
});

test('a message in the same webhook, after a flow finishes, still needs a reply', async () => {
  const team = await botTeam(system);
  await team.addFlow([message('Nine to five.')]);
  const timestamp = String(Math.floor(system.clock.now() / 1000));
  const messages = ['menu', 'My order is lost'].map((body, index) => ({
    id: `wamid.together${index}`,
    from: '15555551001',
    timestamp,
    type: 'text',
    text: { body },
  }));
  const value = { messaging_product: 'whatsapp', metadata: { phone_number_id: team.number.id }, messages };
  const maya = team.customer();
  await maya.say('Hello');
  await meta.postWebhook({
    object: 'whatsapp_business_account',
    entry: [{ id: team.number.ownerId, changes: [{ field: 'messages', value }] }],
  });
  await team.settle();
  expect(maya.heard()).toMatchObject([{ body: 'Nine to five.' }]);
  expect((await maya.chat()).waiting_since).not.toBeNull();
  expect((await team.agent.call(api.listNotifications)).items).toMatchObject([{ body: 'My order is lost' }]);
});

test('the AI answers from the FAQ, and hands off on no answer or an error', async () => {
  const team = await botTeam(system);
  await team.addFlow(FAQ);
  const [maya, noor, omar] = [team.customer(), team.customer('Noor'), team.customer('Omar')];
  for (const one of [maya, noor, omar]) await one.say('menu');
  expect(await maya.say('When do you open?')).toEqual(['From nine to five.']);
  expect(ai.questions.at(-1)).toBe('When do you open?');
  expect(await noor.say('Do you sell bicycles?')).toEqual([]);
  await expectHandedOff(noor);
  ai.mode = 'failing';
  expect(await omar.say('When do you open?')).toEqual([]);
  await expectHandedOff(omar);
});

test('an AI answer that comes after a person replied is dropped, and keywords then start nothing', async () => {
  const team = await botTeam(system);
  await team.addFlow(FAQ);
  let answer: (text: string) => void;
  const asked = vi
    .spyOn(system.server().context.adapters.ai, 'answer')
    .mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const maya = team.customer();
  await maya.say('menu');
  await maya.write('When do you open?');
  await expect.poll(() => asked.mock.calls.length).toBe(1);
  await team.agent.call(api.sendMessage, { params: await maya.params(), body: { body: 'At nine.' } });
  answer('Too late');
  await team.settle();
  expect(await maya.say('menu')).toEqual([]);
  expect(maya.heard().map(({ body }) => body)).toEqual(['Ask away.', 'At nine.']);
});

test('of five customers who choose one time together, one gets it', async () => {
  const team = await botTeam(system);
  await team.addFlow([
    { type: 'book_slot', text: 'When?', time_zone: 'Asia/Kolkata', days: [(new Date().getDay() + 3) % 7] },
  ]);
  const all = Array.from({ length: 5 }, () => team.customer());
  for (const one of all) await one.say('menu');
  const [first] = all[0].choices();
  expect(first).toEqual({ id: expect.stringMatching(/T03:30:00/), title: expect.stringMatching(/09:00$/) });

  const replies = (await Promise.all(all.map((one) => one.tap(0)))).flat();
  expect(replies.filter((text) => text.startsWith('Booked'))).toEqual([
    `Booked: ${first.title} (Asia/Kolkata), 30 minutes.`,
  ]);
  const unlucky = all.find((one) => one.choices());
  expect(unlucky.choices()[0].title).toMatch(/09:30$/);
  await unlucky.tap(-1);
  expect(unlucky.choices()[0].title).toMatch(/14:00$/);
});

test('an agent runs and stops a flow, but cannot change one or reach another workspace’s', async () => {
  const [team, other] = [await botTeam(system), await botTeam(system)];
  const flow = await team.addFlow(MENU, { trigger: undefined });
  const maya = team.customer();
  expect(await maya.say('menu')).toEqual([]);
  const params = await maya.params();
  const run = (flow_id) => team.agent.call(api.runBotFlow, { params, body: { flow_id } });

  await expect(run((await other.addFlow(MENU)).id)).rejects.toMatchObject({ status: 404 });
  expect(await run(flow.id)).toMatchObject({ bot_flow_id: flow.id });
  await expect(run(flow.id)).rejects.toMatchObject({ status: 409 });
  expect(await team.agent.call(api.stopBotFlow, { params })).toMatchObject({
    bot_flow_id: null,
    waiting_since: expect.any(String),
  });
  for (const call of [api.createBotFlow, api.updateBotFlow, api.deleteBotFlow]) {
    await expect(team.agent.call(call, { params: { id: flow.id } })).rejects.toMatchObject({ status: 403 });
  }
  await expect(other.admin.call(api.deleteBotFlow, { params: { id: flow.id } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(team.addFlow([message('Hi', { next: 'step1' })])).rejects.toThrow(
    'Step 1 could repeat forever',
  );
  await expect(team.addFlow([{ type: 'question', text: 'Age?', field: 'age' }])).rejects.toThrow(
    'does not exist',
  );
});

test.each([
  ['deleted', api.deleteBotFlow, undefined],
  ['switched off', api.updateBotFlow, { active: false }],
  ['left without their step', api.updateBotFlow, { nodes: [message('Closed today.')] }],
])('a customer in a flow that is %s goes to the team', async (_what, call, body) => {
  const team = await botTeam(system);
  const { id } = await team.addFlow(MENU);
  const maya = team.customer();
  await maya.say('menu');
  await team.admin.call(call, { params: { id }, body });
  await expectHandedOff(maya);
  expect(await team.customer('Noor').say('menu')).toEqual(body?.nodes ? ['Closed today.'] : []);
});

test('a flow is not saved over a newer version, or with a currency that does not exist', async () => {
  const team = await botTeam(system);
  const { id, seq } = await team.addFlow(MENU);
  const rename = (name) =>
    team.admin.call(api.updateBotFlow, { params: { id }, body: { name, expected_seq: seq } });
  await rename('First');
  await expect(rename('Second')).rejects.toMatchObject({ status: 409, code: 'flow_changed' });
  const charge = { type: 'payment_link', text: 'Pay:', amount_cents: 1500, currency: 'yen' };
  await expect(team.addFlow([charge])).rejects.toThrow('422 No currency has this code');
});

test('a customer whose step survives an edit carries on in the new flow', async () => {
  const team = await botTeam(system);
  const { id, nodes } = await team.addFlow(MENU);
  const maya = team.customer();
  await maya.say('menu');
  const edited = [
    message('Welcome!', { id: 'hello' }),
    nodes[0],
    { ...nodes[1], text: 'Ten to six.' },
    nodes[2],
  ];
  await team.admin.call(api.updateBotFlow, { params: { id }, body: { nodes: edited } });
  expect(await maya.tap(0)).toEqual(['Ten to six.']);
});

test.each([
  ['is still running', MENU],
  ['has finished', [message('Nine to five.')]],
])('a failed send hands off when the flow %s', async (_when, nodes) => {
  const team = await botTeam(system);
  await team.addFlow(nodes);
  const maya = team.customer();
  meta.failNext({ code: 131026 });
  await maya.say('menu');
  await expectHandedOff(maya);
});

const question = (field, more = {}) => ({ type: 'question', text: `${field}?`, field, ...more });
const customOf = async (customer) => (await customer.chat()).contact.custom;

test('STOP starts no flow, and at a question it saves nothing and hands off', async () => {
  const team = await botTeam(system);
  await team.addField('city', 'text');
  await team.addFlow([question('city')], { trigger: { type: 'first_message' } });
  expect(await team.customer().say('STOP')).toEqual([]);
  const noor = team.customer('Noor');
  await noor.say('Hello');
  expect(await noor.say('Stop!')).toEqual([]);
  await expectHandedOff(noor);
  expect((await noor.chat()).contact.marketing_stopped).toBe(true);
  expect(await customOf(noor)).toEqual({});
});

const UNTIL_CODE = [
  question('code'),
  { type: 'condition', field: 'code', value: '1234', otherwise: 'step1' },
  message('Welcome.'),
];

test.each([
  [
    'repeats its keyword',
    [message('Soup.'), message('Bread.')],
    () => 'We are away. Reply MENU for options.',
  ],
  ['never has the code', UNTIL_CODE, (count) => `Auto-reply ${count}`],
])('the bot gives up on a machine that %s', async (_what, nodes, autoReply) => {
  const team = await botTeam(system);
  await team.addField('code', 'text');
  await team.addFlow(nodes);
  const machine = team.customer();
  let answers = await machine.say('menu');
  for (let count = 1; answers.length > 0 && count < 25; count++)
    answers = await machine.say(autoReply(count));
  expect(machine.heard().length).toBeLessThan(20);
  await expectHandedOff(machine);
});

test('eight wrong answers, and a long flow asked for three times, are no loop', async () => {
  const team = await botTeam(system);
  await team.addField('code', 'text');
  await team.addFlow(UNTIL_CODE);
  await team.addFlow(Array(7).fill(message('More.')), { trigger: { type: 'keyword', keywords: ['story'] } });
  const [maya, noor] = [team.customer(), team.customer('Noor')];
  for (const text of ['menu', ...'abcdefgh']) await maya.say(text);
  expect(await maya.say('1234')).toEqual(['Welcome.']);
  for (let times = 0; times < 3; times++) expect(await noor.say('story')).toHaveLength(7);
});

test('keywords are found in scripts without spaces, and digits of any script are read', async () => {
  const team = await botTeam(system);
  await team.addField('age', 'number');
  await team.addField('day', 'date');
  await team.addField('plan', 'select', ['Basic', 'Pro']);
  await team.addFlow(
    ['age', 'day', 'plan'].map((field) => question(field)),
    {
      trigger: { type: 'keyword', keywords: ['价格', '予約', 'ราคา'] },
    },
  );
  for (const [opening, age] of [
    ['请问价格是多少', '٢٥'],
    ['明日の予約をお願いします', '۲۵'],
    ['ขอทราบราคาครับ', '२५'],
  ]) {
    const one = team.customer();
    for (const text of [opening, age, '٢٠٣٠-٠١-٣١', '٢']) await one.say(text);
    expect(await customOf(one)).toEqual({ age: 25, day: '2030-01-31', plan: 'Pro' });
  }
});

test('opening the chat starts no flow, and the first message after it still does', async () => {
  const team = await botTeam(system);
  await team.addFlow([message('Welcome!')], { trigger: { type: 'first_message' } });
  const maya = team.customer();
  expect(await maya.say({ kind: 'raw', fields: { type: 'request_welcome' } })).toEqual([]);
  expect(await maya.say('Hello')).toEqual(['Welcome!']);
  expect(await maya.say('Hello')).toEqual([]);
});

test('a message from before the question left does not answer it', async () => {
  const team = await botTeam(system);
  await team.addField('city', 'text');
  await team.addFlow([question('city')], { trigger: { type: 'first_message' } });
  const maya = team.customer();
  const at = system.clock.now() - 3000;
  await maya.say('hello', { at });
  expect(await maya.say('one more thing', { at })).toEqual([]);
  await maya.say('Lima');
  expect(await customOf(maya)).toEqual({ city: 'Lima' });
});

test.each([
  [['Delivery', 'Pickup'], 'text', undefined],
  [['Yes', 'No'], 'select', ['Yes', 'No']],
])('a tap on an earlier message’s %j answers nothing', async (titles, type, options) => {
  const team = await botTeam(system);
  await team.addField('gift', type, options);
  await team.addFlow([
    { type: 'buttons', text: 'Which?', options: titles.map((title) => ({ title })) },
    question('gift'),
  ]);
  const maya = team.customer();
  await maya.say('menu');
  const [, other] = maya.choices();
  await maya.tap(0);
  await maya.say({ kind: 'choice', ...other });
  await maya.say('Yes');
  expect(await customOf(maya)).toEqual({ gift: 'Yes' });
});

test('among choices that are amounts, a number is not a place in the list', async () => {
  const team = await botTeam(system);
  await team.addField('seats', 'select', ['2', '4', '6']);
  await team.addField('bag', 'select', ['2 kg', '5 kg']);
  await team.addFlow([question('seats'), question('bag')]);
  const maya = team.customer();
  await maya.say('menu');
  expect(await maya.say('3')).toEqual(['Please choose one of these.']);
  await maya.say('4');
  await maya.say('2');
  expect(await customOf(maya)).toEqual({ seats: '4', bag: '2 kg' });
});

test('deleting a field that a live flow uses names the flow first', async () => {
  const team = await botTeam(system);
  const params = { id: (await team.addField('city', 'text')).id };
  await team.addFlow([question('city')]);
  await expect(team.admin.call(api.deleteCustomField, { params })).rejects.toThrow(/409.*“Front desk”/);
  await team.admin.call(api.deleteCustomField, { params, query: { confirmed: true } });
});

test('a message that starts no flow reads nothing for bots', async () => {
  const team = await botTeam(system);
  await team.addFlow(MENU);
  const maya = team.customer();
  await maya.say('Hello');
  const statements = vi.spyOn(Reader.prototype, 'rows');
  await maya.say('Hello again');
  expect(statements.mock.calls.length).toBeGreaterThan(0);
  expect(statements.mock.calls.filter(([{ text }]) => /bot_flows|bookings|checkouts/.test(text))).toEqual([]);
});

test('a silent customer goes to the team before the window closes, after which no flow starts', async () => {
  const team = await botTeam(system);
  const flow = await team.addFlow(MENU);
  const maya = team.customer();
  await maya.say('menu');
  system.advanceClock(22 * HOUR);
  await system.server().context.chores.runAll();
  expect((await maya.chat()).bot_flow_id).toBe(flow.id);
  system.advanceClock(HOUR);
  await system.server().context.chores.runAll();
  await expectHandedOff(maya);

  system.advanceClock(DAY);
  const running = team.agent.call(api.runBotFlow, {
    params: await maya.params(),
    body: { flow_id: flow.id },
  });
  await expect(running).rejects.toMatchObject({ status: 422, code: 'window_closed' });
});

test.each([
  ['facebook', () => meta.addPage()],
  ['instagram', () => meta.addInstagramAccount()],
])('a flow asks, offers buttons and answers on %s', async (kind, addAccount) => {
  const team = await botTeam(system);
  const account = addAccount();
  await team.owner.call(api.connectChannel, {
    body: { kind, external_id: account.id, credential: account.credential },
  });
  await team.addField('seats', 'number');
  await team.addFlow([{ type: 'question', text: 'How many?', field: 'seats' }, ...MENU]);
  const maya = { name: 'Maya Chen', handle: 'maya.chen' };
  const heard = () => meta.received(account, maya);
  async function say(content) {
    await meta.write(account, maya, content);
    await team.settle();
  }

  await say(' Menu ');
  await say('4');
  await say({ kind: 'choice', ...heard().at(-1).choices[0] });
  expect(heard().map(({ body }) => body)).toEqual(['How many?', 'How can we help?', 'Nine to five.']);
  expect((await team.admin.call(api.listConversations)).items).toMatchObject([
    { bot_flow_id: null, waiting_since: null, contact: { custom: { seats: 4 } } },
  ]);
});

test('with no AI configured, an AI step hands off', async () => {
  vi.spyOn(system.server().context.adapters, 'ai', 'get').mockReturnValue(null);
  const team = await botTeam(system);
  await team.addFlow(FAQ);
  const maya = team.customer();
  await maya.say('menu');
  expect(await maya.say('When are you open?')).toEqual([]);
  await expectHandedOff(maya);
});
