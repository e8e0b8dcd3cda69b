// A person's message: checked against the channel, the window and the schedule, then queued.
import {
  type ChannelKind,
  exceededTextLimit,
  hasHandedOver,
  isWindowOpen,
  MediaKind,
  maxMediaBytes,
  mediaProblem,
  scheduleProblem,
  type sendMessageBody,
  takesCaption,
  templateSlots,
} from '@team-inbox/contract';
import type { z } from 'zod';
import { sql } from '../../core/database/reader';
import { found, invalid } from '../../core/errors';
import { newId } from '../../core/ids';
import type { MediaRow, MessageRow, TemplateRow } from '../../core/schema/rows';
import { mediaFiles, messages, templates } from '../../core/schema/tables';
import type { Write } from '../../core/writes/write';
import type { Batch } from '../../core/writes/writeQueue';
import { type ChatRow, hasWrittenSince } from '../conversations/chatRow';
import { chatInUse, loadChats } from '../conversations/chats';
import { applyEvent } from '../conversations/lifecycle/applyEvent';
import { mediaPath } from '../media/links';
import { partsProblem, slotProblem, templateMessage } from '../templates/message';
import { WINDOW_CLOSED } from './delivery';
import { type Outgoing, queueMessage } from './queue';

type Draft = z.output<typeof sendMessageBody>;

interface SendRequest {
  chatId: string;
  authorId: string;
  draft: Draft;
}

const SCHEDULE_PROBLEMS = {
  too_soon: 'Schedule it at least 1 minute ahead.',
  too_far: 'Schedule it at most 30 days ahead.',
};

function required<Value>(value: Value | undefined, field: string, message: string): Value {
  if (!value) throw invalid(message, field);
  return value;
}

export function checkWindow(write: Write, chat: ChatRow, kind: MessageRow['kind']): void {
  if (kind === 'template' || isWindowOpen(chat.last_inbound_at, write.now)) return;
  const hasTemplates = write.channels.get(chat.channel_id)?.kind === 'whatsapp';
  const advice = hasTemplates ? 'Send a template instead.' : 'You can reply when they write again.';
  const cause = chat.last_inbound_at ? WINDOW_CLOSED.message : 'The customer has not written yet.';
  throw invalid(`${cause} ${advice}`, undefined, 'window_closed');
}

function unsentUpload(write: Write, mediaId = ''): MediaRow {
  const upload = write.peek(mediaFiles, mediaId);
  if (upload?.state === 'ready' && upload.message_id === null) return upload;
  throw invalid('That upload is gone or was already sent. Attach the file again.', 'media_id', 'upload_gone');
}

function templateContent(write: Write, template: TemplateRow, { variables, media_id }: Draft): Outgoing {
  if (template.approval !== 'approved')
    throw invalid('Only an approved template can be sent.', 'template_id');
  const upload = media_id ? unsentUpload(write, media_id) : undefined;
  const lacking = templateSlots(template).map((slot, place) =>
    slotProblem(slot, variables[place], 'variables'),
  );
  const problem = partsProblem(template, upload) ?? lacking.find(Boolean);
  if (problem) throw problem;
  if (variables.length > template.variables) {
    throw invalid(
      `This template needs ${template.variables} values, and ${variables.length} were given.`,
      'variables',
    );
  }
  return templateMessage(template, variables, upload);
}

function mediaContent(write: Write, channel: ChannelKind, kind: MediaKind, draft: Draft): Outgoing {
  const upload = unsentUpload(write, draft.media_id);
  const { id, mime_type, filename } = upload;
  const size = upload.size ?? 0;
  const problem = mediaProblem(channel, { kind, mime_type, size });
  const megabytes = maxMediaBytes(channel, kind) / 2 ** 20;
  if (problem === 'too_large')
    throw invalid(`This channel takes such files up to ${megabytes} MB.`, 'media_id');
  if (problem) throw invalid(`This channel does not take this file as ${kind}.`, 'media_id');
  const file = { id, kind, mime_type, size, filename: filename ?? undefined, state: 'ready' as const };
  return {
    kind,
    body: draft.body,
    media_url: mediaPath(id),
    meta: { files: [kind === 'audio' && draft.voice ? { ...file, voice: true } : file] },
  };
}

function contentOf(write: Write, chat: ChatRow, channel: ChannelKind, draft: Draft): Outgoing {
  const { kind } = draft;
  switch (kind) {
    case 'text':
      return { kind, body: required(draft.body, 'body', 'Write a message first.') };
    case 'location':
      return { kind, body: '', meta: { location: required(draft.location, 'location', 'Give a location.') } };
    case 'contact':
      return {
        kind,
        body: '',
        meta: { contacts: required(draft.contacts, 'contacts', 'Give a contact card.') },
      };
    case 'template': {
      const template = write.peek(templates, draft.template_id ?? '');
      const onThisChannel = template?.channel_id === chat.channel_id ? template : undefined;
      return templateContent(
        write,
        required(onThisChannel, 'template_id', 'Choose one of this channel’s templates.'),
        draft,
      );
    }
    default:
      return mediaContent(write, channel, kind, draft);
  }
}

/** The author has gone on to another chat, so they are called back to a message that they never saw. */
function archiveAnswered(write: Write, chat: ChatRow, by: string, seenSeq: number): void {
  if (hasWrittenSince(chat, seenSeq)) applyEvent(write, chat, { type: 'needsReply', by: null });
  else if (!chat.wait) applyEvent(write, chat, { type: 'archived', by });
}

function sendDraft(write: Write, { chatId, authorId, draft }: SendRequest): MessageRow {
  const chat = chatInUse(write, chatId);
  const author = write.actor(authorId);
  const channel = found(write.channels.get(chat.channel_id), 'channel').kind;
  const send_at = draft.send_at ?? null;
  const scheduling = send_at && scheduleProblem(Date.parse(send_at), write.now);
  if (scheduling) throw invalid(SCHEDULE_PROBLEMS[scheduling], 'send_at');
  const content = contentOf(write, chat, channel, draft);
  checkWindow(write, chat, content.kind);

  // Where the provider has no captions, the words follow as a message of their own.
  const isMedia = MediaKind.safeParse(content.kind).success;
  const captionApart = isMedia && content.body !== '' && !takesCaption(channel, content.kind);
  const limit =
    content.kind !== 'template' && exceededTextLimit(channel, content.body, isMedia && !captionApart);
  if (limit) throw invalid(`This channel takes at most ${limit.max} ${limit.unit} in one message.`, 'body');

  if (!send_at && chat.assignee_id === null && !hasHandedOver(chat, author.id)) {
    applyEvent(write, chat, { type: 'moved', to: author.id, by: author.id, reason: 'replied' });
  }
  const { needs_reply, written_after } = draft;
  const isBehind = written_after && written_after < (chat.last_inbound_at ?? '');
  const forWait = { ...(needs_reply && { holding: true }), ...(isBehind && { written_after }) };
  const quoted = write.peek(messages, draft.reply_to_id ?? '');
  const id = newId();
  const upload = write.peek(mediaFiles, content.meta?.files?.[0]?.id ?? '');
  if (upload) write.update(mediaFiles, upload, { conversation_id: chat.id, message_id: id });
  const message = queueMessage(write, chat, {
    ...content,
    id,
    client_id: draft.client_id ?? null,
    author_id: author.id,
    send_at,
    body: captionApart ? '' : content.body,
    meta: {
      ...content.meta,
      ...forWait,
      ...(quoted?.conversation_id === chat.id && { reply_to_id: quoted.id }),
    },
  });
  if (captionApart)
    queueMessage(write, chat, {
      kind: 'text',
      body: content.body,
      author_id: author.id,
      send_at,
      meta: forWait,
    });
  if (draft.archive) archiveAnswered(write, chat, author.id, draft.archive.seen_seq);
  return message;
}

export const sendDrafts: Batch<SendRequest, MessageRow> = async (write, requests) => {
  const named = (field: 'client_id' | 'media_id' | 'template_id' | 'reply_to_id'): string[] =>
    requests.flatMap(({ draft }) => draft[field] ?? []);
  const earlier = await write.select(
    messages,
    sql`client_id = any(${named('client_id')}) and workspace_id = ${write.workspace.id}`,
  );
  await loadChats(
    write,
    requests.map((request) => request.chatId),
  );
  await write.load(mediaFiles, named('media_id'));
  await write.load(templates, named('template_id'));
  await write.load(messages, named('reply_to_id'));

  const sent = new Map(
    earlier.map((message) => [`${message.conversation_id} ${message.client_id}`, message]),
  );
  return requests.map((request) =>
    write.orRefusal(() => {
      const key = `${chatInUse(write, request.chatId).id} ${request.draft.client_id}`;
      const message = sent.get(key) ?? sendDraft(write, request);
      if (message.client_id) sent.set(key, message);
      return message;
    }),
  );
};
