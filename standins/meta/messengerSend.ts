// POST /me/messages, with the limits of Messenger and Instagram.
import { Readable } from 'node:stream';
import { z } from 'zod';
import { Refusal } from './refusal';
import { acceptFromBusiness, markCustomerRead } from './statuses';
import type { Account, StoredMedia } from './types';
import { isWindowClosed, type World } from './world';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const NOT_ON_INSTAGRAM = /^(audio\/(mpeg|ogg|amr)|video\/3gpp)$/;

const addressed = z.object({ recipient: z.object({ id: z.string() }), sender_action: z.string().optional() });
const sentMessage = z.object({
  messaging_type: z.literal('RESPONSE'),
  reply_to: z.object({ mid: z.string() }).optional(),
  message: z.object({
    text: z.string().min(1).max(1999).optional(),
    metadata: z.string().max(999).optional(),
    attachment: z
      .object({
        type: z.enum(['image', 'video', 'audio', 'file']),
        payload: z.object({ url: z.url().optional() }),
      })
      .optional(),
    quick_replies: z
      .array(z.object({ content_type: z.literal('text'), title: z.string().max(20), payload: z.string() }))
      .max(13)
      .optional(),
  }),
});

/** Meta fetches the file itself. The stand-in does so only from the server that it posts webhooks to. */
async function fetchAttachment(world: World, link: string | undefined): Promise<StoredMedia> {
  const failed = new Refusal(100, 'Failed to fetch the file from the url', 2018008);
  if (!link || !world.webhooks.url) throw failed;
  const { pathname, search } = new URL(link);
  const address = Object.assign(new URL(world.webhooks.url), { pathname, search });
  const response = await fetch(address, { redirect: 'error' }).catch(() => null);
  if (!response?.ok || !response.body) throw failed;
  const mimeType = response.headers.get('content-type') ?? '';
  return world.store.addMedia({ mimeType }, Readable.from(response.body));
}

export async function sendOnPage(
  world: World,
  accounts: Account[],
  body: Record<string, unknown>,
  upload: StoredMedia | undefined,
): Promise<object> {
  const { recipient, sender_action } = addressed.parse(body);
  const known = accounts.flatMap((account) => world.store.findChat(account, recipient.id) ?? [])[0];
  if (!accounts[0] || (!known && world.settings.enforceWindow))
    throw new Refusal(100, 'No matching user found', 2018001);
  const chat = known ?? world.store.chatWith(accounts[0], { name: recipient.id, userId: recipient.id });
  if (sender_action) {
    if (sender_action === 'mark_seen') markCustomerRead(world, chat);
    return { recipient_id: recipient.id };
  }

  const isInstagram = world.store.account({ id: chat.accountId }).kind === 'instagram';
  const { message, reply_to } = sentMessage.parse(body);
  const { text = '', attachment } = message;
  if (!text === !attachment) throw new Refusal(100, 'Send either text or an attachment');
  if (isInstagram && Buffer.byteLength(text) > 1000) throw new Refusal(100, 'The text is over 1000 bytes');
  if (isWindowClosed(world, chat)) {
    throw new Refusal(10, 'This message is sent outside of allowed window', isInstagram ? 2534022 : 2018278);
  }
  const media =
    attachment && ((!isInstagram && upload) || (await fetchAttachment(world, attachment.payload.url)));
  if (media && media.size > MAX_FILE_BYTES)
    throw new Refusal(100, 'Attachment size exceeds the limit', 2018109);
  if (media && isInstagram && NOT_ON_INSTAGRAM.test(media.mimeType))
    throw new Refusal(100, 'This attachment format is not supported', 2534080);

  const shown = {
    kind: attachment?.type === 'file' ? 'document' : (attachment?.type ?? 'text'),
    body: text,
    media,
    choices: message.quick_replies?.map(({ payload, title }) => ({ id: payload, title })),
    quotedId: reply_to?.mid,
  };
  return {
    recipient_id: recipient.id,
    message_id: acceptFromBusiness(world, chat, shown, message.metadata).id,
  };
}
