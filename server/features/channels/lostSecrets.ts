// After a change of SECRET_KEY, a channel is in error until all that it lost has been entered again.
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import type { ChannelRow } from '../../core/schema/rows';
import { channels } from '../../core/schema/tables';
import type { Secrets } from '../../core/secrets';
import type { Write } from '../../core/writes/write';
import { lostSecretsMessage } from '../providers/account';
import { reportHealth } from '../providers/health';

function isReported(secrets: Secrets, channel: ChannelRow): boolean {
  return lostSecretsMessage(secrets, channel) === (channel.health.secrets?.problems[0]?.message ?? '');
}

export function reportLostSecrets(write: Write, secrets: Secrets, channel: ChannelRow): void {
  if (isReported(secrets, channel)) return;
  const message = lostSecretsMessage(secrets, channel);
  const problems = message ? [{ code: 'credential', message, stops: 'everything' as const }] : [];
  reportHealth(write, channel, 'secrets', { at: write.now, problems });
}

export async function findLostSecrets({ db, writes, secrets }: Context): Promise<void> {
  for (const stored of await db.rows<ChannelRow>(sql`select ${channels.all} from channels`)) {
    if (isReported(secrets, stored)) continue;
    await writes.run(stored.workspace_id, (write) => {
      const channel = write.channels.get(stored.id);
      if (channel) reportLostSecrets(write, secrets, channel);
    });
  }
}
