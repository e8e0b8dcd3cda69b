import { api, MINUTE } from '@team-inbox/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { eventually, headerTemplate, uploadPhoto } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';
import { crackedMugPng } from '../../demo/sampleTeamFiles';
import { customer, openShop } from '../../testing/shop';

const system = await startSystem();
const { meta } = system.standins;
afterAll(() => system.close());

const listed = async (person) => (await person.call(api.listTemplates)).items;

test('a template is reviewed, rejected after an edit with the reason, and deleted', async () => {
  const { admin, agent } = await system.createTeam();
  const body = { name: 'Order Ready', language: 'pt-br', body: 'Hi {{ 1 }}, it is ready.' };
  await expect(agent.call(api.createTemplate, { body })).rejects.toMatchObject({ status: 403 });
  const created = await admin.call(api.createTemplate, { body });
  expect(created).toMatchObject({
    name: 'order_ready',
    language: 'pt_BR',
    variables: 1,
    approval: 'pending',
  });
  await eventually(async () => expect(await listed(agent)).toMatchObject([{ approval: 'approved' }]));
  await expect(admin.call(api.createTemplate, { body })).rejects.toMatchObject({ code: 'duplicate' });

  const params = { id: created.id };
  await expect(admin.call(api.updateTemplate, { params, body: { category: 'utility' } })).rejects.toThrow(
    /422 An approved template’s category/,
  );
  await admin.call(api.updateTemplate, { params, body: { body: 'Please reject me' } });
  await eventually(async () =>
    expect(await listed(agent)).toMatchObject([
      {
        variables: 0,
        approval: 'rejected',
        rejection_reason: expect.stringContaining('asks to be rejected'),
      },
    ]),
  );
  await admin.call(api.deleteTemplate, { params });
  expect(await listed(agent)).toEqual([]);
  expect(await admin.call(api.createTemplate, { body })).toMatchObject({ approval: 'pending' });
});

test('a refused template is explained and not stored', async () => {
  const { admin } = await system.createTeam();
  const submit = (body) => admin.call(api.createTemplate, { body: { name: 'a', body } });
  await expect(submit('Hello {{1}}')).rejects.toThrow(/422.*start or end/);
  await expect(submit('Hello {{2}}, there')).rejects.toThrow(/422.*without gaps/);
  expect(await listed(admin)).toEqual([]);
});

test('existing templates are fetched, and numbers of one account share them', async () => {
  const { owner, number, channel } = await system.createTeam();
  const created = await owner.call(api.createTemplate, { body: { name: 'first', body: 'Hello' } });
  const second = meta.addWhatsAppNumber({ ownerId: number.ownerId, credential: number.credential });
  await owner.call(api.connectChannel, { body: { external_id: second.id, credential: second.credential } });
  await eventually(async () =>
    expect(await listed(owner)).toMatchObject([{ approval: 'approved' }, { approval: 'approved' }]),
  );

  await expect(owner.call(api.createTemplate, { body: { name: 'next', body: 'Hi' } })).rejects.toThrow(
    /Choose one/,
  );
  await owner.call(api.createTemplate, { body: { channel_id: channel.id, name: 'next', body: 'Hi' } });
  await owner.call(api.deleteTemplate, { params: { id: created.id } });
  expect((await listed(owner)).map(({ name }) => name)).toEqual(['next', 'next']);
});

test('an edit in WhatsApp Manager is read even if Meta announces only its approval', async () => {
  const { admin, number } = await system.createTeam();
  const original = meta.addTemplate(number, { name: 'sale', body: '' });
  for (const body of ['Get 10% off today.', 'Get 50% off today.']) {
    original.components = [{ type: 'BODY', text: body }];
    await meta.reviewTemplate(original.id, 'APPROVED');
    await system.server().context.jobs.idle();
    expect(await listed(admin)).toMatchObject([{ body, approval: 'approved' }]);
  }
});

test('two numbers of one business, connected without names, get different ones', async () => {
  const { owner } = await system.createTeam();
  const connect = ({ id, credential }) =>
    owner.call(api.connectChannel, { body: { external_id: id, credential } });
  const first = await connect(meta.addWhatsAppNumber());
  const second = await connect(meta.addWhatsAppNumber());
  expect(second.label).toBe(`${first.label} (${second.address})`);
});

test('admins keep quick replies, and agents read them', async () => {
  const { admin, agent } = await system.createTeam();
  const body = { shortcut: ' /Opening Hours', body: 'We open at 9.' };
  const { id, shortcut } = await admin.call(api.createQuickReply, { body });
  expect(shortcut).toBe('opening-hours');
  await expect(admin.call(api.createQuickReply, { body })).rejects.toMatchObject({ code: 'duplicate' });
  const change = { params: { id }, body: { body: 'We open at 8.' } };
  await expect(agent.call(api.updateQuickReply, change)).rejects.toMatchObject({ status: 403 });
  await admin.call(api.updateQuickReply, change);
  expect((await agent.call(api.listQuickReplies)).items).toMatchObject([{ shortcut, body: 'We open at 8.' }]);
  await admin.call(api.deleteQuickReply, { params: { id } });
  expect((await agent.call(api.listQuickReplies)).items).toEqual([]);
});

describe('headers and buttons', async () => {
  const shop = await openShop(system);
  const chat = await shop.write(customer(1));
  const made = (name, components, more?) => headerTemplate(system, shop, { name, components, ...more });
  const send = (template, variables, more = {}) =>
    shop.reply(shop.agent, chat, '', { kind: 'template', template_id: template.id, variables, ...more });
  const arrived = () => shop.settle().then(() => meta.received(shop.number, customer(1)).at(-1));
  const buttons = (...listed) => ({ type: 'BUTTONS', buttons: listed });

  test.each([
    [
      'text_header',
      [
        { type: 'HEADER', format: 'TEXT', text: 'Order {{1}}' },
        { type: 'FOOTER', text: 'Corner Shop' },
      ],
      ['Ana', 'A-17'],
      'Order A-17\nHello Ana, it is ready.\nCorner Shop',
    ],
    [
      'place_header',
      [{ type: 'HEADER', format: 'LOCATION' }],
      ['Ana', 'Shop', '1 Quay', '52,5', '-3.25'],
      '52.5, -3.25, Shop, 1 Quay\nHello Ana, it is ready.',
    ],
    [
      'buttons',
      [
        buttons(
          { type: 'QUICK_REPLY', text: 'Thanks' },
          { type: 'URL', text: 'Track', url: 'https://shop.example/t/{{1}}' },
          { type: 'COPY_CODE', text: 'Copy offer code' },
        ),
      ],
      ['Ana', 'né 17', 'SAVE5'],
      'Hello Ana, it is ready.\n[Thanks]\n[Track] https://shop.example/t/n%C3%A9%2017\n[Copy offer code] SAVE5',
    ],
  ])('%s is approved, needs every value, and arrives whole', async (name, components, values, shown) => {
    const template = await made(name, components);
    expect(template).toMatchObject({
      approval: 'approved',
      rejection_reason: null,
      variables: values.length,
    });
    await expect(send(template, ['Ana'])).rejects.toThrow(/422 Give a value for the (header|place|button)/);
    await send(template, values);
    expect((await arrived()).body).toBe(shown);
  });

  test('a media header needs its file, of the right kind', async () => {
    const photo = await made('photo', [{ type: 'HEADER', format: 'IMAGE' }]);
    const video = await made('video', [{ type: 'HEADER', format: 'VIDEO' }]);
    const media_id = await uploadPhoto(system, shop.agent);
    await expect(send(photo, ['Ana'])).rejects.toThrow(/422 Attach the image/);
    await expect(send(video, ['Ana'], { media_id })).rejects.toThrow(/422 Attach the video/);
    expect((await send(photo, ['Ana'], { media_id })).meta.files).toMatchObject([{ id: media_id }]);
    expect(await meta.mediaBytes((await arrived()).media)).toEqual(crackedMugPng());
  });

  test('one with a part that cannot be filled in keeps Meta’s state, and is refused by name', async () => {
    const template = await made('cards', [{ type: 'CAROUSEL', cards: [] }]);
    expect(template.approval).toBe('approved');
    await expect(send(template, ['Ana'])).rejects.toThrow(/422.*carousel/);
  });

  test('an authentication template is sent with its code twice, and is not worded here', async () => {
    const button = { type: 'URL', text: 'Copy code', url: 'https://otp.example/?code={{1}}' };
    const template = await made('code', [buttons(button)], {
      category: 'AUTHENTICATION',
      body: '{{1}} is your code.',
    });
    await send(template, ['4821']);
    expect((await arrived()).body).toBe('4821 is your code.\n[Copy code] https://otp.example/?code=4821');
    const body = { name: 'mine', category: 'authentication', body: 'Your code is {{1}}, keep it safe.' };
    await expect(shop.admin.call(api.createTemplate, { body })).rejects.toThrow(/422.*WhatsApp Manager/);
  });

  test('one changed at Meta is read again, and a send that waited fails with the reason', async () => {
    const template = await made('changing', []);
    const send_at = new Date(system.clock.now() + 2 * MINUTE).toISOString();
    await send(template, ['Ana'], { send_at });
    await meta.editTemplate(template.providerId, [
      { type: 'HEADER', format: 'TEXT', text: 'Order {{1}}' },
      { type: 'BODY', text: template.body },
    ]);
    await shop.settle();
    expect(await shop.do(shop.agent, api.getTemplate, template)).toMatchObject({ variables: 2 });
    await shop.settle(2 * MINUTE);
    expect((await shop.messages(chat)).at(-1).error).toMatch(/needs other values/);
  });
});
