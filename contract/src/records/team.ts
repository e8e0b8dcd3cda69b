// Workspaces and the people in them.
import { z } from 'zod';
import { recordBase } from '../fields';
import { Week } from './hours';
import { NotificationKind } from './notifications';

export const Workspace = z.object({
  id: z.string(),
  name: z.string(),
  created_at: z.string(),
  owner_id: z.string(),
});
export type Workspace = z.infer<typeof Workspace>;

export const Role = z.enum(['owner', 'admin', 'agent']);
export type Role = z.infer<typeof Role>;

/** A workspace as one of its people sees it, perhaps before they have joined. */
export const OwnWorkspace = Workspace.extend({
  member_id: z.string(),
  role: Role,
  status: z.enum(['invited', 'active']),
  invited_by: z.object({ display_name: z.string(), email: z.string() }).nullable(),
});
export type OwnWorkspace = z.infer<typeof OwnWorkspace>;

export const Availability = z.enum(['available', 'break', 'off']);
export type Availability = z.infer<typeof Availability>;

export const Member = recordBase.extend({
  workspace_id: z.string(),
  user_id: z.string(),
  email: z.string(),
  display_name: z.string(),
  /** False while `display_name` is only derived from the address. */
  has_name: z.boolean(),
  role: Role,
  status: z.enum(['invited', 'active', 'removed']),
  /** The member who sent the invitation. */
  invited_by: z.string().nullable(),
  availability: Availability,
  break_until: z.string().nullable(),
  off_until: z.string().nullable(),
  /** In the opening hours' time zone. */
  shifts: Week.nullable(),
  /** They let a routed chat time out unopened, and get no turns until they use the app. */
  not_responding: z.boolean(),
  /** Replaces the workspace's routing limit for this member. */
  chat_limit: z.number().nullable(),
});
export type Member = z.infer<typeof Member>;

export const AlertPreferences = z.object({
  muted_kinds: z.array(NotificationKind).max(20),
  show_previews: z.boolean(),
  sound: z.boolean(),
  /** Whether to be e-mailed about alerts that no app or push brought. */
  mail: z.boolean(),
});
export type AlertPreferences = z.infer<typeof AlertPreferences>;

/** What only the member themselves may see. */
export const OwnMember = Member.extend({ push_token: z.string().nullable(), preferences: AlertPreferences });
export type OwnMember = z.infer<typeof OwnMember>;
