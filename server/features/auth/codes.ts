// One-time sign-in codes. Known and unknown addresses are treated alike, so no answer tells them apart.
import { randomInt } from 'node:crypto';
import { HOUR, MINUTE } from '@team-inbox/contract';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { invalid, Refusal } from '../../core/errors';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 10;

export async function mailCode({ db, clock, secrets, adapters, log }: Context, email: string): Promise<void> {
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hourIsOver = sql`known.counted_since <= ${iso(now - HOUR)}`;
  const issued = await db.row(sql`
    insert into sign_in_codes as known
    values (${email}, ${secrets.sign('code', `${email} ${code}`)}, ${iso(now + CODE_MINUTES * MINUTE)}, 0, 1, ${iso(now)})
    on conflict (email) do update set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0,
      requests = case when ${hourIsOver} then 1 else known.requests + 1 end,
      counted_since = case when ${hourIsOver} then excluded.counted_since else known.counted_since end
    where ${hourIsOver} or known.requests < ${CODES_PER_HOUR}
    returning 1`);
  if (!issued)
    throw new Refusal(429, 'rate_limited', 'Too many codes were sent to this address. Try again in an hour.');

  // Sent here rather than by a job: the code is never stored readable, and the person learns at once if mail is down.
  try {
    await adapters.mail.send({
      to: email,
      subject: `${code} is your Team Inbox code`,
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    });
  } catch (err) {
    log.error({ err }, 'Could not send a sign-in code');
    throw new Refusal(503, 'mail_failed', 'The server could not send the e-mail. Try again in a moment.');
  }
}

export async function redeemCode(
  { db, clock, secrets }: Context,
  email: string,
  code: string,
): Promise<void> {
  // The try is counted before the code is compared, so guesses sent together gain nothing.
  const known = await db.row<{ code_hash: string }>(sql`update sign_in_codes set tries = tries + 1
    where email = ${email} and tries < ${TRIES_PER_CODE} and expires_at > ${iso(clock.now())} returning code_hash`);
  if (known && !secrets.isSignature('code', `${email} ${code}`, known.code_hash)) {
    throw invalid('That code is not right. Check the latest e-mail.', 'code', 'wrong_code');
  }
  const redeemed =
    known &&
    (await db.row(
      sql`delete from sign_in_codes where email = ${email} and code_hash = ${known.code_hash} returning 1`,
    ));
  if (!redeemed)
    throw invalid(
      'That code has expired or been tried too often. Ask for a new one.',
      'code',
      'expired_code',
    );
}

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  await db.rows(sql`delete from sign_in_codes where expires_at < ${iso(clock.now() - HOUR)}`);
}
