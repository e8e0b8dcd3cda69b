// Routes for templates. The provider holds the originals, so it is asked first and our copies follow.
import { api, type CheckedInput } from '@team-inbox/contract';
import { type ProviderAccount, ProviderError, type TemplateDraft } from '../../adapters/messaging';
import type { Context } from '../../core/context';
import { empty, sql } from '../../core/database/reader';
import { found, invalid, Refusal } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { splitCursor, toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import type { ChannelRow, TemplateRow } from '../../core/schema/rows';
import { channels, templates } from '../../core/schema/tables';
import { earlierCreation, rememberCreation } from '../../core/writes/createOnce';
import { providerAccount, readChannel } from '../providers/account';
import { addCopies, copiesOf, mirrorList, storedFields } from './copies';
import { addQuickReplyRoutes } from './quickReplies';
import { syncTemplatesJob } from './review';

async function askProvider<Answer>(
  context: Context,
  channel: ChannelRow,
  ask: (account: ProviderAccount) => Promise<Answer>,
): Promise<Answer> {
  try {
    return await ask(providerAccount(context.secrets, channel));
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    if (error.failure === 'retry') throw new Refusal(502, 'provider_unavailable', error.message);
    throw invalid(error.message, undefined, 'provider_refused');
  }
}

async function whatsAppChannel({ db }: Context, workspaceId: string, id?: string): Promise<ChannelRow> {
  const numbers = await db.select(channels, sql`workspace_id = ${workspaceId} and kind = 'whatsapp'`);
  const [channel, other] = id ? numbers.filter((number) => number.id === id) : numbers;
  if (!channel || other)
    throw invalid('Choose one of your WhatsApp numbers. Only they have templates.', 'channel_id');
  return channel;
}

function refuseOwnWording({ category }: TemplateDraft): void {
  if (category !== 'authentication') return;
  throw invalid(
    'WhatsApp words authentication templates itself. Make or change one in WhatsApp Manager, and it appears here.',
    'category',
  );
}

async function syncTemplates(context: Context, workspaceId: string, channelId: string): Promise<void> {
  const { db, adapters, writes } = context;
  const channel = await readChannel(db, workspaceId, channelId);
  if (channel?.kind !== 'whatsapp') return;
  const known = await db.rows<{ seq: number; external_id: string }>(
    sql`select seq, external_id from templates where channel_id = ${channelId}`,
  );
  const before = {
    seq: Math.max(0, ...known.map((row) => row.seq)),
    externalIds: known.map((row) => row.external_id),
  };
  const listed = await adapters.templates.list(providerAccount(context.secrets, channel));
  await writes.run(workspaceId, async (write) => {
    if (write.channels.has(channelId)) await mirrorList(write, channel, listed, before);
  });
}

async function editTemplate(
  context: Context,
  template: TemplateRow,
  body: CheckedInput<typeof api.updateTemplate>['body'],
): Promise<TemplateRow> {
  const { writes, adapters } = context;
  const workspaceId = template.workspace_id;
  const { name, language, category, body: text } = { ...template, ...body };
  const draft = { name, language, category, body: text };
  for (const fixed of ['name', 'language'] as const) {
    if (draft[fixed] !== template[fixed])
      throw invalid(`A template’s ${fixed} cannot change. Add a new one.`, fixed);
  }
  if (category !== template.category && template.approval === 'approved')
    throw invalid('An approved template’s category cannot change. Add a new one.', 'category');
  if (text === template.body && category === template.category) return template;
  refuseOwnWording(draft);
  const channel = await whatsAppChannel(context, workspaceId, template.channel_id);
  const externalId = template.external_id;
  await askProvider(context, channel, (account) => adapters.templates.edit(account, externalId, draft));
  return writes.run(workspaceId, async (write) => {
    for (const copy of await copiesOf(write, channel, externalId)) {
      write.update(
        templates,
        copy,
        storedFields({
          ...draft,
          externalId,
          parts: copy.parts,
          approval: 'pending',
          rejection_reason: null,
        }),
      );
      // The review may have overtaken the provider's answer.
      write.enqueue(syncTemplatesJob, { channelId: copy.channel_id });
    }
    return found(write.peek(templates, template.id), 'template');
  });
}

export function templatesFeature(context: Context): void {
  const { route, db, writes, jobs, adapters } = context;
  addQuickReplyRoutes(context);
  jobs.handle(syncTemplatesJob, ({ workspaceId, payload }) =>
    syncTemplates(context, workspaceId, payload.channelId),
  );

  route(api.listTemplates, async ({ workspaceId, query: { channel_id, cursor, limit } }) => {
    const rows = await db.select(
      templates,
      sql`workspace_id = ${workspaceId} ${channel_id ? sql`and channel_id = ${channel_id}` : empty}
        ${cursor ? sql`and id > ${splitCursor(cursor).id}` : empty}
      order by id limit ${limit + 1}`,
    );
    return toPage(rows, limit, (template) => template.id);
  });
  route(api.getTemplate, (input) => readOwn(db, templates, input, 'template'));

  route(api.createTemplate, async ({ workspaceId, body }) => {
    const { channel_id, client_id: _, ...draft } = body;
    refuseOwnWording(draft);
    // The provider is asked between two writes, so `createOnce` is taken in its halves.
    const earlier = await writes.run(workspaceId, (write) => earlierCreation(write, templates, body));
    if (earlier) return earlier.differs ? editTemplate(context, earlier.record, draft) : earlier.record;
    const channel = await whatsAppChannel(context, workspaceId, channel_id);
    const taken = await db.row(sql`select 1 from templates
      where workspace_id = ${workspaceId} and name = ${draft.name} and language = ${draft.language} and channel_id = ${channel.id}`);
    if (taken) throw invalid('A template with this name exists in this language.', 'name', 'duplicate');
    const created = await askProvider(context, channel, (account) =>
      adapters.templates.create(account, draft),
    );
    return writes.run(workspaceId, async (write) => {
      found(write.channels.get(channel.id), 'channel');
      const own = (await addCopies(write, channel, created)).find((copy) => copy.channel_id === channel.id);
      return rememberCreation(write, templates, body, found(own, 'template'));
    });
  });

  route(api.updateTemplate, async (input) =>
    editTemplate(context, await readOwn(db, templates, input, 'template'), input.body),
  );

  route(api.deleteTemplate, async (input) => {
    const { external_id, name, channel_id } = await readOwn(db, templates, input, 'template');
    const channel = await whatsAppChannel(context, input.workspaceId, channel_id);
    await askProvider(context, channel, (account) => adapters.templates.remove(account, external_id, name));
    await writes.run(input.workspaceId, async (write) => {
      for (const copy of await copiesOf(write, channel, external_id)) write.delete(templates, copy);
    });
    return OK;
  });
}
