// Making, changing and deleting departments. They are kept with the routing settings, which every write has in hand.
import { api, type Department, departmentOf, LIMITS } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { defineJob } from '../../core/jobs/job';
import { wholeList } from '../../core/paging';
import { readRouting } from '../../core/writes/roster';
import type { Write } from '../../core/writes/write';
import { selectChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { CHATS_PER_PASS } from './pass';

const emptyDepartmentJob = defineJob<{ id: string }>('empty_department', { maxAttempts: 300 });

function save(write: Write, department: Department): Department {
  const { departments } = write.workspace.routing;
  const others = departments.filter(({ id }) => id !== department.id);
  if (others.length >= LIMITS.departments)
    throw invalid(`A workspace has at most ${LIMITS.departments} departments.`);
  const namesake = others.find(
    ({ name }) => name.localeCompare(department.name, 'en', { sensitivity: 'base' }) === 0,
  );
  if (namesake) throw invalid(`There is already a department named ${namesake.name}.`, 'name');
  if (department.member_ids.some((id) => !write.members.has(id))) {
    throw invalid('One of those people is not in this workspace.', 'member_ids');
  }
  const member_ids = department.member_ids.filter((id) => write.members.get(id)?.status !== 'removed');
  if (member_ids.length === 0)
    throw invalid('Choose at least one person who is still on the team.', 'member_ids');

  const saved = { ...department, member_ids };
  const place = departments.findIndex(({ id }) => id === saved.id);
  write.updateRouting({ departments: place < 0 ? [...departments, saved] : departments.with(place, saved) });
  return saved;
}

/** A few hundred chats a commit, starting with those in the queue. */
async function returnChats(write: Write, id: string, continuing: boolean): Promise<void> {
  const queued = await selectChats(write, sql`line_id = ${id} limit ${CHATS_PER_PASS}`);
  const rest = await selectChats(
    write,
    sql`department_id = ${id} and line_id is null limit ${CHATS_PER_PASS - queued.length}`,
  );
  const isCut = queued.length + rest.length === CHATS_PER_PASS;
  const occasion = { continuing: continuing || isCut };
  for (const chat of [...queued, ...rest]) applyEvent(write, chat, { type: 'departmentDeleted' }, occasion);
  if (isCut) write.enqueue(emptyDepartmentJob, { id });
}

export function addDepartmentRoutes({ route, db, writes, jobs }: Context): void {
  const existing = (write: Write, id: string): Department =>
    found(departmentOf(id, write.workspace.routing), 'department');

  route(api.listDepartments, async ({ workspaceId }) =>
    wholeList((await readRouting(db, workspaceId)).departments),
  );
  route(api.createDepartment, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => save(write, { id: newId(), tags: [], ...body })),
  );
  route(api.updateDepartment, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, (write) => save(write, { ...existing(write, params.id), ...body })),
  );
  route(api.deleteDepartment, ({ workspaceId, params }) =>
    writes.run(workspaceId, async (write) => {
      const gone = existing(write, params.id);
      write.updateRouting({
        departments: write.workspace.routing.departments.filter((other) => other !== gone),
      });
      await returnChats(write, gone.id, false);
      return OK;
    }),
  );
  jobs.handle(emptyDepartmentJob, ({ workspaceId, payload }) =>
    writes.run(workspaceId, (write) => returnChats(write, payload.id, true)),
  );
}
