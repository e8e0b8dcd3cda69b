// Routes for contacts, their tags, segments and custom fields.
import { api } from '@team-inbox/contract';
import type { Context } from '../../core/context';
import { OK } from '../../core/http/routes';
import { remover } from '../../core/jobs/removals';
import { readOwn } from '../../core/records';
import type { ContactRow } from '../../core/schema/rows';
import { contacts } from '../../core/schema/tables';
import { createOnce } from '../../core/writes/createOnce';
import type { Write } from '../../core/writes/write';
import { contactRemoval } from '../erasure/contactRemoval';
import { changeTags, createContact, tagMany, updateContact } from './changes';
import { addCustomFieldRoutes } from './customFields';
import { readContactPage, readTags } from './queries';
import { addSegmentRoutes } from './segments';

async function getContact(write: Write, id: string): Promise<ContactRow> {
  return write.inUse(await write.get(contacts, id), 'contact');
}

export function contactsFeature(context: Context): void {
  const { route, db, writes } = context;
  addSegmentRoutes(context);
  addCustomFieldRoutes(context);

  route(api.listContacts, ({ workspaceId, query }) => readContactPage(db, workspaceId, query));
  route(api.listTags, ({ workspaceId }) => readTags(db, workspaceId));
  route(api.getContact, (input) => readOwn(db, contacts, input, 'contact'));

  route(api.createContact, ({ workspaceId, member, body }) =>
    writes.run(workspaceId, (write) =>
      createOnce(write, contacts, body, {
        create: (fields) => createContact(write, fields, member.id),
        update: (contact, fields) => updateContact(write, contact, fields, member.id),
      }),
    ),
  );
  route(api.updateContact, ({ workspaceId, member, params, body }) =>
    writes.run(workspaceId, async (write) =>
      updateContact(write, await getContact(write, params.id), body, member.id),
    ),
  );
  route(api.changeTags, ({ workspaceId, params, body }) =>
    writes.run(workspaceId, async (write) => changeTags(write, await getContact(write, params.id), body)),
  );
  route(api.tagMany, ({ workspaceId, body }) => writes.run(workspaceId, (write) => tagMany(write, body)));
  const removeContact = remover(context, contactRemoval);
  route(api.deleteContact, async ({ workspaceId, params }) => {
    await removeContact(workspaceId, async (write) => {
      const { id } = await getContact(write, params.id);
      return { label: '', state: { id } };
    });
    return OK;
  });
}
