// An app's subscription to the events of a business account or Page, without which nothing arrives.
import type { ProviderAccount } from '../messaging';
import { type Graph, ignoreRefusal } from './client';
import { fieldsOf, idOf, itemsOf } from './loose';

/** WhatsApp takes no `fields`: its are chosen in the app's dashboard. */
export async function subscribe(
  graph: Graph,
  account: ProviderAccount,
  fields: string[] = [],
): Promise<void> {
  await graph.call(account, {
    method: 'POST',
    path: [account.ownerId, 'subscribed_apps'],
    query: fields.length > 0 ? { subscribed_fields: fields.join() } : {},
  });
}

/** It looks first, because subscribing replaces whatever else was set up for the same app. */
export async function renewSubscription(
  graph: Graph,
  account: ProviderAccount,
  fields: string[] = [],
): Promise<boolean> {
  const [app, listed] = await Promise.all([
    graph.call(account, { path: ['app'], query: { fields: 'id' } }).catch(ignoreRefusal),
    graph.call(account, { path: [account.ownerId, 'subscribed_apps'] }),
  ]);
  const appId = idOf(app.id);
  const apps = itemsOf(listed.data).map((one) => fieldsOf(one.whatsapp_business_api_data ?? one));
  const ours = apps.find((one) => appId !== null && idOf(one.id) === appId);
  const held = [ours?.subscribed_fields].flat().flatMap((field) => idOf(field) ?? []);
  if (ours && fields.every((field) => held.includes(field))) return false;
  await subscribe(graph, account, [...new Set([...held, ...fields])]);
  return appId === null ? apps.length === 0 : !ours;
}
