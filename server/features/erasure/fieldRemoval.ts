// Taking a deleted custom field's values from every contact.
import { sql } from '../../core/database/reader';
import type { RemovalPlan } from '../../core/jobs/removals';
import type { Write } from '../../core/writes/write';

const CONTACTS_PER_STEP = 1000;

export const fieldRemoval: RemovalPlan<{ key: string; after: string }> = {
  kind: 'custom_field',
  remaining: ({ after }, workspaceId) => sql`contacts where workspace_id = ${workspaceId} and id > ${after}`,

  async step(write, { key, after }) {
    const passed = await write.execute<{ id: string }>(sql`
      with passed as (
        select id from contacts where workspace_id = ${write.workspace.id} and id > ${after}
        order by id limit ${CONTACTS_PER_STEP}),
      cleared as (
        update contacts set custom = custom - ${key}::text
        where id = any(array(select id from passed)) and custom ? ${key}::text)
      select id from passed order by id`);
    const last = passed[CONTACTS_PER_STEP - 1];
    return { done: passed.length, next: last ? { key, after: last.id } : null };
  },
};

/** A new field with one of these keys would inherit old values, and lose new ones. */
export async function keysBeingCleared(write: Write): Promise<string[]> {
  const rows = await write.query<{ key: string }>(
    sql`select state ->> 'key' as key from removals where workspace_id = ${write.workspace.id} and kind = 'custom_field'`,
  );
  return rows.map(({ key }) => key);
}
