// Signing in and out, switching workspace, and a member's devices.
import { api, HOUR, type Workspace } from '@team-inbox/contract';
import { hashToken, type Membership, SESSION_IDLE_MS } from '../../core/callers';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { found } from '../../core/errors';
import { OK } from '../../core/http/routes';
import { wholeList } from '../../core/paging';
import { checkSomeoneCanBegin, whyNotCreator } from '../team/creators';
import { upsertUser } from '../team/users';
import { forgetOldCodes, mailCode, redeemCode } from './codes';
import { endSessionsOfOtherKeys } from './keyChange';
import { membershipToOpen, readOwnWorkspaces } from './memberships';
import { endSession, readOwnMember, startSession } from './sessions';

/** By client address. A whole office signs in from one, and the tight limits are on the e-mail address. */
const SIGN_INS = { perMinute: 1200 };
const MAX_DEVICES = 20;

export async function authFeature(context: Context): Promise<void> {
  const { route, db, clock, chores, config } = context;
  await checkSomeoneCanBegin(context);
  await endSessionsOfOtherKeys(context);

  route(
    api.requestCode,
    ({ body: { email }, client }) => mailCode(context, { email, client }).then(() => OK),
    SIGN_INS,
  );

  route(
    api.verifyCode,
    async ({ body: { email, code }, client }) => {
      await redeemCode(context, { email, client }, code);
      const user = found(await db.row<{ id: string }>(upsertUser(email)), 'user');
      return startSession(context, user.id, await membershipToOpen(db, user.id));
    },
    SIGN_INS,
  );

  route(api.signOut, ({ caller, body }) => endSession(context, caller, body).then(() => OK));

  route(api.switchWorkspace, async ({ caller, body }) => {
    const membership = await db.row<Membership>(sql`select id, workspace_id from members
      where user_id = ${caller.userId} and workspace_id = ${body.workspace_id} and status <> 'removed'`);
    const session = await startSession(context, caller.userId, found(membership, 'workspace'));
    await endSession(context, { ...caller, member: null });
    return session;
  });

  route(api.me, async ({ caller: { email, member } }) => ({
    email,
    member: member && (await readOwnMember(db, member.id)),
    workspace:
      member &&
      found(
        await db.row<Workspace>(
          sql`select id, name, owner_id, created_at from workspaces where id = ${member.workspace_id}`,
        ),
        'workspace',
      ),
  }));

  route(api.listWorkspaces, async ({ caller }) => ({
    ...wholeList(await readOwnWorkspaces(db, caller.userId)),
    may_create: (await whyNotCreator(db, config, caller)) === null,
  }));

  route(api.registerDevice, async ({ caller, member, body: { push_token, platform } }) => {
    await db.rows(sql`
      insert into devices select ${hashToken(push_token)}, ${push_token}, ${platform}, id, member_id, ${iso(clock.now())}
      from sessions where id = ${caller.sessionId}
      on conflict (push_token_hash) do update set platform = excluded.platform, session_id = excluded.session_id,
        member_id = excluded.member_id, registered_at = excluded.registered_at`);
    await db.rows(sql`delete from devices where push_token_hash in (
      select push_token_hash from devices where member_id = ${member.id} order by registered_at desc offset ${MAX_DEVICES})`);
    return { ...OK, gateway: context.adapters.push !== null };
  });

  route(api.forgetDevice, async ({ caller }) => {
    await db.rows(sql`delete from devices where session_id = ${caller.sessionId}`);
    return OK;
  });

  chores.every(HOUR, 'forget old codes and tokens', async () => {
    await forgetOldCodes(context);
    await db.rows(sql`delete from sessions where used_at < ${iso(clock.now() - SESSION_IDLE_MS)}`);
  });
}
