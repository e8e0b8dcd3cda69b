// Which apps get an account's events. Another company's app is always among them, as on many real accounts.
import type { Account } from './types';
import type { World } from './world';

export const OUR_APP = { id: '1', name: 'Team Inbox' };
const OTHER_APP = { id: '2', name: 'Another app' };

export function listSubscribedApps({ store }: World, { kind, ownerId }: Account): object {
  const apps = [OTHER_APP, ...(store.subscribed.has(ownerId) ? [OUR_APP] : [])];
  const subscribed_fields = store.subscribedFields.get(ownerId) ?? [];
  return {
    data: apps.map((app) =>
      kind === 'whatsapp' ? { whatsapp_business_api_data: app } : { ...app, subscribed_fields },
    ),
  };
}

export function subscribeApp({ store }: World, { ownerId }: Account, fields: string | undefined): object {
  store.subscribed.add(ownerId);
  store.subscribedFields.set(ownerId, fields?.split(',') ?? []);
  store.changed();
  return { success: true };
}
