import { api } from '@team-inbox/contract';
import { afterAll, expect, test } from 'vitest';
import { eventually } from '../../../e2e/support/outreach';
import { startSystem } from '../../../e2e/support/system';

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
