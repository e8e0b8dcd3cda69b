// One-time sign-in codes. Known and unknown addresses are treated alike, so no answer tells them apart.
// An address has one live code, which every request mails again. So nobody can void a code by asking for
// another, and asking for many makes a guess no likelier.
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { Reader, sql } from '../../core/database/reader';
import { onOneConnection } from '../../core/database/transaction';
import { invalid, Refusal } from '../../core/errors';
import type { Secrets } from '../../core/secrets';

const CODE_MINUTES = 10;
const TRIES_PER_MAIL = 5;
/** Of mails, and of wrong tries, for one e-mail address. */
const PER_HOUR = { oneClient: 10, allClients: 50 };

export interface Applicant {
  email: string;
  /** Their network address. */
  client: string;
}

interface Attempt {
  kind: 'mail' | 'wrong_try';
  client: string;
  at: number;
}

interface CodeState {
  /** With the secret key it gives the code, which is never stored. Null once the code is used or has expired. */
  seed: string | null;
  expires_at: string;
  /** Those of the last hour, oldest first. */
  attempts: Attempt[];
}

function codeFrom(secrets: Secrets, seed: string): string {
  const number = Buffer.from(secrets.sign('code', seed), 'base64url').readUIntBE(0, 6);
  return String(number % 1_000_000).padStart(6, '0');
}

function isUsedUp({ attempts }: CodeState, kind: Attempt['kind'], client: string): boolean {
  const all = attempts.filter((attempt) => attempt.kind === kind);
  const own = all.filter((attempt) => attempt.client === client);
  return own.length >= PER_HOUR.oneClient || all.length >= PER_HOUR.allClients;
}

function triesSinceMail({ attempts }: CodeState, client: string): number {
  const lastMail = attempts.findLastIndex(({ kind }) => kind === 'mail');
  return attempts.slice(lastMail + 1).filter((attempt) => attempt.client === client).length;
}

function discountMail({ attempts }: CodeState, client: string): void {
  const latest = attempts.findLastIndex((attempt) => attempt.kind === 'mail' && attempt.client === client);
  if (latest >= 0) attempts.splice(latest, 1);
}

/** Under the address's lock, so that requests sent together gain nothing. A refusal's changes are saved too. */
async function changeState<Result>(
  { pool, clock }: Context,
  email: string,
  change: (state: CodeState, now: number) => Result | Refusal,
): Promise<Result> {
  const result = await onOneConnection(pool, async (connection) => {
    const db = new Reader(connection);
    const now = clock.now();
    await connection.query('begin');
    const stored = (await db.row<CodeState>(sql`
      insert into sign_in_codes values (${email}, null, ${iso(now)}, '[]')
      on conflict (email) do update set email = excluded.email returning seed, expires_at, attempts`)) as CodeState;
    const state = {
      seed: stored.expires_at > iso(now) ? stored.seed : null,
      expires_at: stored.expires_at,
      attempts: stored.attempts.filter(({ at }) => at > now - HOUR),
    };
    const outcome = change(state, now);
    await db.rows(sql`update sign_in_codes
      set seed = ${state.seed}, expires_at = ${state.expires_at}, attempts = ${JSON.stringify(state.attempts)}
      where email = ${email}`);
    await connection.query('commit');
    return outcome;
  });
  if (result instanceof Refusal) throw result;
  return result;
}

export async function mailCode(context: Context, { email, client }: Applicant): Promise<void> {
  const code = await changeState(context, email, (state, now) => {
    if (isUsedUp(state, 'mail', client))
      return new Refusal(
        429,
        'rate_limited',
        'Too many codes were sent to this address. Try again in an hour.',
      );
    state.attempts.push({ kind: 'mail', client, at: now });
    state.seed ??= randomUUID();
    state.expires_at = iso(now + CODE_MINUTES * MINUTE);
    return codeFrom(context.secrets, state.seed);
  });

  // Sent here rather than by a job, so that the person learns at once if mail is down.
  try {
    await context.adapters.mail.send({
      to: email,
      subject: `${code} is your Team Inbox code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    });
  } catch (err) {
    context.log.error({ err }, 'Could not send a sign-in code');
    await changeState(context, email, (state) => discountMail(state, client));
    throw new Refusal(503, 'mail_failed', 'The server could not send the e-mail. Try again in a moment.');
  }
}

export async function redeemCode(
  context: Context,
  { email, client }: Applicant,
  code: string,
): Promise<void> {
  await changeState(context, email, (state, now) => {
    if (isUsedUp(state, 'wrong_try', client))
      return new Refusal(429, 'rate_limited', 'Too many wrong codes were tried. Try again in an hour.');
    if (!state.seed || triesSinceMail(state, client) >= TRIES_PER_MAIL)
      return invalid(
        'That code has expired or been tried too often. Ask for a new one.',
        'code',
        'expired_code',
      );
    // As numbers, which compare in constant time.
    if (Number(code) !== Number(codeFrom(context.secrets, state.seed))) {
      state.attempts.push({ kind: 'wrong_try', client, at: now });
      return invalid('That code is not right. Check the latest e-mail.', 'code', 'wrong_code');
    }
    state.seed = null;
    return discountMail(state, client);
  });
}

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  await db.rows(sql`delete from sign_in_codes where expires_at < ${iso(clock.now() - HOUR)}`);
}
