// Messaging through a Facebook Page: Messenger, and the Instagram account linked to the Page.
import { type Caller, type Graph, ignoreRefusal } from '../graph/client';
import { jsonPayload, unanswered } from '../graph/exchange';
import { fieldsOf, idOf, itemsOf, labelOf, textOf } from '../graph/loose';
import { type MessagingProvider, ProviderError } from '../messaging';
import { messengerPayload } from './outgoing';

// Instagram shares the Page's subscription, and a new one replaces the old, so both ask for the same.
const SUBSCRIBED_FIELDS =
  'messages,message_echoes,message_deliveries,message_reads,messaging_postbacks,messaging_referrals,message_reactions,message_edits,standby';

async function instagramAddress(graph: Graph, caller: Caller, id: string): Promise<string | null> {
  const account = await graph
    .call(caller, { path: [id], query: { fields: 'username' } })
    .catch(ignoreRefusal);
  const username = labelOf(account.username);
  return username && `@${username}`;
}

export function createMessenger(graph: Graph): MessagingProvider {
  return {
    async connect(account) {
      const isInstagram = account.kind === 'instagram';
      const fields = isInstagram ? 'id,name,instagram_business_account' : 'id,name';
      const page = await graph.call(account, { path: ['me'], query: { fields } });
      const ownerId = idOf(page.id);
      const reached = isInstagram ? idOf(fieldsOf(page.instagram_business_account).id) : ownerId;
      if (!ownerId || reached !== account.externalId) {
        const expected = isInstagram ? 'the Page linked to this Instagram account' : 'the Page with this id';
        throw new ProviderError('credential', `The credential does not belong to ${expected}.`);
      }
      await graph.call(account, {
        method: 'POST',
        path: [ownerId, 'subscribed_apps'],
        query: { subscribed_fields: SUBSCRIBED_FIELDS },
      });
      const name = labelOf(page.name) ?? ownerId;
      const address = isInstagram ? await instagramAddress(graph, account, account.externalId) : null;
      return { ownerId, name, address: address ?? name };
    },

    async isSubscribed(account) {
      const apps = await graph.call(account, { path: [account.ownerId, 'subscribed_apps'] });
      return itemsOf(apps.data).length > 0;
    },

    async send(account, message) {
      const answer = await graph.call(account, {
        method: 'POST',
        path: ['me', 'messages'],
        payload: messengerPayload(account.kind, message),
        once: true,
      });
      return idOf(answer.message_id) ?? Promise.reject(unanswered(true));
    },

    async markRead(account, customer) {
      await graph.call(account, {
        method: 'POST',
        path: ['me', 'messages'],
        payload: jsonPayload({ recipient: { id: customer.userId }, sender_action: 'mark_seen' }),
      });
    },

    download: (_account, link) => graph.download(link, null),

    async lookUpName(account, id) {
      const fields = account.kind === 'instagram' ? 'name,username' : 'first_name,last_name';
      const profile = await graph.call(account, { path: [id], query: { fields } }).catch(ignoreRefusal);
      return {
        name: labelOf(profile.name ?? `${textOf(profile.first_name)} ${textOf(profile.last_name)}`),
        handle: labelOf(profile.username),
      };
    },
  };
}
