// Routes for flows and for running one in a chat, and the work that keeps flows moving.
import { api, type BotFlow, isWindowOpen, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { conflict, found, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { finishRemovals } from '../../core/jobs/removals';
import { fitting, splitCursor, toPage } from '../../core/paging';
import { readOwn } from '../../core/records';
import { createOnce } from '../../core/writes/createOnce';
import type { Write } from '../../core/writes/write';
import { unlessBlocked } from '../conversations/blocking';
import type { ChatRow } from '../conversations/chatRow';
import { getChat, selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { answerWithAi } from './aiAnswers';
import { addBookingRoutes } from './bookings';
import { abandonFlow, stopFlow } from './botState';
import { createFlow, deleteFlow, updateFlow } from './flows';
import { flowRelease } from './release';
import { FlowRunner } from './runner';
import { botFlows } from './tables';

const MAX_PER_SWEEP = 1000;

async function getFlow(write: Write, id: string): Promise<BotFlow> {
  return found(await write.get(botFlows, id), 'flow');
}

async function startFlow(write: Write, chat: ChatRow, flow: BotFlow): Promise<ChatRow> {
  if (!flow.active) throw invalid('That flow is switched off.', 'flow_id');
  if (chat.bot_flow_id)
    throw conflict('bot_running', 'A flow is already running in this chat. Stop it first.');
  if (!isWindowOpen(chat.last_inbound_at, write.now)) {
    throw invalid(
      'The 24-hour window is closed, so a flow cannot write to this customer.',
      undefined,
      'window_closed',
    );
  }
  const runner = await FlowRunner.load(write, [flow.id]);
  applyEvent(write, chat, { type: 'botStarted' });
  runner.run(chat, flow.id, { type: 'start' }, { isWanted: true });
  return chat;
}

function addRoutes({ route, db, writes }: Context): void {
  route(api.listBotFlows, async ({ workspaceId, query: { cursor, limit } }) => {
    const newer = cursor ? sql`and id > ${splitCursor(cursor).id}` : sql``;
    const inOrder = sql`from bot_flows where workspace_id = ${workspaceId} ${newer} order by id`;
    // Sizes first, so that no more is read than a page can hold.
    const sizes = await db.rows<{ node_bytes: number }>(sql`select node_bytes ${inOrder} limit ${limit}`);
    const count = fitting(sizes, (flow) => flow.node_bytes).length;
    const rows = await db.rows<BotFlow>(sql`select ${botFlows.all} ${inOrder} limit ${count + 1}`);
    return toPage(rows, count, (flow) => flow.id);
  });
  route(api.getBotFlow, (input) => readOwn(db, botFlows, input, 'flow'));
  route(api.createBotFlow, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) =>
      createOnce(write, botFlows, body, {
        create: (fields) => createFlow(write, fields),
        update: (flow, fields) => updateFlow(write, flow, fields),
      }),
    ),
  );
  route(api.updateBotFlow, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, async (write) => updateFlow(write, await getFlow(write, params.id), body)),
  );
  route(api.deleteBotFlow, async ({ workspaceId, params }) => {
    await writes.run(workspaceId, async (write) => deleteFlow(write, await getFlow(write, params.id)));
    return OK;
  });

  // Alone, so that a message arriving in the same commit is not read as an answer to the flow's first question.
  route(api.runBotFlow, ({ workspaceId, params, body }) =>
    writes.run(
      workspaceId,
      async (write) =>
        startFlow(write, unlessBlocked(await getChat(write, params.id)), await getFlow(write, body.flow_id)),
      { alone: true },
    ),
  );
  route(api.stopBotFlow, ({ workspaceId, params }) =>
    writes.run(workspaceId, async (write) => {
      const chat = await getChat(write, params.id);
      return chat.bot_flow_id ? stopFlow(write, chat) : chat;
    }),
  );
}

function giveUpOnSilentChats({ chores, db, writes, clock }: Context): void {
  chores.every(MINUTE, 'end flows that have waited too long', async () => {
    const isOverdue = sql`bot_flow_id is not null and bot_state->>'until' <= ${iso(clock.now())}`;
    const workspaces = await db.rows<{ id: string }>(
      sql`select distinct workspace_id as id from conversations where ${isOverdue}`,
    );
    for (const { id } of workspaces) {
      await writes.run(
        id,
        async (write) => {
          const overdue = await selectChats(
            write,
            sql`workspace_id = ${id} and ${isOverdue} limit ${MAX_PER_SWEEP}`,
          );
          for (const chat of overdue) abandonFlow(write, chat);
        },
        { alone: true },
      );
    }
  });
}

export function botsFeature(context: Context): void {
  addRoutes(context);
  addBookingRoutes(context);
  answerWithAi(context);
  giveUpOnSilentChats(context);
  finishRemovals(context, flowRelease);
}
