// Serves the customer's phone page. `/?account=<id>&name=<name>&phone=<phone>` opens it as anyone.
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Mailbox } from '../mailbox';
import { mediaBody } from '../meta/routes';
import { readChat } from '../meta/statuses';
import type { Account, Chat, CustomerContent } from '../meta/types';
import type { World } from '../meta/world';
import { writeAsCustomer } from '../meta/writing';
import type { PushStandin } from '../push';
import { SCRIPT } from './script';
import { STYLE } from './style';
import { mailRows, peopleRows, pushRows, threadRows, wholePage } from './views';

interface PageRoute {
  Querystring: Partial<Record<'account' | 'chat' | 'name' | 'phone' | 'visible', string>>;
}

const SAMPLE_PLACE = {
  latitude: 51.5055,
  longitude: -0.091,
  name: 'Borough Market',
  address: 'Southwark, London',
};

function chosen({ store }: World, query: PageRoute['Querystring']): { account?: Account; chat?: Chat } {
  const account = store.accounts.get(query.account ?? '') ?? [...store.accounts.values()][0];
  const name = query.name?.trim();
  if (!account || !name) return { account, chat: account && store.findChat(account, query.chat ?? '') };
  const phone = account.kind === 'whatsapp' ? query.phone?.trim().replace(/^00/, '+') : undefined;
  const handle = account.kind === 'facebook' || phone ? undefined : name.toLowerCase().replace(/\s+/g, '.');
  return { account, chat: store.chatWith(account, { name, phone: phone || undefined, handle }) };
}

async function attached(file: MultipartFile, caption: string | undefined): Promise<CustomerContent> {
  const kind =
    (['image', 'video', 'audio'] as const).find((type) => file.mimetype.startsWith(type)) ?? 'document';
  return { kind, bytes: await file.toBuffer(), mimeType: file.mimetype, filename: file.filename, caption };
}

async function contentOf(request: FastifyRequest): Promise<CustomerContent> {
  const fields = new Map<string, string>();
  for await (const part of request.parts()) {
    if (part.type === 'file') return attached(part, fields.get('text') || undefined);
    fields.set(part.fieldname, String(part.value));
  }
  const id = fields.get('choice');
  if (id) return { kind: 'choice', id, title: fields.get('title') ?? '' };
  return fields.has('place')
    ? { kind: 'location', ...SAMPLE_PLACE }
    : { kind: 'text', body: fields.get('text') ?? '' };
}

export function servePage(app: FastifyInstance, world: World, mailbox: Mailbox, push: PushStandin): void {
  const { store } = world;

  app.get<PageRoute>('/', (request, reply) => {
    const { account, chat } = chosen(world, request.query);
    reply.header(
      'content-security-policy',
      "default-src 'self'; img-src 'self' data:; frame-ancestors 'none'",
    );
    return reply
      .type('text/html; charset=utf-8')
      .send(wholePage([...store.accounts.values()], account, chat).source);
  });
  app.get('/page/style.css', (_request, reply) => reply.type('text/css').send(STYLE));
  app.get('/page/script.js', (_request, reply) => reply.type('text/javascript').send(SCRIPT));
  app.get<{ Params: { id: string } }>('/page/media/:id', (request, reply) => {
    const media = store.media.get(request.params.id);
    return media ? reply.send(mediaBody(world, reply, media)) : reply.callNotFound();
  });

  app.post<PageRoute>('/page/look', async (request) => {
    const { account, chat } = chosen(world, request.query);
    if (chat && request.query.visible === 'true' && world.settings.autoStatuses) {
      world.webhooks.track(readChat(world, chat));
    }
    const chats = [...store.chats].filter(({ accountId }) => accountId === account?.id);
    return {
      thread: threadRows(chat).source,
      people: peopleRows(chats, chat).source,
      mail: mailRows(mailbox.mails).source,
      pushes: pushRows(push.pushes).source,
    };
  });

  app.post<PageRoute>('/page/write', async (request, reply) => {
    const { account, chat } = chosen(world, request.query);
    if (!account || !chat) return reply.code(404).send({ message: 'Pick a customer first.' });
    if (!store.subscribed.has(account.ownerId)) {
      return reply.code(409).send({ message: 'No workspace has connected this account yet.' });
    }
    const content = await contentOf(request);
    const { status } = await writeAsCustomer(world, account, chat.customer, content, { group: chat.group });
    const message = status === 200 ? undefined : 'The server has not taken this yet. It will be tried again.';
    return { written: true, message };
  });
}
