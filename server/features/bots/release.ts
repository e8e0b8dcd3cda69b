// Takes chats out of a flow that was deleted or switched off, or that has lost the step at which they wait.
import type { BotFlow } from '@team-inbox/contract';
import { NIL } from 'uuid';
import { sql } from '../../core/database/reader';
import { CHATS_PER_STEP, type RemovalPlan, startRemoval } from '../../core/jobs/removals';
import type { Write } from '../../core/writes/write';
import { selectChats } from '../conversations/chats';
import { abandonFlow, pauseOf } from './botState';
import { pausedNode } from './step';
import { botFlows } from './tables';

export const flowRelease: RemovalPlan<{ id: string; after: string }> = {
  kind: 'flow',
  remaining: ({ id, after }) => sql`conversations where bot_flow_id = ${id} and id > ${after}`,

  async step(write, { id, after }) {
    const flow = await write.get(botFlows, id);
    const chats = await selectChats(
      write,
      sql`bot_flow_id = ${id} and id > ${after} order by id limit ${CHATS_PER_STEP}`,
    );
    for (const chat of chats) {
      const pause = pauseOf(chat);
      if (!flow?.active || !pause || !pausedNode(flow.nodes, pause)) abandonFlow(write, chat);
    }
    const last = chats[CHATS_PER_STEP - 1];
    return { done: chats.length, next: last ? { id, after: last.id } : null };
  },
};

export async function releaseChats(write: Write, { id, name }: BotFlow): Promise<void> {
  await startRemoval(write, flowRelease, { label: name, state: { id, after: NIL } });
}
