// Who a token belongs to. Look-ups are cached, and evicted in every process on sign-out, removal or a role change.
import { hash } from 'node:crypto';
import { DAY, MINUTE, type Role } from '@team-inbox/contract';
import { LRUCache } from 'lru-cache';
import type { Bus } from './bus';
import { type Clock, iso } from './clock';
import { type Reader, sql } from './database/reader';
import { memberRemoved, Refusal } from './errors';

export interface Membership {
  id: string;
  workspace_id: string;
  role: Role;
}

export interface Caller {
  sessionId: string;
  userId: string;
  email: string;
  member: Membership | null;
}

export const SESSION_IDLE_MS = 90 * DAY;

/** Tokens are random, so a plain hash protects them. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export class Callers {
  private readonly cache = new LRUCache<string, Caller>({ max: 20_000, ttl: 10 * MINUTE });
  private evictions = 0;

  constructor(
    private readonly db: Reader,
    private readonly clock: Clock,
    bus: Bus,
  ) {
    bus.on('callers', ({ memberId, sessionId }) => this.evict(memberId, sessionId));
    bus.on('gap', () => this.evict());
  }

  async identify(token: string): Promise<Caller> {
    const tokenHash = hashToken(token);
    const cached = this.cache.get(tokenHash);
    if (cached) return cached;
    const evictionsBefore = this.evictions;
    const caller = await this.lookUp(tokenHash);
    // An eviction during the look-up may be about this very answer.
    if (this.evictions === evictionsBefore) this.cache.set(tokenHash, caller);
    return caller;
  }

  private async lookUp(tokenHash: string): Promise<Caller> {
    const now = this.clock.now();
    const session = await this.db.row<Caller & { bound: boolean }>(sql`
      with session as (
        select * from sessions where token_hash = ${tokenHash} and used_at > ${iso(now - SESSION_IDLE_MS)}),
      used as (
        update sessions set used_at = ${iso(now)} where id = (select id from session where used_at < ${iso(now - DAY)}))
      select session.id as "sessionId", users.id as "userId", users.email, session.member_id is not null as bound,
        (select json_build_object('id', id, 'workspace_id', workspace_id, 'role', role) from members
          where id = session.member_id and status = 'active') as member
      from session join users on users.id = session.user_id`);
    if (!session) throw new Refusal(401, 'unauthorized', 'Sign in to continue.');
    if (session.bound && !session.member) throw memberRemoved();
    return session;
  }

  private evict(memberId?: string, sessionId?: string): void {
    this.evictions += 1;
    const everyone = !memberId && !sessionId;
    for (const [key, caller] of [...this.cache.entries()]) {
      const named =
        caller.sessionId === sessionId || (memberId !== undefined && caller.member?.id === memberId);
      if (everyone || named) this.cache.delete(key);
    }
  }
}
