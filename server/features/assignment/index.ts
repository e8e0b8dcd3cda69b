// Routes that assign chats and contacts.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { found, Refusal } from '../../core/errors';
import { contacts } from '../../core/schema/tables';
import { conversations } from '../conversations/chatTable';
import { addHistoryRoutes } from './history';
import { checkAssignable, setUsualPerson } from './move';
import { assignChats, takeNextChat, undoAssignment } from './requests';

export function assignmentFeature(context: Context): void {
  const { route, writes } = context;
  addHistoryRoutes(context);

  route(api.assign, ({ workspaceId, member, params, body }) =>
    writes.batch(workspaceId, assignChats, {
      chatId: params.id,
      actorId: member.id,
      to: body.member_id,
      note: body.note,
      expectedVersion: body.expected_version,
    }),
  );

  route(api.assignMany, ({ workspaceId, member, body: { chats, member_id: to, note } }) =>
    writes.run(workspaceId, async (write) => {
      checkAssignable(write, to);
      const shared = { actorId: member.id, to, note, group: { continuing: false } };
      const outcomes = await assignChats(
        write,
        chats.map((chat) => ({ ...shared, chatId: chat.id, expectedVersion: chat.expected_version })),
      );
      const results = chats.map(({ id }, index) => {
        const outcome = outcomes[index];
        const error = outcome instanceof Refusal ? { code: outcome.code, message: outcome.message } : null;
        return { id, conversation: write.peek(conversations, id) ?? null, error };
      });
      return { results };
    }),
  );

  route(api.undoAssign, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, (write) => undoAssignment(write, params.id, member.id, body.expected_version)),
  );

  route(api.takeNext, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) => takeNextChat(write, member.id, body.channel_id)),
  );

  route(api.assignContact, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, async (write) => {
      const contact = found(await write.get(contacts, params.id), 'contact');
      return setUsualPerson(write, contact, { to: body.member_id, by: member.id, note: body.note });
    }),
  );
}
