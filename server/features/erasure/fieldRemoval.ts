// Taking a deleted custom field's values from every contact.
import { sql } from '../../core/database/reader';
import type { RemovalPlan } from '../../core/jobs/removals';
import { contacts } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';

const CONTACTS_PER_STEP = 200;

export const fieldRemoval: RemovalPlan<{ key: string; after: string }> = {
  kind: 'custom_field',
  remaining: ({ after }, workspaceId) => sql`contacts where workspace_id = ${workspaceId} and id > ${after}`,

  async step(write, { key, after }) {
    const passed = await write.select(
      contacts,
      sql`workspace_id = ${write.workspace.id} and id > ${after} order by id limit ${CONTACTS_PER_STEP}`,
    );
    // Saved as rows, so that search forgets the values too.
    for (const contact of passed.filter(({ custom }) => Object.hasOwn(custom, key))) {
      const { [key]: _, ...custom } = contact.custom;
      write.update(contacts, contact, { custom }, { quiet: true });
    }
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
