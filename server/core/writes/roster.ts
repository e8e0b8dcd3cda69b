// What every write needs of its workspace. It is kept in memory for as long as the stored revision matches.

import type { Routing, Team } from '@team-inbox/contract';
import { type Reader, sql } from '../database/reader';
import { found } from '../errors';
import type { ChannelRow, MemberRow, WorkspaceRow } from '../schema/rows';
import { channels, members } from '../schema/tables';

export interface Roster {
  revision: string;
  workspace: WorkspaceRow;
  members: Map<string, MemberRow>;
  channels: Map<string, ChannelRow>;
  /** Of the records whose removal is under way. */
  hiddenIds: Set<string>;
}

export async function loadRoster(db: Reader, workspaceId: string): Promise<Roster> {
  const { revision, hidden_ids, ...workspace } = found(
    await db.row<WorkspaceRow & { revision: string; hidden_ids: string[] }>(
      sql`select id, name, owner_id, routing, created_at, revision, closed_since, hours_turn_at, due_at,
          (select coalesce(json_agg(json_build_object('id', id, 'trigger', trigger) order by id), '[]') from bot_flows
            where workspace_id = workspaces.id and active and trigger->>'type' <> 'manual') as flow_triggers,
          array(select hidden_id::text from removals where workspace_id = workspaces.id and hidden_id is not null) as hidden_ids
        from workspaces where id = ${workspaceId}`,
    ),
    'workspace',
  );
  const memberRows = await db.select(members, sql`workspace_id = ${workspaceId} order by id`);
  const channelRows = await db.select(channels, sql`workspace_id = ${workspaceId} order by id`);
  return {
    revision,
    workspace,
    members: new Map(memberRows.map((member) => [member.id, member])),
    channels: new Map(channelRows.map((channel) => [channel.id, channel])),
    hiddenIds: new Set(hidden_ids),
  };
}

export async function readRouting(db: Reader, workspaceId: string): Promise<Routing> {
  const workspace = await db.row<{ routing: Routing }>(
    sql`select routing from workspaces where id = ${workspaceId}`,
  );
  return found(workspace, 'workspace').routing;
}

/** Only what decides who hears an alert, which is far less to read than the roster. */
export async function readTeam(db: Reader, workspaceId: string): Promise<Team> {
  const row = await db.row<{ routing: Routing; people: MemberRow[] }>(sql`
    select routing, (select coalesce(json_agg(member), '[]') from (
      select id, role, status, availability, not_responding from members where workspace_id = workspaces.id) member) as people
    from workspaces where id = ${workspaceId}`);
  const { routing, people } = found(row, 'workspace');
  return { routing, members: new Map(people.map((member) => [member.id, member])) };
}
