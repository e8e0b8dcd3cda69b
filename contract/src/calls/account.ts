// Signing in, and the caller's own workspace, devices and preferences.
import { z } from 'zod';
import { done, emailField, idField, nameField, pageOf, textField } from '../fields';
import { Removal } from '../records/removals';
import { OwnMember, OwnWorkspace, Workspace } from '../records/team';
import type { Call } from './call';
import { leavingChoice } from './team';

export const codeField = z
  .string()
  .max(40)
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'The code has six digits'));

const signedIn = z.object({ token: z.string(), member: OwnMember.nullable() });

export const accountCalls = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check the server and its database',
    response: done,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/request',
    access: 'public',
    summary: 'Mail a six-digit sign-in code',
    body: z.object({ email: emailField }),
    response: done,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange the code for a token. `member` is null for a newcomer with no invitation, or several',
    body: z.object({ email: emailField, code: codeField }),
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this token and its pushes. Signing out of the last device sets the member off',
    body: leavingChoice,
    response: done,
  },
  switchWorkspace: {
    method: 'POST',
    path: '/auth/switch',
    access: 'user',
    summary: "Exchange this token for one in another of the caller's workspaces",
    body: z.object({ workspace_id: idField }),
    response: signedIn,
  },
  me: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'The caller and their workspace, both null for a newcomer',
    response: z.object({ email: z.string(), member: OwnMember.nullable(), workspace: Workspace.nullable() }),
  },
  listWorkspaces: {
    method: 'GET',
    path: '/workspaces',
    access: 'user',
    summary: 'The workspaces the caller belongs or is invited to, and whether they may create one',
    response: pageOf(OwnWorkspace).extend({ may_create: z.boolean() }),
  },
  createWorkspace: {
    method: 'POST',
    path: '/workspaces',
    access: 'user',
    summary: 'Create a workspace. A newcomer’s token then acts in it; anyone else switches to it',
    /** Repeating a `client_id` returns the workspace that it made. */
    body: z.object({ name: nameField, display_name: nameField.optional(), client_id: idField.optional() }),
    response: Workspace,
  },
  renameWorkspace: {
    method: 'PATCH',
    path: '/workspace',
    access: 'admin',
    summary: 'Rename the workspace',
    body: z.object({ name: nameField }),
    response: Workspace,
  },
  deleteWorkspace: {
    method: 'DELETE',
    path: '/workspace',
    access: 'owner',
    summary: 'Delete the workspace and all its data, confirmed by its name',
    body: z.object({ name: nameField }),
    response: done,
  },
  listRemovals: {
    method: 'GET',
    path: '/removals',
    access: 'member',
    summary: 'Large removals that are still under way, with their progress',
    response: pageOf(Removal),
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'member',
    summary: 'Receive pushes on this device until the token is signed out',
    body: z.object({ push_token: textField(4096), platform: z.enum(['ios', 'android', 'web']) }),
    /** `gateway` says whether the server sends pushes itself, which a phone then need not repeat. */
    response: done.extend({ gateway: z.boolean() }),
  },
  forgetDevice: {
    method: 'DELETE',
    path: '/devices',
    access: 'member',
    summary: 'Stop pushes to the devices that this token registered',
    response: done,
  },
  changes: {
    method: 'GET',
    path: '/changes',
    access: 'member',
    summary: 'Events after a cursor; without one, the current cursor',
    query: z.object({ since: z.coerce.number<number>().int().min(0).optional() }),
    response: z.object({
      cursor: z.number(),
      events: z.array(z.object({ seq: z.number(), type: z.string(), data: z.unknown() })),
      reload: z.literal(true).optional(),
    }),
  },
} as const satisfies Record<string, Call>;
