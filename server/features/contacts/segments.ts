// Segments: tag filters saved under a name.
import { api, Segment } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found, invalid } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { newId } from '../../core/ids';
import { wholeList } from '../../core/paging';
import { defineTable } from '../../core/schema/table';
import { createOnce } from '../../core/writes/createOnce';
import type { Write } from '../../core/writes/write';

const MAX_SEGMENTS = 200;

const segments = defineTable<Segment>()({
  name: 'segments',
  columns: Segment.keyof().options,
  announce: (data) => ({ type: 'segment.updated', data }),
  announceDeletion: ({ id }) => ({ type: 'segment.deleted', data: { id } }),
});

async function checked(write: Write, segment: Segment): Promise<Segment> {
  const others = await write.select(
    segments,
    sql`workspace_id = ${write.workspace.id} and id <> ${segment.id}`,
  );
  if (others.length >= MAX_SEGMENTS) throw invalid(`A workspace has at most ${MAX_SEGMENTS} segments.`);
  if (others.some((other) => other.name.toLowerCase() === segment.name.toLowerCase())) {
    throw invalid('Another segment has this name.', 'name', 'duplicate');
  }
  return segment;
}

async function updateSegment(write: Write, segment: Segment, fields: Partial<Segment>): Promise<Segment> {
  return write.update(segments, segment, await checked(write, { ...segment, ...fields }));
}

export function addSegmentRoutes({ route, db, writes }: Context): void {
  route(api.listSegments, async ({ workspaceId }) =>
    wholeList(await db.select(segments, sql`workspace_id = ${workspaceId} order by lower(name)`)),
  );

  route(api.createSegment, ({ workspaceId, body }) =>
    writes.run(workspaceId, (write) => {
      const blank = { id: newId(), seq: 0, workspace_id: workspaceId, include_tags: [], exclude_tags: [] };
      return createOnce(write, segments, body, {
        create: async (fields) => write.insert(segments, await checked(write, { ...blank, ...fields })),
        update: (segment, fields) => updateSegment(write, segment, fields),
      });
    }),
  );

  route(api.updateSegment, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, async (write) => {
      const segment = found(await write.get(segments, params.id), 'segment');
      return updateSegment(write, segment, body);
    }),
  );

  route(api.deleteSegment, ({ workspaceId, params }) =>
    writes.run(workspaceId, async (write) => {
      write.delete(segments, found(await write.get(segments, params.id), 'segment'));
      return OK;
    }),
  );
}
