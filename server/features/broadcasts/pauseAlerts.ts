// A paused broadcast has an alert, until it is resumed, cancelled or deleted.
import { isAdmin } from '@team-inbox/contract';
import { sql } from '../../core/database/reader';
import { notifications } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import { raise } from '../notifications/raise';
import { type BroadcastRow, broadcasts } from './table';

/** Every admin is told when its author could not resume it, or is off. */
function tellAuthor(write: Write, { id, author_id, channel_id, template_name, error }: BroadcastRow): void {
  const author = write.members.get(author_id ?? '');
  const canAct = author?.status === 'active' && isAdmin(author) && author.availability !== 'off';
  raise(write, null, {
    ...(canAct ? { member_id: author.id } : { audience: 'admins' }),
    kind: 'broadcast',
    about_id: id,
    channel_id,
    title: `The broadcast of ${template_name} is paused`,
    body: error ?? '',
  });
}

export async function alertAboutPauses(write: Write): Promise<void> {
  for (const { row: broadcast, before, deleted } of write.changes(broadcasts)) {
    const isPaused = broadcast.status === 'paused' && !deleted;
    if (isPaused === (before?.status === 'paused')) continue;
    if (isPaused) {
      tellAuthor(write, broadcast);
      continue;
    }
    const alerts = await write.select(
      notifications,
      sql`about_id = ${broadcast.id} and workspace_id = ${write.workspace.id}
        and (member_id = ${broadcast.author_id} or audience is not null)`,
    );
    for (const alert of alerts) write.delete(notifications, alert);
  }
}
