// Templates and contacts for tests of broadcasts.
import { api } from '@team-inbox/contract';
import { vi } from 'vitest';
import { crackedMugPng } from '../../server/demo/sampleTeamFiles';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 50 });

/** Made at the provider, and approved there. */
export async function approvedTemplate(
  system,
  { admin, number },
  body = 'Hello {{1}}, our sale starts today.',
) {
  const { id } = system.standins.meta.addTemplate(number, { name: 'sale', body });
  await system.standins.meta.reviewTemplate(id, 'APPROVED');
  await system.server().context.jobs.idle();
  return { ...(await admin.call(api.listTemplates)).items[0], providerId: id };
}

/** An approved template with `components` beside its body. */
export async function headerTemplate(system, { admin, number }, fields) {
  const { id } = system.standins.meta.addTemplate(number, { body: 'Hello {{1}}, it is ready.', ...fields });
  await system.standins.meta.reviewTemplate(id, 'APPROVED');
  await system.server().context.jobs.idle();
  const { items } = await admin.call(api.listTemplates);
  return { ...items.find(({ name }) => name === fields.name), providerId: id };
}

export async function uploadPhoto(system, { token }) {
  const body = new FormData();
  body.append('kind', 'image');
  body.append('file', new Blob([crackedMugPng()], { type: 'image/png' }), 'mug.png');
  const headers = { authorization: `Bearer ${token}` };
  return (await (await fetch(`${system.url}/media`, { method: 'POST', headers, body })).json()).id;
}

/** Opted in and tagged vip, unless `fields` says otherwise. */
export function addContacts({ admin }, fields) {
  return Promise.all(
    fields.map((own, index) =>
      admin.call(api.createContact, {
        body: {
          name: `Customer ${index}`,
          phone: `+4477009${10_000 + index}`,
          tags: ['vip'],
          opted_in: true,
          ...own,
        },
      }),
    ),
  );
}
