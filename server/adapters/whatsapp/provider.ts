// Messaging through the WhatsApp Cloud API.
import { type Caller, type Graph, ignoreRefusal } from '../graph/client';
import { jsonPayload, unanswered } from '../graph/exchange';
import { fieldsOf, idOf, itemsOf, labelOf, mimeTypeOf, textOf } from '../graph/loose';
import { renewSubscription, subscribe } from '../graph/subscription';
import { type MessagingProvider, ProviderError } from '../messaging';
import { inspectNumber } from './health';
import { whatsappMessageBody } from './outgoing';
import { createUploader } from './uploads';

async function findBusinessAccount(graph: Graph, caller: Caller, phoneId: string): Promise<string> {
  const health = await graph
    .call(caller, { path: [phoneId], query: { fields: 'health_status' } })
    .catch(ignoreRefusal);
  const entities = itemsOf(fieldsOf(health.health_status).entities);
  const named = idOf(entities.find((entity) => entity.entity_type === 'WABA')?.id);
  if (named) return named;

  const token = await graph
    .call(caller, { path: ['debug_token'], query: { input_token: caller.credential } })
    .catch(ignoreRefusal);
  const targets = itemsOf(fieldsOf(token.data).granular_scopes).flatMap((scope) => scope.target_ids ?? []);
  for (const target of new Set(targets.map(textOf))) {
    const numbers = await graph.call(caller, { path: [target, 'phone_numbers'] }).catch(ignoreRefusal);
    if (itemsOf(numbers.data).some((number) => idOf(number.id) === phoneId)) return target;
  }
  throw new ProviderError(
    'credential',
    'The credential cannot see this number’s business account. It needs whatsapp_business_management.',
  );
}

export function createWhatsApp(graph: Graph): MessagingProvider {
  const uploadFileOf = createUploader(graph);
  return {
    async connect(account) {
      const number = await graph.call(account, {
        path: [account.externalId],
        query: { fields: 'display_phone_number,verified_name' },
      });
      const address = labelOf(number.display_phone_number);
      if (!address) throw new ProviderError('rejected', 'This is not the id of a WhatsApp phone number.');
      const ownerId = await findBusinessAccount(graph, account, account.externalId);
      await subscribe(graph, { ...account, ownerId });
      return { ownerId, name: labelOf(number.verified_name) ?? address, address };
    },

    inspect: (account) => inspectNumber(graph, account),

    renewSubscription: (account) => renewSubscription(graph, account),

    async send(account, message) {
      const mediaId = await uploadFileOf(account, message.content);
      const answer = await graph.call(account, {
        method: 'POST',
        path: [account.externalId, 'messages'],
        payload: jsonPayload(whatsappMessageBody(message, mediaId)),
        once: true,
      });
      const [accepted] = itemsOf(answer.messages);
      const externalId = idOf(accepted?.id);
      if (!externalId) throw unanswered(true);
      return { externalId, isHeld: accepted?.message_status === 'held_for_quality_assessment' };
    },

    async markRead(account, _customer, externalId) {
      await graph.call(account, {
        method: 'POST',
        path: [account.externalId, 'messages'],
        payload: jsonPayload({ messaging_product: 'whatsapp', status: 'read', message_id: externalId }),
      });
    },

    async download(account, mediaId, range) {
      const media = await graph.call(account, { path: [mediaId] });
      const file = await graph.download(textOf(media.url), account.credential, range);
      return { ...file, mimeType: mimeTypeOf(media.mime_type ?? file.mimeType) };
    },

    async lookUpName(account, groupId) {
      const group = await graph
        .call(account, { path: [groupId], query: { fields: 'subject' } })
        .catch(ignoreRefusal);
      return { name: labelOf(group.subject), handle: null };
    },
  };
}
