// What a Messenger or Instagram message holds, in the product's terms.
import querystring from 'node:querystring';
import type { MessageMeta } from '@team-inbox/contract';
import { type Fields, fieldsOf, idOf, itemsOf, labelOf, textOf, webLinkOf } from '../graph/loose';
import type { ReceivedContent, RemoteFile } from '../messaging';

/** What one attachment adds to its message. */
interface Addition extends Pick<MessageMeta, 'products' | 'story'> {
  file?: RemoteFile;
  lines?: unknown[];
}

const FILE_KINDS = new Map<unknown, RemoteFile['kind']>([
  ['image', 'image'],
  ['video', 'video'],
  ['audio', 'audio'],
  ['file', 'document'],
  ['sticker', 'sticker'],
]);

/** The real type is known only once the file is downloaded. */
function remoteFile(kind: RemoteFile['kind'], source: string): RemoteFile {
  const path = querystring.unescape(URL.parse(source)?.pathname ?? '');
  const filename = kind === 'document' && labelOf(path.split('/').at(-1), 255);
  return { kind, source, mime_type: 'application/octet-stream', ...(filename && { filename }) };
}

function productOf({ id, retailer_id, title, subtitle }: Fields): NonNullable<Addition['products']>[number] {
  const name = [title, subtitle].flatMap((part) => labelOf(part, 300) ?? []).join(' · ');
  return { id: labelOf(retailer_id ?? id) ?? '', ...(name && { title: name }) };
}

/** A customer's question about a product, or cards and buttons that another app sent. */
function templateAddition(payload: Fields): Addition {
  if (payload.product) return { products: itemsOf(fieldsOf(payload.product).elements).map(productOf) };
  const titled = [
    ...itemsOf(payload.elements ?? fieldsOf(payload.generic).elements),
    ...itemsOf(payload.buttons),
  ];
  return { lines: [payload.text ?? payload.intro_message, ...titled.map(({ title }) => title)] };
}

function additionOf(attachment: Fields, hasText: boolean): Addition {
  const payload = fieldsOf(attachment.payload);
  const link = webLinkOf(payload.url ?? attachment.url);
  const kind = FILE_KINDS.get(attachment.type);
  if (kind && link) return { file: remoteFile(kind, link) };
  if (attachment.type === 'template') return templateAddition(payload);
  if (attachment.type === 'story_mention')
    return { lines: ['Mentioned you in their story'], ...(link && { story: { url: link, mention: true } }) };
  // A shared link, post or reel stays where it is. A link's preview repeats what the text says.
  return attachment.type === 'fallback' && hasText
    ? {}
    : { lines: [payload.title ?? attachment.title, link] };
}

function metaOf(message: Fields, additions: Addition[]): MessageMeta {
  const referral = fieldsOf(message.referral);
  const answered = fieldsOf(message.reply_to).story;
  const storyUrl = webLinkOf(fieldsOf(answered).url);
  const story = storyUrl ? { url: storyUrl, mention: false } : additions.find((one) => one.story)?.story;
  const choiceId = idOf(fieldsOf(message.quick_reply).payload);
  const headline = labelOf(fieldsOf(referral.ads_context_data).ad_title, 300);
  const products = additions.flatMap((one) => one.products ?? []);
  if (referral.product) products.push(productOf(fieldsOf(referral.product)));
  return {
    ...(choiceId && { choice_id: choiceId }),
    ...(Boolean(answered) && { story_reply: true }),
    ...(story && { story }),
    ...(headline && { ad: { headline } }),
    ...(products.length > 0 && { products }),
  };
}

export function messengerContent(message: Fields): ReceivedContent {
  const text = textOf(message.text);
  const additions = itemsOf(message.attachments).map((attachment) => additionOf(attachment, text !== ''));
  const files = additions.flatMap(({ file }) => file ?? []);
  const meta = metaOf(message, additions);
  const lines = [text, ...additions.flatMap((one) => one.lines?.map(textOf) ?? [])];
  const body = lines.filter(Boolean).join('\n') || (meta.products ? 'Asked about a product' : '');
  const kind = files[0]?.kind ?? (body ? 'text' : 'unsupported');
  return { kind, body, files, meta, quotedExternalId: idOf(fieldsOf(message.reply_to).mid) };
}
