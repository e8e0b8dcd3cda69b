// Routes that assign chats and contacts.
import { api, type CallResult } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import { fitting } from '../../core/paging';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { ChatRow } from '../conversations/chatRow';
import { chatBatch, chatInUse, loadChats } from '../conversations/chats';
import { conversations } from '../conversations/chatTable';
import { addHistoryRoutes } from './history';
import { addLogRoute } from './log';
import { type AssignRequest, assignChat, checkDestination, takeNextChat, undoMove } from './requests';
import { setUsualPerson } from './usualPerson';

const assignChats = chatBatch<AssignRequest & { chatId: string }, ChatRow>(assignChat);
const undoMoves = chatBatch<AssignRequest & { chatId: string }, ChatRow>(undoMove);

async function inBulk(
  write: Write,
  decide: typeof assignChat,
  { chats, ...shared }: AssignRequest & { chats: { id: string; expected_version?: number }[] },
): Promise<CallResult<typeof api.assignMany>> {
  await loadChats(
    write,
    chats.map(({ id }) => id),
  );
  const bulk = { continuing: false };
  const results = chats.map(({ id, expected_version }) => {
    const held = write.peek(conversations, id);
    const conversation = held && !write.isHidden(held) ? held : null;
    const version = conversation?.assignment_version;
    const outcome = write.orRefusal(() =>
      decide(write, chatInUse(write, id), { ...shared, expected_version, bulk }),
    );
    const error = outcome instanceof Refusal ? { code: outcome.code, message: outcome.message } : null;
    return { id, moved: conversation?.assignment_version !== version, conversation, error };
  });
  // Chats that would make the answer too large come only as events.
  const { length: whole } = fitting(results);
  return {
    results: results.map((result, index) => (index < whole ? result : { ...result, conversation: null })),
  };
}

export function assignmentFeature(context: Context): void {
  const { route, writes } = context;
  addHistoryRoutes(context);
  addLogRoute(context);

  route(api.assign, ({ workspaceId, member, params, body }) =>
    writes.batch(workspaceId, assignChats, { ...body, chatId: params.id, actorId: member.id }),
  );
  route(api.undoAssign, ({ workspaceId, member, params, body }) =>
    writes.batch(workspaceId, undoMoves, { ...body, chatId: params.id, actorId: member.id }),
  );

  route(api.assignMany, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => {
      checkDestination(write, body);
      return inBulk(write, assignChat, { ...body, actorId: member.id });
    }),
  );
  route(api.undoAssignMany, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => inBulk(write, undoMove, { ...body, actorId: member.id })),
  );

  route(api.takeNext, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => takeNextChat(write, member.id, body.channel_id)),
  );

  route(api.assignContact, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, async (write) => {
      const contact = write.inUse(await write.get(contacts, params.id), 'contact');
      return setUsualPerson(write, contact, { to: body.member_id, by: member.id, note: body.note });
    }),
  );
}
