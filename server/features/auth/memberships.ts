// The workspaces that a person belongs or is invited to, and which of them signing in opens.
import type { OwnWorkspace } from '@team-inbox/contract';
import type { Membership } from '../../core/callers';
import { type Reader, sql } from '../../core/database/reader';

export function readOwnWorkspaces(db: Reader, userId: string): Promise<OwnWorkspace[]> {
  return db.rows<OwnWorkspace>(sql`
    select workspaces.id, name, owner_id, workspaces.created_at, own.id as member_id, own.role, own.status,
      (select json_build_object('display_name', display_name, 'email', email) from members
        where id = own.invited_by) as invited_by
    from workspaces join members own on own.workspace_id = workspaces.id
    where own.user_id = ${userId} and own.status <> 'removed' order by workspaces.id`);
}

/** An invitation opens by itself only when there is nothing else to choose, so a stranger's captures nobody. */
export async function membershipToOpen(db: Reader, userId: string): Promise<Membership | undefined> {
  const [first, second] = await db.rows<Membership & { active: boolean }>(sql`
    select members.id, workspace_id, role, status = 'active' as active from members join users on users.id = user_id
    where user_id = ${userId} and status <> 'removed'
    order by active desc, workspace_id is not distinct from last_workspace_id desc, members.id desc limit 2`);
  return first?.active || !second ? first : undefined;
}
