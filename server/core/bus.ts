// Short notices to every server process, this one included, over LISTEN/NOTIFY.
import { EventEmitter } from 'node:events';
import { Reader, type Sql, sql } from './database/reader';
import type { Database } from './database/types';
import { newId } from './ids';

export type Notice =
  /** Heard only from other processes. */
  | { topic: 'committed'; workspaceId: string }
  /** Tokens of this member, or just this session, must be looked up afresh. With neither, all of them. */
  | { topic: 'callers'; memberId?: string; sessionId?: string }
  | { topic: 'channels' }
  | {
      topic: 'presence';
      workspaceId: string;
      socketId: string;
      memberId: string;
      chatId: string | null;
      typing: boolean;
    }
  /** Notices may have been missed. */
  | { topic: 'gap' };

const CHANNEL = 'team_inbox';

export class Bus {
  private readonly origin = newId();
  private readonly emitter = new EventEmitter();

  constructor(private readonly database: Database) {}

  async start(): Promise<void> {
    await this.database.listen?.(
      CHANNEL,
      (payload) => {
        const { origin, notice } = JSON.parse(payload) as { origin: string; notice: Notice };
        if (origin !== this.origin) this.deliver(notice);
      },
      () => this.deliver({ topic: 'gap' }),
    );
  }

  on<Topic extends Notice['topic']>(
    topic: Topic,
    listener: (notice: Extract<Notice, { topic: Topic }>) => void,
  ): void {
    this.emitter.on(topic, listener);
  }

  /** To this process alone. */
  deliver(notice: Notice): void {
    this.emitter.emit(notice.topic, notice);
  }

  /** Outside a write; inside one, use `write.notify`. */
  async publish(notice: Notice): Promise<void> {
    this.deliver(notice);
    const statement = this.statementFor([notice]);
    if (statement) await new Reader(this.database.pool).rows(statement);
  }

  /** Tells the other processes when its transaction commits. */
  statementFor(notices: Notice[]): Sql | undefined {
    if (!this.database.listen || notices.length === 0) return undefined;
    const payloads = notices.map((notice) => JSON.stringify({ origin: this.origin, notice }));
    return sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`;
  }
}
