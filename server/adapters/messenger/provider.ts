// Messaging through a Facebook Page: Messenger, and the Instagram account linked to the Page.
import { type Caller, type Graph, ignoreRefusal } from '../graph/client';
import { jsonPayload, unanswered } from '../graph/exchange';
import { fieldsOf, idOf, labelOf, textOf } from '../graph/loose';
import { renewSubscription, subscribe } from '../graph/subscription';
import { type MessagingProvider, ProviderError } from '../messaging';
import { messengerPayload } from './outgoing';

// Instagram shares the Page's subscription, and a new one replaces the old, so both ask for the same.
const SUBSCRIBED_FIELDS = [
  'messages',
  'message_echoes',
  'message_deliveries',
  'message_reads',
  'messaging_postbacks',
  'messaging_referrals',
  'message_reactions',
  'message_edits',
  'messaging_policy_enforcement',
  'standby',
];

/** Such a token works only on another host. Meta's own answer to it reads as if it were mistyped. */
function refuseInstagramLogin({ credential }: Caller): void {
  if (!credential.startsWith('IG')) return;
  throw new ProviderError(
    'credential',
    'This is an Instagram Login token, which is not supported. Link the account to a Facebook Page, and use that Page’s token.',
  );
}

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
      refuseInstagramLogin(account);
      const isInstagram = account.kind === 'instagram';
      const fields = isInstagram ? 'id,name,instagram_business_account' : 'id,name';
      const page = await graph.call(account, { path: ['me'], query: { fields } });
      const ownerId = idOf(page.id);
      const reached = isInstagram ? idOf(fieldsOf(page.instagram_business_account).id) : ownerId;
      if (!ownerId || reached !== account.externalId) {
        const expected = isInstagram ? 'the Page linked to this Instagram account' : 'the Page with this id';
        throw new ProviderError('credential', `The credential does not belong to ${expected}.`);
      }
      await subscribe(graph, { ...account, ownerId }, SUBSCRIBED_FIELDS);
      const name = labelOf(page.name) ?? ownerId;
      const address = isInstagram ? await instagramAddress(graph, account, account.externalId) : null;
      return { ownerId, name, address: address ?? name };
    },

    // A Page has no health to read, so this only tries the credential.
    async inspect(account) {
      await graph.call(account, { path: ['me'], query: { fields: 'id' } });
      return { problems: [] };
    },

    renewSubscription: (account) => renewSubscription(graph, account, SUBSCRIBED_FIELDS),

    async send(account, message) {
      const answer = await graph.call(account, {
        method: 'POST',
        path: ['me', 'messages'],
        payload: messengerPayload(account.kind, message),
        once: true,
      });
      const externalId = idOf(answer.message_id);
      if (!externalId) throw unanswered(true);
      return { externalId, isHeld: false };
    },

    async markRead(account, customer) {
      await graph.call(account, {
        method: 'POST',
        path: ['me', 'messages'],
        payload: jsonPayload({ recipient: { id: customer.userId }, sender_action: 'mark_seen' }),
      });
    },

    download: (_account, link, range) => graph.download(link, null, range),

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
